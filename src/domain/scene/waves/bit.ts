import { SpanFlag, spanValue } from '../../../trace/changes';
import { narrowestLabelled } from '../../viewport/window';
import type { Sketch } from '../drawing';
import type { Pen } from '../painter';
import { densePen, high, low, middle, sketchDense, unknownPen, type Wave } from './look';
import type { Piece } from './pieces';

const floatingPen: Pen = { ink: 'floating', fill: 0, stroke: 1 };

/** A line at three levels. A weak level is fainter and has its letter, and X is a box. */
export function sketchBit(sketch: Sketch, pieces: Piece[], { changes, colour }: Wave): void {
  const ink = colour ?? 'bit';
  const strong: Pen = { ink, fill: 0, stroke: 1 };
  const weak: Pen = { ink, fill: 0, stroke: 0.55 };
  const underHigh: Pen = { ink, fill: 0.14, stroke: 0 };
  const dense = densePen(ink);
  let level: number | undefined;

  for (const piece of pieces) {
    const { from, to, flags, span } = piece;
    if (flags & SpanFlag.busy) {
      sketchDense(sketch, piece, dense);
      level = undefined;
    } else if (flags & SpanFlag.unknown) {
      sketch.box(unknownPen, from, high, to, low);
      sketch.labels.push({ from, to, text: 'x' });
      level = undefined;
    } else if (flags & SpanFlag.floating) {
      if (level !== undefined) sketch.extend(strong, [from, level, from, middle]);
      sketch.line(floatingPen, [from, middle, to, middle]);
      level = middle;
    } else {
      const state = to - from < narrowestLabelled ? '' : spanValue(changes, span);
      const isWeak = state === 'l' || state === 'h';
      const y = flags & SpanFlag.high ? high : low;
      sketch.extend(isWeak ? weak : strong, [from, level ?? y, from, y, to, y]);
      if (isWeak) sketch.labels.push({ from, to, text: state.toUpperCase() });
      else if (y === high) sketch.box(underHigh, from, high, to, low);
      level = y;
    }
  }
}
