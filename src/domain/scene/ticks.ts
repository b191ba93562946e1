import type { Time, Timescale } from '../../trace/messages';
import { formatTime, naturalUnit } from '../../trace/time';
import { typeface, type TextRun } from './painter';
import { xOf, type Frame } from './scene';

export interface Ticks {
  major: number[];
  minor: number[];
  labels: TextRun[];
  /** The time that the labels count from, where in full they would be too long to tell apart. */
  base: string | null;
}

const usualPitch = 72;
/** A narrow ruler packs its ticks closer than usual, so that it never has too few to read. */
const ticksOnNarrow = 7;
const labelGap = 14;
const longestLabel = 11;

/** The least of 1, 2, 5, 10, 20 and so on that is not below `units`. */
function roundStep(units: number): Time {
  'worklet';
  const zeros = Math.max(0, Math.floor(Math.log10(units)));
  const leading = [1, 2, 5].find((digit) => digit * Math.pow(10, zeros) >= units) ?? 10;
  return BigInt(leading + '0'.repeat(zeros));
}

/** From the last multiple of `step` that is not inside the view to the last that is. */
function multiplesOf(step: Time, { viewport }: Frame): Time[] {
  'worklet';
  const first = viewport.start - (viewport.start % step);
  const length = Math.floor((Number(viewport.start - first) + viewport.fraction + viewport.span) / Number(step)) + 1;
  return Array.from({ length }, (_, index) => first + BigInt(index) * step);
}

function name(times: Time[], step: Time, timescale: Timescale): { texts: string[]; base: string | null } {
  'worklet';
  const unit = naturalUnit(step * 10n, timescale);
  const texts = times.map((time) => formatTime(time, timescale, unit));
  if (texts.every((text) => text.length <= longestLabel)) return { texts, base: null };
  const first = times[0] ?? 0n;
  const base = first - (first % BigInt(`100${'0'.repeat(String(step).length)}`));
  return {
    texts: times.map((time) => `+${formatTime(time - base, timescale, unit)}`),
    base: formatTime(base, timescale),
  };
}

/** Round times, as close together as their labels allow. */
export function ticksOf(frame: Frame, timescale: Timescale): Ticks {
  'worklet';
  const unitsPerPixel = frame.viewport.span / frame.width;
  let step = roundStep(Math.min(usualPitch, frame.width / ticksOnNarrow) * unitsPerPixel);
  let times = multiplesOf(step, frame);
  let names = name(times, step, timescale);
  while (names.texts.some((text) => (text.length * typeface.advance + labelGap) * unitsPerPixel > Number(step))) {
    step = roundStep(Number(step) * 1.5);
    times = multiplesOf(step, frame);
    names = name(times, step, timescale);
  }
  const major = times.map((time) => xOf(frame, time));
  const divisions = Math.min(Number(step), String(step).startsWith('2') ? 4 : 5);
  const pitch = Number(step) / unitsPerPixel / divisions;
  return {
    major,
    minor: major.flatMap((x) => Array.from({ length: divisions - 1 }, (_, index) => x + (index + 1) * pitch)),
    labels: names.texts.map((text, index) => ({ x: (major[index] ?? 0) - (text.length * typeface.advance) / 2, text })),
    base: names.base,
  };
}
