import { expect, vi } from 'vitest';

import { allRows, signalRows } from '../../src/domain/session/rows';
import { viewportOf } from '../../src/domain/viewport/viewport';
import { runCommand } from '../../src/state/commands/command';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf } from '../../src/state/waves/waves';
import { variableOf } from '../../src/state/workspace/variables';
import { startTestApp } from '../support/app';

const nameOf = (row) => row.name ?? row.text ?? row.alias ?? row.path?.at(-1) ?? row.kind;

const outlineOf = (rows) => rows.map((row) => nameOf(row) + (row.rows ? `(${outlineOf(row.rows)})` : '')).join(' ');

/** The whole app with signals of the scope `top` in view, and cursor A at 0. */
export async function showRows(vcd, names) {
  const started = await startTestApp();
  const { app, viewer, answers } = started;
  const rows = () => viewer().tab.content.rows;
  const resolved = () =>
    vi.waitFor(() => expect(signalRows(rows()).map((row) => variableOf(row, viewer()))).not.toContain(undefined), {
      interval: 1,
      timeout: 20_000,
    });

  await started.receive({ 'trace.vcd': vcd });
  await started.addSignals(...names.map((name) => `top.${name}`));
  await resolved();
  const bounds = { start: 0n, end: viewer().trace.endTime, width: 400 };
  const sight = { viewport: viewportOf(bounds, bounds), scrollY: 0, width: 400, height: 440 };
  wavesOf(app, viewer()).setState({ sight });
  viewer().setView({ cursorA: 0n });

  const row = (name) => allRows(rows()).find((each) => nameOf(each) === name);
  const captions = () => {
    const context = rowContext(app, viewer());
    return context.rows.map((placed) => kindOf(placed.row).caption(placed.row, context));
  };
  return {
    ...started,
    row,
    captions,
    values: () => captions().map(({ value }) => value),
    /** Such as `a group(b c) d`. */
    outline: () => outlineOf(rows()),
    select: (...selected) => viewer().setView({ selectedRows: selected.map((name) => row(name).id) }),
    /** `answer` is the title to choose from a menu, or what to give any other sheet. */
    async run(command, answer?) {
      answers.menu = ({ items }) => items.find(({ title, disabled }) => title === answer && !disabled)?.run();
      answers.prompt = answers.analog = () => answer;
      await runCommand(app, command);
      await resolved();
    },
  };
}
