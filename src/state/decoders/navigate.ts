// Between the table and the canvas.
import { isSameEntry, Merged, type Entry } from '../../domain/transactions/merged';
import type { ViewerContext } from '../commands/command';
import { notify } from '../notices';
import { isInBottomPane, showPanel } from '../panes';
import { layoutOf } from '../waves/kinds';
import { revealRow, zoomTo } from '../waves/view';
import { rowContext } from '../waves/waves';
import { sourcesOf, tableOf } from './table';

/** In pixels. A narrower box has no room for its label, so showing it zooms in. */
const narrowestReadable = 36;
const readableWidth = 130;

/** Centres the canvas on a transaction, with its decoder selected and cursor A at its start. */
export function showOnCanvas(viewer: ViewerContext, entry: Entry): void {
  const { app, tab, sight, setView } = rowContext(viewer.app, viewer);
  const { id, timeline } = entry.source;
  const { start, end } = timeline.boxOf(entry.row);
  const isOpen = timeline.transactions.status(entry.row) === 'unanswered';
  const length = end - start;
  const width = BigInt(Math.ceil(sight?.width ?? 2 * readableWidth));

  let span = tab.view.zoomEnd - tab.view.zoomStart;
  if (length > 0n && length * width < span * BigInt(narrowestReadable)) {
    span = (length * width) / BigInt(readableWidth) + 1n;
  }
  const middle = isOpen || length > span ? start : start + length / 2n;
  const left = middle > span / 2n ? middle - span / 2n : 0n;
  zoomTo(viewer, { start: left, end: left + span });
  setView({ cursorA: start, selectedRows: [id] });
  revealRow(viewer, id);
  tableOf(app, viewer).setState({ picked: entry });
}

/**
 * Marks in the table the transaction on which cursor A was put, at `y` from the first row's top. If the table is not in
 * view, it offers to show it.
 */
export function pickOnCanvas(viewer: ViewerContext, y: number): void {
  const context = rowContext(viewer.app, viewer);
  const { cursorA } = context.tab.view;
  const placed = layoutOf(context.tab).at(y);
  const source = sourcesOf(context).find(({ id }) => id === placed?.row.id);
  if (cursorA === null || !placed || !source) return;

  const { timeline } = source;
  const lane = Math.floor(((y - placed.top) / placed.height) * timeline.lanes.length);
  const row = timeline.rowAt(cursorA, timeline.lanes.slice(lane, lane + 1)) ?? timeline.rowAt(cursorA);
  if (row === null) return;

  const { app } = viewer;
  tableOf(app, viewer).setState({ picked: { source, row } });
  if (isInBottomPane(app, 'transactions')) return;
  const action = { title: app.t('transactions.showInTable'), run: () => showPanel(app, 'transactions') };
  notify(app, timeline.transactions.label(row), action);
}

/** Goes to the next error or unanswered request of any decoder after cursor A, and after the last to the first. */
export function showNextError(viewer: ViewerContext): void {
  const { app, tab } = viewer;
  const troubles = new Merged(
    sourcesOf(rowContext(app, viewer)).flatMap((source) =>
      [source.timeline.errors, source.timeline.unanswered].map((subset) => ({ source, subset })),
    ),
  );
  const { cursorA } = tab.view;
  const [first, afterCursor] =
    cursorA === null ? [0, 0] : [troubles.countEarlier(cursorA), troubles.countEarlier(cursorA + 1n)];
  // Several can start at the cursor's own time.
  const { picked } = tableOf(app, viewer).getState();
  const seen = troubles.slice(first, afterCursor).findIndex((entry) => isSameEntry(entry, picked));
  const next = troubles.at(first + seen + 1) ?? troubles.at(0);
  if (next) showOnCanvas(viewer, next);
  else notify(app, app.t('transactions.noErrors'));
}
