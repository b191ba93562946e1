import { fitLabels } from '../labels';
import { strokeWidth } from '../painter';
import { rulerHeight, xOf } from '../scene';
import type { Easel } from './easel';

/** Verilog's name for it, which is the same in every language. */
const keyword = '$dumpoff';

/** Veils the stretches in which nothing was recorded, so that they do not read as X. */
export function paintGaps<Shape>({ painter, scene, frame }: Easel<Shape>): void {
  'worklet';
  const labels = [];
  for (const { start, end } of scene.gaps) {
    if (end < frame.viewport.start) continue;
    const from = Math.max(xOf(frame, start), frame.left);
    if (from > frame.left + frame.width) break;
    const to = Math.min(xOf(frame, end), frame.left + frame.width);
    if (to <= from) continue;
    painter.rect(
      { x: from - strokeWidth, y: 0, width: to - from + 2 * strokeWidth, height: frame.height },
      'raised',
      0.88,
    );
    labels.push({ from, to, text: keyword });
  }
  painter.text(fitLabels(labels, { x: 0, stretch: 1 }, frame), rulerHeight + 44, 'muted');
}
