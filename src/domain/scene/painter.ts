import type { Colour } from '../fields';

/** A colour by its name in the theme, so that a scene suits every theme. */
export type Ink =
  | Colour
  | 'canvas'
  | 'surface'
  | 'raised'
  | 'border'
  | 'grid'
  | 'ruler'
  | 'text'
  | 'muted'
  | 'accent'
  | 'onFill'
  | 'warning'
  | 'bit'
  | 'bus'
  | 'analog'
  | 'unknown'
  | 'floating'
  | 'cursorA'
  | 'marker'
  | 'cursorB';

/** x, y, x, y and so on. One that ends where it starts is closed. */
export type Polyline = number[];

/** `fill` and `stroke` are opacities. */
export interface Pen {
  ink: Ink;
  fill: number;
  stroke: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where a shape's origin goes, and how much wider than drawn it is there. */
export interface Placement {
  x: number;
  y: number;
  stretch: number;
}

/** `x` is its left end. */
export interface TextRun {
  x: number;
  /** How far below the line it stands. */
  dy?: number;
  text: string;
}

export const strokeWidth = 1.25;

/** All text is monospaced, so it is laid out without measuring. */
export const typeface = { size: 11, advance: 6.6, middleToBaseline: 4 };

/** All that a scene needs from Skia, SVG or the like. `Shape` is that medium's own form of a list of polylines. */
export interface Painter<Shape> {
  rect(box: Box, ink: Ink, opacity?: number): void;
  roundedRect(box: Box, radius: number, ink: Ink): void;
  line(fromX: number, fromY: number, toX: number, toY: number, ink: Ink): void;
  /** Stretching moves a shape's points and leaves the width of its stroke alone. */
  shape(shape: Shape, placement: Placement, pen: Pen): void;
  /** Texts on one line, centred on the height `middle`. */
  text(runs: TextRun[], middle: number, ink: Ink): void;
}
