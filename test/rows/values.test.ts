import * as fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { numberText, parseFracBits, roughText } from '../../src/domain/formats/analog';
import { newSignalRow } from '../../src/domain/session/model';
import { undo } from '../../src/state/commands/editing';
import * as rows from '../../src/state/commands/rows';
import { rowContext, sceneOf } from '../../src/state/waves/waves';
import { vcdOfSignals } from '../canvas/fixture';
import { bitsOf, curvesVcd, scopedVcd, singleBits } from './fixture';
import { showRows } from './viewer';

const soon = (read) => expect.poll(read, { interval: 5, timeout: 20_000 });

test.each([
  [bitsOf(0x0180, 16), 'signed', 8, '1.5'],
  [bitsOf(0xff80, 16), 'signed', 8, '-0.5'],
  [bitsOf(0xff80, 16), 'unsigned', 8, '255.5'],
  [bitsOf(100, 8), 'signed', 0, '100'],
  [bitsOf(0, 8), 'signed', 4, '0'],
  ['01', 'signed', 10, '0.0009765625'],
  [bitsOf(2n ** 70n + 1n, 72), 'signed', 1, '590295810358705651712.5'],
  [singleBits(0.1), 'float', 0, '0.1'],
  [singleBits(NaN), 'float', 0, 'NaN'],
  [singleBits(-Infinity), 'float', 0, '-Infinity'],
  [bitsOf(0x400921fb54442d18n, 64), 'float', 0, '3.141592653589793'],
])('%s, %s with %i fractional bits, reads %s', (bits, reading, fracBits, text) => {
  expect(numberText(bits, { reading, fracBits })).toBe(text);
});

test('every number’s text reads back as that number', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(256), fc.float({ noNaN: true }), (integer, fracBits, single) => {
      expect(Number(numberText(bitsOf(integer, 32), { reading: 'signed', fracBits }))).toBe(integer / 2 ** fracBits);
      expect(Math.fround(numberText(singleBits(single), { reading: 'float' })) === single).toBe(true);
    }),
  );
});

test('a range label is short', () => {
  const texts = [0, -1.5, 1 / 3, 65535, 2 ** 32, 1e-9].map(roughText);
  expect(texts).toEqual(['0', '-1.5', '0.3333', '65535', '4.295e+9', '1e-9']);
});

test('fractional bits are a small whole number, however it is typed', () => {
  expect(['8', ' 8 ', '８', '008', '\ufeff8\r\n', '\u00a08'].map(parseFracBits)).toEqual([8, 8, 8, 8, 8, 8]);
  for (const typed of ['', '-1', '1.5', '1e1', '0x8', '257', 'eight']) expect(parseFracBits(typed)).toBeUndefined();
});

test('curves read their value and range, and follow each change of mode', async () => {
  const { viewer, select, run, captions, values } = await showRows(curvesVcd, ['dac', 'gain', 'level']);
  select('gain', 'level');
  await run(rows.analog, { analog: 'float' });
  select('dac');
  await run(rows.analog, { analog: 'fixed', fracBits: 8 });
  await soon(captions).toMatchObject([
    { value: '1.5', least: '-1.5', most: '1.5' },
    { value: '0.1', least: '-3', most: '8' },
    { value: '1.5', least: '-0.25', most: '1.5' },
  ]);
  await run(rows.analog, { unsigned: true });
  await soon(() => Number(captions()[0].most)).toBeGreaterThan(255);
  await run(rows.format, 'Hex');
  await soon(values).toEqual(['180', '0.1', '1.5']);
  await run(undo);
  viewer().setView({ cursorA: 7500n });
  await soon(values).toEqual(['x', '8', '-0.25']);
});

test('one NaN among thousands of floats still leaves a red gap', async () => {
  const changes = range(10_000).map((time) => [time, `b${singleBits(time === 5003 ? NaN : time)}`]);
  const { app, viewer, select, run } = await showRows(vcdOfSignals({ gain: { type: 'wire 32', changes } }, 10_000), [
    'gain',
  ]);
  select('gain');
  await run(rows.analog, { analog: 'float' });
  const inks = () => sceneOf(rowContext(app, viewer())).rows[0].drawing?.figures.map(({ pen }) => pen.ink);
  await soon(inks).toEqual(['analog', 'unknown']);
});

test('a row that cannot show what it was asked to says so', async () => {
  const { viewer, captions } = await showRows(curvesVcd, ['dac', 'gain']);
  viewer().edit('', (content) => {
    content.rows[0].analog = 'float';
    content.rows[1].caveat = 'timeShift';
  });
  await soon(captions).toMatchObject([
    { value: '180', warning: 'This signal cannot be drawn as that curve' },
    { warning: 'Time shift not applied' },
  ]);
});

test('a bus expands into bits that are numbered as declared', async () => {
  const { select, run, outline, values } = await showRows(scopedVcd, ['cpu.alu.down', 'cpu.alu.up']);
  select('down', 'up');
  await run(rows.expandIntoBits);
  expect(outline()).toBe('down Bits of down(down[7] down[6] down[5] down[4]) up Bits of up(up[0] up[1] up[2] up[3])');
  await soon(() => values().join('')).toBe('c110081000');
});

test('bits are inverted and reversed, and Undo shows the signal itself again', async () => {
  const { select, run, values } = await showRows(scopedVcd, ['cpu.alu.up']);
  select('up');
  await run(rows.format, 'Invert Bits');
  await soon(values).toEqual(['7']);
  await run(rows.format, 'Reverse Bit Order');
  await soon(values).toEqual(['e']);
  await run(undo);
  await run(undo);
  await soon(values).toEqual(['8']);
});

test('a concatenation joins its parts, and is missing if any is', async () => {
  const { viewer, captions } = await showRows(scopedVcd, []);
  const part = (name, bit = null, inverted = false) => ({ path: ['top', 'cpu', 'alu', name], bit, inverted });
  const joined = (...parts) => ({ ...newSignalRow(['top', 'joined'], 'bin'), parts });
  viewer().edit('', (content) => {
    content.rows = [
      joined(part('carry', null, true), part('up', 0), part('down')),
      joined(part('down'), part('gone')),
      joined(part('down', 4)),
    ];
  });
  const missing = { problem: 'Not in this trace' };
  await soon(captions).toMatchObject([{ value: '10_1100' }, missing, missing]);
});
