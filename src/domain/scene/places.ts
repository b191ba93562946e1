// Where moved rows go, among the rows as they are laid out.
import findLast from 'es-toolkit/compat/findLast';

import type { Place } from '../session/arrange';
import type { Layout, PlacedRow } from './layout';

/** A place, with the line that shows it. */
export interface Drop extends Place {
  y: number;
  depth: number;
}

function sideAt({ row, isOpen }: PlacedRow, part: number): Place['side'] {
  if (row.kind !== 'group') return part < 0.5 ? 'before' : 'after';
  if (isOpen) return part < 0.5 ? 'before' : 'inside';
  if (part < 0.25) return 'before';
  return part < 0.75 ? 'inside' : 'after';
}

/** Rows land in the group of the row that they are held over. Below the last row they land outside every group. */
export function dropAt(layout: Layout, y: number): Drop | undefined {
  const over = layout.at(Math.max(0, y));
  if (!over) {
    const last = findLast(layout.rows, ({ depth }) => depth === 0);
    return last && { id: last.row.id, side: 'after', y: layout.height, depth: 0 };
  }
  const { row, top, height, depth } = over;
  const side = sideAt(over, (y - top) / height);
  return { id: row.id, side, y: side === 'before' ? top : top + height, depth: depth + Number(side === 'inside') };
}

/** One step up: past a neighbour, into the end of an open group, or out at the top of its own. */
export function placeAbove({ rows }: Layout, { index, depth }: PlacedRow): Place | undefined {
  const above = findLast(rows.slice(0, index), (other) => other.depth <= depth);
  if (!above) return undefined;
  const { row, isOpen } = above;
  if (row.kind !== 'group' || !isOpen || above.depth < depth) return { id: row.id, side: 'before' };
  const last = row.rows.at(-1);
  return last ? { id: last.id, side: 'after' } : { id: row.id, side: 'inside' };
}

/** The reverse of `placeAbove`. */
export function placeBelow({ rows }: Layout, { index, depth }: PlacedRow): Place | undefined {
  const below = rows.slice(index + 1).find((other) => other.depth <= depth);
  if (below?.depth === depth) return { id: below.row.id, side: below.isOpen ? 'inside' : 'after' };
  const group = findLast(rows.slice(0, index), (other) => other.depth < depth);
  return group && { id: group.row.id, side: 'after' };
}
