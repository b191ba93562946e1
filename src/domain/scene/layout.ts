import { sortedLastIndex } from 'es-toolkit/compat';

import type { Row } from '../session/model';

/** `top` counts from the first row's. */
export interface PlacedRow {
  row: Row;
  index: number;
  top: number;
  height: number;
}

/** Where rows of any heights lie. Looking one up takes no longer among thousands. */
export class Layout {
  readonly rows: PlacedRow[] = [];
  readonly byId = new Map<string, PlacedRow>();
  readonly height: number = 0;
  private readonly bottoms: number[] = [];

  constructor(rows: Row[], heightOf: (row: Row) => number) {
    for (const row of rows) {
      const placed = { row, index: this.rows.length, top: this.height, height: heightOf(row) };
      this.height += placed.height;
      this.rows.push(placed);
      this.byId.set(row.id, placed);
      this.bottoms.push(this.height);
    }
  }

  at(y: number): PlacedRow | undefined {
    return y < 0 ? undefined : this.rows[sortedLastIndex(this.bottoms, y)];
  }

  between(top: number, bottom: number): PlacedRow[] {
    return this.rows.slice(sortedLastIndex(this.bottoms, top), sortedLastIndex(this.bottoms, bottom) + 1);
  }
}
