import { paintCursors } from './layers/cursors';
import { paintGaps } from './layers/gaps';
import { paintGrid } from './layers/grid';
import { paintMarkers } from './layers/markers';
import { paintRows } from './layers/rows';
import { paintRuler } from './layers/ruler';
import type { Painter } from './painter';
import type { Frame, Scene } from './scene';
import { ticksOf } from './ticks';

/** From back to front. They run on the UI thread, so each is a worklet, as is all that it calls. */
const layers = [paintGrid, paintRows, paintGaps, paintRuler, paintMarkers, paintCursors];

export function paintScene<Shape>(painter: Painter<Shape>, scene: Scene<Shape>, frame: Frame): void {
  'worklet';
  const easel = { painter, scene, frame, ticks: ticksOf(frame, scene.timescale) };
  for (const paint of layers) paint(easel);
}
