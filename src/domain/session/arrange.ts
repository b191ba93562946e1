// Edits to the order and nesting of rows.
import { rangeRight } from 'es-toolkit';
import { current, type Draft } from 'immer';

import { indexOfBit } from '../../trace/bits';
import type { Variable } from '../../trace/messages';
import { scopeOf } from '../../trace/paths';
import { newSignalRow, type GroupRow, type Row, type SignalRow, type TabContent } from './model';
import { allRows, replaceRows } from './rows';

/** Next to a row, or first in a group. */
export interface Place {
  id: string;
  side: 'before' | 'after' | 'inside';
}

/** The named rows from top to bottom, without those that lie in a named group. */
export function outermost(rows: Row[], ids: ReadonlySet<string>): Row[] {
  return rows.flatMap((row) => {
    if (ids.has(row.id)) return row;
    return row.kind === 'group' ? outermost(row.rows, ids) : [];
  });
}

/** Rows gather at a place next to one of them. A group cannot move into itself. */
export function moveRows(content: Draft<TabContent>, ids: ReadonlySet<string>, { id, side }: Place): void {
  const moved = outermost(current(content).rows, ids);
  if (allRows(moved).some((row) => row.id === id && !moved.includes(row))) return;
  replaceRows(content, (row) => {
    if (row.id !== id) return ids.has(row.id) ? [] : row;
    if (ids.has(id)) return moved;
    if (side === 'inside' && row.kind === 'group') return { ...row, rows: [...moved, ...row.rows] };
    return side === 'before' ? [...moved, row] : [row, ...moved];
  });
}

/** Moves rows into a new group, which stands where the first of them did. */
export function groupRows(content: Draft<TabContent>, ids: ReadonlySet<string>, group: GroupRow): void {
  const rows = outermost(current(content).rows, ids);
  replaceRows(content, (row) => {
    if (row.id === rows[0]?.id) return { ...group, rows };
    return ids.has(row.id) ? [] : row;
  });
}

export function ungroupRows(content: Draft<TabContent>, ids: ReadonlySet<string>): void {
  replaceRows(content, (row) => (row.kind === 'group' && ids.has(row.id) ? row.rows : row));
}

/** A row for each bit of a whole bus, leftmost first, numbered as declared. */
export function bitRows({ path, colour, inverted, caveat }: SignalRow, variable: Variable): SignalRow[] {
  return rangeRight(variable.width).map((bit) => {
    const name = `${path.at(-1)}[${indexOfBit(variable, bit)}]`;
    return {
      ...newSignalRow([...scopeOf(path), name], 'bin'),
      parts: [{ path, bit, inverted: false }],
      colour,
      inverted,
      caveat: lastingCaveat(caveat),
    };
  });
}

/** The other caveats are about a format, and end when the row gets another. */
export function lastingCaveat(caveat: SignalRow['caveat']): SignalRow['caveat'] {
  return caveat === 'timeShift' ? caveat : null;
}
