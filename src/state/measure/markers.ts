import { newId } from '../../domain/fields';
import { changeMarker, markerBeyond, removeMarker } from '../../domain/session/markers';
import type { Marker } from '../../domain/session/model';
import { unusedName } from '../../domain/session/names';
import { timeInFocus } from '../../domain/session/view';
import type { Direction, Time } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import { askName } from '../askName';
import type { ViewerContext } from '../commands/command';
import { notify } from '../notices';
import type { Anchor, MenuItem } from '../screens';
import { snapped, type Aim } from '../waves/cursors';
import { revealTime } from '../waves/view';
import { rowContext } from '../waves/waves';
import { editOfferingUndo } from '../workspace/offerUndo';
import { goTo } from './span';

/** At cursor A, or without one in the middle of the view. Where a marker stands already, its menu opens. */
export async function markHere(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { app, edit } = context;
  const { view, content } = context.tab;
  const time = timeInFocus(view);
  revealTime(context, time);
  const standing = content.markers.find((marker) => marker.time === time);
  if (standing) return showMarkerMenu(context, standing, anchor);

  const labels = content.markers.map((marker) => marker.label);
  const label = unusedName(labels, (number) => `M${number}`);
  edit(app.t('markers.added', { label }), ({ markers }) => markers.push({ id: newId(), time, label }));
}

export function stepToMarker(context: ViewerContext, direction: Direction): void {
  const { app, tab } = context;
  const { cursorA, zoomStart, zoomEnd } = tab.view;
  const from = cursorA ?? (direction === 'next' ? zoomStart - 1n : zoomEnd + 1n);
  const marker = markerBeyond(tab.content.markers, from, direction);
  if (marker) goTo(context, marker.time);
  else notify(app, app.t(`markers.none.${direction}`));
}

function move({ app, edit }: ViewerContext, { id, label }: Marker, time: Time): void {
  edit(app.t('markers.moved', { label }), (content) => changeMarker(content, id, { time }));
}

/** Ends a drag. The selected rows' edges attract a marker, as they do a cursor. */
export async function dropMarker(context: ViewerContext, marker: Marker, aim: Aim): Promise<void> {
  move(context, marker, await snapped(rowContext(context.app, context), context.tab.view.selectedRows, aim));
}

async function rename({ app, edit }: ViewerContext, marker: Marker): Promise<void> {
  const title = app.t('markers.rename');
  const label = await askName(app, title, marker.label);
  if (label) edit(title, (content) => changeMarker(content, marker.id, { label }));
}

function remove(context: ViewerContext, { id, label }: Marker): void {
  editOfferingUndo(context, context.app.t('markers.removed', { label }), (content) => removeMarker(content, id));
}

export async function showMarkerMenu(context: ViewerContext, marker: Marker, anchor?: Anchor): Promise<void> {
  const { app, trace, tab, setView } = context;
  const { cursorA } = tab.view;
  const items: MenuItem[] = [
    { title: app.t('markers.rename'), icon: 'pencil', run: () => rename(context, marker) },
    { title: app.t('markers.cursorA'), icon: 'crosshair', run: () => goTo(context, marker.time) },
    { title: app.t('markers.cursorB'), icon: 'ruler', run: () => setView({ cursorB: marker.time }) },
    {
      title: app.t('markers.toCursor'),
      icon: 'moveHorizontal',
      disabled: cursorA === null || cursorA === marker.time,
      run: () => cursorA !== null && move(context, marker, cursorA),
    },
    { title: app.t('markers.remove'), icon: 'trash2', destructive: true, run: () => remove(context, marker) },
  ];
  const title = `${marker.label} · ${formatTime(marker.time, trace.timescale)}`;
  await app.screens.show('menu', { title, items, anchor });
}
