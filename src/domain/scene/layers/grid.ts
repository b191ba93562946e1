import type { Easel } from './easel';

export function paintGrid<Shape>({ painter, frame: { left, width, height }, ticks }: Easel<Shape>): void {
  'worklet';
  painter.rect({ x: left, y: 0, width, height }, 'canvas');
  for (const x of ticks.major) painter.rect({ x: Math.floor(x), y: 0, width: 1, height }, 'grid');
  for (const x of ticks.minor) painter.rect({ x: Math.floor(x), y: 0, width: 1, height }, 'grid', 0.5);
}
