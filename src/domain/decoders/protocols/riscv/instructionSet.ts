// Turns the tables into a lookup. An instruction fixes every bit that none of its operands takes.
import { memoize } from 'es-toolkit/function';

import { compressedEncodings } from './compressed';
import { standardEncodings } from './standard';
import { type Operand, operands, type Xlen } from './operands';

/** From a list of operands, as it is printed, to the instructions that have it and their fixed bits. */
export type Encodings = Record<string, Record<string, number>>;

interface Instruction {
  mnemonic: string;
  syntax: string;
  mask: number;
  match: number;
  /** Rules out the encodings that are reserved, or belong to another instruction. */
  allows: Operand['allows'];
}

const operandName = /\w+/g;

/** The major opcode and funct3, of a standard and of a compressed instruction. */
const standardKey = 0x707f;
const compressedKey = 0xe003;
const funct3Shift = 12;

const isCompressed = (word: number): boolean => (word & 3) !== 3;

class InstructionSet {
  private readonly byKey = new Map<number, Instruction[]>();

  constructor(private readonly xlen: Xlen) {
    for (const [syntax, matches] of [...standardEncodings(xlen), ...compressedEncodings(xlen)].flatMap((table) =>
      Object.entries(table),
    )) {
      const used = (syntax.match(operandName) ?? []).map((name) => operands[name]!);
      const mask = ~used.reduce((all, { bits }) => all | bits, 0);
      const allows = used.find((operand) => operand.allows)?.allows;
      for (const [mnemonic, match] of Object.entries(matches)) {
        this.add({ mnemonic, syntax, mask, match: match | 0, allows });
      }
    }
  }

  /** A compressed `word` has only its 16 bits. */
  find(word: number): Instruction | undefined {
    const candidates = this.byKey.get(word & (isCompressed(word) ? compressedKey : standardKey));
    for (let index = 0; candidates && index < candidates.length; index++) {
      const candidate = candidates[index]!;
      if ((word & candidate.mask) === candidate.match && candidate.allows?.(word) !== false) return candidate;
    }
    return undefined;
  }

  /** In the syntax of GNU's assembler, with no aliases. */
  disassemble(word: number, pc: bigint | null): string {
    const instruction = this.find(word);
    if (!instruction) return 'illegal';
    const list = instruction.syntax.replace(operandName, (name) => operands[name]!.print(word, pc, this.xlen));
    return `${instruction.mnemonic} ${list}`.replace(/[ ,]$/, '');
  }

  /** An operand may lie where funct3 does, so an instruction can have eight keys. */
  private add(instruction: Instruction): void {
    const { mask, match } = instruction;
    const keyBits = isCompressed(match) ? compressedKey : standardKey;
    const keys = Array.from({ length: 8 }, (_, funct3) => (match | ((funct3 << funct3Shift) & ~mask)) & keyBits);
    for (const key of new Set(keys)) {
      if (!this.byKey.get(key)?.push(instruction)) this.byKey.set(key, [instruction]);
    }
  }
}

export const instructionSet = memoize((xlen: Xlen) => new InstructionSet(xlen));
