import { blend, wcagContrast } from 'culori';
import { expect, test } from 'vitest';

import { selectionOpacity } from '../../src/domain/scene/layers/rows';
import { unknownPen } from '../../src/domain/scene/waves/look';
import { translucent } from '../../src/ui/theme/palette';
import { themes } from '../../src/ui/theme/themes';

const words = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
const values = ['bit', 'bus', 'analog', 'unknown', 'floating'];
const flags = ['cursorA', 'cursorB', 'marker'];
const named = Object.keys(themes.dark.named);
const inks = [...words, ...values, ...flags, ...named, 'ruler'];

/** A tone of text, its ground, and a tint that lies between them. */
const uses = [
  ...inks.flatMap((ink) => ['canvas', 'surface', 'raised'].map((ground) => [ink, ground])),
  ...[...words, ...flags, ...named].map((fill) => ['onFill', fill]),
  // A value or a transaction in its box. None is filled more strongly than an X.
  ...['unknown', 'accent', 'warning', ...named].map((fill) => ['text', 'canvas', fill, unknownPen.fill]),
  ...['canvas', 'surface'].flatMap((ground) =>
    inks.flatMap((ink) => [
      [ink, ground, 'accent', selectionOpacity],
      // A hovered row, a banner, and a chip tinted in its text's colour.
      [ink, ground, 'text', 0.06],
      [ink, ground, 'warning', 0.1],
      [ink, ground, ink, 0.12],
    ]),
  ),
];

test.each(Object.entries(themes))('in the %s theme, all text meets WCAG AA', (_, theme) => {
  const colours = { ...theme, ...theme.named };
  const failures = uses.flatMap((use) => {
    const [ink, ground, tint = ground, opacity = 0] = use;
    const contrast = wcagContrast(colours[ink], blend([colours[ground], translucent(colours[tint], opacity)]));
    return contrast >= 4.5 ? [] : `${use.join(' ')}: ${contrast.toFixed(2)}`;
  });
  expect(failures).toEqual([]);
});

test.each([...flags, 'ruler'])('each theme has its own %s colour', (tone) => {
  const colours = Object.values(themes).map((theme) => theme[tone]);
  expect([...new Set(colours)]).toEqual(colours);
});

test.each(Object.entries(themes))('in the %s theme, the cursors, markers and ruler all differ', (_, theme) => {
  expect(new Set([...flags, 'ruler'].map((tone) => theme[tone])).size).toBe(4);
});
