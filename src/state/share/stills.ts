// Pictures of a tab, from the same row kinds and scene as the canvas, without moving the canvas.
import { sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { PlacedRow } from '../../domain/scene/layout';
import { rulerHeight, type Cursors } from '../../domain/scene/scene';
import { busOf } from '../../domain/session/decoderRows';
import { zoomRange } from '../../domain/session/view';
import { pictureOf, type Picture, type StillCaption } from '../../domain/share/picture';
import { viewportOf } from '../../domain/viewport/viewport';
import { windowAround } from '../../domain/viewport/window';
import type { Job } from '../../trace/engine';
import { extentOf } from '../../trace/time';
import type { TimeRange } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { schedulerOf } from '../decoders/scheduler';
import { shownNotes } from '../notes/scene';
import { until } from '../tasks';
import { kindOf, layoutOf } from '../waves/kinds';
import type { RowContext } from '../waves/kinds/kind';
import { Loader } from '../waves/loader';
import type { Sight, WavesState } from '../waves/model';
import { valuesOf } from '../waves/values';
import { sceneOf, wavesOf, withVariables } from '../waves/waves';

export interface Shot {
  /** Neighbours in the tab's layout. */
  rows: PlacedRow[];
  range: TimeRange;
  cursors: Cursors;
}

/** A picture is as wide from a phone as from a desk. */
const stage = { left: 190, width: 810 };
const leastViewHeight = 440;
/** Leaves room for a bubble beside a single row. */
const leastHeight = 110;

async function loadRows(viewer: ViewerContext, { rows, cursors }: Shot, sight: Sight, job: Job): Promise<WavesState> {
  const { app, trace } = viewer;
  const store = createStore<WavesState>(() => ({ ...wavesOf(app, viewer).getInitialState(), sight, rows }));
  const leaves = rows.map(({ row }) => row).filter(({ kind }) => kind !== 'group');
  const wanted = withVariables(leaves, viewer);
  const stops = leaves
    .filter((row) => row.kind === 'decoder')
    .map((row) =>
      schedulerOf(app, viewer).watch(busOf(row), (decoding) =>
        store.setState(({ decodings }) => ({ decodings: new Map(decodings).set(row, decoding) })),
      ),
    );
  // A row that fails says so in its caption.
  const loader = new Loader(trace, store, () => {});
  loader.want({ rows: wanted, window: windowAround(sight.viewport, sight.width), exists: () => true });
  const isSettled = ({ loads, decodings }: WavesState): boolean =>
    wanted.every(({ id }) => (loads.get(id)?.status ?? 'loading') !== 'loading') &&
    [...decodings.values()].every(({ status }) => status !== 'running');
  try {
    const state = await until(store, isSettled, job);
    const loaded = wanted.filter(({ id }) => state.loads.get(id)?.status === 'loaded');
    return { ...state, values: await valuesOf(trace, { rows: loaded, time: cursors.cursorA }) };
  } finally {
    loader.want(null);
    stops.forEach((stop) => stop());
  }
}

function captionOf({ row, top, height, depth }: PlacedRow, context: RowContext): StillCaption {
  const { marks = '', scope, name, detail, value, isUnknown, problem } = kindOf(row).caption(row, context);
  const title = marks + (scope ? `${scope}.` : '') + name + (detail ? ` ${detail}` : '');
  return { top, height, depth, name: title, value, isUnknown, problem };
}

export async function takePicture(viewer: ViewerContext, shot: Shot, job: Job): Promise<Picture> {
  const { app, trace, tab } = viewer;
  const { rows, range, cursors } = shot;
  const viewport = viewportOf(range, { ...extentOf(trace), width: stage.width });
  const sight = { viewport, scrollY: rows[0]?.top ?? 0, width: stage.width, height: sumBy(rows, (row) => row.height) };
  const context = {
    ...viewer,
    ...(await loadRows(viewer, shot, sight, job)),
    tab: { ...tab, view: { ...tab.view, ...cursors, selectedRows: [] } },
  };
  const still = {
    scene: sceneOf(context),
    frame: { ...sight, ...stage, height: rulerHeight + Math.max(sight.height, leastHeight), cursors },
    captions: rows.map((row) => captionOf(row, context)),
    notes: shownNotes(context).filter((note) => rows.some(({ top }) => top === note.top)),
  };
  return pictureOf(still, app.screens.inks(app.settings.getState().theme));
}

/** The rows and the stretch of time that are on screen. */
export function pictureOfView(viewer: ViewerContext, job: Job): Promise<Picture> {
  const { scrollY, cursorA, cursorB } = viewer.tab.view;
  const height = Math.max(wavesOf(viewer.app, viewer).getState().sight?.height ?? 0, leastViewHeight);
  const rows = layoutOf(viewer.tab).between(scrollY, scrollY + height - 1);
  return takePicture(viewer, { rows, range: zoomRange(viewer.tab.view), cursors: { cursorA, cursorB } }, job);
}
