import { Sketch, type Drawing } from '../drawing';
import { sketchBit } from './bit';
import { sketchBus } from './bus';
import { sketchEvent } from './event';
import type { Wave } from './look';
import { piecesOf } from './pieces';

function sketcherFor({ style, width }: Wave): typeof sketchBus {
  if (style.encoding === 'event') return sketchEvent;
  return width === 1 && !style.labels ? sketchBit : sketchBus;
}

export function drawWave(wave: Wave): Drawing {
  const { changes, window } = wave;
  const sketch = new Sketch();
  sketcherFor(wave)(sketch, piecesOf(changes, window), wave);
  return sketch.finish(window.t0, window.unitsPerPixel);
}
