// What the user does to the order, nesting and names of the selected rows.
import { sumBy, without, xor } from 'es-toolkit';

import { placeAbove, placeBelow } from '../../domain/scene/places';
import { bitRows, groupRows, moveRows, ungroupRows, type Place } from '../../domain/session/arrange';
import { newCommentRow, newGroupRow, type Row } from '../../domain/session/model';
import { nameOf } from '../../domain/session/rowNames';
import { removeRows, replaceRows } from '../../domain/session/rows';
import type { ViewerContext } from '../commands/command';
import { Refusal } from '../errors';
import { kindOf, layoutOf } from '../waves/kinds';
import { revealRow } from '../waves/view';
import { rowContext } from '../waves/waves';
import { editOfferingUndo } from '../workspace/offerUndo';
import { mostAddedAtOnce } from '../workspace/signals';
import { pickingOf, selectedIds, selectedVariables, selection, soleSelected } from './selection';

/** The selected row's name, or how many there are. */
export function selectionTitle(context: ViewerContext): string {
  const { app } = context;
  const row = soleSelected(context);
  if (!row) return app.t('rows.count', { count: selection(context).length });
  return kindOf(row).caption(row, rowContext(app, context)).name || app.t('rows.blank');
}

export function removeSelected(context: ViewerContext): void {
  const ids = selectedIds(context);
  const label = context.app.t('tree.removed', { name: selectionTitle(context) });
  editOfferingUndo(context, label, (content) => removeRows(content, ({ id }) => ids.has(id)));
  context.setView({ selectedRows: [] });
}

export async function groupSelected(context: ViewerContext): Promise<void> {
  const { app, edit, setView } = context;
  const title = app.t('rows.group');
  const initial = app.t('rows.newGroup');
  const name = await app.screens.show('prompt', { title, label: app.t('rows.name'), initial, action: title });
  if (name === undefined) return;
  const group = newGroupRow(name, []);
  edit(title, (content) => groupRows(content, selectedIds(context), group));
  setView({ selectedRows: [group.id] });
  pickingOf(app, context).setState(false);
  revealRow(context, group.id);
}

export function ungroupSelected(context: ViewerContext): void {
  context.edit(context.app.t('rows.ungroup'), (content) => ungroupRows(content, selectedIds(context)));
  context.setView({ selectedRows: [] });
}

export function toggleGroups({ tab, setView }: ViewerContext, groups: Row[]): void {
  const ids = groups.map(({ id }) => id);
  setView({ collapsedGroups: xor(tab.view.collapsedGroups, ids) });
}

export async function renameSelected(context: ViewerContext): Promise<void> {
  const { t, screens } = context.app;
  const title = t('rows.rename');
  const initial = selectionTitle(context);
  const name = await screens.show('prompt', { title, label: t('rows.name'), initial, action: title });
  if (name === undefined) return;
  const id = soleSelected(context)?.id;
  context.edit(title, (content) =>
    replaceRows(content, (row) => (row.id === id && kindOf(row).renamed?.(row, name)) || row),
  );
}

export async function commentSelected(context: ViewerContext): Promise<void> {
  const { t, screens } = context.app;
  const title = t('rows.addComment');
  const text = await screens.show('prompt', { title, label: t('rows.comment'), initial: '', action: t('common.ok') });
  if (text === undefined) return;
  const [first] = selection(context);
  context.edit(title, (content) =>
    replaceRows(content, (row) => (row.id === first?.id ? [newCommentRow(text), row] : row)),
  );
}

/** The selected buses that are whole signals of the trace. */
export function selectedBuses(context: ViewerContext): ReturnType<typeof selectedVariables> {
  return selectedVariables(context).filter(({ row, variable }) => !row.parts && variable.width > 1);
}

/** The bits go in a group under their bus, so that they fold away or are removed in one step. */
export function expandSelected(context: ViewerContext): void {
  const { t } = context.app;
  const buses = selectedBuses(context);
  if (sumBy(buses, ({ variable }) => variable.width) > mostAddedAtOnce) {
    throw new Refusal(t('rows.tooManyBits', { most: mostAddedAtOnce }));
  }
  const groups = new Map(
    buses.map(({ row, variable }) => [
      row.id,
      newGroupRow(t('rows.bitsOf', { name: nameOf(row) }), bitRows(row, variable)),
    ]),
  );
  context.edit(t('rows.expand'), (content) => replaceRows(content, (row) => [row, groups.get(row.id) ?? []].flat()));
}

/** A closed group opens for the rows that it receives. */
export function moveSelected(context: ViewerContext, place: Place): void {
  const { app, tab, edit, setView } = context;
  const ids = selectedIds(context);
  edit(app.t('rows.move'), (content) => moveRows(content, ids, place));
  if (place.side === 'inside' && !ids.has(place.id))
    setView({ collapsedGroups: without(tab.view.collapsedGroups, place.id) });
}

export function stepSelected(context: ViewerContext, direction: 'up' | 'down'): void {
  const layout = layoutOf(context.tab);
  const shown = selection(context).flatMap(({ id }) => layout.byId.get(id) ?? []);
  const leader = shown.at(direction === 'up' ? 0 : -1);
  const place = leader && (direction === 'up' ? placeAbove : placeBelow)(layout, leader);
  if (!place) return;
  moveSelected(context, place);
  revealRow(context, leader.row.id);
}
