import { chunk, round } from 'es-toolkit';
import type { Element } from 'hast';
import { s } from 'hastscript';

import { strokeWidth, typeface, type Box, type Ink, type Painter, type Polyline } from '../scene/painter';

export type Inks = Record<Ink, string>;

/** Nothing finer shows, and digits are most of a picture's size. */
const tidy = (pixels: number): number => round(pixels, 1);

const tidyBox = ({ x, y, width, height }: Box): Record<keyof Box, number> => ({
  x: tidy(x),
  y: tidy(y),
  width: tidy(width),
  height: tidy(height),
});

/** A drawing reaches past the view on both sides. Of the points out there, only those next to the view matter. */
function outline(points: number[][], left: number, right: number): string {
  const sides = points.map(([x = 0]) => Number(x > right) - Number(x < left));
  if (sides.every((side) => side !== 0 && side === sides[0])) return '';
  const needed = points.filter(
    (_, at) => sides[at] === 0 || sides[at - 1] !== sides[at] || sides[at + 1] !== sides[at],
  );
  const isClosed = String(points[0]) === String(points.at(-1));
  return `M${needed.flat().join(' ')}${isClosed ? 'Z' : ''}`;
}

/** Appends to `elements`. What lies outside `left` to `right` may be left out, and the caller covers the rest. */
export function svgPainter(elements: Element[], inks: Inks, left: number, right: number): Painter<Polyline[]> {
  return {
    rect: (box, ink, fillOpacity) => elements.push(s('rect', { ...tidyBox(box), fill: inks[ink], fillOpacity })),
    roundedRect: (box, rx, ink) => elements.push(s('rect', { ...tidyBox(box), rx, fill: inks[ink] })),
    line(fromX, fromY, toX, toY, ink) {
      const d = `M${[fromX, fromY, toX, toY].map(tidy).join(' ')}`;
      elements.push(s('path', { d, stroke: inks[ink], strokeWidth }));
    },
    shape(lines, { x, y, stretch }, { ink, fill, stroke }) {
      const place = ([alongX = 0, alongY = 0]: number[]): number[] => [tidy(x + alongX * stretch), tidy(y + alongY)];
      const d = lines.map((line) => outline(chunk(line, 2).map(place), left, right)).join('');
      const filling = fill > 0 ? { fill: inks[ink], fillOpacity: fill } : { fill: 'none' };
      const stroking = stroke > 0 ? { stroke: inks[ink], strokeOpacity: stroke, strokeWidth } : {};
      if (d) elements.push(s('path', { d, ...filling, ...stroking }));
    },
    text(runs, middle, ink) {
      for (const { x, dy = 0, text } of runs) {
        const y = tidy(middle + dy + typeface.middleToBaseline);
        elements.push(s('text', { x: tidy(x), y, fill: inks[ink] }, text));
      }
    },
  };
}
