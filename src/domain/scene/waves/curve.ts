import { SpanFlag } from '../../../trace/changes';
import type { Changes } from '../../../trace/messages';
import type { Sketch } from '../drawing';
import type { Pen } from '../painter';
import { high, narrowestDense, type Wave } from './look';

export interface Extremes {
  least: number;
  most: number;
}

/** Where the curve is at one x. The two heights differ where a column holds several values. */
interface Sample {
  x: number;
  top: number;
  bottom: number;
}

interface Gap {
  from: number;
  to: number;
}

const gapPen: Pen = { ink: 'unknown', fill: 0.35, stroke: 0 };
const sliverPen: Pen = { ink: 'unknown', fill: 0.9, stroke: 0 };

/** A value that lasts this many pixels is a level step. Briefer ones are joined by a slope, which looks smooth. */
const narrowestStep = 4;

/** The range of the finite values, if there are any. */
export function extremesOf({ min, max }: Changes): Extremes | null {
  // A comparison with NaN is false, which passes over the gaps.
  const least = min.reduce((found, value) => (value < found ? value : found), Infinity);
  const most = max.reduce((found, value) => (value > found ? value : found), -Infinity);
  return least <= most ? { least, most } : null;
}

function scaleOf(changes: Changes, floor: number): (value: number) => number {
  const { least, most } = extremesOf(changes) ?? { least: 0, most: 0 };
  // In halves, since the distance between two doubles can overflow.
  const reach = most / 2 - least / 2;
  return (value) => floor + (high - floor) * (reach > 0 ? (value / 2 - least / 2) / reach : 0.5);
}

function courseOf({ changes, window }: Wave, floor: number): { runs: Sample[][]; gaps: Gap[] } {
  const { offsets, flags, min, max } = changes;
  const yOf = scaleOf(changes, floor);
  const end = Number(window.t1 - window.t0) + 1;
  const runs: Sample[][] = [];
  const gaps: Gap[] = [];
  let run: Sample[] | undefined;

  offsets.forEach((offset, span) => {
    const from = offset / window.unitsPerPixel;
    const to = (offsets[span + 1] ?? end) / window.unitsPerPixel;
    const least = min[span] ?? NaN;
    if (Number.isNaN(least) || (flags[span] ?? 0) & (SpanFlag.unknown | SpanFlag.floating)) {
      const last = gaps.at(-1);
      if (last?.to === from) last.to = to;
      else gaps.push({ from, to });
    }
    if (Number.isNaN(least)) {
      run = undefined;
      return;
    }
    if (!run) runs.push((run = []));
    const top = yOf(max[span] ?? least);
    const bottom = yOf(least);
    run.push({ x: from, top, bottom });
    if (to - from >= narrowestStep || !Number.isFinite(min[span + 1])) run.push({ x: to, top, bottom });
  });
  return { runs, gaps };
}

/** A line that widens into a band from least to most where values are dense. It fills the row's height. */
export function sketchCurve(sketch: Sketch, wave: Wave): void {
  const ink = wave.colour ?? 'analog';
  const line: Pen = { ink, fill: 0, stroke: 1 };
  const band: Pen = { ink, fill: 0.4, stroke: 1 };
  const floor = wave.height - 1 - high;
  const { runs, gaps } = courseOf(wave, floor);

  for (const run of runs) {
    const upper = run.flatMap(({ x, top }) => [x, top]);
    if (run.every(({ top, bottom }) => top === bottom)) sketch.line(line, upper);
    else sketch.polygon(band, upper.concat(run.reverse().flatMap(({ x, bottom }) => [x, bottom])));
  }
  for (const { from, to } of gaps) {
    const widening = Math.max(0, narrowestDense - (to - from)) / 2;
    sketch.box(widening > 0 ? sliverPen : gapPen, from - widening, high, to + widening, floor);
  }
}
