// Numbers as engineers write them.
import type { BaseFormat } from '../session/model';

export type Literal =
  /** Over `01xz?`, leftmost first. */
  | { kind: 'bits'; digits: string }
  /** Exactly `digits` × 10^`exponent`. */
  | { kind: 'decimal'; digits: bigint; exponent: number };

const bitsPerDigit: Record<string, number> = { b: 1, o: 3, h: 4, x: 4 };
const baseLetters: Partial<Record<BaseFormat, string>> = { bin: 'b', oct: 'o', hex: 'h' };

/** C's `0x` and Verilog's `32'h`. */
const prefixed = /^(?:0([xbo])|\d*'s?([hbod]))(.+)$/;

function inBase(digits: string, letter: string): Literal | null {
  const size = bitsPerDigit[letter];
  if (!size) return decimal(digits);
  const groups = [...digits].map((digit) => {
    const value = parseInt(digit, 2 ** size);
    if (!Number.isNaN(value)) return value.toString(2).padStart(size, '0');
    return 'xz?'.includes(digit) ? digit.repeat(size) : null;
  });
  return groups.length === 0 || groups.includes(null) ? null : { kind: 'bits', digits: groups.join('') };
}

function decimal(text: string): Literal | null {
  const match = /^([+-]?)(?=\.?\d)(\d*)\.?(\d*)(?:e([+-]?\d{1,3}))?$/.exec(text);
  if (!match) return null;
  const [, sign, whole = '', fraction = '', exponent = '0'] = match;
  const size = BigInt(whole + fraction);
  return { kind: 'decimal', digits: sign === '-' ? -size : size, exponent: Number(exponent) - fraction.length };
}

/** Digits with no prefix are in the base of `format`, so that what a row shows can be typed as it stands. */
export function readLiteral(word: string, format: BaseFormat): Literal | null {
  const text = word.toLowerCase().replaceAll('_', '');
  const [, inC, inVerilog, digits] = prefixed.exec(text) ?? [];
  if (digits) return inBase(digits, inC ?? inVerilog ?? '');
  return inBase(text, baseLetters[format] ?? 'd') ?? decimal(text);
}

/** Extends as Verilog does. Gives `null` if that would lose a bit that counts. */
export function fitToWidth(digits: string, width: number): string | null {
  const filler = /^[xz?]/.exec(digits)?.[0] ?? '0';
  return digits.slice(0, -width).includes('1') ? null : digits.slice(-width).padStart(width, filler);
}
