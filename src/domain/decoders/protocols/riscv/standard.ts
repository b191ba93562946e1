// The 32-bit instructions of I, M, A, F, D, Zicsr, Zifencei, Zba, Zbb and Zbs, and the privileged ones.
import type { Encodings } from './instructionSet';
import type { Xlen } from './operands';

const [LOAD, LOAD_FP, MISC_MEM, OP_IMM, AUIPC, OP_IMM_32] = [0x03, 0x07, 0x0f, 0x13, 0x17, 0x1b];
const [STORE, STORE_FP, AMO, OP, LUI, OP_32] = [0x23, 0x27, 0x2f, 0x33, 0x37, 0x3b];
const [MADD, OP_FP, BRANCH, JALR, JAL, SYSTEM] = [0x43, 0x53, 0x63, 0x67, 0x6f, 0x73];

const code = (opcode: number, funct3 = 0, funct7 = 0, rs2 = 0): number =>
  (funct7 << 25) | (rs2 << 20) | (funct3 << 12) | opcode;

type Matches = Record<string, number>;

/** Instructions that count up from `first` in the field at bit `shift`. A dash is a gap. */
function countingAt(shift: number): (first: number, mnemonics: string, suffix?: string) => Matches {
  return (first, mnemonics, suffix = '') => {
    const matches: Matches = {};
    mnemonics.split(' ').forEach((mnemonic, index) => {
      if (mnemonic !== '-') matches[mnemonic + suffix] = first + (index << shift);
    });
    return matches;
  };
}

const byOpcode = countingAt(2);
const byFunct3 = countingAt(12);
const byRs2 = countingAt(20);
const byFunct5 = countingAt(27);
const byTopBits = countingAt(29);

const integers = (xlen: Xlen): Encodings => ({
  'rd,upper': { lui: LUI, auipc: AUIPC },
  'rd,jump': { jal: JAL },
  'rs1,rs2,branch': byFunct3(BRANCH, 'beq bne - - blt bge bltu bgeu'),
  'rd,imm(rs1)': { jalr: JALR, ...byFunct3(LOAD, 'lb lh lw - lbu lhu') },
  'rs2,storeOffset(rs1)': byFunct3(STORE, 'sb sh sw'),
  'rd,rs1,imm': byFunct3(OP_IMM, 'addi - slti sltiu xori - ori andi'),
  [`rd,rs1,shift${xlen}`]: {
    slli: code(OP_IMM, 1),
    srli: code(OP_IMM, 5),
    srai: code(OP_IMM, 5, 0x20),
    bseti: code(OP_IMM, 1, 0x14),
    bclri: code(OP_IMM, 1, 0x24),
    bexti: code(OP_IMM, 5, 0x24),
    binvi: code(OP_IMM, 1, 0x34),
    rori: code(OP_IMM, 5, 0x30),
  },
  'rd,rs1,rs2': {
    ...byFunct3(OP, 'add sll slt sltu xor srl or and'),
    ...byFunct3(code(OP, 0, 0x20), 'sub - - - xnor sra orn andn'),
    ...byFunct3(code(OP, 0, 0x01), 'mul mulh mulhsu mulhu div divu rem remu'),
    ...byFunct3(code(OP, 4, 0x05), 'min minu max maxu'),
    ...byFunct3(code(OP, 2, 0x10), 'sh1add - sh2add - sh3add'),
    ...byFunct3(code(OP, 1, 0x24), 'bclr - - - bext'),
    ...byFunct3(code(OP, 1, 0x30), 'rol - - - ror'),
    bset: code(OP, 1, 0x14),
    binv: code(OP, 1, 0x34),
  },
  'rd,rs1': {
    ...byRs2(code(OP_IMM, 1, 0x30), 'clz ctz cpop - sext.b sext.h'),
    'zext.h': code(xlen === 32 ? OP : OP_32, 4, 0x04),
    'orc.b': code(OP_IMM, 5, 0x14, 7),
    rev8: code(OP_IMM, 5, 0x34, xlen - 8),
  },
});

const integers64: Encodings = {
  'rd,imm(rs1)': { ld: code(LOAD, 3), lwu: code(LOAD, 6) },
  'rs2,storeOffset(rs1)': { sd: code(STORE, 3) },
  'rd,rs1,imm': { addiw: OP_IMM_32 },
  'rd,rs1,shift32': {
    slliw: code(OP_IMM_32, 1),
    srliw: code(OP_IMM_32, 5),
    sraiw: code(OP_IMM_32, 5, 0x20),
    roriw: code(OP_IMM_32, 5, 0x30),
  },
  'rd,rs1,shift64': { 'slli.uw': code(OP_IMM_32, 1, 0x04) },
  'rd,rs1,rs2': {
    ...byFunct3(OP_32, 'addw sllw - - - srlw'),
    ...byFunct3(code(OP_32, 0, 0x20), 'subw - - - - sraw'),
    ...byFunct3(code(OP_32, 0, 0x01), 'mulw - - - divw divuw remw remuw'),
    ...byFunct3(code(OP_32, 2, 0x10), 'sh1add - sh2add - sh3add', '.uw'),
    ...byFunct3(code(OP_32, 1, 0x30), 'rolw - - - rorw'),
    'add.uw': code(OP_32, 0, 0x04),
  },
  'rd,rs1': byRs2(code(OP_IMM_32, 1, 0x30), 'clzw ctzw cpopw'),
};

