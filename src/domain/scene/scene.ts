import type { Time, TimeRange, Timescale } from '../../trace/messages';
import type { Marker } from '../session/model';
import { placeOf, type Viewport } from '../viewport/viewport';
import type { Drawing } from './drawing';
import type { Placement, Polyline } from './painter';

export const rulerHeight = 28;

export const cursorNames = ['cursorA', 'cursorB'] as const;
export type CursorName = (typeof cursorNames)[number];
export type Cursors = Record<CursorName, Time | null>;

export const cursorLetters: Record<CursorName, string> = { cursorA: 'A', cursorB: 'B' };

export interface SceneRow<Shape = Polyline[]> {
  top: number;
  height: number;
  selected: boolean;
  /** A group's band. */
  isHeading?: boolean;
  drawing: Drawing<Shape> | null;
}

/** What there is to see. It is plain data, since it crosses to the UI thread. */
export interface Scene<Shape = Polyline[]> {
  timescale: Timescale;
  gaps: TimeRange[];
  markers: Marker[];
  rows: SceneRow<Shape>[];
}

/** The picture's size. Waves are `width` wide, after the `left` pixels of the names. `height` includes the ruler. */
export interface Stage {
  left: number;
  width: number;
  height: number;
}

/** How a scene is seen at one moment: all that a gesture can change. */
export interface Frame extends Stage {
  viewport: Viewport;
  scrollY: number;
  cursors: Cursors;
}

export function xOf({ left, width, viewport }: Frame, time: Time): number {
  'worklet';
  return left + placeOf(viewport, time) * width;
}

/** On a whole pixel, which keeps level lines sharp. */
export function yOf({ scrollY }: Frame, top: number): number {
  'worklet';
  return rulerHeight + top - Math.round(scrollY);
}

export function placementOf(frame: Frame, drawing: Pick<Drawing, 'origin' | 'unitsPerPixel'>, top: number): Placement {
  'worklet';
  const stretch = (drawing.unitsPerPixel * frame.width) / frame.viewport.span;
  return { x: xOf(frame, drawing.origin), y: yOf(frame, top), stretch };
}
