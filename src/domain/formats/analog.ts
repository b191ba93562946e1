// Bits as the number that a curve shows.
import { range, trimEnd } from 'es-toolkit';

import type { Reading, Variable } from '../../trace/messages';
import { mostFracBits, type AnalogMode, type SignalRow } from '../session/model';
import { asMeant } from '../typing';
import { inDecimal } from './bases';

export type AnalogSettings = Pick<SignalRow, 'analog' | 'fracBits' | 'unsigned' | 'height'>;

export interface NumberStyle {
  reading: Reading;
  fracBits: number;
}

type Shape = Pick<Variable, 'encoding' | 'width'>;

export function suits(mode: AnalogMode, { encoding, width }: Shape): boolean {
  if (mode === 'off' || encoding === 'real') return true;
  return mode === 'float' ? width === 32 || width === 64 : width > 1;
}

/** What the user typed, if it is a count that a row can have. An East Asian keyboard gives full-width digits. */
export function parseFracBits(typed: string): number | undefined {
  const digits = asMeant(typed);
  return /^\d+$/.test(digits) && Number(digits) <= mostFracBits ? Number(digits) : undefined;
}

/** Gives `null` unless the row is a curve. A re-run can leave a row with a mode that its signal no longer suits. */
export function numberStyleOf({ analog, fracBits, unsigned }: AnalogSettings, variable: Shape): NumberStyle | null {
  if (analog === 'off' || !suits(analog, variable)) return null;
  if (analog === 'float' || variable.encoding === 'real') return { reading: 'float', fracBits: 0 };
  return { reading: unsigned ? 'unsigned' : 'signed', fracBits };
}

/** n / 2^f is n × 5^f / 10^f, so its decimals end, and none has to be rounded. */
function fixedText(integer: bigint, fracBits: number): string {
  if (integer < 0n) return `-${fixedText(-integer, fracBits)}`;
  const digits = String(integer * 5n ** BigInt(fracBits)).padStart(fracBits + 1, '0');
  const point = digits.length - fracBits;
  return trimEnd(`${digits.slice(0, point)}.${trimEnd(digits.slice(point), '0')}`, '.');
}

const singleDigits = range(1, 10);

/** The shortest text that reads back as the same float. */
function floatText(pattern: bigint, width: number): string {
  const bytes = new DataView(new ArrayBuffer(8));
  bytes.setBigUint64(0, pattern);
  if (width === 64) return String(bytes.getFloat64(0));
  const single = bytes.getFloat32(4);
  const rounded = singleDigits.map((digits) => Number(single.toPrecision(digits)));
  return String(rounded.find((each) => Math.fround(each) === single) ?? single);
}

/** Takes only 0 and 1. */
export function numberText(bits: string, { reading, fracBits }: NumberStyle): string {
  return inDecimal(bits, (pattern) => {
    if (reading === 'float') return floatText(pattern, bits.length);
    return fixedText(reading === 'signed' ? BigInt.asIntN(bits.length, pattern) : pattern, fracBits);
  });
}

/** An end of a curve's range, short enough to stand beside its name. */
export function roughText(value: number): string {
  const size = Math.abs(value);
  if (size >= 1e3 && size < 1e6) return String(Math.round(value));
  const rounded = Number(value.toPrecision(4));
  return size === 0 || (size >= 1e-3 && size < 1e3) ? String(rounded) : rounded.toExponential();
}
