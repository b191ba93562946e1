import * as z from 'zod';

import { KindCode, ReasonCode } from '../../codes';
import { type Candidate, defineDecoder, type Machine, type Wiring } from '../../decoder';
import { address, clock, data, gate, sized } from '../../roles';
import { instructionSet } from './instructionSet';

const { insn: INSN } = KindCode;
const { illegal: ILLEGAL } = ReasonCode;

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
  detection: { anchors: ['insn', 'inst', 'imem'], keys: ['insn'], infer },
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
      const row = rows.open(INSN);
      rows.copy(row, rows.address, pc);
      rows.setLane(row, rows.data, 0, word, isKnown);
      rows.close(row, isKnown && !instructions.find(word) ? ILLEGAL : 0);
      return true;
    },
  };
}

/** Other processors have ports with the same names, so most of the words have to be legal. */
async function infer({ mapped, firstRows }: Candidate<Name>): Promise<Params | null> {
  // Nothing says when a memory's data belongs to its address.
  if (!mapped.valid && !mapped.ready && /data/i.test(mapped.insn!.path.at(-1)!)) return null;
  const xlen = mapped.pc!.width > 32 ? 64 : 32;
  const { count, errorCount } = await firstRows({ xlen });
  return errorCount < count / 5 ? { xlen } : null;
}
