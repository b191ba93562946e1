import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { withName, withOperator, withoutLastToken, withValue } from '../../src/domain/find/compose';
import { findHit } from '../../src/domain/find/search';
import { runCommand } from '../../src/state/commands/command';
import { findNext, findPrevious } from '../../src/state/commands/find';
import { describeProblem, judgeCondition, suggestValues } from '../../src/state/find/draft';
import { finderOf, startFinding } from '../../src/state/find/finder';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { followVariables } from '../../src/state/workspace/variables';
import { change, names, valueAt, valuesOf, vcdOfRun, widths } from '../compare/runs';
import { startTestApp } from '../support/app';
import { tickingVcd, vcdOf } from '../support/vcd';

async function show(started, vcd, shown, styles = {}) {
  const { app, viewer, receive, addSignals } = started;
  await receive({ [`${app.library.getState().traces.length}.vcd`]: vcd });
  await addSignals(...shown.map((name) => `top.${name}`));
  viewer().edit('', ({ rows }) => rows.forEach((row) => Object.assign(row, styles[row.path.at(-1)])));
  await followVariables(app, viewer());
  return viewer();
}

/** Every hit in the order found, or else what the user is told. */
async function hitsOf(viewer, typed, direction = 'next') {
  const { search, problem } = await judgeCondition(viewer, typed);
  if (problem) return describeProblem(viewer.app.t, problem);
  const hits = [];
  for (let at = null; (at = await findHit(viewer.trace, search, at, direction)) !== null;) hits.push(Number(at));
  return hits;
}

const relations = {
  '==': (a, b) => a === b,
  '!=': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
};

// Truth is 0, 1 or, where it is unknown, a half.
const comparison = fc
  .tuple(fc.constantFrom(...names), fc.constantFrom(...Object.keys(relations)), fc.nat(3), fc.boolean())
  .map(([name, relation, pick, asDecimal]) => {
    const bits = valuesOf(widths[name])[pick];
    const read = (digits) =>
      asDecimal && bits[0] === '1' ? BigInt.asIntN(digits.length, BigInt(`0b${digits}`)) : BigInt(`0b${digits}`);
    return {
      text: `${name} ${relation} ${asDecimal ? `'d${read(bits)}` : `0x${read(bits).toString(16)}`}`,
      truth: (valueOf) =>
        /[xz]/.test(valueOf(name)) ? 0.5 : Number(relations[relation](read(valueOf(name)), read(bits))),
    };
  });
const state = fc.tuple(fc.constantFrom(...names), fc.constantFrom('x', 'z')).map(([name, letter]) => ({
  text: `${name} == ${letter}`,
  truth: (valueOf) => Number(valueOf(name).includes(letter)),
}));
const { condition } = fc.letrec((tie) => ({
  condition: fc.oneof(
    { maxDepth: 3 },
    comparison,
    state,
    tie('condition').map(({ text, truth }) => ({ text: `!(${text})`, truth: (valueOf) => 1 - truth(valueOf) })),
    ...Object.entries({ '&&': Math.min, '||': Math.max }).map(([operator, join]) =>
      fc.tuple(tie('condition'), tie('condition')).map(([left, right]) => ({
        text: `(${left.text} ${operator} ${right.text})`,
        truth: (valueOf) => join(left.truth(valueOf), right.truth(valueOf)),
      })),
    ),
  ),
}));

test('hits in both directions agree with a look at every moment', async () => {
  const started = await startTestApp();
  const property = fc.asyncProperty(
    fc.array(change(30), { minLength: 30, maxLength: 60 }),
    fc.array(condition, { minLength: 15 }),
    async (changes, conditions) => {
      const viewer = await show(started, vcdOfRun({ changes, end: 30 }), names);
      for (const { text, truth } of conditions) {
        const holds = (time) => time >= 0 && truth((name) => valueAt(changes, name, time)) === 1;
        const onsets = range(31).filter((time) => holds(time) && !holds(time - 1));
        expect(await hitsOf(viewer, text), text).toEqual(onsets);
        expect(await hitsOf(viewer, text, 'previous'), text).toEqual(onsets.toReversed());
      }
    },
  );
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
});

