import { shows } from '../../viewport/viewport';
import { rulerHeight, xOf } from '../scene';
import type { Easel } from './easel';

const pinSize = 7;

/** Only their lines: a label can be in any script, which the canvas's font cannot set. */
export function paintMarkers<Shape>({ painter, scene, frame }: Easel<Shape>): void {
  'worklet';
  for (const { time } of scene.markers) {
    if (!shows(frame.viewport, time)) continue;
    const x = xOf(frame, time);
    painter.rect({ x: x - 0.5, y: rulerHeight, width: 1, height: frame.height - rulerHeight }, 'marker');
    const pin = { x: x - pinSize / 2, y: rulerHeight - pinSize, width: pinSize, height: pinSize };
    painter.roundedRect(pin, pinSize / 2, 'marker');
  }
}
