import { fitLabels } from '../labels';
import { placementOf, rulerHeight, yOf } from '../scene';
import type { Easel } from './easel';

export const selectionOpacity = 0.13;

/** Past this, a drawing that waits for its successor says nothing, and its points overflow a painter's floats. */
const mostStretch = 1000;

export function paintRows<Shape>({ painter, scene, frame }: Easel<Shape>): void {
  'worklet';
  const { left: x, width } = frame;
  for (const { top, height, selected, isHeading, drawing } of scene.rows) {
    const y = yOf(frame, top);
    if (y + height <= rulerHeight || y >= frame.height) continue;
    if (isHeading) painter.rect({ x, y, width, height }, 'raised');
    if (selected) painter.rect({ x, y, width, height }, 'accent', selectionOpacity);
    painter.rect({ x, y: y + height - 1, width, height: 1 }, 'grid');
    if (!drawing) continue;
    const placement = placementOf(frame, drawing, top);
    if (placement.stretch > mostStretch) continue;
    for (const { shape, pen } of drawing.figures) painter.shape(shape, placement, pen);
    painter.text(fitLabels(drawing.labels, placement, frame), y + height / 2, 'text');
  }
}
