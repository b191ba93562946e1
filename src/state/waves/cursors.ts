import { minBy, uniq } from 'es-toolkit';
import pLimit from 'p-limit';

import type { CursorName } from '../../domain/scene/scene';
import type { Job } from '../../trace/engine';
import type { Direction, Time } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { runTask } from '../tasks';
import { layoutOf } from './kinds';
import type { RowContext } from './kinds/kind';
import { revealTime } from './view';
import { rowContext, withVariables } from './waves';

/** Where the user pointed. */
export interface Aim {
  time: Time;
  /** How many time units away an edge still attracts the cursor. */
  reach: number;
  /** From the first row's top, or `null` on the ruler, where the selected rows' edges attract. */
  y: number | null;
}

/** Each move waits for the engine, and has to start from where the one before it ended. */
const inTurn = pLimit(1);

async function snapped(context: RowContext, ids: string[], { time, reach }: Aim): Promise<Time> {
  // A row that shows no edges yet has none to aim at.
  const drawn = context.rows
    .map(({ row }) => row)
    .filter(({ id }) => ids.includes(id) && context.loads.get(id)?.status === 'loaded');
  const signals = withVariables(drawn, context).map(({ variable }) => variable.signal);
  if (signals.length === 0) return time;
  const edges = await Promise.all([
    context.trace.findChange(signals, time + 1n, 'previous'),
    context.trace.findChange(signals, time, 'next'),
  ]);
  const distance = (edge: Time): number => Math.abs(Number(edge - time));
  const near = edges.filter((edge) => edge !== null).filter((edge) => distance(edge) <= reach);
  return minBy(near, distance) ?? time;
}

/** Placing cursor A on a row also selects it, and below the last row selects none. */
export function placeCursor(context: ViewerContext, name: CursorName, aim: Aim): Promise<void> {
  const { app, tab, setView } = context;
  const touched = aim.y === null ? undefined : layoutOf(tab).at(aim.y);
  const touchedIds = touched ? [touched.row.id] : [];
  const ids = aim.y === null ? tab.view.selectedRows : touchedIds;
  if (name === 'cursorA') setView({ selectedRows: ids });
  return inTurn(async () => setView({ [name]: await snapped(rowContext(app, context), ids, aim) }));
}

async function findEdge(context: RowContext, direction: Direction): Promise<Time | null> {
  const { app, trace, loads, tab } = context;
  const { cursorA, zoomStart, zoomEnd, selectedRows } = tab.view;
  const chosen = new Set(selectedRows);
  const all = withVariables(tab.content.rows, context).filter(({ id }) => loads.get(id)?.status !== 'failed');
  const selected = all.filter(({ id }) => chosen.has(id));
  const rows = selected.length > 0 ? selected : all;
  const signals = uniq(rows.map(({ variable }) => variable.signal));
  const from = cursorA ?? (direction === 'next' ? zoomStart : zoomEnd);
  const find = (job?: Job): Promise<Time | null> => trace.findChange(signals, from, direction, job);
  const isQuick = rows.every(({ id }) => loads.get(id)?.status === 'loaded');
  return isQuick ? find() : runTask(app, app.t('canvas.findingEdge'), find);
}

/** Moves cursor A to the nearest edge of the selected rows, or of all rows if none is selected. */
export function stepToEdge(context: ViewerContext, direction: Direction): Promise<void> {
  const { app, setView } = context;
  return inTurn(async () => {
    const edge = await findEdge(rowContext(app, context), direction);
    if (edge === null) return app.notice.setState({ message: app.t(`canvas.noEdge.${direction}`) }, true);
    setView({ cursorA: edge });
    revealTime(context, edge);
  });
}
