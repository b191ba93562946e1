// Rows lie in columns, a block at a time, so that growing never copies and a million rows are not a million objects.

export const blockBits = 12;
export const blockRows = 1 << blockBits;

/** The bits of a row's address, and of each of its data words. */
export interface Widths {
  address: number;
  data: number[];
}

/** The first number of a field. The engine's samples spell `known` and `unknown` the same way. */
export const FieldState = { absent: 0, known: 1, unknown: 2, bytes: 3 } as const;

/** A state, and then lanes of 32 bits, lowest first. With `bytes`, the lanes are a range of the block's bytes. */
export interface Field {
  width: number;
  offset: number;
  lanes: number;
}

export class Block {
  readonly startEras = new Uint16Array(blockRows);
  readonly startOffsets = new Float64Array(blockRows);
  readonly endEras = new Uint16Array(blockRows);
  readonly endOffsets = new Float64Array(blockRows);
  readonly kinds = new Uint8Array(blockRows);
  readonly statuses = new Uint8Array(blockRows);
  readonly reasons = new Uint8Array(blockRows);
  /** Each row's fields in turn. Signed, since V8 allocates for a number past 2^31. */
  readonly fields: Int32Array;
  /** A byte with unknown bits is negative. */
  readonly bytes: number[] = [];

  constructor(stride: number) {
    this.fields = new Int32Array(blockRows * stride);
  }
}

export class RowStore {
  readonly blocks: Block[] = [];
  readonly address: Field;
  readonly data: Field[];
  /** The numbers that a row's fields take. */
  stride = 0;
  /** The rows before the first that is still open. */
  settled = 0;
  errors = 0;
  readonly unanswered: number[] = [];

  constructor(widths: Widths) {
    this.address = this.addField(widths.address);
    this.data = widths.data.map((width) => this.addField(width));
  }

  /** The first row from `from` on with this status, or -1. */
  indexOf(status: number, from: number): number {
    for (let index = from >> blockBits; index < this.blocks.length; index++) {
      const first = index << blockBits;
      const at = this.blocks[index]!.statuses.indexOf(status, Math.max(from - first, 0));
      if (at >= 0) return first + at;
    }
    return -1;
  }

  /** The last row up to `from` with this status, or -1. */
  lastIndexOf(status: number, from: number): number {
    for (let index = from >> blockBits; index >= 0; index--) {
      const first = index << blockBits;
      const at = this.blocks[index]!.statuses.lastIndexOf(status, from - first);
      if (at >= 0) return first + at;
    }
    return -1;
  }

  private addField(width: number): Field {
    const field = { width, offset: this.stride, lanes: Math.ceil(width / 32) };
    this.stride += 1 + field.lanes;
    return field;
  }
}
