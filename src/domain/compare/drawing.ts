import type { Changes, TimeRange } from '../../trace/messages';
import { unitRatio, type Scaled } from '../reruns/carry';
import { Sketch, type Drawing } from '../scene/drawing';
import type { Pen } from '../scene/painter';
import { narrowestDense } from '../scene/waves/look';
import type { DataWindow } from '../viewport/window';

const shade: Pen = { ink: 'warning', fill: 0.2, stroke: 0 };
const underline: Pen = { ink: 'warning', fill: 1, stroke: 0 };
const underlineHeight = 2;

/** Another run's changes, placed in a window of this one. */
export function placedIn(window: DataWindow, changes: Changes, other: Scaled, own: Scaled): Changes {
  const [above, below] = unitRatio(other, own);
  const offsetOf = (time: bigint): number => Math.max(0, Number(time * above - window.t0 * below) / Number(below));
  return above === below ? changes : { ...changes, offsets: Float64Array.from([...changes.times], offsetOf) };
}

/** Puts a band behind a drawing for each range, from `top` to `bottom`. */
export function shaded(drawing: Drawing, ranges: TimeRange[], top: number, bottom: number): Drawing {
  const { origin, unitsPerPixel } = drawing;
  const sketch = new Sketch();
  for (const { start, end } of ranges) {
    const left = Number(start - origin) / unitsPerPixel;
    const right = Math.max(Number(end - origin) / unitsPerPixel, left + narrowestDense);
    sketch.box(shade, left, top, right, bottom);
    sketch.box(underline, left, bottom - underlineHeight, right, bottom);
  }
  return { ...drawing, figures: [...sketch.finish(origin, unitsPerPixel).figures, ...drawing.figures] };
}
