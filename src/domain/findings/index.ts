import type { Job, Trace } from '../../trace/engine';
import type { Path } from '../../trace/messages';
import { detectBuses, type DetectedBus } from '../decoders';
import { nthPartOf, partOf } from '../progress';
import { findBusTrouble } from './buses';
import { designOf } from './design';
import { gatherEvidence } from './evidence';
import type { Failure, Finding } from './finding';
import { rank } from './rank';
import { findStalls } from './stalls';
import { findSuspects } from './suspects';
import { findUnknowns } from './unknowns';

export type { Failure, Finding } from './finding';

/** How far the progress has come when the scan is done, and when the buses are known. */
const whenScanned = 0.7;
const whenDetected = 0.8;

/** Lists what went wrong, most telling first: in the whole trace, or in a failure's scope up to its time. */
export async function findFaults(trace: Trace, failure: Failure | null, job: Job = {}): Promise<Finding[]> {
  const whole = { time: trace.endTime, scope: [] };
  const evidence = await gatherEvidence(designOf(trace, job), failure ?? whole, partOf(job, 0, whenScanned));
  const detected = await detectBuses(trace, partOf(job, whenScanned, whenDetected));
  const buses = detected.filter((bus) => touches(bus, evidence.scope));

  const symptoms = [...(await findUnknowns(evidence)), ...(await findStalls(evidence, buses))];
  for (const [index, bus] of buses.entries()) {
    const decoding = nthPartOf(partOf(job, whenDetected, 1), index, buses.length);
    symptoms.push(...(await findBusTrouble(evidence, bus, failure ? 'last' : 'first', decoding)));
  }
  const findings = rank(symptoms, evidence.cycle);
  return failure ? [...findings, ...findSuspects(evidence, findings)] : findings;
}

/** A bus goes by its outermost names, so one in a scope around this one may well lead into it. */
function touches(bus: DetectedBus, scope: Path): boolean {
  return bus.scope.slice(0, scope.length).every((name, depth) => name === scope[depth]);
}
