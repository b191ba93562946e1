import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { Cancelled } from '../../src/trace/engine';
import { tempFile, testEngine, variableOf } from '../support/engine';
import { tickingVcd, vcdOf } from '../support/vcd';
import { change, names, valueAt, vcdOfRun } from './runs';

async function openBoth(texts, { engine } = testEngine()) {
  const traces = await Promise.all(texts.map((text) => engine.openTrace(tempFile(text))));
  onTestFinished(() => Promise.all(traces.map((trace) => trace.close())));
  return traces;
}

const everything = { from: 0n, ignore: [], limit: 100 };

async function compare(texts, query = {}) {
  const [before, after] = await openBoth(texts);
  return after.compare(before, { ...everything, ...query });
}

const firsts = ({ differences }) => differences.map(({ variables, time }) => [variables[1].path.at(-1), time]);

const run = fc.record({
  own: fc.array(change(40), { maxLength: 2 }),
  end: fc.constantFrom(35, 40),
  perNs: fc.constantFrom(1, 4, 10),
  gap: fc.option(
    fc.integer({ min: 1, max: 25 }).map((start) => [start, start + 6]),
    { freq: 2 },
  ),
});

test('first differences and shading agree with a look at every moment', async () => {
  const engine = testEngine();
  const property = fc.asyncProperty(
    fc.array(change(40), { maxLength: 80, size: 'max' }),
    run,
    run,
    fc.nat(10),
    fc.integer({ min: 1, max: 60 }),
    async (common, one, other, from, maxPoints) => {
      const runs = [one, other].map((each) => ({ ...each, changes: [...common, ...each.own] }));
      const [before, after] = await openBoth(runs.map(vcdOfRun), engine);
      const isDumped = (time) => runs.every(({ gap }) => !gap || time < gap[0] || time >= gap[1]);
      const isShared = (time) => (one.end === other.end ? time <= one.end : time < Math.min(one.end, other.end));
      const units = range(from * other.perNs, other.end * other.perNs + 1);
      const [t0, t1] = [units[0], units.at(-1)].map(BigInt);
      const columnOf = (unit) => Math.floor((unit - units[0]) / Math.ceil(units.length / maxPoints));
      const found = firsts(await after.compare(before, { ...everything, from: t0 }));
      expect(found).toEqual(found.toSorted((a, b) => Number(a[1] - b[1])));

      for (const name of names) {
        const differing = units.filter((unit) => {
          const time = unit / other.perNs;
          return (
            isShared(time) &&
            isDumped(time) &&
            valueAt(runs[0].changes, name, time) !== valueAt(runs[1].changes, name, time)
          );
        });
        expect(new Map(found).get(name)).toBe(differing.map(BigInt)[0]);
        const { signal } = await variableOf(after, `top.${name}`);
        const ranges = await after.differingRanges(before, { signals: [signal, signal], t0, t1, maxPoints });
        const shaded = ranges.flatMap(({ start, end }) => range(Number(start), Number(end)));
        expect(new Set(shaded.map(columnOf))).toEqual(new Set(differing.map(columnOf)));
      }
    },
  );
  await fc.assert(property, { numRuns: 60 });
});

test('a wrong value deep in a long run is found, though the files are cut into blocks at different times', async () => {
  const plain = tickingVcd(600_000);
  const scaled = plain.replace('1ns', '1fs').replace(/^#\d+/gm, '$&000000');
  const planted = scaled.replace(`b${(577_001).toString(2)} n`, 'b101 n');
  const [before, after] = await openBoth([planted, plain]);
  expect(firsts(await after.compare(before, everything))).toEqual([['count', 577_001n]]);
  expect(firsts(await before.compare(after, everything))).toEqual([['count', 577_001_000_000n]]);

  await expect(after.compare(before, everything, { onProgress: () => void before.close() })).rejects.toThrow(Cancelled);
}, 60_000);

test('aliases fold into the register that drives them, which comes before the wires that follow it', async () => {
  const variables = ['wire 1 w follower', 'wire 1 q port', 'reg 1 q state'];
  const texts = [
    vcdOf([...variables, 'wire 1 o old'], '#0 0q 0w #9'),
    vcdOf(['wire 1 n new', ...variables], '#0 0q 0w #5 1q 1w #9'),
  ];
  const comparison = await compare(texts);
  expect(firsts(comparison).flat()).toEqual(['state', 5n, 'follower', 5n]);
  expect(comparison.differences[0]).toMatchObject({ aliases: [['top', 'port']], values: ['0', '1'] });
  expect([comparison.onlyBefore.paths, comparison.onlyAfter.paths]).toEqual([[['top', 'old']], [['top', 'new']]]);

  expect(await compare(texts, { limit: 1 })).toMatchObject({ differing: 2, differences: [{ aliasCount: 1 }] });
  expect(firsts(await compare(texts, { ignore: ['top.STATE'] }))).toEqual([['follower', 5n]]);
  expect(firsts(await compare(texts, { ignore: ['sta*', 'f*'] }))).toEqual([['port', 5n]]);
  expect(await compare(texts, { ignore: ['top.*'] })).toMatchObject({ compared: 0, onlyBefore: { total: 0 } });
});

test.each([
  ['a widened bus', ['reg 4 a s'], '#0 bx a #2 b11 a', ['reg 8 a s'], '#0 bx a #2 b11 a #6 b10011 a', 6n],
  ['a bus dumped bit by bit', ['reg 2 a s'], '#0 b10 a', ['reg 1 a s[1]', 'reg 1 b s[0]'], '#0 1a 0b #4 1b', 4n],
  ['a real', ['real 64 a s'], '#0 r0.30000000000000004 a', ['real 64 a s'], '#0 r0.3 a #3 r0.3000001 a', 3n],
  ['an event', ['event 1 a s'], '#0 #2 1a #4 1a #7 1a', ['event 1 a s'], '#0 #2 1a #4 1a #8 1a', 7n],
  ['text', ['string 1 a s'], '#0 sidle a #5 sread a', ['string 1 a s'], '#0 sidle a #5 swrite a', 5n],
  ['a signal of another kind', ['real 64 a s'], '#0 r0 a', ['reg 64 a s'], '#0 b0 a', 0n],
])('%s is compared by value', async (_, old, oldBody, now, nowBody, time) => {
  expect(firsts(await compare([vcdOf(old, `${oldBody} #9`), vcdOf(now, `${nowBody} #9`)]))).toEqual([['s', time]]);
});
