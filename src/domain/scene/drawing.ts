import { sortBy } from 'es-toolkit';

import type { Time } from '../../trace/messages';
import type { Pen, Polyline } from './painter';

/** Text for the stretch between two x. */
export interface Label {
  from: number;
  to: number;
  /** How far below the row's middle it stands. */
  dy?: number;
  text: string;
}

/**
 * What a row of any kind shows, in pixels from `origin` and from the row's top. It is made when data arrives, and each
 * frame only places it.
 */
export interface Drawing<Shape = Polyline[]> {
  origin: Time;
  unitsPerPixel: number;
  figures: { shape: Shape; pen: Pen }[];
  /** From left to right. */
  labels: Label[];
}

/** Gathers lines by pen, so that a row takes a few calls to paint however much is in it. */
export class Sketch {
  readonly labels: Label[] = [];
  private readonly lines = new Map<Pen, Polyline[]>();

  line(pen: Pen, points: Polyline): void {
    const lines = this.lines.get(pen);
    if (lines) lines.push(points);
    else this.lines.set(pen, [points]);
  }

  /** Continues the pen's last line, if that ends where this starts. */
  extend(pen: Pen, points: Polyline): void {
    const last = this.lines.get(pen)?.at(-1);
    if (last && last[last.length - 2] === points[0] && last[last.length - 1] === points[1])
      last.push(...points.slice(2));
    else this.line(pen, points);
  }

  polygon(pen: Pen, points: Polyline): void {
    this.line(pen, points.concat(points.slice(0, 2)));
  }

  box(pen: Pen, left: number, top: number, right: number, bottom: number): void {
    this.polygon(pen, [left, top, right, top, right, bottom, left, bottom]);
  }

  moveDown(pixels: number): void {
    for (const points of [...this.lines.values()].flat()) {
      for (let at = 1; at < points.length; at += 2) points[at] = (points[at] ?? 0) + pixels;
    }
  }

  finish(origin: Time, unitsPerPixel: number): Drawing {
    const figures = [...this.lines].map(([pen, shape]) => ({ shape, pen }));
    // X goes on top, where no neighbour's stroke can hide a sliver of it.
    const ordered = sortBy(figures, [({ pen }) => Number(pen.ink === 'unknown')]);
    return { origin, unitsPerPixel, figures: ordered, labels: this.labels };
  }
}
