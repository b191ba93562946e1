// What bits, buses, events and curves have in common.
import { clamp } from 'es-toolkit';

import { SpanFlag } from '../../../trace/changes';
import type { Changes } from '../../../trace/messages';
import type { Colour } from '../../fields';
import type { ValueStyle } from '../../formats/value';
import { rowHeights } from '../../session/model';
import type { DataWindow } from '../../viewport/window';
import type { Sketch } from '../drawing';
import type { Ink, Pen } from '../painter';
import type { Piece } from './pieces';

/** A signal over a window, and how to show it. */
export interface Wave {
  changes: Changes;
  window: DataWindow;
  /** In bits. */
  width: number;
  /** The row's, in pixels. */
  height: number;
  style: ValueStyle;
  colour: Colour | null;
}

export const waveRowHeight = rowHeights.least;

export function curveHeight(chosen: number | null): number {
  return clamp(chosen ?? 2 * waveRowHeight, rowHeights.least, rowHeights.most);
}

export const high = 9.5;
export const middle = 21.5;
export const low = 33.5;

export const unknownPen: Pen = { ink: 'unknown', fill: 0.28, stroke: 1 };

export const densePen = (ink: Ink): Pen => ({ ink, fill: 0.4, stroke: 0.9 });

const denseUnknownPen: Pen = { ink: 'unknown', fill: 0.6, stroke: 1 };
const denseFloatingPen = densePen('floating');

/** Wide enough to see, even when half of it lies beyond an end of the trace. */
export const narrowestDense = 2.5;

/** A dense region takes the colour of the worst value in it. */
export function sketchDense(sketch: Sketch, { from, to, flags }: Piece, usual: Pen): void {
  const unlessUnknown = flags & SpanFlag.floating ? denseFloatingPen : usual;
  const widening = Math.max(0, narrowestDense - (to - from)) / 2;
  sketch.box(flags & SpanFlag.unknown ? denseUnknownPen : unlessUnknown, from - widening, high, to + widening, low);
}
