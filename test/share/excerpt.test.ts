import * as fc from 'fast-check';
import { omit } from 'es-toolkit';
import { resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { Cancelled } from '../../src/trace/engine';
import { extentOf } from '../../src/trace/time';
import { spansOf, tempFile, testEngine } from '../support/engine';
import { tickingVcd, vcdOf } from '../support/vcd';

const variablesOf = async ({ hierarchy }) =>
  (await hierarchy.variablesIn({ scope: [], descend: true, kinds: [], start: 0, count: 1000 })).items;

async function opened(file) {
  const { engine } = testEngine();
  const whole = await engine.openTrace(resolve(file));
  onTestFinished(() => whole.close());
  const paths = (await variablesOf(whole)).map(({ path }) => path);
  let count = 0;
  async function cut(range, kept = paths, job = undefined) {
    await whole.writeExcerpt(kept, range, `cuts/${++count}`, job);
    const trace = await engine.openTrace(`cuts/${count}`);
    onTestFinished(() => trace.close());
    return trace;
  }
  return { whole, paths, cut };
}

async function contentOf(trace, paths, { start, end }) {
  const describe = async (variable) => ({
    ...omit(variable, ['signal', 'enumTable']),
    labels: variable.enumTable === null ? null : await trace.hierarchy.enumTable(variable.enumTable),
    spans: spansOf(await trace.getChanges(variable.signal, start, end, 100_000)).join(),
    occurs:
      variable.encoding === 'event' && (await trace.listChanges(variable.signal, start, 1)).changes.times[0] === start,
  });
  return Promise.all((await trace.hierarchy.resolve(paths)).map(describe));
}

const everyKind = vcdOf(
  [
    ...['wire 1 a clk', 'wire 1 a alias', 'reg 4 b rising [0:3]', 'wire 70 c wide [69:0]', 'integer 32 d count'],
    ...['real 64 e level', 'string 1 f state', 'event 1 g done', 'parameter 3 h N', 'reg 8 i mem[3] [7:0]'],
    ...['wire 1 j split [1]', 'wire 1 k split [0]', 'wire 1 l never', 'wire 1 m \\odd.name[2]', 'reg 4 n 波[1]'],
  ],
  `#0 0a b1x b b1 c b0 d r1.5 e sIDLE f 1g b101 h bz i 0j 1k 1m b11 n
   #5 1a bUWLH b b${'10'.repeat(35)} c r-0.25 e sa\\040b\\351 f #10 za b111 d 1g 1j
   #15 $dumpoff xa $end #20 $dumpon 1a $end 1g #25 ha b1010 i rinf e #30`,
);

test('any stretch keeps the variables and their values, of every kind', async () => {
  const { whole, paths, cut } = await opened(tempFile(everyKind));
  expect((await cut(extentOf(whole))).gaps).toEqual([{ start: 15n, end: 20n }]);
  expect((await cut({ start: 17n, end: 30n })).gaps).toEqual([{ start: 17n, end: 20n }]);
  const time = fc.bigInt(0n, 30n);
  await fc.assert(
    fc.asyncProperty(time, time, async (one, other) => {
      const range = one < other ? { start: one, end: other } : { start: other, end: one };
      const trace = await cut(range);
      expect(extentOf(trace)).toEqual(range);
      expect(await contentOf(trace, paths, range)).toEqual(await contentOf(whole, paths, range));
    }),
    {
      numRuns: 40,
      examples: [
        [0n, 30n],
        [10n, 20n],
        [5n, 5n],
      ],
    },
  );
});

test('the sample keeps its scopes and enum tables', async () => {
  const { whole, paths, cut } = await opened('sample/failing.fst');
  const content = await contentOf(whole, paths, extentOf(whole));
  expect(content.some(({ labels }) => labels)).toBe(true);
  expect(await contentOf(await cut(extentOf(whole)), paths, extentOf(whole))).toEqual(content);
});

test('holds only the variables asked for, and multiplies an odd unit out', async () => {
  const { cut } = await opened(tempFile(vcdOf(['wire 1 a open', 'wire 1 b secret'], '#0 0a 0b #2 1a #4', '244ns')));
  const trace = await cut({ start: 1n, end: 3n }, [
    ['top', 'open'],
    ['top', 'gone'],
  ]);
  expect(trace).toMatchObject({ variableCount: 1, timescale: { factor: 1, exponent: -9 } });
  expect(await contentOf(trace, [['top', 'open']], extentOf(trace))).toMatchObject([{ spans: '244,0,488,1' }]);
});

test('a long cut goes in steps, loses nothing between them, and can be cancelled', async () => {
  const { whole, paths, cut } = await opened(tempFile(tickingVcd(400_000)));
  const progress = [];
  await whole.valuesAt([0, 1], 0n);
  const trace = await cut(extentOf(whole), paths, { onProgress: (fraction) => progress.push(fraction) });
  expect(progress.length).toBeGreaterThan(1);
  expect(await trace.countRises(0, 0n, trace.endTime)).toBe(200_000n);
  const aroundFirstJoint = { start: 170_000n, end: 180_000n };
  expect(await contentOf(trace, paths, aroundFirstJoint)).toEqual(await contentOf(whole, paths, aroundFirstJoint));

  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(cut(extentOf(whole), paths, job)).rejects.toThrow(Cancelled);
});
