import { chunk, sortBy, windowed } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitLabels } from '../../src/domain/scene/labels';
import { flagsOf } from '../../src/domain/scene/layers/cursors';
import { keptClear } from '../../src/domain/scene/layers/ruler';
import { Layout } from '../../src/domain/scene/layout';
import { typeface } from '../../src/domain/scene/painter';
import { placementOf, xOf } from '../../src/domain/scene/scene';
import { ticksOf } from '../../src/domain/scene/ticks';
import { sceneOf } from '../../src/state/waves/waves';
import { clock, galleryVcd, signal, vcdOfSignals } from './fixture';
import { openViewer, stage } from './viewer';
import { view } from './views';

const frameOf = (start, span) => ({ ...stage, viewport: { start, fraction: 0, span } });
const endOf = ({ x, text }) => x + text.length * typeface.advance;
const texts = (runs) => runs.map(({ text }) => text);

test('the ruler picks its unit from the zoom', () => {
  const picoseconds = { factor: 1, exponent: -12 };
  expect(texts(ticksOf(frameOf(1_200_000n, 75_000), picoseconds).labels)).toEqual([
    '1200 ns',
    '1220 ns',
    '1240 ns',
    '1260 ns',
  ]);
  expect(texts(ticksOf(frameOf(0n, 1.6e9), picoseconds).labels)).toEqual(['0 ms', '0.5 ms', '1 ms', '1.5 ms']);
});

test('deep in a femtosecond trace, the ruler counts from an exact base', () => {
  const { base, labels } = ticksOf(frameOf(2n ** 53n + 1n, 4), { factor: 1, exponent: -15 });
  expect([base, ...texts(labels)]).toEqual(['9.00719925474 s', '+993 fs', '+994 fs', '+995 fs', '+996 fs', '+997 fs']);
});

test('ruler labels never collide', () => {
  const timescale = fc.record({ factor: fc.constantFrom(1, 10, 100, 244), exponent: fc.integer({ min: -16, max: 0 }) });
  fc.assert(
    fc.property(view, timescale, ({ bounds, viewport }, scale) => {
      const { labels } = ticksOf({ left: 0, width: bounds.width, viewport }, scale);
      expect(labels.length).toBeGreaterThan(0);
      for (const [one, next] of windowed(labels, 2)) expect(endOf(one) + 8).toBeLessThan(next.x);
    }),
    { numRuns: 1000 },
  );
});

test('a label is centred in the visible part of its span, and marked when shortened', () => {
  const x = fc.integer({ min: -500, max: 1000 });
  fc.assert(
    fc.property(x, fc.nat(800), fc.stringMatching(/^[0-9a-f]{1,40}$/), (from, width, text) => {
      const [left, right] = [Math.max(from, 100), Math.min(from + width, 500)];
      const [run] = fitLabels([{ from, to: from + width, text }], { x: 0, stretch: 1 }, stage);
      if (!run) return void expect(right - left).toBeLessThan(20);
      expect(run.x).toBeGreaterThan(left);
      expect(run.x - left).toBeCloseTo(right - endOf(run));
      expect([text, `${text.slice(0, run.text.length - 1)}…`]).toContain(run.text);
    }),
  );
});

test('flags and ruler labels neither overlap nor leave the picture', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 100n), fc.bigInt(0n, 100n), (cursorA, cursorB) => {
      const frame = { ...frameOf(0n, 100), cursors: { cursorA, cursorB } };
      const flags = flagsOf(frame).map(({ box }) => box);
      const labels = keptClear(ticksOf(frame, { factor: 1, exponent: -9 }).labels, flags, stage);
      const spans = [...flags.map(({ x, width }) => [x, x + width]), ...labels.map((run) => [run.x, endOf(run)])];
      for (const [one, next] of windowed(sortBy([...spans, [500]], [0]), 2))
        expect(one[1]).toBeLessThan(next[0] + 1e-9);
      expect(labels.length).toBeGreaterThan(1);
    }),
  );
});

test('a layout finds the rows that a scan would', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 90 })), fc.nat(500), fc.nat(200), (heights, y, length) => {
      const layout = new Layout(
        heights.map((height, id) => ({ id, height })),
        ({ height }) => height,
      );
      const scanned = layout.rows.filter(({ top, height }) => top + height > y && top <= y + length);
      expect(layout.between(y, y + length)).toEqual(scanned);
      expect(layout.at(y)).toBe(scanned[0]);
    }),
  );
});

test('each kind of value has its labels', async () => {
  const { look, caughtUp, context } = await openViewer(galleryVcd, ['sda', 'data', 'level', 'state', 'tick']);
  look();
  await caughtUp();
  expect(sceneOf(context()).rows.map(({ drawing }) => texts(drawing.labels))).toEqual([
    ['x', 'L', 'H'],
    ['0', 'x', '4000_000c', 'ffff_ffff', 'z'],
    ['1.5', 'NaN', '-0.25'],
    ['IDLE', 'WAIT\x81', 'DONE'],
    [],
  ]);
});

test('a glitch, an event and an X inside a clock, each one unit long, stay in their place at any zoom', async () => {
  const clk = clock(10, 200_000);
  clk.changes.push([123_453, 'x'], [123_454, '1']);
  const glitch = signal('wire 1', { 0: '0', 123_453: '1', 123_454: '0' });
  const vcd = vcdOfSignals({ clk, glitch, tick: signal('event 1', { 123_453: '1' }) }, 200_000);
  const { look, caughtUp, context } = await openViewer(vcd, ['clk', 'glitch', 'tick']);
  await fc.assert(
    fc.asyncProperty(fc.nat(170), fc.nat(170), async (...powers) => {
      const [before, after] = powers.map((power) => BigInt(Math.ceil(2 ** (power / 10))));
      const frame = look({ start: 123_453n - before, end: 123_453n + after });
      await caughtUp();
      for (const [index, { drawing }] of sceneOf(context()).rows.entries()) {
        const { x, stretch } = placementOf(frame, drawing, 0);
        const peaks = drawing.figures
          .filter(({ pen }) => pen.ink === (index === 0 ? 'unknown' : 'bit'))
          .flatMap(({ shape }) => chunk(shape.flat(), 2).filter(([, y]) => y < 10))
          .map(([peak]) => x + peak * stretch);
        expect(Math.abs(Math.min(...peaks) - xOf(frame, 123_453n))).toBeLessThan(4);
        expect(Math.max(...peaks)).toBeLessThan(xOf(frame, 123_454n) + 4);
      }
    }),
  );
});