const mixed = vcdOf(
  [
    'wire 1 v valid',
    'wire 32 a addr',
    'reg 8 n count',
    'reg 16 f level',
    'real 64 r volts',
    'string 1 s phase',
    'event 1 e tick',
    'reg 16 t tag',
  ],
  `#0 0v b0 a b0 n b0 f r0 r sidle s b0 t #1 1v #2 b100000000000000 a #3 b101 a b101 n #4 b1000000000000000000000000010000 a
   #5 b11111101 n 1e #6 b110000000 f r1.5 r #7 sread s b0100111101001011 t #8 b1x0z a 1e #9 zv b1010 n #10`,
).replace(
  '$upscope',
  '$scope module a $end $var wire 1 v ready $end $upscope $end $scope module b $end $var wire 8 n ready $end $upscope $end $upscope',
);

test('values are understood as engineers type them, and mistakes are named', async () => {
  const rows = ['valid', 'addr', 'count', 'level', 'volts', 'phase', 'tick', 'a.ready', 'b.ready'];
  const viewer = await show(await startTestApp(), mixed, rows, {
    count: { format: 'udec' },
    level: { analog: 'fixed', fracBits: 8 },
  });
  const expected = {
    'valid == 1 && addr == 0x4000': [2],
    "ADDR='H4000": [2],
    'addr == ’h4000': [2],
    'ａｄｄｒ　＝＝　４０００\r\n': [2],
    "addr === 32'd5": [3],
    'addr == 4000_0010': [4],
    "addr == 'h4???_????": [4],
    "addr == 'b01x0z": [8],
    '0x4000 < addr': [4],
    'addr == count && ~!valid': [1, 3],
    'count == 10': [9],
    'count == -3': [5],
    'count/=0': [3],
    'level == 1.5': [6],
    'level > 1.499': [6],
    'volts >= 15e-1': [6],
    'phase == read': [7],
    'top.tag == “OK”': [7],
    'tick && a.ready': [5, 8],
    X: [8],
    z: [8, 9],
    'valid &&': 'The condition is not finished yet.',
    '(valid': 'The condition is not finished yet.',
    'valid addr == 1': expect.stringMatching(/^“addr” is not allowed here/),
    'valid & addr': expect.stringMatching(/^“&” is not allowed here/),
    'valid)': expect.stringMatching(/^“\)” is not allowed here/),
    'tag == 1': expect.stringMatching(/^No row is called “tag”/),
    ready: 'Several rows are called “ready”. Add its scope: a.ready, b.ready',
    'count == 256': 'The 8-bit signal count cannot hold 256.',
    'count == ff': '“ff” is neither a value of count nor a signal.',
    'addr > x': expect.stringMatching(/Use == or !=/),
    'tick == 1': expect.stringMatching(/is an event/),
    ['('.repeat(3000)]: 'A condition can have at most 2,000 characters.',
  };
  for (const [typed, hits] of Object.entries(expected)) expect.soft(await hitsOf(viewer, typed), typed).toEqual(hits);

  const fragment = fc.oneof(
    fc.constantFrom(...rows, '==', '<', '&&', '!', '(', ')', '"', '`', "'h", ' ', '?', '1e999'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (parts) => {
      expect(String(await hitsOf(viewer, parts.join('')))).not.toMatch(/undefined|find\./);
    }),
    { numRuns: 500 },
  );
});

test('a hit is found many steps away, in either direction', async () => {
  const viewer = await show(await startTestApp(), tickingVcd(300_000), ['clk', 'count']);
  const typed = "clk && (count == 3 || count == 'd65537 || count == 'd299001)";
  expect(await hitsOf(viewer, typed)).toEqual([3, 65_537, 299_001]);
  expect(await hitsOf(viewer, typed, 'previous')).toEqual([299_001, 65_537, 3]);
});

test('a condition is built by taps, from labels and the value at cursor A, and then stepped through', async () => {
  const { app, viewer } = await startTestApp();
  await receiveSample(app);
  const named = withName('', 'TOP.tb.soc.bridge.phase');
  viewer().setView({ cursorA: 1_230_000n });
  expect(await suggestValues(viewer(), named)).toEqual({
    atCursor: 'ACCESS',
    labels: expect.arrayContaining(['LOCKED']),
  });
  const typed = withValue(named, 'locked');
  expect(withName(withOperator(typed, '!'), 'clk')).toBe(`${named} == locked && !clk`);
  expect(withoutLastToken(withoutLastToken(typed))).toBe(named);

  await startFinding(viewer(), typed, (await judgeCondition(viewer(), typed)).search, 'next');
  await runCommand(app, findNext);
  expect(viewer().tab.view.cursorA).toBe(1_242_000n);
  expect(finderOf(app, viewer()).getState().exhausted).toBe('next');
  viewer().setView({ cursorA: null });
  await runCommand(app, findPrevious);
  expect(viewer().tab.view.cursorA).toBe(1_242_000n);
});
