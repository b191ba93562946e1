import * as z from 'zod';

import { baudOf, bitTimeOf, inferBitTime } from '../baud';
import { KindCode, ReasonCode } from '../codes';
import { type Candidate, defineDecoder, type Machine, type Wiring } from '../decoder';
import type { Recorder } from '../recorder';
import { bit, optional } from '../roles';

const { parity: parityCode, framing: framingCode, break: breakCode } = ReasonCode;

const roles = { rx: optional(bit('rxd', 'srx')), tx: optional(bit('txd', 'stx')) };
type Name = keyof typeof roles;

const params = z.object({
  // A simulation with no timescale counts in seconds, so its baud is far below 1.
  baud: z.number().min(1e-9).max(1e15).default(115200),
  dataBits: z.int().min(5).max(9).default(8),
  parity: z.enum(['none', 'even', 'odd']).default('none'),
  stopBits: z.literal([1, 1.5, 2]).default(1),
  inverted: z.boolean().default(false),
});
type Params = z.infer<typeof params>;

export const uart = defineDecoder({
  protocol: 'uart',
  name: 'UART',
  roles,
  params,
  widths: ({ dataBits }) => ({ address: 0, data: [dataBits] }),
  text({ data: [digits = ''] }) {
    const code = parseInt(digits, 16);
    return code >= 0x20 && code < 0x7f ? `'${String.fromCharCode(code)}'` : undefined;
  },
  label: ({ data }, text) => (text ? `${data[0]} ${text}` : (data[0] ?? '')),
  detection: { anchors: ['rx', 'tx'], keys: ['rx', 'tx'], notIn: ['can', 'usb', 'eth', 'pcie'], infer },
  start,
});

function start({ lines, params, timescale, rows }: Wiring<Name, Params>): Machine {
  const bitTime = bitTimeOf(params.baud, timescale);
  const rx = new Receiver(KindCode.rx, lines.rx, params, bitTime, rows);
  const tx = new Receiver(KindCode.tx, lines.tx, params, bitTime, rows);
  const inversion = params.inverted ? -1 : 0;

  /** The older frame goes first, which keeps the rows in order of start. */
  function catchUp(): void {
    const rxAge = rx.age();
    const txAge = tx.age();
    if (txAge > rxAge) tx.catchUp(txAge);
    if (rxAge > 0) rx.catchUp(rxAge);
    if (txAge > 0 && txAge <= rxAge) tx.catchUp(txAge);
  }

  return {
    step(high, unknown) {
      catchUp();
      const marks = (high ^ inversion) & ~unknown;
      rx.see(marks, unknown);
      tx.see(marks, unknown);
      return false;
    },
    finish() {
      catchUp();
      rx.cutStopBits();
      tx.cutStopBits();
    },
  };
}

/** One line. It learns of time only when a line changes, and then reads the bits whose middles have gone by. */
class Receiver {
  private phase: 'idle' | 'reading' | 'stopping' = 'idle';
  private isMark = false;
  private startEra = 0;
  private startOffset = 0;
  private row = 0;
  /** The start bit is number 0. */
  private nextBit = 0;
  private marks = 0;
  private unknowns = 0;
  private isUnknown = false;
  private reason = 0;
  private readonly stopBit: number;
  private readonly frameTime: number;

  constructor(
    private readonly kind: number,
    private readonly line: number,
    private readonly format: Params,
    private readonly bitTime: number,
    private readonly rows: Recorder,
  ) {
    this.stopBit = 1 + format.dataBits + (format.parity === 'none' ? 0 : 1);
    this.frameTime = Math.round((this.stopBit + format.stopBits) * bitTime);
  }

  age(): number {
    return this.phase === 'idle' ? 0 : this.rows.timeSince(this.startEra, this.startOffset);
  }

  catchUp(age: number): void {
    if (this.phase === 'reading') this.readBits(Math.min(Math.ceil(age / this.bitTime - 0.5), this.stopBit + 1));
    if (this.phase !== 'stopping' || age < this.frameTime) return;
    this.rows.closeAfter(this.row, this.frameTime, this.reason);
    this.phase = 'idle';
  }

