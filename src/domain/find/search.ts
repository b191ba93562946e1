import type { Job, Trace } from '../../trace/engine';
import type { Direction, Time } from '../../trace/messages';
import { nthPartOf } from '../progress';
import type { Search } from './compile';

/** The nearest hit strictly after or before `from`. Without that, the trace's first or last. */
export async function findHit(
  trace: Trace,
  { targets }: Search,
  from: Time | null,
  direction: Direction,
  job: Job = {},
): Promise<Time | null> {
  const isNext = direction === 'next';
  const start = isNext ? (from ?? -1n) + 1n : (from ?? trace.endTime + 1n) - 1n;
  if (isNext ? start > trace.endTime : start < trace.startTime) return null;
  let nearest: Time | null = null;
  for (const [done, target] of targets.entries()) {
    const hit = await trace.find({ ...target, from: start, direction }, nthPartOf(job, done, targets.length));
    if (hit !== null && (nearest === null || hit < nearest === isNext)) nearest = hit;
  }
  return nearest;
}
