// The times that a tab's view stands for.
import type { Time, TimeRange } from '../../trace/messages';
import type { Cursors } from '../scene/scene';
import type { TabView } from './model';

export function zoomRange({ zoomStart, zoomEnd }: TabView): TimeRange {
  return { start: zoomStart, end: zoomEnd };
}

/** From the earlier cursor to the later, once both are placed. */
export function cursorSpan({ cursorA, cursorB }: Cursors): TimeRange | null {
  if (cursorA === null || cursorB === null) return null;
  return cursorA < cursorB ? { start: cursorA, end: cursorB } : { start: cursorB, end: cursorA };
}

/** As `cursorSpan`, but only if they stand apart. */
export function betweenCursors(cursors: Cursors): TimeRange | null {
  return cursors.cursorA === cursors.cursorB ? null : cursorSpan(cursors);
}

/** Cursor A, or without one the middle of the view. */
export function timeInFocus({ cursorA, zoomStart, zoomEnd }: TabView): Time {
  return cursorA ?? (zoomStart + zoomEnd) / 2n;
}
