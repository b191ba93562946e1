import { range } from 'es-toolkit/math';

import type { Direction, Time } from '../../trace/messages';
import { type Kind, kinds, type Reason, reasons, type Status, StatusCode, statuses } from './codes';
import type { Decoder, Params } from './decoder';
import { eraLength, eraOf, offsetOf, timeOf } from './eras';
import { transferLabel } from './labels';
import { type Block, blockBits, blockRows, type Field, FieldState, type RowStore } from './rowStore';

const blockShift = blockBits;
const rowMask = blockRows - 1;

/** What a row carries. Each word is hex digits at its full width, or `x` if some of its bits are unknown. */
export interface Content {
  kind: Kind;
  address: string | undefined;
  data: string[];
}

/**
 * A bus's transactions, numbered from 0 in order of start. `count` grows while the bus is decoded, and a row that has
 * been counted never changes. Nothing is formatted until it is asked for.
 */
export class Transactions {
  constructor(
    private readonly store: RowStore,
    private readonly decoder: Decoder,
    private readonly params: Params,
  ) {}

  get count(): number {
    return this.store.settled;
  }

  get errorCount(): number {
    return this.store.errors;
  }

  /** The rows that are open when the trace ends, in order. Empty until decoding is done. */
  get unanswered(): readonly number[] {
    return this.store.unanswered;
  }

  start(row: number): Time {
    const block = this.blockOf(row);
    return timeOf(block.startEras[row & rowMask]!, block.startOffsets[row & rowMask]!);
  }

  /** An unanswered row ends with the trace. Rows can overlap, so ends are not in order. */
  end(row: number): Time {
    const block = this.blockOf(row);
    return timeOf(block.endEras[row & rowMask]!, block.endOffsets[row & rowMask]!);
  }

  /** `start` for loops over many rows: it needs no BigInt, and is rounded past 2^53. */
  roughStart(row: number): number {
    const block = this.blockOf(row);
    return block.startEras[row & rowMask]! * eraLength + block.startOffsets[row & rowMask]!;
  }

  /** From start to end, in timescale units. It needs no BigInt either. */
  latency(row: number): number {
    const { startEras, startOffsets, endEras, endOffsets } = this.blockOf(row);
    const at = row & rowMask;
    return (endEras[at]! - startEras[at]!) * eraLength + (endOffsets[at]! - startOffsets[at]!);
  }

  kind(row: number): Kind {
    return kinds[this.blockOf(row).kinds[row & rowMask]!]!;
  }

  status(row: number): Status {
    return statuses[this.blockOf(row).statuses[row & rowMask]! - 1]!;
  }

  /** Every error has one, and so has a request that was never accepted. */
  reason(row: number): Reason | undefined {
    const code = this.blockOf(row).reasons[row & rowMask]!;
    return code === 0 ? undefined : reasons[code - 1];
  }

  /** Spelled as in `Content`. */
  address(row: number): string | undefined {
    return this.addWords([], row, this.store.address)[0];
  }

  /** Spelled as in `Content`. */
  data(row: number): string[] {
    return this.store.data.reduce((words: string[], field) => this.addWords(words, row, field), []);
  }

  /** An instruction's disassembly, or a frame's character. */
  text(row: number): string | undefined {
    return this.decoder.text?.(this.contentOf(row), this.params);
  }

  /** Such as `R 4010 → 2a`. It holds no words to translate, so the status and the reason are the caller's to add. */
  label(row: number): string {
    return (this.decoder.label ?? transferLabel)(this.contentOf(row), this.text(row));
  }

  /** The first row that starts at or after `time`, or `count`. */
  firstFrom(time: Time): number {
    const [era, offset] = [eraOf(time), offsetOf(time)];
    let [low, high] = [0, this.count];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const block = this.blockOf(middle);
      const order = block.startEras[middle & rowMask]! - era || block.startOffsets[middle & rowMask]! - offset;
      if (order < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The nearest row with this status, starting at `from` itself. */
  find(status: Status, from: number, direction: Direction): number | null {
    const row =
      direction === 'next'
        ? this.store.indexOf(StatusCode[status], Math.max(from, 0))
        : this.store.lastIndexOf(StatusCode[status], Math.min(from, this.count - 1));
    return row >= 0 && row < this.count ? row : null;
  }

  private blockOf(row: number): Block {
    return this.store.blocks[row >> blockShift]!;
  }

  private contentOf(row: number): Content {
    return { kind: this.kind(row), address: this.address(row), data: this.data(row) };
  }

  private addWords(words: string[], row: number, { width, offset, lanes }: Field): string[] {
    const { fields, bytes } = this.blockOf(row);
    const at = (row & rowMask) * this.store.stride + offset;
    switch (fields[at]) {
      case FieldState.known: {
        let digits = '';
        for (let lane = lanes; lane > 0; lane--) digits += laneHex(fields[at + lane]!);
        words.push(width === 32 * lanes ? digits : unpadded(digits, Math.ceil(width / 4)));
        break;
      }
      case FieldState.unknown:
        words.push('x');
        break;
      case FieldState.bytes:
        for (const byte of bytes.slice(fields[at + 1], fields[at + 2])) words.push(byte < 0 ? 'x' : byteHex[byte]!);
    }
    return words;
  }
}

/** `toString(16)` takes several times as long, and a filter spells every row. */
const byteHex = range(256).map((byte) => byte.toString(16).padStart(2, '0'));

function laneHex(lane: number): string {
  return byteHex[lane >>> 24]! + byteHex[(lane >> 16) & 255]! + byteHex[(lane >> 8) & 255]! + byteHex[lane & 255]!;
}

/** It drops only zeros, since a 10-bit I2C address is longer than its field's width. */
function unpadded(digits: string, length: number): string {
  let start = 0;
  while (digits.length - start > length && digits[start] === '0') start++;
  return digits.slice(start);
}
