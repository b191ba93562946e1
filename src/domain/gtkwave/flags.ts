// The bits of an `@` line, which pass 32.
import type { BaseFormat } from '../session/model';

const bits = {
  hex: 0x2n,
  udec: 0x4n,
  bin: 0x8n,
  oct: 0x10n,
  rightJustified: 0x20n,
  inverted: 0x40n,
  reversed: 0x80n,
  comment: 0x200n,
  sdec: 0x400n,
  ascii: 0x800n,
  hidden: 0x1000n,
  fileFilter: 0x2000n,
  processFilter: 0x4000n,
  stepped: 0x8000n,
  interpolated: 0x10000n,
  extension: 0x20000n,
  float: 0x40000n,
  zeroFill: 0x100000n,
  oneFill: 0x200000n,
  closed: 0x400000n,
  groupBegin: 0x800000n,
  groupEnd: 0x1000000n,
  toGray: 0x2000000n,
  fromGray: 0x4000000n,
  realBits: 0x8000000n,
  transactionFilter: 0x10000000n,
  countOfOnes: 0x20000000n,
  fixedPoint: 0x40000000n,
  time: 0x80000000n,
  enumTable: 0x100000000n,
  lowestOne: 0x400000000n,
};

export type Flag = keyof typeof bits;
export type Flags = bigint;

export function hasAny(flags: Flags, ...wanted: Flag[]): boolean {
  return wanted.some((flag) => (flags & bits[flag]) !== 0n);
}

export function flagsOf(...flags: (Flag | false)[]): Flags {
  return flags.reduce((all, flag) => (flag ? all | bits[flag] : all), 0n);
}

const formatsByRank = ['ascii', 'hex', 'oct', 'bin', 'sdec', 'float', 'udec'] as const;

export function formatIn(flags: Flags): BaseFormat | 'float' | undefined {
  return formatsByRank.find((format) => hasAny(flags, format));
}
