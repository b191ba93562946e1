// Valid/ready pairs that stall and never recover.
import { differenceBy } from 'es-toolkit/array';

import type { Stall } from '../../trace/messages';
import type { Bus } from '../decoders';
import { clockNear } from './design';
import { type Evidence, farLonger, isHang } from './evidence';
import type { Symptom } from './finding';

export async function findStalls(evidence: Evidence, buses: Bus[]): Promise<Symptom[]> {
  const stalls = await stallsOutside(evidence, buses);
  const symptoms: Symptom[] = [];
  for (const { valid, ready, since, earlier } of stalls.filter((each) => !isFromReset(evidence, each))) {
    const { longest } = earlier;
    const clock = await clockNear(evidence, valid.path);
    if (!(await isHang(evidence, { since, patience: farLonger * longest, clock }))) continue;
    const { path } = valid;
    symptoms.push({ kind: 'stall', time: since, end: evidence.until, path, ready: ready.path, longestWait: longest });
  }
  return symptoms;
}

/** A bus's decoder judges its own pairs. A copy of one is another signal, which waits just alike. */
async function stallsOutside({ trace, scan }: Evidence, buses: Bus[]): Promise<Stall[]> {
  const variables = await trace.hierarchy.resolve(buses.flatMap(({ roles }) => Object.values(roles)));
  const decoded = new Set(variables.map((variable) => variable?.signal));
  const own = scan.stalls.filter(({ valid }) => decoded.has(valid.signal));
  return differenceBy(scan.stalls, own, ({ since, earlier }) => `${since} ${earlier.longest}`);
}

/** The pair is still in reset, or is a port that was tied off and never used. */
function isFromReset({ resets, until, trace }: Evidence, { since, earlier }: Stall): boolean {
  if (resets.some(({ start, end }) => start <= until && until <= end)) return true;
  return !earlier.transferred && (since <= trace.startTime || resets.some(({ end }) => since < end));
}
