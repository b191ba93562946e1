import type { BaseFormat } from '../session/model';

interface Base {
  /** Takes only 0 and 1. Digits that stand for bits are padded to the value's width. */
  print(bits: string): string;
  /** Makes the printed text easier on the eye. */
  tidy?(printed: string): string;
}

/** Cuts from the right, so that only the first part can be short. */
function parts(text: string, size: number): string[] {
  const found = [];
  for (let end = text.length % size || size; end <= text.length; end += size) {
    found.push(text.slice(Math.max(0, end - size), end));
  }
  return found;
}

function spell(bits: string, size: number, symbol: (code: number) => string): string {
  return parts(bits, size)
    .map((part) => symbol(parseInt(part, 2)))
    .join('');
}

const digit = (code: number): string => code.toString(16);

const character = (code: number): string => (code >= 0x20 && code < 0x7f ? String.fromCharCode(code) : '.');

/** Hermes refuses a BigInt of more than 65,536 bits, and a fixed point's decimals take some hundreds more. */
const widestDecimal = 64_000;

/** Hands `print` the bits as a number. If they are too many for one, it gives them in hex. */
export function inDecimal(bits: string, print: (pattern: bigint) => string): string {
  return bits.length > widestDecimal ? `0x${spell(bits, 4, digit)}` : print(BigInt(`0b${bits}`));
}

export function inFours(digits: string): string {
  return parts(digits, 4).join('_');
}

export function withoutLeadingZeros(digits: string): string {
  return digits.replace(/^0+(?=.)/, '');
}

export const bases: Record<BaseFormat, Base> = {
  hex: { print: (bits) => spell(bits, 4, digit), tidy: (digits) => inFours(withoutLeadingZeros(digits)) },
  udec: { print: (bits) => inDecimal(bits, String) },
  sdec: { print: (bits) => inDecimal(bits, (pattern) => String(BigInt.asIntN(bits.length, pattern))) },
  bin: { print: (bits) => bits, tidy: inFours },
  oct: { print: (bits) => spell(bits, 3, digit), tidy: withoutLeadingZeros },
  // Verilog pads a short string with zero bytes on its left.
  ascii: { print: (bits) => spell(withoutLeadingZeros(bits), 8, character) },
};
