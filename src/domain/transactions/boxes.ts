import type { Time } from '../../trace/messages';
import type { DataWindow } from '../viewport/window';
import { countEarlier, startAt, type Subset } from './subset';

/** A transaction, or with no `row` a run of them too narrow to tell apart. In pixels from the window's start. */
export interface Box {
  from: number;
  to: number;
  row: number | null;
}

const narrowest = 4;
const smallestGap = 2;

/** Keeps the corners of a box that goes on beyond the window out of sight. */
const overhang = 8;

/** It leaps over whatever starts within a few pixels, so its cost depends on the window's width alone. */
export function boxesOf(subset: Subset, endAt: (place: number) => Time, { t0, t1, unitsPerPixel }: DataWindow): Box[] {
  const right = Number(t1 - t0) / unitsPerPixel + overhang;
  const xOf = (time: Time): number => Math.min(Math.max(Number(time - t0) / unitsPerPixel, -overhang), right);
  const leap = BigInt(Math.ceil(narrowest * unitsPerPixel));
  const end = countEarlier(subset, t1 + 1n);
  const boxes: Box[] = [];
  for (let place = Math.max(0, countEarlier(subset, t0) - 1); place < end;) {
    const start = startAt(subset, place);
    const from = xOf(start);
    let to = xOf(endAt(place));
    if (to - from >= narrowest) {
      boxes.push({ from, to, row: subset.rowAt(place++) });
      continue;
    }
    // The last to start within the leap can be a long one, so it gets a turn of its own.
    place = Math.max(place + 1, countEarlier(subset, start + leap) - 1);
    to = xOf(endAt(place - 1));
    const last = boxes.at(-1);
    if (last?.row === null && from - last.to < smallestGap) last.to = to;
    else boxes.push({ from, to, row: null });
  }
  return boxes;
}
