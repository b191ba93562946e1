import { StatusCode } from './codes';
import { eraLength } from './eras';
import { Block, blockBits, blockRows, type Field, FieldState, type RowStore } from './rowStore';

// Bundlers turn each use of an import into a getter call, which an interpreter does not remove.
const blockShift = blockBits;
const rowMask = blockRows - 1;
const { ok: okCode, error: errorCode, unanswered: unansweredCode } = StatusCode;
const { known: knownCode, unknown: unknownCode, bytes: bytesCode } = FieldState;
const openCode = 0;

/** How a state machine writes rows. They open and close at the current sample, so they are in order of start. */
export class Recorder {
  /** The current sample's time. */
  era = 0;
  offset = 0;
  /** The current sample's words start at `wordsAt`. */
  words: Int32Array = new Int32Array();
  wordsAt = 0;
  /** The rows opened so far, which is also the next one's number. */
  count = 0;

  readonly address: Field;
  readonly data: Field;
  /** For a protocol with several words in a row. */
  readonly allData: Field[];
  private readonly blocks: Block[];
  private readonly stride: number;

  constructor(private readonly store: RowStore) {
    this.address = store.address;
    this.data = store.data[0]!;
    this.allData = store.data;
    this.blocks = store.blocks;
    this.stride = store.stride;
  }

  isKnown(word: number): boolean {
    return this.words[this.wordsAt + word] === knownCode;
  }

  lowestLane(word: number): number {
    return this.words[this.wordsAt + word + 1]!;
  }

  timeSince(era: number, offset: number): number {
    return this.offset - offset + (era === this.era ? 0 : (this.era - era) * eraLength);
  }

  open(kind: number): number {
    const row = this.count++;
    const at = row & rowMask;
    if (at === 0) this.blocks.push(new Block(this.stride));
    const block = this.blocks[row >> blockShift]!;
    block.startEras[at] = this.era;
    block.startOffsets[at] = this.offset;
    block.kinds[at] = kind;
    return row;
  }

  /** For a row that is recognised only some time after its start. No row may have started since. */
  backdate(row: number, era: number, offset: number): void {
    const block = this.blocks[row >> blockShift]!;
    block.startEras[row & rowMask] = era;
    block.startOffsets[row & rowMask] = offset;
  }

  /** With a reason, the row is an error. */
  close(row: number, reason: number): void {
    const at = row & rowMask;
    const block = this.blocks[row >> blockShift]!;
    block.endEras[at] = this.era;
    block.endOffsets[at] = this.offset;
    if (reason === 0) {
      block.statuses[at] = okCode;
    } else {
      block.statuses[at] = errorCode;
      block.reasons[at] = reason;
      this.store.errors++;
    }
  }

  /** For a row that ends between two samples. */
  closeAfter(row: number, duration: number, reason: number): void {
    this.close(row, reason);
    const at = row & rowMask;
    const block = this.blocks[row >> blockShift]!;
    block.endEras[at] = block.startEras[at]!;
    block.endOffsets[at] = block.startOffsets[at]! + duration;
  }

  kindOf(row: number): number {
    return this.blocks[row >> blockShift]!.kinds[row & rowMask]!;
  }

  setKind(row: number, kind: number): void {
    this.blocks[row >> blockShift]!.kinds[row & rowMask] = kind;
  }

  /** Says why a row is still open. */
  explain(row: number, reason: number): void {
    this.blocks[row >> blockShift]!.reasons[row & rowMask] = reason;
  }

  /** Fills a field from one of the current sample's words. */
  copy(row: number, field: Field, word: number): void {
    const { fields } = this.blocks[row >> blockShift]!;
    const { words } = this;
    const from = this.wordsAt + word;
    const to = (row & rowMask) * this.stride + field.offset;
    fields[to] = words[from]!;
    for (let lane = field.lanes; lane > 0; lane--) fields[to + lane] = words[from + lane]!;
  }

  /** Fills 32 bits of a field. One unknown lane makes the field unknown. */
  setLane(row: number, field: Field, lane: number, bits: number, known: boolean): void {
    const { fields } = this.blocks[row >> blockShift]!;
    const to = (row & rowMask) * this.stride + field.offset;
    if (fields[to] !== unknownCode) fields[to] = known ? knownCode : unknownCode;
    fields[to + 1 + lane] = bits;
  }

  /** Adds to the data of the newest row, which must be 64 bits wide. */
  appendByte(row: number, byte: number, known: boolean): void {
    const { fields, bytes } = this.blocks[row >> blockShift]!;
    const to = (row & rowMask) * this.stride + this.data.offset;
    if (fields[to] !== bytesCode) fields[to + 1] = bytes.length;
    fields[to] = bytesCode;
    fields[to + 2] = bytes.push(known ? byte : -1);
  }

  closeAll(reason: number): void {
    for (let row = this.settle(); row < this.count; row = this.settle()) this.close(row, reason);
  }

  /** Ends the rows that are still open, as unanswered. */
  finish(): void {
    for (let row = this.settle(); row < this.count; row = this.settle()) {
      this.close(row, 0);
      this.blocks[row >> blockShift]!.statuses[row & rowMask] = unansweredCode;
      this.store.unanswered.push(row);
    }
  }

  /** Lets readers see the rows before the first open one, and returns their count. */
  settle(): number {
    const { store } = this;
    // The unused rows of the last block look open too.
    const open = store.indexOf(openCode, store.settled);
    return (store.settled = open < 0 ? this.count : open);
  }
}
