// From the lists of differences to the canvas.
import { compact, isEqual } from 'es-toolkit';

import { newOtherRunRow, otherRunRows } from '../../domain/compare/pairs';
import type { TransactionDifference } from '../../domain/compare/transactions';
import { convertTime } from '../../domain/reruns/carry';
import { busKey, busOf, decoderRows, newDecoderRow } from '../../domain/session/decoderRows';
import { newTab, type ViewTab } from '../../domain/session/model';
import { addSignals } from '../../domain/session/rows';
import type { Difference, Time } from '../../trace/messages';
import { viewerContext, type ViewerContext } from '../commands/command';
import type { NamedBus } from '../decoders/edits';
import { uncoverCanvas } from '../panes';
import { runTask } from '../tasks';
import { layoutOf } from '../waves/kinds';
import { revealRow, zoomTo } from '../waves/view';
import { openTab, switchToTab } from '../workspace/tabs';
import { comparedOf } from './comparison';

/** The view reaches this many changes of a signal, gaps to its nearest edge, or lengths of a transaction, each way. */
const reach = { changes: 3, gaps: 8n, lengths: 2n };

/** Differences gather in a tab of their own, so the user's tabs stay as they were. */
function inComparisonTab(context: ViewerContext): ViewerContext {
  const { app, trace, session, tab } = viewerContext(context.app, context);
  const title = app.t('compare.title');
  const suits = (each: ViewTab): boolean => each.title === title || otherRunRows(each.content.rows).length > 0;
  const found = [tab, ...session.tabs].find(suits);
  if (found) switchToTab(context, found.id);
  else openTab(context, { ...newTab(title, trace), view: { ...tab.view, scrollY: 0, cursorB: null } });
  return viewerContext(app, context);
}

function focus(context: ViewerContext, id: string, time: Time, halfSpan: Time): void {
  const { rows, byId } = layoutOf(viewerContext(context.app, context).tab);
  const above = rows[(byId.get(id)?.index ?? 0) - 1];
  if (above) revealRow(context, above.row.id);
  revealRow(context, id);
  const start = time > halfSpan ? time - halfSpan : 0n;
  zoomTo(context, { start, end: start + 2n * halfSpan });
  context.setView({ cursorA: time, selectedRows: [] });
  uncoverCanvas(context.app);
}

const halfOfView = ({ tab: { view } }: ViewerContext): Time => (view.zoomEnd - view.zoomStart + 1n) / 2n;

/** As much as is in view now, unless the signal is too busy, or its pulse too short, to read at that scale. */
async function readableHalfSpan(context: ViewerContext, { time, variables }: Difference): Promise<Time> {
  const { app, trace } = context;
  const [, { signal, path }] = variables;
  const { next } = await runTask(app, app.t('canvas.loading', { name: path.at(-1) }), (job) =>
    trace.listChanges(signal, time, reach.changes, job),
  );
  const before = await trace.findChange([signal], time, 'previous');
  const after = await trace.findChange([signal], time, 'next');
  const spans = [next && next - time, before && reach.gaps * (time - before), after && reach.gaps * (after - time)];
  return compact(spans).reduce((least, span) => (span < least ? span : least), halfOfView(context));
}

/** Shows a signal in both runs, with cursor A where they first differ. */
export async function showDifference(viewer: ViewerContext, index: number): Promise<void> {
  const { app } = viewer;
  const store = comparedOf(app, viewer);
  const compared = store.getState();
  const difference = compared?.signals.differences[index];
  if (!compared || !difference) return;
  const halfSpan = await readableHalfSpan(viewer, difference);

  const context = inComparisonTab(viewer);
  const [, variable] = difference.variables;
  const fresh = newOtherRunRow(compared.other.contentHash, variable.path);
  const shown = otherRunRows(context.tab.content.rows).find((row) => isEqual(row, { ...fresh, id: row.id }));
  if (!shown) {
    context.edit(app.t('tree.added', { count: 1 }), (content) => {
      addSignals(content, [variable], app.settings.getState().defaultFormat);
      content.rows.push(fresh);
    });
  }
  store.setState({ current: index });
  focus(context, (shown ?? fresh).id, difference.time, halfSpan);
}

/** Goes round at either end. */
export async function stepToDifference(context: ViewerContext, step: -1 | 1): Promise<void> {
  const compared = comparedOf(context.app, context).getState();
  if (!compared) return;
  const { length } = compared.signals.differences;
  await showDifference(context, compared.current === null ? 0 : (compared.current + step + length) % length);
}

/** Shows the bus where this run has the transaction, or else where the other run had it. */
export function showTransaction(viewer: ViewerContext, bus: NamedBus, { before, after }: TransactionDifference): void {
  const { app, entry, trace } = viewer;
  const run = after ? entry : comparedOf(app, viewer).getState()?.other;
  const carried = after ?? before;
  if (!run || !carried) return;

  const context = inComparisonTab(viewer);
  const shown = decoderRows(context.tab.content.rows).find((row) => busKey(busOf(row)) === busKey(bus));
  const row = shown ?? newDecoderRow(bus, bus.name);
  if (!shown) context.edit(app.t('transactions.added', { name: bus.name }), ({ rows }) => rows.push(row));
  const start = convertTime(carried.start, run, entry);
  const length = carried.status === 'unanswered' ? 0n : convertTime(carried.end, run, entry) - start;
  focus(context, row.id, start < trace.endTime ? start : trace.endTime, reach.lengths * length || halfOfView(context));
}
