import type { Bubble } from '../notes/placement';
import { paintCursors } from './layers/cursors';
import { paintGaps } from './layers/gaps';
import { paintGrid } from './layers/grid';
import { paintMarkers } from './layers/markers';
import { paintNoteBadges, paintNotes } from './layers/notes';
import { paintRows } from './layers/rows';
import { paintRuler } from './layers/ruler';
import type { Painter } from './painter';
import type { Frame, Scene } from './scene';
import { ticksOf } from './ticks';

/** From back to front. They run on the UI thread, so each is a worklet, as is all that it calls. */
const layers = [paintGrid, paintRows, paintGaps, paintNotes, paintRuler, paintMarkers, paintCursors, paintNoteBadges];

/** The caller places the notes, since it needs the `bubbles` for their texts too. */
export function paintScene<Shape>(
  painter: Painter<Shape>,
  scene: Scene<Shape>,
  frame: Frame,
  bubbles: Bubble[] = [],
): void {
  'worklet';
  const easel = { painter, scene, frame, bubbles, ticks: ticksOf(frame, scene.timescale) };
  for (const paint of layers) paint(easel);
}