const system: Encodings = {
  '': {
    ...byRs2(SYSTEM, 'ecall ebreak'),
    sret: code(SYSTEM, 0, 0x08, 2),
    wfi: code(SYSTEM, 0, 0x08, 5),
    mret: code(SYSTEM, 0, 0x18, 2),
    dret: code(SYSTEM, 0, 0x3d, 0x12),
    'fence.i': code(MISC_MEM, 1),
    'fence.tso': code(MISC_MEM, 0, 0x41, 0x13),
  },
  'before,after': { fence: MISC_MEM },
  'rs1,rs2': { 'sfence.vma': code(SYSTEM, 0, 0x09) },
  'rd,csr,rs1': byFunct3(code(SYSTEM, 1), 'csrrw csrrs csrrc'),
  'rd,csr,csrImm': byFunct3(code(SYSTEM, 5), 'csrrwi csrrsi csrrci'),
};

function atomics(size: 'w' | 'd'): Encodings[] {
  return ['', '.rl', '.aq', '.aqrl'].map((ordering, orderingBits) => {
    const suffix = `.${size}${ordering}`;
    const amo = (funct5: number): number => code(AMO, size === 'w' ? 2 : 3, (funct5 << 2) | orderingBits);
    return {
      'rd,(rs1)': { [`lr${suffix}`]: amo(2) },
      'rd,rs2,(rs1)': {
        ...byFunct5(amo(1), 'amoswap - sc', suffix),
        ...byTopBits(amo(0), 'amoadd amoxor amoor amoand amomin amomax amominu amomaxu', suffix),
      },
    };
  });
}

function floats(format: 's' | 'd', xlen: Xlen): Encodings[] {
  const isDouble = format === 'd';
  const [suffix, size, sizeBits, formatBits] = [`.${format}`, isDouble ? 'd' : 'w', isDouble ? 3 : 2, Number(isDouble)];
  const fp = (funct5: number, funct3 = 0, rs2 = 0): number => code(OP_FP, funct3, (funct5 << 2) | formatBits, rs2);
  const arithmetic = {
    'fd,imm(rs1)': { [`fl${size}`]: code(LOAD_FP, sizeBits) },
    'fs2,storeOffset(rs1)': { [`fs${size}`]: code(STORE_FP, sizeBits) },
    'fd,fs1,fs2,fs3,rm': byOpcode(code(MADD, 0, formatBits), 'fmadd fmsub fnmsub fnmadd', suffix),
    'fd,fs1,fs2,rm': byFunct5(fp(0), 'fadd fsub fmul fdiv', suffix),
    'fd,fs1,fs2': { ...byFunct3(fp(0x04), 'fsgnj fsgnjn fsgnjx', suffix), ...byFunct3(fp(0x05), 'fmin fmax', suffix) },
    'fd,fs1,rm': { [`fsqrt${suffix}`]: fp(0x0b) },
    'rd,fs1,fs2': byFunct3(fp(0x14), 'fle flt feq', suffix),
    'rd,fs1': { [`fclass${suffix}`]: fp(0x1c, 1) },
  };
  const fromOther: Encodings = isDouble
    ? { 'fd,fs1,exact': { 'fcvt.d.s': fp(0x08) } }
    : { 'fd,fs1,rm': { 'fcvt.s.d': fp(0x08, 0, 1) } };
  const conversions = (xlen === 32 ? ['w', 'wu'] : ['w', 'wu', 'l', 'lu']).map((integer, rs2) => ({
    'rd,fs1,rm': { [`fcvt.${integer}${suffix}`]: fp(0x18, 0, rs2) },
    [isDouble && rs2 < 2 ? 'fd,rs1,exact' : 'fd,rs1,rm']: { [`fcvt${suffix}.${integer}`]: fp(0x1a, 0, rs2) },
  }));
  const moves = { 'rd,fs1': { [`fmv.x.${size}`]: fp(0x1c) }, 'fd,rs1': { [`fmv.${size}.x`]: fp(0x1e) } };
  return [arithmetic, fromOther, ...conversions, isDouble && xlen === 32 ? {} : moves];
}

export function standardEncodings(xlen: Xlen): Encodings[] {
  const common = [integers(xlen), system, ...atomics('w'), ...floats('s', xlen), ...floats('d', xlen)];
  return xlen === 32 ? common : [...common, integers64, ...atomics('d')];
}
