import { xor } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { outermost } from '../../domain/session/arrange';
import { activeTab, type Row, type SignalRow } from '../../domain/session/model';
import { replaceRows, signalRows } from '../../domain/session/rows';
import type { Variable } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { layoutOf } from '../waves/kinds';
import { perWorkspace } from '../workspace/perWorkspace';
import { variableOf } from '../workspace/variables';

/** Whether each tap adds a row to the selection or takes it out, as Ctrl does for a click. */
export const pickingOf = perWorkspace((_, { store, onClose }) => {
  const picking = createStore(() => false);
  onClose(
    store.subscribe(({ session }, before) => {
      const hasLeft = session.activeTabId !== before.session.activeTabId;
      if (hasLeft || activeTab(session).view.selectedRows.length === 0) picking.setState(false);
    }),
  );
  return picking;
});

export const selectedIds = ({ tab }: ViewerContext): Set<string> => new Set(tab.view.selectedRows);

/** From top to bottom. A selected group stands for its members. */
export function selection(context: ViewerContext): Row[] {
  return outermost(context.tab.content.rows, selectedIds(context));
}

export const hasSelection = (context: ViewerContext): boolean => selection(context).length > 0;

/** The selected row, if there is just one. */
export function soleSelected(context: ViewerContext): Row | undefined {
  const [first, second] = selection(context);
  return second ? undefined : first;
}

export const selectedSignals = (context: ViewerContext): SignalRow[] => signalRows(selection(context));

/** The selected signals that the trace has. */
export function selectedVariables(context: ViewerContext): { row: SignalRow; variable: Variable }[] {
  return selectedSignals(context).flatMap((row) => {
    const variable = variableOf(row, context);
    return variable ? [{ row, variable }] : [];
  });
}

/** Changes fields of the given rows, as one undo entry. */
export function restyle(
  { edit }: ViewerContext,
  label: string,
  rows: SignalRow[],
  changes: (row: SignalRow) => Partial<SignalRow>,
): void {
  const ids = new Set(rows.map(({ id }) => id));
  edit(label, (content) =>
    replaceRows(content, (row) => (row.kind === 'signal' && ids.has(row.id) ? { ...row, ...changes(row) } : row)),
  );
}

/** Keeps the selection if the row is part of it. */
export function ensureSelected({ tab, setView }: ViewerContext, { id }: Row): void {
  if (!tab.view.selectedRows.includes(id)) setView({ selectedRows: [id] });
}

export function toggleSelected({ tab, setView }: ViewerContext, { id }: Row): void {
  setView({ selectedRows: xor(tab.view.selectedRows, [id]) });
}

/** Selects from the row that was selected first, which stays first for the next range. */
export function selectUpTo({ tab, setView }: ViewerContext, { id }: Row): void {
  const { rows, byId } = layoutOf(tab);
  const to = byId.get(id)?.index ?? 0;
  const from = byId.get(tab.view.selectedRows[0] ?? id)?.index ?? to;
  const ids = rows.slice(Math.min(from, to), Math.max(from, to) + 1).map(({ row }) => row.id);
  setView({ selectedRows: from > to ? ids.reverse() : ids });
}
