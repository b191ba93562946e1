import { rulerHeight, xOf, yOf, type Frame } from '../scene/scene';
import type { SceneNote } from './sceneNotes';

/** A note in view. Its bubble is tied to `x` and `y`. `from` and `to` are its ends, which can lie outside. */
export interface Pin {
  note: SceneNote;
  x: number;
  y: number;
  from: number;
  to: number;
}

/** Pins that share a bubble. */
export type Crowd = [Pin, ...Pin[]];

/** Keeps a note at the trace's very end in view. */
const rounding = 0.5;
const finestCell = 44;
const mostApartInCell = 3;
const mostCrowds = 16;

export function pinsOf(notes: SceneNote[], frame: Frame): Pin[] {
  'worklet';
  // This runs for every note in every frame, with no JIT, so the loop spares itself calls.
  const { start, span } = frame.viewport;
  const [startX, scale, firstY] = [xOf(frame, start), frame.width / span, yOf(frame, 0)];
  const [left, right] = [frame.left, frame.left + frame.width];
  const pins = [];
  for (const note of notes) {
    const y = firstY + note.top + note.height / 2;
    if (y < rulerHeight || y > frame.height) continue;
    const from = startX + Number(note.t0 - start) * scale;
    const to = note.t1 === null ? from : startX + Number(note.t1 - start) * scale;
    if ((from < left && to < left) || (from > right + rounding && to > right + rounding)) continue;
    const x = from < left ? left : from > right ? right : from;
    pins.push({ note, x: note.kind === 'arrow' ? (x + Math.max(left, Math.min(to, right))) / 2 : x, y, from, to });
  }
  return pins;
}

/** The grid moves with the waves, so that a pan or a scroll regroups nothing. It gives up on too many cells. */
function onGrid(pins: Pin[], frame: Frame, cell: number): Crowd[] | null {
  'worklet';
  const phase = (xOf(frame, 0n) % cell) - cell;
  const columns = Math.ceil((frame.left + frame.width) / cell) + 3;
  const cells = new Map<number, Crowd>();
  for (const pin of pins) {
    const key = ((pin.note.top / cell) | 0) * columns + (((pin.x - phase) / cell) | 0);
    const crowd = cells.get(key);
    if (crowd) crowd.push(pin);
    else if (cells.size === mostCrowds) return null;
    else cells.set(key, [pin]);
  }
  return Array.from(cells.values());
}

/** Gathers near pins, over a wider area the more there are, so that the cost of placing them is bounded. */
export function crowdsOf(pins: Pin[], frame: Frame): Crowd[] {
  'worklet';
  for (let cell = finestCell; ; cell *= 2) {
    const cells = onGrid(pins, frame, cell);
    if (!cells) continue;
    const apart = cells.flatMap((crowd) =>
      crowd.length > mostApartInCell ? [crowd] : crowd.map((pin): Crowd => [pin]),
    );
    return apart.length > mostCrowds ? cells : apart;
  }
}
