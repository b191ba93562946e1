import { SpanFlag } from '../../../trace/changes';
import type { Changes } from '../../../trace/messages';
import type { DataWindow } from '../../viewport/window';

/** A span, or a run of spans too narrow to tell apart, in pixels from the window's start. */
export interface Piece {
  from: number;
  to: number;
  /** Bits of `SpanFlag`. A run is busy. */
  flags: number;
  /** The index of its first span. */
  span: number;
}

const narrowest = 3;
const runFlags = SpanFlag.busy | SpanFlag.unknown | SpanFlag.floating;

/** A run ends where X or Z starts or stops, so that these keep their place inside a dense region. */
export function piecesOf({ offsets, flags: spanFlags }: Changes, { t0, t1, unitsPerPixel }: DataWindow): Piece[] {
  const end = Number(t1 - t0) + 1;
  const pieces: Piece[] = [];
  let last: Piece | undefined;
  for (let span = 0; span < offsets.length; span++) {
    const from = (offsets[span] ?? 0) / unitsPerPixel;
    const to = (offsets[span + 1] ?? end) / unitsPerPixel;
    const flags = (spanFlags[span] ?? 0) | (to - from < narrowest ? SpanFlag.busy : 0);
    if (last && flags & SpanFlag.busy && (flags & runFlags) === (last.flags & runFlags)) {
      last.to = to;
      last.flags |= flags;
    } else {
      last = { from, to, flags, span };
      pieces.push(last);
    }
  }
  return pieces;
}
