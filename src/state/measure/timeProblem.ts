import type { TFunction } from 'i18next';

import type { Timeline, TimeProblem } from '../../domain/time/readTime';
import { formatTime } from '../../trace/time';

export function rangeTexts({ startTime, endTime, timescale }: Timeline): { start: string; end: string } {
  return { start: formatTime(startTime, timescale), end: formatTime(endTime, timescale) };
}

export function describeTimeProblem(t: TFunction, problem: TimeProblem, timeline: Timeline): string {
  return t(`measure.problems.${problem}`, rangeTexts(timeline));
}
