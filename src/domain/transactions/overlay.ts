import type { Status } from '../decoders';
import { Sketch, type Drawing } from '../scene/drawing';
import { typeface, type Pen, type Polyline } from '../scene/painter';
import { densePen, high, low, middle, unknownPen } from '../scene/waves/look';
import { narrowestLabelled, type DataWindow } from '../viewport/window';
import { boxesOf, type Box } from './boxes';
import { startAt, type Subset } from './subset';
import type { Timeline } from './timeline';
import { outcomeOf, type Words } from './words';

interface Band {
  top: number;
  bottom: number;
}

const wholeRow: Band[] = [{ top: high, bottom: low }];
const halves: Band[] = [
  { top: 5.5, bottom: 21.5 },
  { top: 24.5, bottom: 40.5 },
];

const pens: Record<Status, Pen> = {
  ok: { ink: 'accent', fill: 0.24, stroke: 1 },
  error: unknownPen,
  unanswered: { ink: 'warning', fill: 0.2, stroke: 0 },
};
const runPen = densePen('accent');
const dashPen: Pen = { ink: 'warning', fill: 0, stroke: 1 };
const errorFlagPen: Pen = { ink: 'unknown', fill: 1, stroke: 1 };

const dash = { length: 4, period: 7 };
const flag = { top: 1.5, tip: 7.5, halfWidth: 3.5 };
const labelPadding = 6;

function roundedOutline({ from, to }: Box, { top, bottom }: Band): Polyline {
  const radius = Math.min(5, (to - from) / 3);
  const bend = radius * (1 - Math.SQRT1_2);
  return [
    [from, top + radius, from + bend, top + bend, from + radius, top],
    [to - radius, top, to - bend, top + bend, to, top + radius],
    [to, bottom - radius, to - bend, bottom - bend, to - radius, bottom],
    [from + radius, bottom, from + bend, bottom - bend, from, bottom - radius],
  ].flat();
}

/** Dashed, and open at the end that never came. */
function sketchOpenBox(sketch: Sketch, { from, to }: Box, { top, bottom }: Band): void {
  sketch.box(pens.unanswered, from, top, to, bottom);
  for (let x = from; x < to; x += dash.period) {
    for (const y of [top, bottom]) sketch.line(dashPen, [x, y, Math.min(x + dash.length, to), y]);
  }
}

/** Drops words from the end until it fits, and keeps the outcome, or else the first word. */
function fittedLabel(label: string, outcome: string, pixels: number): string {
  const room = (pixels - labelPadding) / typeface.advance - outcome.length;
  if (label.length <= room) return label + outcome;
  if (outcome && room < 1) return outcome.trim();
  const cut = Math.max(label.lastIndexOf(' ', room), label.indexOf(' '));
  return (cut < 0 ? label : label.slice(0, cut).replace(/ \W$/, '')) + outcome;
}

function sketchLane(sketch: Sketch, { transactions }: Subset, boxes: Box[], band: Band, words: Words): void {
  const dy = (band.top + band.bottom) / 2 - middle;
  for (const box of boxes) {
    const { from, to, row } = box;
    if (row === null) {
      sketch.box(runPen, from, band.top, Math.max(to, from + 1), band.bottom);
      continue;
    }
    const status = transactions.status(row);
    if (status === 'unanswered') sketchOpenBox(sketch, box, band);
    else sketch.polygon(pens[status], roundedOutline(box, band));
    if (to - from < narrowestLabelled) continue;
    const outcome = status === 'ok' ? '' : ` ${outcomeOf(transactions, row, words)}`;
    sketch.labels.push({ from, to, dy, text: fittedLabel(transactions.label(row), outcome, to - from) });
  }
}

/** A pin at each start. It has the same size at every zoom, so one error among a million transactions shows. */
function sketchFlags(sketch: Sketch, subset: Subset, window: DataWindow, pen: Pen, foot: number): void {
  for (const { from, to } of boxesOf(subset, (place) => startAt(subset, place), window)) {
    sketch.polygon(pen, [from - flag.halfWidth, flag.top, to + flag.halfWidth, flag.top, to, flag.tip, from, flag.tip]);
    sketch.box(pen, from, flag.tip, to, foot);
  }
}

/** A decoder's row over a window. */
export function drawOverlay(timeline: Timeline, window: DataWindow, words: Words): Drawing {
  const sketch = new Sketch();
  const { lanes } = timeline;
  const bands = lanes.length > 1 ? halves : wholeRow;
  lanes.forEach((lane, index) => {
    const boxes = boxesOf(lane, (place) => timeline.boxEnd(lane, place), window);
    sketchLane(sketch, lane, boxes, bands[index]!, words);
  });
  sketch.labels.sort((one, other) => one.from - other.from);
  const foot = bands.at(-1)!.bottom;
  sketchFlags(sketch, timeline.unanswered, window, dashPen, foot);
  sketchFlags(sketch, timeline.errors, window, errorFlagPen, foot);
  return sketch.finish(window.t0, window.unitsPerPixel);
}
