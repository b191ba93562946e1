import { expect, vi } from 'vitest';

import { decoderRows } from '../../src/domain/session/decoderRows';
import { zoomRange } from '../../src/domain/session/view';
import { viewportOf } from '../../src/domain/viewport/viewport';
import { addDecoder } from '../../src/state/decoders/edits';
import { tableOf } from '../../src/state/decoders/table';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf } from '../../src/state/waves/waves';
import { startTestApp } from '../support/app';
import { axiBus } from './axi';

export const labelOf = ({ source, row }) => source.timeline.transactions.label(row);

/** The app, and ways to see what its decoders show. */
export async function startDecoding() {
  const started = await startTestApp();
  const { app, viewer } = started;
  const context = () => rowContext(app, viewer());
  const table = () => tableOf(app, viewer());
  const decoders = () => decoderRows(viewer().tab.content.rows);
  const settled = () =>
    vi.waitFor(() => expect(table().getState().isBusy).toBe(false), { interval: 2, timeout: 20_000 });
  return {
    ...started,
    context,
    table,
    decoders,
    settled,
    captions: () => decoders().map((row) => kindOf(row).caption(row, context())),
    /** At the tab's zoom. */
    drawings(width) {
      const { trace, tab } = viewer();
      const viewport = viewportOf(zoomRange(tab.view), { start: trace.startTime, end: trace.endTime, width });
      wavesOf(app, viewer()).setState({ sight: { viewport, scrollY: 0, width, height: 500 } });
      return decoders().map((row) => kindOf(row).drawing(row, context()));
    },
    async listed(filter = '') {
      table().setState({ filter });
      await settled();
      const { answered, unanswered } = table().getState();
      return [answered, unanswered].map((section) => section.slice(0, section.count).map(labelOf));
    },
  };
}

export async function decode(vcd, buses = [axiBus]) {
  const started = await startDecoding();
  await started.receive({ 'bus.vcd': vcd });
  for (const bus of buses) addDecoder(started.viewer(), bus);
  await started.settled();
  return started;
}
