// Ways to move the view. They write the tab's view, and the canvas glides there.
import { clamp, difference } from 'es-toolkit';

import { groupsAround } from '../../domain/session/rows';
import { zoomRange } from '../../domain/session/view';
import {
  panned,
  placeOf,
  rangeOf,
  shows,
  viewportOf,
  zoomed,
  type Bounds,
  type Viewport,
} from '../../domain/viewport/viewport';
import type { Time, TimeRange } from '../../trace/messages';
import { extentOf } from '../../trace/time';
import type { ViewerContext } from '../commands/command';
import { layoutOf } from './kinds';
import { rowContext } from './waves';

/** It reads the state afresh, so that a caller can edit the tab and then move about in it. */
function move(context: ViewerContext, step: (viewport: Viewport, bounds: Bounds) => Viewport): void {
  const { trace, tab, sight, setView } = rowContext(context.app, context);
  const bounds = { ...extentOf(trace), width: sight?.width ?? 1 };
  const { start, end } = rangeOf(step(viewportOf(zoomRange(tab.view), bounds), bounds), bounds);
  setView({ zoomStart: start, zoomEnd: end });
}

const centred = ({ span }: Viewport, time: Time, bounds: Bounds): Viewport =>
  panned({ start: time, fraction: 0, span }, -0.5, bounds);

export function zoomTo(context: ViewerContext, range: TimeRange): void {
  move(context, (_, bounds) => viewportOf(range, bounds));
}

export function centreOn(context: ViewerContext, time: Time): void {
  move(context, (viewport, bounds) => centred(viewport, time, bounds));
}

/** Centres on a time, unless it is in view. */
export function revealTime(context: ViewerContext, time: Time): void {
  move(context, (viewport, bounds) => (shows(viewport, time) ? viewport : centred(viewport, time, bounds)));
}

export function panBy(context: ViewerContext, widths: number): void {
  move(context, (viewport, bounds) => panned(viewport, widths, bounds));
}

/** Zooms about cursor A if that is in view, else about the middle. */
export function zoomBy(context: ViewerContext, factor: number): void {
  const { cursorA } = context.tab.view;
  move(context, (viewport, bounds) => {
    const place = cursorA !== null && shows(viewport, cursorA) ? placeOf(viewport, cursorA) : 0.5;
    return zoomed(viewport, factor, place, place, bounds);
  });
}

function openGroupsAround(context: ViewerContext, id: string): void {
  const { tab, setView } = rowContext(context.app, context);
  if (layoutOf(tab).byId.has(id)) return;
  setView({ collapsedGroups: difference(tab.view.collapsedGroups, groupsAround(tab.content.rows, id)) });
}

/** Scrolls no further than it takes to show the whole row. */
export function revealRow(context: ViewerContext, id: string): void {
  openGroupsAround(context, id);
  const { tab, sight, setView } = rowContext(context.app, context);
  const placed = layoutOf(tab).byId.get(id);
  if (!placed) return;
  const spare = Math.max(0, (sight?.height ?? 0) - placed.height);
  setView({ scrollY: clamp(tab.view.scrollY, placed.top - spare, placed.top) });
}

/** With no row selected, it takes the one at the top of the view. */
export function selectNeighbour(context: ViewerContext, step: -1 | 1): void {
  const { view } = context.tab;
  const layout = layoutOf(context.tab);
  const selected = layout.byId.get(view.selectedRows.at(-1) ?? '');
  const next = selected ? layout.rows[selected.index + step] : layout.at(Math.min(view.scrollY, layout.height - 1));
  if (!next) return;
  context.setView({ selectedRows: [next.row.id] });
  revealRow(context, next.row.id);
}
