import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isEnabled } from '../../src/state/commands/command';
import { clearCanvas, undo } from '../../src/state/commands/editing';
import {
  addTab,
  closeTab,
  duplicateTab,
  nextTab,
  previousTab,
  renameTab,
  reopenTab,
} from '../../src/state/commands/tabs';
import { openFromLibrary } from '../../src/state/workspace/open';
import { openCounter } from './support';

const titlesOf = ({ session }) => session.tabs.map(({ title }) => title);

test('each tab has its own rows, cursors and undo', async () => {
  const { app, viewer, run } = await openCounter();
  viewer().setView({ cursorA: 30n });
  const first = viewer().tab;
  await run(addTab);
  expect(viewer().tab).toMatchObject({ title: 'View 2', content: { rows: [] }, view: { cursorA: null } });
  expect(isEnabled(app, undo)).toBe(false);
  await run(nextTab);
  expect(viewer().tab).toEqual(first);
  expect(isEnabled(app, undo)).toBe(true);
});

test('a duplicate stands beside its original, and changes apart from it', async () => {
  const { viewer, run } = await openCounter();
  const original = viewer().tab;
  for (const command of [addTab, previousTab, duplicateTab, duplicateTab]) await run(command);
  expect(titlesOf(viewer())).toEqual(['View 1', 'View 1 (2)', 'View 1 (3)', 'View 2']);
  expect(viewer().tab.content).toEqual(original.content);
  await run(clearCanvas);
  expect(viewer().session.tabs[0]).toEqual(original);
});

test('a closed tab comes back whole, in its place', async () => {
  const { app, viewer, run } = await openCounter();
  for (const command of [addTab, previousTab]) await run(command);
  const before = viewer().session;
  await run(closeTab);
  expect(titlesOf(viewer())).toEqual(['View 2']);
  expect(isEnabled(app, closeTab)).toBe(false);
  app.notice.getState().action.run();
  expect(viewer().session).toEqual(before);
  expect(isEnabled(app, reopenTab)).toBe(false);
});

test('tabs, their titles and the one in front are saved', async () => {
  const { app, viewer, run, answers } = await openCounter();
  answers.prompt = () => 'Bus hang';
  for (const command of [addTab, renameTab]) await run(command);
  await openFromLibrary(app, viewer().entry);
  expect(titlesOf(viewer())).toEqual(['View 1', 'Bus hang']);
  expect(viewer().tab.title).toBe('Bus hang');
});

test('no run of commands loses a tab, or leaves none in front', async () => {
  const commands = fc.array(fc.constantFrom(addTab, duplicateTab, closeTab, closeTab, reopenTab, nextTab), {
    minLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(commands, async (steps) => {
      const { app, viewer, run } = await openCounter();
      const seen = new Set([viewer().tab.id]);
      for (const step of steps) {
        await run(step);
        expect(viewer().tab.id).toBe(viewer().session.activeTabId);
        seen.add(viewer().tab.id);
      }
      while (isEnabled(app, reopenTab)) await run(reopenTab);
      expect(
        viewer()
          .session.tabs.map(({ id }) => id)
          .sort(),
      ).toEqual([...seen].sort());
    }),
    { numRuns: 10 },
  );
});
