import { colord } from 'colord';
import x11 from 'colornames';

import type { Colour } from '../fields';

/** One of the theme's colours. X11's own shades would be illegible in one theme or another. */
export type Tint = Colour | 'muted';

/** The hue, in degrees, at which each colour ends. Red also takes the rest of the circle. */
const hueEnds: [Colour, number][] = [
  ['red', 15],
  ['orange', 42],
  ['yellow', 70],
  ['green', 170],
  ['blue', 245],
  ['indigo', 278],
  ['violet', 335],
];

/** The shades `red1` to `red4` share a hue, and `gray0` to `gray100` have none. */
const familyOf = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[\s\d]/g, '')
    .replace('grey', 'gray')
    .replace('navyblue', 'navy');

const families = new Map(x11.all().map(({ name, value }) => [familyOf(name), value]));

export function tintOf(x11Name: string): Tint | undefined {
  const value = families.get(familyOf(x11Name));
  if (!value) return undefined;
  const { h: hue, s: saturation } = colord(value).toHsv();
  return saturation < 15 ? 'muted' : (hueEnds.find(([, end]) => hue < end)?.[0] ?? 'red');
}
