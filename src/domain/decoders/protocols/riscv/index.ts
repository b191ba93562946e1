import { range } from 'es-toolkit/math';
import * as z from 'zod';

import { KindCode, ReasonCode } from '../../codes';
import { type Candidate, defineDecoder, type Machine, type Wiring } from '../../decoder';
import { address, clock, data, gate, sized } from '../../roles';
import type { Transactions } from '../../transactions';
import { instructionSet } from './instructionSet';

const { insn: insnCode } = KindCode;
const { illegal: illegalCode } = ReasonCode;

/** They also hold words that are never executed, and would repeat their core's port. */
const innerStages = ['decode', 'decoder', 'dec', 'id', 'issue', 'execute', 'exec', 'exe', 'ex', 'alu'];

const comparedRows = 1000;
const tellingMoves = 8;

const roles = {
  clk: clock(),
  insn: sized(data('instr', 'inst', 'instruction', 'rdata', 'data'), 16, 32),
  pc: sized(address('pc_rdata', 'iaddr', 'addr'), 2, 64),
  // A port that fetches and loads alike has a line that is high for a fetch.
  valid: gate('instr', 'valid', 'vld'),
  ready: gate('rdy', 'ack'),
};
type Name = keyof typeof roles;

const params = z.object({ xlen: z.literal([32, 64]).default(32) });
type Params = z.infer<typeof params>;

export const riscv = defineDecoder({
  protocol: 'riscv',
  name: 'RISC-V',
  roles,
  params,
  text({ address = 'x', data: [word = 'x'] }, { xlen }) {
    if (word === 'x') return undefined;
    return instructionSet(xlen).disassemble(parseInt(word, 16), address === 'x' ? null : BigInt(`0x${address}`));
  },
  label: (_, text) => text ?? 'x',
  detection: { anchors: ['insn', 'inst', 'imem'], keys: ['insn'], notIn: innerStages, infer },
  start,
});

function start({ lines, words: { insn, pc }, params: { xlen }, rows }: Wiring<Name, Params>): Machine {
  const instructions = instructionSet(xlen);
  const handshake = lines.valid | lines.ready;
  return {
    step(high) {
      if ((high & handshake) !== handshake) return false;
      const isKnown = rows.isKnown(insn);
      const fetched = rows.lowestLane(insn);
      const word = (fetched & 3) === 3 ? fetched : fetched & 0xffff;
      const row = rows.open(insnCode);
      rows.copy(row, rows.address, pc);
      rows.setLane(row, rows.data, 0, word, isKnown);
      rows.close(row, isKnown && !instructions.find(word) ? illegalCode : 0);
      return true;
    },
  };
}

/** Other processors have ports with the same names, so most of the words have to be legal. */
async function infer({ mapped, firstRows }: Candidate<Name>): Promise<Params | null> {
  // Only a single-cycle core has a new instruction at every edge, and it has no stages to name its signals after.
  const isPlain = /^([io]_)?ins[a-z]+(_[io])?$/i.test(mapped.insn!.path.at(-1)!);
  const hasHandshake = Boolean(mapped.valid ?? mapped.ready);
  if (!hasHandshake && !isPlain) return null;
  const xlen = mapped.pc!.width > 32 ? 64 : 32;
  const rows = await firstRows({ xlen });
  if (!hasHandshake && !movesAtEveryEdge(rows)) return null;
  return rows.errorCount < rows.count / 10 && isOneProgram(rows) ? { xlen } : null;
}

/** It may stand still before, in reset, and after, in a closing loop. */
function movesAtEveryEdge(rows: Transactions): boolean {
  const moves = range(1, Math.min(rows.count, comparedRows)).filter(
    (row) => rows.address(row) !== rows.address(row - 1),
  );
  return moves.length >= tellingMoves && moves.length > 0.9 * (moves.at(-1)! - moves[1]!);
}

/** An address keeps its word, unless the two signals belong to different stages. */
function isOneProgram(rows: Transactions): boolean {
  const program = new Map<string | undefined, string>();
  for (let row = 0; row < Math.min(rows.count, comparedRows); row++) {
    const [address, [word = 'x']] = [rows.address(row), rows.data(row)];
    if (address === 'x' || word === 'x' || rows.status(row) !== 'ok') continue;
    if ((program.get(address) ?? word) !== word) return false;
    program.set(address, word);
  }
  return program.size > 0;
}
