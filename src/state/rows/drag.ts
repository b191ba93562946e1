// The two ends of a drag in the name column. `y` counts from the first row's top.
import { dropAt } from '../../domain/scene/places';
import type { ViewerContext } from '../commands/command';
import { layoutOf } from '../waves/kinds';
import { moveSelected } from './arrange';
import { ensureSelected } from './selection';

export function liftRowAt(context: ViewerContext, y: number): void {
  const placed = layoutOf(context.tab).at(y);
  if (placed) ensureSelected(context, placed.row);
  else context.setView({ selectedRows: [] });
}

export function dropSelected(context: ViewerContext, y: number): void {
  const place = dropAt(layoutOf(context.tab), y);
  if (place) moveSelected(context, place);
}
