import { expect, vi } from 'vitest';

import { allRows } from '../../src/domain/session/rows';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf, withVariables } from '../../src/state/waves/waves';
import { startTestApp } from '../support/app';
import { vcd } from './files';

/** The app after a delivery of the fixture's trace, a session and any other files. */
export async function imported(session, others = {}) {
  const started = await startTestApp();
  await started.receive({ 'run.vcd': vcd, 'view.gtkw': session, ...others });
  const skipped = started.shown.find(({ name }) => name === 'importSummary')?.skipped ?? [];
  return { ...started, skipped: skipped.map(({ reason, subject }) => `${reason} ${subject}`) };
}

/** Each row with the words that the canvas shows for it. */
export async function captioned({ app, viewer }) {
  const { tab, trace } = viewer();
  viewer().setView({ collapsedGroups: [] });
  const waves = wavesOf(app, viewer());
  const viewport = { start: trace.startTime, fraction: 0, span: Number(trace.endTime - trace.startTime) };
  waves.setState({ sight: { viewport, scrollY: 0, width: 800, height: 100_000 } });
  const { length } = withVariables(tab.content.rows, viewer());
  await vi.waitFor(() => expect(waves.getState().values.size).toBe(length), 10_000);
  const context = rowContext(app, viewer());
  return allRows(tab.content.rows).map((row) => ({
    row,
    ...kindOf(row).caption(row, context),
    drawing: kindOf(row).drawing(row, context),
  }));
}

export const namesAndValues = async (started) =>
  (await captioned(started)).map(({ name, value }) => `${name}=${value}`);

/** Each argument is what the user picks next, as contents by file name. */
export function willPick({ services, incoming }, ...picks) {
  services.pickFiles = async () => Object.entries(picks.shift()).map(([name, content]) => incoming(name, content));
}
