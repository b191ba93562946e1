import type { WindowQuery } from '../../trace/messages';
import { latestTime } from '../../trace/time';
import type { Viewport } from './viewport';

/** A stretch of time to fetch, and the scale at which to draw it. */
export interface DataWindow extends Omit<WindowQuery, 'rows'> {
  unitsPerPixel: number;
}

/** No label fits a span of fewer pixels. */
export const narrowestLabelled = 12;

const tileColumns = 128;

/**
 * The view, padded on both sides. Columns last a power of two and are one to two pixels wide, and the ends lie on a
 * grid of tiles. So small moves ask for the same window, and a summary does not shimmer as the window moves on.
 */
export function windowAround({ start, fraction, span }: Viewport, width: number): DataWindow {
  'worklet';
  const unitsPerPixel = span / width;
  const resolution = Math.pow(2, Math.ceil(Math.log2(unitsPerPixel)));
  const column = Math.max(1, resolution);
  const tile = BigInt(Math.ceil(tileColumns * resolution));
  const firstTile = start / tile;
  const lastTile = (start + BigInt(Math.ceil(fraction + span))) / tile;
  const t0 = firstTile > 0n ? (firstTile - 1n) * tile : 0n;
  const end = (lastTile + 2n) * tile - 1n;
  const t1 = end < latestTime ? end : latestTime;
  return {
    t0,
    t1,
    maxPoints: Math.ceil(Number(t1 - t0 + 1n) / column),
    labelColumns: Math.floor(((narrowestLabelled / 2) * resolution) / column),
    unitsPerPixel,
  };
}
