import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';

import type { Row } from '../session/model';

/** `top` counts from the first row's. */
export interface PlacedRow {
  row: Row;
  index: number;
  /** How many groups it lies in. */
  depth: number;
  /** Whether it is a group that shows its members. */
  isOpen: boolean;
  top: number;
  height: number;
}

/** Where rows of any heights lie, each open group's under it. Looking one up takes no longer among thousands. */
export class Layout {
  readonly rows: PlacedRow[] = [];
  readonly byId = new Map<string, PlacedRow>();
  private readonly bottoms: number[] = [];

  constructor(rows: Row[], heightOf: (row: Row) => number, collapsedGroups: string[] = []) {
    const collapsed = new Set(collapsedGroups);
    const place = (row: Row, depth: number): void => {
      const isOpen = row.kind === 'group' && !collapsed.has(row.id);
      const placed = { row, index: this.rows.length, depth, isOpen, top: this.height, height: heightOf(row) };
      this.rows.push(placed);
      this.byId.set(row.id, placed);
      this.bottoms.push(placed.top + placed.height);
      if (isOpen) for (const member of row.rows) place(member, depth + 1);
    };
    for (const row of rows) place(row, 0);
  }

  get height(): number {
    return this.bottoms.at(-1) ?? 0;
  }

  at(y: number): PlacedRow | undefined {
    return y < 0 ? undefined : this.rows[sortedLastIndex(this.bottoms, y)];
  }

  between(top: number, bottom: number): PlacedRow[] {
    return this.rows.slice(sortedLastIndex(this.bottoms, top), sortedLastIndex(this.bottoms, bottom) + 1);
  }
}
