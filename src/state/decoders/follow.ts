import { throttle } from 'es-toolkit';

import { busOf, decoderRows } from '../../domain/session/decoderRows';
import { activeTab, type DecoderRow, type Row } from '../../domain/session/model';
import type { Unsubscribe } from '../../services';
import type { App } from '../app';
import type { WavesStore } from '../waves/model';
import type { Workspace } from '../workspace/workspace';
import { schedulerOf, type Decoding } from './scheduler';

/** Each publication redraws overlays and the table, which costs more than a slice. */
const publishEveryMs = 120;

/** Keeps `decodings` in step with the active tab's decoders, in view or not. */
export function followDecoders(app: App, workspace: Workspace, waves: WavesStore): void {
  const scheduler = schedulerOf(app, workspace);
  const decodings = new Map<DecoderRow, Decoding>();
  const publish = (): void => waves.setState({ decodings: new Map(decodings) });
  const publishSoon = throttle(publish, publishEveryMs, { edges: ['trailing'] });
  let followed: Row[] = [];
  let stops: Unsubscribe[] = [];

  function record(row: DecoderRow, decoding: Decoding): void {
    const before = decodings.get(row);
    decodings.set(row, decoding);
    if (!before) return;
    if (before.status !== decoding.status || before.timeline !== decoding.timeline) publish();
    else publishSoon();
  }

  function follow(rows: Row[]): void {
    if (rows === followed) return;
    followed = rows;
    decodings.clear();
    // The new watchers come first, so that a bus that stays is not stopped in between.
    const earlier = stops;
    stops = decoderRows(rows).map((row) => scheduler.watch(busOf(row), (decoding) => record(row, decoding)));
    earlier.forEach((stop) => stop());
    if (earlier.length + stops.length > 0) publish();
  }

  const followTab = (): void => follow(activeTab(workspace.store.getState().session).content.rows);
  followTab();
  workspace.onClose(workspace.store.subscribe(followTab));
  workspace.onClose(() => {
    stops.forEach((stop) => stop());
    publishSoon.cancel();
  });
}
