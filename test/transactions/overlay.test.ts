import { expect, test, vi } from 'vitest';

import { sourcesOf } from '../../src/state/decoders/table';
import { axiVcd, hangVcd, manyReadsVcd, read, readData, write, writeResponse } from './axi';
import { decode } from './viewer';

const texts = ({ labels }) => labels.map(({ text }) => text);

/** The times between which an ink is used. */
function extentOf({ figures, origin, unitsPerPixel }, ink) {
  const lines = figures.filter(({ pen }) => pen.ink === ink).flatMap(({ shape }) => shape);
  const xs = lines.flatMap((points) => points.filter((_, index) => index % 2 === 0));
  return [Math.min(...xs), Math.max(...xs)].map((x) => Number(origin) + x * unitsPerPixel);
}

test('a label loses whole words as its box narrows, and an outcome last', async () => {
  const { drawings } = await decode(hangVcd);
  expect(texts(drawings(1600)[0])).toEqual([
    'R 4000_0010 → 2a',
    'R 4000_0014 → 1e05',
    'W 4000_0ffc ← 01 SLVERR',
    'R 4000_0024 unanswered',
  ]);
  expect(texts(drawings(800)[0])).toEqual(['R 4000_0010', 'R 4000_0014', 'W SLVERR', 'R unanswered']);
});

test('zoomed out, one error and one hang among many transactions keep their places, at a cost by the pixel', async () => {
  const { drawings, context } = await decode(manyReadsVcd(20_000, { failing: 5000, thenHang: true }));
  const starts = vi.spyOn(sourcesOf(context())[0].timeline.transactions, 'start');
  const [drawing] = drawings(400);
  expect(starts.mock.calls.length).toBeLessThan(1000);
  for (const [ink, time] of [
    ['unknown', 100_010],
    ['warning', 400_010],
  ]) {
    const [from, to] = extentOf(drawing, ink);
    expect((from + to) / 2).toBeCloseTo(time);
    expect((to - from) / drawing.unitsPerPixel).toBeCloseTo(7);
  }
});

test('reads and writes that overlap get a lane each', async () => {
  const { drawings } = await decode(axiVcd([read(0x10), write(0x20, 7), readData(5), writeResponse()]));
  const [upper, lower] = drawings(800)[0].labels;
  expect([upper.text, lower.text]).toEqual(['R 10 → 05', 'W 20 ← 07']);
  expect(upper.to).toBeGreaterThan(lower.from);
  expect(lower.dy - upper.dy).toBeGreaterThan(16);
});

test('transactions that take no time still get room for a label', async () => {
  const { drawings } = await decode(axiVcd([1, 2].map((n) => ({ ...read(n), ...readData(n) }))));
  expect(texts(drawings(800)[0])).toEqual(['R 01 → 01', 'R 02 → 02']);
});
