import { SpanFlag, spanValue } from '../../../trace/changes';
import { formatValue } from '../../formats/value';
import { narrowestLabelled } from '../../viewport/window';
import type { Sketch } from '../drawing';
import type { Pen, Polyline } from '../painter';
import { densePen, high, low, middle, sketchDense, unknownPen, type Wave } from './look';
import type { Piece } from './pieces';

const floatingPen: Pen = { ink: 'floating', fill: 0.12, stroke: 1 };

function hexagon(from: number, to: number): Polyline {
  const slant = Math.min(3, (to - from) / 3);
  return [from, middle, from + slant, high, to - slant, high, to, middle, to - slant, low, from + slant, low];
}

/** A labelled box for each value: bits, a number or text. */
export function sketchBus(sketch: Sketch, pieces: Piece[], { changes, style, colour }: Wave): void {
  const ink = colour ?? 'bus';
  const known: Pen = { ink, fill: 0, stroke: 1 };
  const dense = densePen(ink);

  for (const piece of pieces) {
    const { from, to, flags, span } = piece;
    if (flags & SpanFlag.busy) {
      sketchDense(sketch, piece, dense);
      continue;
    }
    const unlessUnknown = flags & SpanFlag.floating ? floatingPen : known;
    sketch.polygon(flags & SpanFlag.unknown ? unknownPen : unlessUnknown, hexagon(from, to));
    const raw = to - from < narrowestLabelled ? '' : spanValue(changes, span);
    if (raw) sketch.labels.push({ from, to, text: formatValue(raw, style) });
  }
}
