import { memoize } from 'es-toolkit';

import { SpanFlag, spanValue } from '../../../trace/changes';
import { formatValue, translate } from '../../formats/value';
import { narrowestLabelled } from '../../viewport/window';
import type { Sketch } from '../drawing';
import type { Ink, Pen, Polyline } from '../painter';
import { densePen, high, low, middle, sketchDense, unknownPen, type Wave } from './look';
import type { Piece } from './pieces';

const floatingPen: Pen = { ink: 'floating', fill: 0.12, stroke: 1 };

/** For a translate filter's coloured label. It is faint enough for the text on it. */
const tintPen = memoize((ink: Ink): Pen => ({ ink, fill: 0.28, stroke: 0 }));

const slantOf = ({ from, to }: Piece): number => Math.min(3, (to - from) / 3);

const isKnown = (piece?: Piece): boolean => piece !== undefined && !(piece.flags & ~SpanFlag.high);

function hexagon(piece: Piece): Polyline {
  const { from, to } = piece;
  const slant = slantOf(piece);
  return [from, middle, from + slant, high, to - slant, high, to, middle, to - slant, low, from + slant, low];
}

/** One of two lines that cross at each change. They look like a row of hexagons, with half as many points. */
function sketchRail(sketch: Sketch, pieces: Piece[], pen: Pen, phase: 0 | 1): void {
  let rail: Polyline = [];
  pieces.forEach((piece, index) => {
    if (!isKnown(piece)) return;
    const y = index % 2 === phase ? high : low;
    const slant = slantOf(piece);
    if (rail.length === 0) rail.push(piece.from, middle);
    rail.push(piece.from + slant, y, piece.to - slant, y);
    if (isKnown(pieces[index + 1])) return;
    rail.push(piece.to, middle);
    sketch.line(pen, rail);
    rail = [];
  });
}

/** A labelled box for each value: bits, a number or text. */
export function sketchBus(sketch: Sketch, pieces: Piece[], { changes, style, colour }: Wave): void {
  const ink = colour ?? 'bus';
  const known: Pen = { ink, fill: 0, stroke: 1 };
  const dense = densePen(ink);
  sketchRail(sketch, pieces, known, 0);
  sketchRail(sketch, pieces, known, 1);

  for (const piece of pieces) {
    const { from, to, flags, span } = piece;
    if (flags & SpanFlag.busy) {
      sketchDense(sketch, piece, dense);
      continue;
    }
    if (!isKnown(piece)) sketch.polygon(flags & SpanFlag.unknown ? unknownPen : floatingPen, hexagon(piece));
    const raw = to - from < narrowestLabelled ? '' : spanValue(changes, span);
    if (!raw) continue;
    const { text = formatValue(raw, style), tint } = translate(raw, style) ?? {};
    if (tint) sketch.polygon(tintPen(tint), hexagon(piece));
    sketch.labels.push({ from, to, text });
  }
}
