import * as fc from 'fast-check';
import { isEqual, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { newTab, sessionSchema } from '../../src/domain/session/model';
import { allRows } from '../../src/domain/session/rows';
import { isEnabled, viewerCommand } from '../../src/state/commands/command';
import { clearCanvas, redo, undo } from '../../src/state/commands/editing';
import * as rows from '../../src/state/commands/rows';
import { dropSelected } from '../../src/state/rows/drag';
import { addVariables, removeVariable, showScopeMenu } from '../../src/state/workspace/signals';
import { activeHistory } from '../../src/state/workspace/workspace';
import { scopedNames, scopedVcd } from './fixture';
import { showRows } from './viewer';

const drop = (y) => viewerCommand({ run: (context) => dropSelected(context, y) });

const add = (name) =>
  viewerCommand({
    run: async (context) => addVariables(context, await context.trace.hierarchy.resolveJoined([`top.${name}`])),
  });

const action = fc.oneof(
  fc.nat(500).map((y) => [drop(y)]),
  fc.constantFrom(...scopedNames).map((name) => [add(name)]),
  fc.constantFrom([rows.group, 'group'], [rows.ungroup], [rows.toggleGroup], [rows.moveUp], [rows.moveDown], [undo]),
  fc.constantFrom(
    [rows.format, 'Binary'],
    [rows.format, 'Invert Bits'],
    [rows.colour, 'Red'],
    [rows.analog, { analog: 'fixed', fracBits: 2 }],
    [rows.rename, 'renamed'],
    [rows.addComment, 'comment'],
    [rows.expandIntoBits],
    [rows.remove],
    [rows.removeGroup],
    [clearCanvas],
  ),
);

function switchTo({ store }, tab) {
  store.setState(({ session }) => ({
    session: { ...session, tabs: [...new Set([...session.tabs, tab])], activeTabId: tab.id },
  }));
}

test('any run of edits undoes and redoes exactly, one entry each, and can be stored', async () => {
  const { app, viewer, run, shown } = await showRows(scopedVcd, scopedNames);
  const { session } = viewer();
  const steps = fc.array(fc.tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), action), { minLength: 15 });
  await fc.assert(
    fc.asyncProperty(steps, async (taken) => {
      viewer().store.setState({ session, histories: {} });
      const contents = [viewer().tab.content];
      for (const [picks, [command, answer]] of taken) {
        const ids = allRows(viewer().tab.content.rows).map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
        viewer().setView({ selectedRows: picks.flatMap((pick) => ids[pick % ids.length] ?? []) });
        await run(command, answer);
        if (command === undo && contents.length > 1) contents.pop();
        else if (!isEqual(viewer().tab.content, contents.at(-1))) contents.push(viewer().tab.content);
      }
      expect(sessionSchema.parse(JSON.parse(JSON.stringify(sessionSchema.encode(viewer().session))))).toEqual(
        viewer().session,
      );

      const { view } = viewer().tab;
      for (const content of contents.toReversed().slice(1)) {
        await run(undo);
        expect(viewer().tab.content).toEqual(content);
      }
      expect(isEnabled(app, undo)).toBe(false);
      for (const content of contents.slice(1)) {
        await run(redo);
        expect(viewer().tab.content).toEqual(content);
      }
      expect(viewer().tab.view).toBe(view);
    }),
    { numRuns: 30 },
  );
  expect(shown.filter(({ name }) => name === 'alert')).toEqual([]);
});

test('each tab keeps its own last 100 edits', async () => {
  const { app, viewer, run, select, outline, addSignals } = await showRows(scopedVcd, ['clk']);
  select('clk');
  for (const number of range(1, 121)) await run(rows.rename, `name${number}`);
  const first = viewer().tab;
  switchTo(viewer(), newTab('second', viewer().trace));
  expect(isEnabled(app, undo)).toBe(false);
  await addSignals('top.cpu.valid');

  switchTo(viewer(), first);
  expect(activeHistory(viewer()).done).toHaveLength(100);
  while (isEnabled(app, undo)) await run(undo);
  expect(outline()).toBe('name20');
});

test.each(
  Object.entries({
    'Removed clk': async ({ select, run }) => (select('clk'), run(rows.remove)),
    'Removed alu': async ({ select, run }) => (select('alu'), run(rows.removeGroup)),
    'Removed carry': ({ viewer }) => removeVariable(viewer(), { path: ['top', 'cpu', 'alu', 'carry'] }),
    'Removed 6 signals': async ({ viewer, answers }) => {
      answers.menu = ({ items }) => items.at(-1).run();
      await showScopeMenu(viewer(), { path: ['top', 'cpu'] }, []);
    },
    'Cleared the canvas': ({ run }) => run(clearCanvas),
  }),
)('“%s” offers an Undo that restores everything', async (message, remove) => {
  const view = await showRows(scopedVcd, scopedNames);
  view.select('carry', 'down');
  await view.run(rows.group, 'alu');
  const before = view.viewer().tab.content;
  await remove(view);
  expect(view.viewer().tab.content).not.toEqual(before);
  expect(view.app.notice.getState().message).toBe(message);
  view.app.notice.getState().action.run();
  expect(view.viewer().tab.content).toEqual(before);
});

test.each([false, true])('that Undo goes away and spares a later edit (in another tab: %s)', async (inOtherTab) => {
  const { app, viewer, run, outline, addSignals } = await showRows(scopedVcd, ['clk']);
  await run(clearCanvas);
  const offered = app.notice.getState().action;
  if (inOtherTab) switchTo(viewer(), newTab('second', viewer().trace));
  await addSignals('top.cpu.valid');
  expect(app.notice.getState()).toBeNull();
  offered.run();
  expect(outline()).toBe('valid');
});
