import type { Job } from '../../trace/engine';
import type { Path, Scan, Time, TimeRange, TraceInfo, Variable } from '../../trace/messages';
import type { Design } from './design';
import type { Failure } from './finding';
import { findResets } from './resets';

/** A shorter wait is a run that ends in mid-transfer. */
const hungCycles = 32n;

/** What "far longer" means. */
export const farLonger = 4n;

/** What the engine saw in a scope up to some time. */
export interface Evidence extends Design {
  scan: Scan;
  scope: Path;
  until: Time;
  resets: TimeRange[];
  /** Roughly the period of the fastest clock. */
  cycle: Time;
}

export async function gatherEvidence(design: Design, { time, scope }: Failure, job: Job): Promise<Evidence> {
  const { trace } = design;
  const query = { scope, until: lastDumped(trace, time), resets: await findResets(design) };
  const scan = await trace.scan(query, job);
  const { lastChange = trace.startTime, changes = 0n } = scan.busiest?.history ?? {};
  const cycle = changes > 1n ? (2n * (lastChange - trace.startTime)) / (changes - 1n) : 0n;
  return { ...design, ...query, scan, cycle: cycle > 0n ? cycle : 1n };
}

function lastDumped({ gaps }: TraceInfo, time: Time): Time {
  const gap = gaps.find(({ start, end }) => start > 0n && start <= time && time <= end);
  return gap ? gap.start - 1n : time;
}

interface Wait {
  since: Time;
  /** A wait of this length is nothing unusual. */
  patience: Time;
  clock: Variable | undefined;
}

/** Whether a wait that is still on is a hang. Nobody knows what went on in a gap, so only the time after it counts. */
export async function isHang(
  { trace, job, until, cycle }: Evidence,
  { since, patience, clock }: Wait,
): Promise<boolean> {
  const start = trace.gaps.filter(({ end }) => since < end && end <= until).at(-1)?.end ?? since;
  if (until - start <= patience) return false;
  const cycles = clock ? await trace.countRises(clock.signal, start, until, job) : (until - start) / cycle;
  return cycles >= hungCycles;
}
