import { isNotNil, minBy, uniq } from 'es-toolkit';
import pLimit from 'p-limit';

import type { CursorName } from '../../domain/scene/scene';
import { allRows } from '../../domain/session/rows';
import type { Source } from '../../domain/transactions/merged';
import type { Job, Trace } from '../../trace/engine';
import type { Direction, SignalId, Time } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { sourcesOf } from '../decoders/table';
import { notify } from '../notices';
import { pickingOf, selection } from '../rows/selection';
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

const distance = (one: Time, other: Time): number => Math.abs(Number(one - other));

function nearest(edges: (Time | null)[], time: Time): Time | null {
  return minBy(edges.filter(isNotNil), (edge) => distance(edge, time)) ?? null;
}

/** A signal's edges are its changes, and a decoder's are the starts of its transactions. */
async function edgeOf(
  trace: Trace,
  { signals, decoders }: { signals: SignalId[]; decoders: Source[] },
  from: Time,
  direction: Direction,
  job?: Job,
): Promise<Time | null> {
  const change = signals.length > 0 ? await trace.findChange(signals, from, direction, job) : null;
  return nearest([change, ...decoders.map(({ timeline }) => timeline.findStart(from, direction))], from);
}

export async function snapped(context: RowContext, ids: string[], { time, reach }: Aim): Promise<Time> {
  // A row that shows no edges yet has none to aim at.
  const drawn = context.rows
    .map(({ row }) => row)
    .filter(({ id }) => ids.includes(id) && context.loads.get(id)?.status === 'loaded');
  const signals = withVariables(drawn, context).map(({ variable }) => variable.signal);
  const rows = { signals, decoders: sourcesOf(context).filter(({ id }) => ids.includes(id)) };
  const edges = [edgeOf(context.trace, rows, time + 1n, 'previous'), edgeOf(context.trace, rows, time, 'next')];
  const edge = nearest(await Promise.all(edges), time);
  return edge !== null && distance(edge, time) <= reach ? edge : time;
}

/** Placing cursor A on a row also selects it, and below the last row selects none. */
export function placeCursor(context: ViewerContext, name: CursorName, aim: Aim): Promise<void> {
  const { app, tab, setView } = context;
  const touched = aim.y === null ? undefined : layoutOf(tab).at(aim.y);
  const touchedIds = touched ? [touched.row.id] : [];
  const ids = aim.y === null ? tab.view.selectedRows : touchedIds;
  if (name === 'cursorA' && !pickingOf(app, context).getState()) setView({ selectedRows: ids });
  return inTurn(async () => setView({ [name]: await snapped(rowContext(app, context), ids, aim) }));
}

async function findEdge(context: RowContext, direction: Direction): Promise<Time | null> {
  const { app, trace, loads, tab } = context;
  const { cursorA, zoomStart, zoomEnd } = tab.view;
  const chosen = new Set(allRows(selection(context)).map(({ id }) => id));
  const all = withVariables(tab.content.rows, context).filter(({ id }) => loads.get(id)?.status !== 'failed');
  const sources = sourcesOf(context);
  const isAnyChosen = [...all, ...sources].some(({ id }) => chosen.has(id));
  const counts = ({ id }: { id: string }): boolean => !isAnyChosen || chosen.has(id);
  const rows = all.filter(counts);
  const decoders = sources.filter(counts);
  const signals = uniq(rows.map(({ variable }) => variable.signal));
  const from = cursorA ?? (direction === 'next' ? zoomStart : zoomEnd);
  const find = (job?: Job): Promise<Time | null> => edgeOf(trace, { signals, decoders }, from, direction, job);
  const isQuick = rows.every(({ id }) => loads.get(id)?.status === 'loaded');
  return isQuick ? find() : runTask(app, app.t('canvas.findingEdge'), find);
}

/** Moves cursor A to the nearest edge of the selected rows, or of all rows if none is selected. */
export function stepToEdge(context: ViewerContext, direction: Direction): Promise<void> {
  const { app, setView } = context;
  return inTurn(async () => {
    const edge = await findEdge(rowContext(app, context), direction);
    if (edge === null) return notify(app, app.t(`canvas.noEdge.${direction}`));
    setView({ cursorA: edge });
    revealTime(context, edge);
  });
}
