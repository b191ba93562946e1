import { SpanFlag } from '../../../trace/changes';
import type { Sketch } from '../drawing';
import type { Pen } from '../painter';
import { densePen, high, low, sketchDense, type Wave } from './look';
import type { Piece } from './pieces';

const head = { halfWidth: 2.5, height: 5 };

/** An arrow at each occurrence. */
export function sketchEvent(sketch: Sketch, pieces: Piece[], { colour }: Wave): void {
  const ink = colour ?? 'bit';
  const arrow: Pen = { ink, fill: 1, stroke: 1 };
  const dense = densePen(ink);
  const neck = high + head.height;

  for (const piece of pieces) {
    const { from, flags } = piece;
    if (!(flags & SpanFlag.high)) continue;
    if (flags & SpanFlag.busy) {
      sketchDense(sketch, piece, dense);
    } else {
      sketch.line(arrow, [from, low, from, neck]);
      sketch.polygon(arrow, [from, high, from + head.halfWidth, neck, from - head.halfWidth, neck]);
    }
  }
}
