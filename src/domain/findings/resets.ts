import { sortBy, uniqBy } from 'es-toolkit/array';

import { spanValue } from '../../trace/changes';
import type { TimeRange, Variable } from '../../trace/messages';
import type { Design } from './design';
import { isActiveLow, isReset } from './names';

const mostNames = 500;
const mostResets = 8;
const mostEdges = 256;

/** When the design is in reset, or has yet to be. Only its outermost resets count, since an inner one holds a part. */
export async function findResets(design: Design): Promise<TimeRange[]> {
  const { hierarchy, startTime, endTime } = design.trace;
  const pages = await Promise.all(
    ['rst', 'reset'].map((text) => hierarchy.search({ text, kinds: [], start: 0, count: mostNames })),
  );
  const named = sortBy(pages.flatMap(({ items }) => items).filter(isReset), [({ path }) => path.length]);
  const outermost = named.filter(({ path }) => path.length === named[0]?.path.length);
  const resets = uniqBy(outermost, ({ signal }) => signal).slice(0, mostResets);
  const spans = await Promise.all(resets.map((reset) => spansOf(design, reset)));

  const [first, ...later] = sortBy(spans.flat(), ['start']);
  if (!first) return [];
  const isPowerOn = first.start - startTime < (endTime - startTime) / 4n;
  return [isPowerOn ? { ...first, start: startTime } : first, ...later];
}

async function spansOf({ trace, job }: Design, reset: Variable): Promise<TimeRange[]> {
  const { startTime, endTime } = trace;
  const { changes, next } = await trace.listChanges(reset.signal, startTime, mostEdges, job);
  const times = [...changes.times];
  const active = isActiveLow(reset) ? /[0l]/ : /[1h]/;
  const spans = times.flatMap((start, at) =>
    active.test(spanValue(changes, at)) ? { start, end: times[at + 1] ?? next ?? endTime } : [],
  );
  // One that seems to hold for most of the run and never lets go is unused, or its name lies about its polarity.
  const isStuck = spans.some(({ start, end }) => end === endTime && start < (startTime + endTime) / 2n);
  return isStuck && spans.length === 1 ? [] : spans;
}
