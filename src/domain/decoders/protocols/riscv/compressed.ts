// The 16-bit instructions of the C extension.
import type { Encodings } from './instructionSet';
import type { Xlen } from './operands';

const code = (quadrant: number, funct3: number, rest = 0): number => (funct3 << 13) | rest | quadrant;

const bit12 = 1 << 12;

/** Bits 12 to 10, and 6 and 5, choose among the operations on the short register fields. */
const arithmetic = (upper: number, lower = 0): number => code(1, 4, (upper << 10) | (lower << 5));

const only32: Encodings = {
  'cLowFloat,cWord(cHigh)': { 'c.flw': code(0, 3), 'c.fsw': code(0, 7) },
  'fd,cLoadWord(sp)': { 'c.flwsp': code(2, 3) },
  'cFs2,cStoreWord(sp)': { 'c.fswsp': code(2, 7) },
  cJump: { 'c.jal': code(1, 1) },
};

const only64: Encodings = {
  'cLow,cDouble(cHigh)': { 'c.ld': code(0, 3), 'c.sd': code(0, 7) },
  'rdNonZero,cLoadDouble(sp)': { 'c.ldsp': code(2, 3) },
  'cRs2,cStoreDouble(sp)': { 'c.sdsp': code(2, 7) },
  'rdNonZero,cImm': { 'c.addiw': code(1, 1) },
  'cHigh,cLow': { 'c.subw': arithmetic(7, 0), 'c.addw': arithmetic(7, 1) },
};

export function compressedEncodings(xlen: Xlen): Encodings[] {
  const common: Encodings = {
    'cLow,sp,cFrameOffset': { 'c.addi4spn': code(0, 0) },
    'cLowFloat,cDouble(cHigh)': { 'c.fld': code(0, 1), 'c.fsd': code(0, 5) },
    'cLow,cWord(cHigh)': { 'c.lw': code(0, 2), 'c.sw': code(0, 6) },
    'rd,cImm': { 'c.addi': code(1, 0), 'c.li': code(1, 2) },
    // It is `c.lui` to the stack pointer, so it has to come first.
    'sp,cFrameSize': { 'c.addi16sp': code(1, 3, 2 << 7) },
    'rd,cUpper': { 'c.lui': code(1, 3) },
    [`cHigh,cShift${xlen}`]: { 'c.srli': arithmetic(0), 'c.srai': arithmetic(1) },
    cHigh: { 'c.srli64': arithmetic(0), 'c.srai64': arithmetic(1) },
    'cHigh,cImm': { 'c.andi': arithmetic(2) },
    'cHigh,cLow': {
      'c.sub': arithmetic(3, 0),
      'c.xor': arithmetic(3, 1),
      'c.or': arithmetic(3, 2),
      'c.and': arithmetic(3, 3),
    },
    cJump: { 'c.j': code(1, 5) },
    'cHigh,cBranch': { 'c.beqz': code(1, 6), 'c.bnez': code(1, 7) },
    [`rd,cShift${xlen}`]: { 'c.slli': code(2, 0) },
    rd: { 'c.slli64': code(2, 0) },
    'fd,cLoadDouble(sp)': { 'c.fldsp': code(2, 1) },
    'rdNonZero,cLoadWord(sp)': { 'c.lwsp': code(2, 2) },
    rdNonZero: { 'c.jr': code(2, 4), 'c.jalr': code(2, 4, bit12) },
    'rd,cRs2NonZero': { 'c.mv': code(2, 4), 'c.add': code(2, 4, bit12) },
    '': { 'c.ebreak': code(2, 4, bit12) },
    'cFs2,cStoreDouble(sp)': { 'c.fsdsp': code(2, 5) },
    'cRs2,cStoreWord(sp)': { 'c.swsp': code(2, 6) },
  };
  return [common, xlen === 32 ? only32 : only64];
}
