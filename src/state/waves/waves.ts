import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { numberStyleOf } from '../../domain/formats/analog';
import type { Scene } from '../../domain/scene/scene';
import { activeTab, type Row } from '../../domain/session/model';
import { signalRows } from '../../domain/session/rows';
import { windowAround } from '../../domain/viewport/window';
import { Cancelled } from '../../trace/engine';
import type { App } from '../app';
import { viewerContext } from '../commands/command';
import { followOtherRuns } from '../compare/follow';
import { followDecoders } from '../decoders/follow';
import { describeError } from '../errors';
import { notify } from '../notices';
import { perWorkspace } from '../workspace/perWorkspace';
import { variableOf } from '../workspace/variables';
import type { Workspace, WorkspaceState } from '../workspace/workspace';
import { kindOf, layoutOf } from './kinds';
import type { RowContext } from './kinds/kind';
import { Loader } from './loader';
import type { Wanted, WavesState, WavesStore } from './model';
import { valueReader } from './values';

/** The canvas reports its sight each time it has scrolled this far. Rows are kept ready for twice as far. */
export const scrollStride = 132;

/** Those of the rows, and of their members, that the trace has a signal for. */
export function withVariables(rows: Row[], state: WorkspaceState): Wanted[] {
  return signalRows(rows).flatMap((row) => {
    const variable = variableOf(row, state);
    return variable ? [{ id: row.id, variable, reading: numberStyleOf(row, variable)?.reading ?? null }] : [];
  });
}

/** One damaged block fails many rows, again at each scroll. The user hears of it once. */
function reporter(app: App): (error: unknown) => void {
  const reported = new Set<string>();
  return (error) => {
    const message = describeError(app.t, error);
    if (error instanceof Cancelled || reported.has(message)) return;
    reported.add(message);
    notify(app, message);
  };
}

function feed(app: App, workspace: Workspace): WavesStore {
  const { store, trace, onClose } = workspace;
  const waves = createStore<WavesState>(() => ({
    sight: null,
    rows: [],
    loads: new Map(),
    values: new Map(),
    decodings: new Map(),
    otherLoads: new Map(),
  }));
  const report = reporter(app);
  const loader = new Loader(trace, waves, report);
  const readValues = valueReader(trace, waves, report);
  let wanted: Wanted[] = [];

  function followCursor(): void {
    const rows = wanted.filter(({ id }) => waves.getState().loads.get(id)?.status === 'loaded');
    readValues({ rows, time: activeTab(store.getState().session).view.cursorA });
  }

  function followView(): void {
    const { sight, rows: before } = waves.getState();
    if (!sight) return;
    const state = store.getState();
    const layout = layoutOf(activeTab(state.session));
    const rows = layout.between(sight.scrollY - 2 * scrollStride, sight.scrollY + sight.height + 2 * scrollStride);
    if (!isEqual(rows, before)) waves.setState({ rows });
    wanted = withVariables(
      rows.map(({ row }) => row).filter(({ kind }) => kind !== 'group'),
      state,
    );
    loader.want({
      rows: wanted,
      window: windowAround(sight.viewport, sight.width),
      exists: (id) => layout.byId.has(id),
    });
    followCursor();
  }

  onClose(store.subscribe(followView));
  onClose(
    waves.subscribe((now, before) => {
      if (now.sight !== before.sight) followView();
      else if (now.loads !== before.loads) followCursor();
    }),
  );
  onClose(() => loader.want(null));
  followDecoders(app, workspace, waves);
  followOtherRuns(app, workspace, waves);
  return waves;
}

/** The data behind a workspace's canvas. Set its `sight`, and the rest follows until the workspace closes. */
export const wavesOf = perWorkspace(feed);

export function rowContext(app: App, workspace: Workspace): RowContext {
  return { ...viewerContext(app, workspace), ...wavesOf(app, workspace).getState() };
}

export function sceneOf(context: RowContext): Scene {
  const { trace, tab, rows } = context;
  return {
    timescale: trace.timescale,
    gaps: trace.gaps,
    markers: tab.content.markers,
    rows: rows.map(({ row, top, height }) => ({
      top,
      height,
      selected: tab.view.selectedRows.includes(row.id),
      isHeading: row.kind === 'group',
      drawing: kindOf(row).drawing(row, context),
    })),
  };
}
