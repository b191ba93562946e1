import * as z from 'zod';

import { KindCode, ReasonCode } from '../codes';
import { type Candidate, defineDecoder, type Machine, type Wiring } from '../decoder';
import { activeHighReset, activeLowReset, address, bit, clock, data, optional, unread } from '../roles';

const { read: readCode, write: writeCode } = KindCode;
const {
  errorResponse: errorResponseCode,
  retry: retryCode,
  abandoned: abandonedCode,
  neverAccepted: neverAcceptedCode,
} = ReasonCode;

const roles = {
  clk: clock(),
  rst: activeHighReset(),
  rst_n: activeLowReset(),
  cyc: bit(),
  stb: bit(),
  we: bit(),
  adr: address('addr'),
  dat_w: data('wdata', 'wdat', 'data_w', 'dat_mosi', 'dat_m2s', 'dat_ms', 'dat', 'data'),
  dat_r: data('rdata', 'rdat', 'rdt', 'data_r', 'dat_miso', 'dat_s2m', 'dat_sm', 'idata', 'dat', 'data'),
  sel: unread(),
  ack: bit(),
  err: optional(bit()),
  rty: optional(bit()),
  stall: optional(bit()),
};
type Name = keyof typeof roles;

const params = z.object({ mode: z.enum(['classic', 'pipelined']).default('classic') });
type Params = z.infer<typeof params>;

export const wishbone = defineDecoder({
  protocol: 'wishbone',
  name: 'Wishbone',
  roles,
  params,
  detection: { anchors: ['stb'], keys: ['stb', 'cyc'], infer },
  start,
});

function start({ lines, words, params: { mode }, rows }: Wiring<Name, Params>): Machine {
  const { cyc, stb, we, err, rty, stall } = lines;
  const answer = lines.ack | err | rty;
  const pipelined = mode === 'pipelined';
  // Requests are answered in order, so these counts are row numbers too.
  let [opened, accepted, answered] = [rows.count, rows.count, rows.count];

  function request(high: number): void {
    if (accepted === opened) opened = rows.open(high & we ? writeCode : readCode) + 1;
    else rows.setKind(accepted, high & we ? writeCode : readCode);
    rows.copy(accepted, rows.address, words.adr);
    if (high & we) rows.copy(accepted, rows.data, words.dat_w);
    if (!(pipelined && high & stall)) accepted++;
  }

  return {
    step(high) {
      if (!(high & cyc)) {
        for (accepted = opened; answered < opened; answered++) rows.close(answered, abandonedCode);
        return false;
      }
      const before = accepted + answered;
      if (high & stb && (pipelined || answered === opened)) request(high);
      if (high & answer && answered < accepted) {
        if (rows.kindOf(answered) === readCode) rows.copy(answered, rows.data, words.dat_r);
        rows.close(answered++, high & err ? errorResponseCode : high & rty && retryCode);
      }
      return accepted + answered > before;
    },
    finish() {
      if (accepted < opened) rows.explain(accepted, neverAcceptedCode);
    },
  };
}

/** A stall line is only a hint: classic buses tie one low, and pipelined ones that never stall leave it out. */
async function infer({ mapped, lines, firstSamples }: Candidate<Name>): Promise<Params> {
  let [strobes, answers, lateAnswers] = [0, 0, 0];
  for (const { high, count } of await firstSamples()) {
    if (!(high & lines.cyc)) continue;
    if (high & lines.stb && !(high & lines.stall)) strobes += count;
    if (high & (lines.ack | lines.err | lines.rty)) {
      answers += count;
      if (!(high & lines.stb)) lateAnswers += count;
    }
  }
  const holdsStrobe = answers > 0 && strobes >= 1.5 * answers;
  const signs = [mapped.stall !== undefined, lateAnswers > 0, !holdsStrobe].filter(Boolean);
  return { mode: signs.length >= 2 ? 'pipelined' : 'classic' };
}
