import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readTime } from '../../src/domain/time/readTime';
import { formatTime, timeUnits } from '../../src/trace/time';

const latest = 2n ** 64n - 1n;
const timeline = (factor, exponent, startTime = 0n, endTime = latest) => ({
  timescale: { factor, exponent },
  startTime,
  endTime,
});
const picoseconds = timeline(1, -12);

test.each([
  ['1234567 ns', 1_234_567_000n],
  ['1,234,567ns', 1_234_567_000n],
  ['1 234 567 ns', 1_234_567_000n],
  ['1\u202f234\u00a0567\u00a0ns', 1_234_567_000n],
  ['1_234_567ns', 1_234_567_000n],
  ['1’234’567 NS', 1_234_567_000n],
  ['1,234.567 ns', 1_234_567n],
  ['1.2ms', 1_200_000_000n],
  ['.5 ns', 500n],
  ['5us', 5_000_000n],
  ['5 \u00b5s', 5_000_000n],
  ['5 \u03bcsec', 5_000_000n],
  ['5㎲', 5_000_000n],
  ['5微秒', 5_000_000n],
  ['1e6 ps', 1_000_000n],
  ['2.5E-9s', 2500n],
  ['１２３４．５　ｎｓ', 1_234_500n],
  ['1。5 ns', 1500n],
  ['\ufeff @ 1250ns:\r\n', 1_250_000n],
  ['1250', 1250n],
  ['18446744073709551615 ps', latest],
])('reads %j', (text, time) => {
  expect(readTime(text, picoseconds)).toMatchObject({ time, rounded: false });
});

test.each([
  ['1,5 ms', 'ambiguousComma'],
  ['0,500 ms', 'ambiguousComma'],
  ['1.234,5 ns', 'ambiguousComma'],
  ['1 234,567 ns', 'ambiguousComma'],
  ['1234,567 ns', 'ambiguousComma'],
  ['1.234.567 ns', 'severalPoints'],
  ['12 34 ns', 'notATime'],
  ['10 ns 20 ns', 'notATime'],
  ['0x10', 'notATime'],
  ['', 'notATime'],
  ['5 min', 'unknownUnit'],
  ['-5 ns', 'beforeStart'],
  ['18446744073709551616 ps', 'afterEnd'],
  ['1e999999999 s', 'afterEnd'],
])('names what is wrong with %j', (text, problem) => {
  expect(readTime(text, picoseconds)).toEqual({ problem });
});

test('a bare number is in the trace’s unit, and after # in its steps', () => {
  expect(readTime('1250', timeline(1, -11))).toEqual({ time: 125n, unit: 'ps', rounded: false });
  expect(readTime('#1250', timeline(1, -11))).toMatchObject({ time: 1250n });
});

test('a time between two steps goes to the nearer, and says so', () => {
  expect(readTime('365 ns', timeline(244, -9))).toMatchObject({ time: 1n, rounded: true });
  expect(readTime('367 ns', timeline(244, -9))).toMatchObject({ time: 2n, rounded: true });
});

test('both ends of the trace are in range, and nothing beyond', () => {
  const read = (text) => readTime(text, timeline(1, -9, 100n, 200n));
  expect(['99', '100', '200', '201'].map(read)).toMatchObject([
    { problem: 'beforeStart' },
    { time: 100n },
    { time: 200n },
    { problem: 'afterEnd' },
  ]);
});

test('any time that the app writes is read back exactly, however it is grouped or typed', () => {
  const fullWidth = (text) => text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  const spelling = fc.record({
    time: fc.bigInt(0n, latest),
    factor: fc.constantFrom(1, 5, 244),
    exponent: fc.integer({ min: -16, max: 2 }),
    unit: fc.constantFrom(...timeUnits),
    separator: fc.constantFrom('', ',', ' ', '_', "'"),
    typed: fc.constantFrom(String, fullWidth, (text) => text.toUpperCase()),
  });
  fc.assert(
    fc.property(spelling, ({ time, factor, exponent, unit, separator, typed }) => {
      const grouped = (whole) => whole.replace(/\B(?=(\d{3})+$)/g, separator);
      const text = typed(formatTime(time, { factor, exponent }, unit).replace(/^\d+/, grouped));
      expect(readTime(text, timeline(factor, exponent))).toEqual({ time, unit, rounded: false });
    }),
    { numRuns: 1000 },
  );
});

test('any text gives a problem or a time in the trace', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0011259.,_ e-#nus'), maxLength: 8 });
  fc.assert(
    fc.property(text, (typed) => {
      const reading = readTime(typed, timeline(1, -9, 5n, 5000n));
      return 'problem' in reading || (reading.time >= 5n && reading.time <= 5000n);
    }),
    { numRuns: 5000 },
  );
});
