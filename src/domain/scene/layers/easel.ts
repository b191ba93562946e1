import type { Bubble } from '../../notes/placement';
import type { Painter } from '../painter';
import type { Frame, Scene } from '../scene';
import type { Ticks } from '../ticks';

/** What each layer of the picture is handed. */
export interface Easel<Shape> {
  painter: Painter<Shape>;
  scene: Scene<Shape>;
  frame: Frame;
  bubbles: Bubble[];
  ticks: Ticks;
}
