import { join } from 'node:path';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { bubbleSize } from '../../src/domain/notes/bubbleSize';
import { pinsOf } from '../../src/domain/notes/pins';
import { placeNotes } from '../../src/domain/notes/placement';
import { rulerHeight } from '../../src/domain/scene/scene';
import { timeAt } from '../../src/domain/viewport/viewport';
import { place, view } from '../canvas/views';
import { loadWorklet } from '../support/worklets';

const phone = { left: 100, width: 280, height: 600, scrollY: 0, viewport: { start: 0n, fraction: 0, span: 280 } };

const noteAt = (id, t0, { t1 = null, row = 3, label = 'never answered' } = {}) => ({
  id,
  kind: t1 === null ? 'callout' : 'band',
  t0,
  t1,
  top: row * 44,
  height: 44,
  size: bubbleSize(label, false),
});

const apart = (one, other) => one.x + one.width <= other.x || one.y + one.height <= other.y;

test('each note in view is in one bubble, inside the view, and no bubble covers another', () => {
  const label = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });
  const spots = fc.array(fc.record({ from: place, to: fc.option(place, { freq: 2 }), row: fc.nat(12), label }), {
    maxLength: 60,
    size: 'max',
  });
  const height = fc.integer({ min: 100, max: 900 });
  fc.assert(
    fc.property(view, spots, height, fc.nat(200), ({ viewport, bounds }, spots, height, scrollY) => {
      const frame = { left: 100, width: bounds.width, height, scrollY, viewport };
      const time = (at) => (at === null ? null : timeAt(viewport, at * 1.4 - 0.2, bounds));
      const notes = spots.map(({ from, to, ...rest }, id) => noteAt(id, time(from), { t1: time(to), ...rest }));
      const bubbles = placeNotes(notes, frame);
      const ids = (pins) => pins.map(({ note }) => note.id).sort();
      expect(ids(bubbles.flatMap(({ pins }) => pins))).toEqual(ids(pinsOf(notes, frame)));
      const boxes = bubbles.map(({ box }) => box);
      for (const box of boxes) {
        expect(box.x >= 100 && box.x + box.width <= 100 + bounds.width).toBe(true);
        expect(box.y >= rulerHeight && box.y + box.height <= height).toBe(true);
        expect(boxes.filter((other) => !apart(box, other) && !apart(other, box))).toEqual([box]);
      }
    }),
    { numRuns: 300 },
  );
});

test('a crowd folds into one badge, and a zoom unfolds it', () => {
  const notes = range(5).map((id) => noteAt(id, BigInt(40 + id)));
  expect(placeNotes(notes, phone)).toMatchObject([{ folded: true, pins: { length: 5 } }]);
  const close = placeNotes(notes, { ...phone, viewport: { start: 39n, fraction: 0, span: 6 } });
  expect(close.map(({ folded }) => folded)).toEqual([false, false, false, false, false]);
});

test('a band keeps its text while any of it is in view', () => {
  const later = { ...phone, viewport: { start: 500n, fraction: 0, span: 280 } };
  const notes = [noteAt('band', 10n, { t1: 600n }), noteAt('callout', 10n)];
  expect(placeNotes(notes, later)).toMatchObject([{ folded: false, pins: [{ x: 100, note: { id: 'band' } }] }]);
});

test('notes are placed and painted by worklets alone, as on a phone’s UI thread', () => {
  const worklet = (file, name) => loadWorklet(join(__dirname, '../../src/domain', file), name);
  const crowd = range(4).map((id) => ({ ...noteAt(id, 200n, { row: 8 }), stale: id === 0 }));
  const arrow = { ...noteAt('arrow', 90n, { t1: 30n, row: 0 }), kind: 'arrow', colour: 'blue' };
  const band = { ...noteAt('band', 10n, { t1: 60n }), colour: 'red' };
  const bubbles = worklet('notes/placement.ts', 'placeNotes')([arrow, band, ...crowd], phone);
  const painter = { rect: vi.fn(), roundedRect: vi.fn(), line: vi.fn(), text: vi.fn() };
  for (const layer of ['paintNotes', 'paintNoteBadges']) {
    worklet('scene/layers/notes.ts', layer)({ painter, frame: phone, bubbles });
  }
  expect(painter.line).toHaveBeenCalledWith(190, 50, 130, 50, 'blue');
  expect(painter.rect).toHaveBeenCalledWith({ x: 110, y: 160, width: 50, height: 44 }, 'red', 0.2);
  expect(painter.text.mock.calls[0][0]).toMatchObject([{ text: '!4' }]);
});
