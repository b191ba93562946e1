import { Sketch, type Drawing } from '../drawing';
import { sketchBit } from './bit';
import { sketchBus } from './bus';
import { sketchCurve } from './curve';
import { sketchEvent } from './event';
import { waveRowHeight, type Wave } from './look';
import { piecesOf } from './pieces';

function sketcherFor({ style, width }: Wave): typeof sketchBus {
  if (style.encoding === 'event') return sketchEvent;
  return width === 1 && !style.labels ? sketchBit : sketchBus;
}

export function drawWave(wave: Wave): Drawing {
  const { changes, window } = wave;
  const sketch = new Sketch();
  if (wave.style.number) sketchCurve(sketch, wave);
  else sketcherFor(wave)(sketch, piecesOf(changes, window), wave);
  // A row keeps a curve's height when its signal can no longer be one.
  if (!wave.style.number && wave.height > waveRowHeight) sketch.moveDown((wave.height - waveRowHeight) / 2);
  return sketch.finish(window.t0, window.unitsPerPixel);
}