  see(marks: number, unknown: number): void {
    const falls = this.isMark && !((marks | unknown) & this.line);
    this.isMark = (marks & this.line) !== 0;
    this.isUnknown = (unknown & this.line) !== 0;
    if (!falls || this.phase === 'reading') return;
    this.cutStopBits();
    this.phase = 'reading';
    this.startEra = this.rows.era;
    this.startOffset = this.rows.offset;
    this.nextBit = this.marks = this.unknowns = 0;
  }

  cutStopBits(): void {
    if (this.phase === 'stopping') this.rows.close(this.row, this.reason);
  }

  /** The line has kept its level since the last bit that was read. */
  private readBits(end: number): void {
    if (end <= this.nextBit) return;
    if (this.nextBit === 0) {
      if (this.isMark) return void (this.phase = 'idle');
      this.row = this.rows.open(this.kind);
      this.rows.backdate(this.row, this.startEra, this.startOffset);
    }
    const bits = (1 << end) - (1 << this.nextBit);
    if (this.isMark) this.marks |= bits;
    if (this.isUnknown) this.unknowns |= bits;
    this.nextBit = end;
    if (end > this.stopBit) this.endFrame();
  }

  private endFrame(): void {
    const dataMask = (1 << this.format.dataBits) - 1;
    this.rows.setLane(this.row, this.rows.data, 0, (this.marks >> 1) & dataMask, !((this.unknowns >> 1) & dataMask));
    this.reason = this.fault();
    this.phase = 'stopping';
  }

  private fault(): number {
    const { marks, unknowns, stopBit } = this;
    const { parity } = this.format;
    if (marks >> stopBit === 0) return marks | unknowns ? framingCode : breakCode;
    if (parity === 'none' || unknowns) return 0;
    let isOdd = false;
    for (let rest = marks ^ (1 << stopBit); rest; rest &= rest - 1) isOdd = !isOdd;
    return isOdd === (parity === 'odd') ? 0 : parityCode;
  }
}

/** Commonest first. */
const formats: Partial<Params>[] = [
  { dataBits: 8, parity: 'none' },
  { dataBits: 8, parity: 'even' },
  { dataBits: 8, parity: 'odd' },
  ...[9, 7, 6, 5].map((dataBits) => ({ dataBits, parity: 'none' as const })),
];

/** A rarer format has to get this much more of the frames right. Nine bits fit any frame that has a parity bit. */
const marginAfter = ({ parity }: Partial<Params>): number => (parity === 'none' ? 0.2 : 0.35);

/** Measures the baud, then tries formats on the first frames. */
async function infer(candidate: Candidate<Name>): Promise<Partial<Params> | null> {
  const { lines, timescale, firstSamples, firstRows } = candidate;
  const samples = await firstSamples();
  let best: Partial<Params> | null = null;
  let toBeat = 0.5;
  for (const inverted of [false, true]) {
    const bitTime = inferBitTime(samples, [lines.rx, lines.tx], inverted);
    if (bitTime === null) continue;
    for (const format of formats) {
      if (toBeat <= 0) break;
      const guess = { baud: baudOf(bitTime, timescale), inverted, ...format };
      const { count, errorCount, unanswered } = await firstRows(guess);
      const wrong = (errorCount + unanswered.length) / count;
      if (wrong < toBeat) [best, toBeat] = [guess, wrong - marginAfter(format)];
    }
  }
  return best?.dataBits === 8 && best.parity === 'none' ? withHiddenParity(candidate, best) : best;
}

/** Seven bits and a parity bit are valid as eight too. Many different words do not all fit a parity by chance. */
async function withHiddenParity({ firstRows }: Candidate<Name>, plain: Partial<Params>): Promise<Partial<Params>> {
  for (const parity of ['even', 'odd'] as const) {
    const guess = { ...plain, dataBits: 7, parity };
    const rows = await firstRows(guess);
    if (rows.errorCount > 0) continue;
    if (new Set(Array.from({ length: rows.count }, (_, row) => rows.data(row)[0])).size >= 10) return guess;
  }
  return plain;
}
