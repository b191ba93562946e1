import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  between,
  panned,
  placeOf,
  rangeOf,
  roundTimeAt,
  shows,
  timeAt,
  viewportOf,
  zoomed,
} from '../../src/domain/viewport/viewport';
import { windowAround } from '../../src/domain/viewport/window';
import { place, view } from './views';

const far = 2n ** 62n + 1n;
const long = { start: 0n, end: 2n ** 63n, width: 400 };

test('no run of gestures leaves the trace or the zoom limits', () => {
  const gesture = fc.record({ power: fc.integer({ min: -20, max: 20 }), from: place, to: place, pan: place });
  fc.assert(
    fc.property(view, fc.array(gesture), ({ bounds, viewport }, gestures) => {
      const whole = Math.max(1, Number(bounds.end - bounds.start));
      for (const { power, from, to, pan } of gestures) {
        viewport = panned(zoomed(viewport, 1.5 ** power, from, to, bounds), (pan - 0.5) * 8, bounds);
        expect(viewport.span).toBeLessThanOrEqual(whole);
        expect(viewport.span).toBeGreaterThanOrEqual(Math.min(whole, bounds.width / 100));
        expect(viewport.start).toBeGreaterThanOrEqual(bounds.start);
        if (bounds.end > bounds.start) expect(placeOf(viewport, bounds.end)).toBeGreaterThan(1 - 1e-9);
      }
    }),
  );
});

test('zooming in keeps the time under the fingers in its place', () => {
  fc.assert(
    fc.property(view, place, ({ bounds, viewport }, near) => {
      const time = timeAt(viewport, near, bounds);
      const at = placeOf(viewport, time);
      fc.pre(at >= 0 && at <= 1);
      expect(placeOf(zoomed(viewport, 3, at, at, bounds), time)).toBeCloseTo(at, 6);
    }),
  );
});

test('a view that is panned to the end shows the last time', () => {
  fc.assert(
    fc.property(view, ({ bounds, viewport }) => {
      const atEnd = panned(viewport, 1e20, bounds);
      expect(shows(atEnd, bounds.end)).toBe(true);
      expect(rangeOf(atEnd, bounds).end).toBe(bounds.end);
    }),
    { numRuns: 1000 },
  );
});

test('the whole trace is stored exactly', () => {
  fc.assert(
    fc.property(view, ({ bounds }) => {
      expect(rangeOf(viewportOf(bounds, bounds), bounds)).toEqual({ start: bounds.start, end: bounds.end });
    }),
  );
});

test('single units stay apart past 2^53', () => {
  let viewport = viewportOf({ start: far, end: far + 4n }, long);
  for (let pixel = 0; pixel < 300; pixel++) viewport = panned(viewport, 1 / 400, long);
  expect(rangeOf(viewport, long)).toEqual({ start: far + 3n, end: far + 7n });
  expect(timeAt(viewport, 0.26, long)).toBe(far + 4n);
});

test('a pointer names no digits finer than a pixel', () => {
  const bounds = { start: 0n, end: 5_000_561n, width: 400 };
  expect(roundTimeAt(viewportOf(bounds, bounds), 0.3, bounds)).toBe(1_500_000n);
});

test('a flight into a detail keeps it in view and ends on it exactly', () => {
  const [from, to] = [long, { start: far, end: far + 4n }].map((range) => viewportOf(range, long));
  for (let step = 0; step < 10; step++) expect(shows(between(from, to, step / 10), far + 2n)).toBe(true);
  expect(between(from, to, 1)).toEqual(to);
});

test('a window covers the view with a margin, in columns whose number depends on the width alone', () => {
  fc.assert(
    fc.property(view, ({ bounds: { width }, viewport }) => {
      const { t0, t1, maxPoints } = windowAround(viewport, width);
      fc.pre(t1 < 2n ** 64n - 1n);
      const column = (t1 - t0 + 1n) / BigInt(maxPoints);
      expect(t0 === 0n || placeOf(viewport, t0) * width < -127).toBe(true);
      expect(placeOf(viewport, t1 + 1n) * width).toBeGreaterThan(width + 127);
      expect([column & (column - 1n), t0 % column]).toEqual([0n, 0n]);
      expect(maxPoints).toBeLessThanOrEqual(width + 4 * 128);
    }),
  );
});
