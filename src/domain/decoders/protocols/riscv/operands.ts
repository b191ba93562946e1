// Where each kind of operand lies in an instruction, and how it is printed.
import { csrName, floatRegisters, integerRegisters } from './registers';

export type Xlen = 32 | 64;

export interface Operand {
  /** The bits of the word that it takes. */
  bits: number;
  print(word: number, pc: bigint | null, xlen: Xlen): string;
  /** At most one operand of an instruction has this. */
  allows?(word: number): boolean;
}

interface Field {
  bits: number;
  read(word: number): number;
}

/** The word's bits from `top` down to `bottom` are the value's bits from `place` up. */
type Piece = [top: number, bottom: number, place?: number];

const maskOf = ([top, bottom]: Piece): number => (2 ** (top - bottom + 1) - 1) << bottom;

function unsigned(...pieces: Piece[]): Field {
  return {
    bits: pieces.reduce((bits, piece) => bits | maskOf(piece), 0),
    read: (word) =>
      pieces.reduce((value, piece) => value | (((word & maskOf(piece)) >>> piece[1]) << (piece[2] ?? 0)), 0),
  };
}

function signed(...pieces: Piece[]): Field {
  const { bits, read } = unsigned(...pieces);
  const spare = Math.clz32(read(-1));
  return { bits, read: (word) => (read(word) << spare) >> spare };
}

const shown = ({ bits, read }: Field, show: (value: number) => string): Operand => ({
  bits,
  print: (word) => show(read(word)),
});

const decimal = (field: Field): Operand => shown(field, String);

/** An upper immediate is its 20 bits, even if negative. */
const hex = (field: Field): Operand => shown(field, (value) => `0x${(value & 0xfffff).toString(16)}`);

const named = (field: Field, names: string[], first = 0): Operand => shown(field, (value) => names[first + value]!);

const nonZero = (operand: Operand): Operand => ({ ...operand, allows: (word) => (word & operand.bits) !== 0 });

function target({ bits, read }: Field): Operand {
  return {
    bits,
    print(word, pc, xlen) {
      const offset = read(word);
      if (pc === null) return offset < 0 ? `.${offset}` : `.+${offset}`;
      return `0x${BigInt.asUintN(xlen, pc + BigInt(offset)).toString(16)}`;
    },
  };
}

const accesses = (field: Field): Operand =>
  shown(field, (set) => [...'iorw'].filter((_, index) => set & (8 >> index)).join('') || '0');

const [rd, rs1, rs2, rs3] = [unsigned([11, 7]), unsigned([19, 15]), unsigned([24, 20]), unsigned([31, 27])];
const funct3 = unsigned([14, 12]);

/** 5 and 6 are reserved, and 7 is the dynamic mode, which goes without saying. */
const roundingMode: Operand = {
  ...named(funct3, ['rne', 'rtz', 'rdn', 'rup', 'rmm', '', '', '']),
  allows: (word) => (word & funct3.bits) !== 5 << 12 && (word & funct3.bits) !== 6 << 12,
};

const standard = {
  rd: named(rd, integerRegisters),
  rs1: named(rs1, integerRegisters),
  rs2: named(rs2, integerRegisters),
  fd: named(rd, floatRegisters),
  fs1: named(rs1, floatRegisters),
  fs2: named(rs2, floatRegisters),
  fs3: named(rs3, floatRegisters),
  imm: decimal(signed([31, 20])),
  storeOffset: decimal(signed([31, 25, 5], [11, 7])),
  upper: hex(unsigned([31, 12])),
  branch: target(signed([31, 31, 12], [30, 25, 5], [11, 8, 1], [7, 7, 11])),
  jump: target(signed([31, 31, 20], [30, 21, 1], [20, 20, 11], [19, 12, 12])),
  shift32: hex(rs2),
  shift64: hex(unsigned([25, 20])),
  csr: shown(unsigned([31, 20]), csrName),
  csrImm: decimal(rs1),
  before: accesses(unsigned([27, 24])),
  after: accesses(unsigned([23, 20])),
  rm: roundingMode,
  /** The rounding mode of a conversion that never rounds. */
  exact: { ...roundingMode, print: () => '' },
};

const [cRs2, cHigh, cLow] = [unsigned([6, 2]), unsigned([9, 7]), unsigned([4, 2])];
const cImm = signed([12, 12, 5], [6, 2]);

/** A field of three bits names one of the registers from 8 to 15. */
const compressed = {
  sp: { bits: 0, print: () => 'sp' },
  rdNonZero: nonZero(standard.rd),
  cRs2: named(cRs2, integerRegisters),
  cRs2NonZero: nonZero(named(cRs2, integerRegisters)),
  cFs2: named(cRs2, floatRegisters),
  cHigh: named(cHigh, integerRegisters, 8),
  cLow: named(cLow, integerRegisters, 8),
  cLowFloat: named(cLow, floatRegisters, 8),
  cImm: decimal(cImm),
  cUpper: nonZero(hex(cImm)),
  cShift32: nonZero(hex(cRs2)),
  cShift64: nonZero(hex(unsigned([12, 12, 5], [6, 2]))),
  cFrameOffset: nonZero(decimal(unsigned([12, 11, 4], [10, 7, 6], [6, 6, 2], [5, 5, 3]))),
  cFrameSize: nonZero(decimal(signed([12, 12, 9], [6, 6, 4], [5, 5, 6], [4, 3, 7], [2, 2, 5]))),
  cWord: decimal(unsigned([12, 10, 3], [6, 6, 2], [5, 5, 6])),
  cDouble: decimal(unsigned([12, 10, 3], [6, 5, 6])),
  cLoadWord: decimal(unsigned([12, 12, 5], [6, 4, 2], [3, 2, 6])),
  cLoadDouble: decimal(unsigned([12, 12, 5], [6, 5, 3], [4, 2, 6])),
  cStoreWord: decimal(unsigned([12, 9, 2], [8, 7, 6])),
  cStoreDouble: decimal(unsigned([12, 10, 3], [9, 7, 6])),
  cBranch: target(signed([12, 12, 8], [11, 10, 3], [6, 5, 6], [4, 3, 1], [2, 2, 5])),
  cJump: target(signed([12, 12, 11], [11, 11, 4], [10, 9, 8], [8, 8, 10], [7, 7, 6], [6, 6, 7], [5, 3, 1], [2, 2, 5])),
};

export const operands: Record<string, Operand> = { ...standard, ...compressed };
