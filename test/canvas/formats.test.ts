import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { enumLabels, formatValue, paddedText } from '../../src/domain/formats/value';
import { baseFormats } from '../../src/domain/session/model';
import { bitsOf } from '../rows/fixture';

const show = (bits, format, labels?) => formatValue(bits, { encoding: 'bits', format, labels });
const over = (states) => fc.string({ unit: fc.constantFrom(...states), minLength: 2, maxLength: 300, size: 'max' });

test.each([
  [0x4000000c, 32, 'hex', '4000_000c'],
  [0x7f, 32, 'hex', '7f'],
  [0, 32, 'hex', '0'],
  [0x1ffff, 17, 'hex', '1_ffff'],
  [5, 6, 'bin', '00_0101'],
  [0o17, 10, 'oct', '17'],
  [-1, 64, 'udec', '18446744073709551615'],
  [-128, 8, 'sdec', '-128'],
  [127, 8, 'sdec', '127'],
  [0x4f4b, 40, 'ascii', 'OK'],
  [0x41000aff, 32, 'ascii', 'A...'],
])('%d in %d bits as %s is %s', (value, width, format, text) => {
  expect(show(bitsOf(value, width), format)).toBe(text);
});

test('numbers read back exactly at any width', () => {
  fc.assert(
    fc.property(over('01'), (bits) => {
      const prefixes = { hex: '0x', oct: '0o', bin: '0b', udec: '', sdec: '' };
      for (const [format, prefix] of Object.entries(prefixes)) {
        expect(bitsOf(prefix + show(bits, format).replaceAll('_', ''), bits.length)).toBe(bits);
      }
      expect(show(bits, 'sdec').startsWith('-')).toBe(bits.startsWith('1'));
    }),
  );
});

test.each(baseFormats)('%s follows the rules for X, Z and the nine states', (format) => {
  fc.assert(
    fc.property(over('01lh'), fc.constantFrom(...'xuw-'), (bits, unknown) => {
      expect(show(bits, format)).toBe(show(bits.replaceAll('l', '0').replaceAll('h', '1'), format));
      expect(show(`${bits}z`, format)).toBe('z');
      expect(show(`z${bits}${unknown}`, format)).toBe('x');
    }),
  );
  expect([...'01lh'].map((bit) => show(bit, format))).toEqual([...'0101']);
});

test('an enum table names its values and leaves the rest in the base format', () => {
  const labels = enumLabels([
    { bits: '0', label: 'IDLE' },
    { bits: '10', label: 'WAIT' },
  ]);
  expect(['0000', '00h0', '1111', '00x0'].map((bits) => show(bits, 'hex', labels))).toEqual(['IDLE', 'WAIT', 'f', 'x']);
});

test('the text that filter keys match is padded and ungrouped', () => {
  const texts = ['hex', 'oct', 'bin', 'udec'].map((format) => paddedText('00001010', format));
  expect(texts).toEqual(['0a', '012', '00001010', '10']);
});

test('reals, text and events ignore the format', () => {
  expect(formatValue('1.50e0', { encoding: 'real', format: 'hex' })).toBe('1.5');
  expect(formatValue('wait-x', { encoding: 'text', format: 'bin' })).toBe('wait-x');
  expect(formatValue('', { encoding: 'event', format: 'udec' })).toBe('');
});

test('a value too wide for a phone’s BigInt shows in hex, and a narrower one in decimal', () => {
  expect(show(bitsOf(-2, 64_000), 'sdec')).toBe('-2');
  expect(show(bitsOf(-2, 65_536), 'sdec')).toBe(`0x${'f'.repeat(16_383)}e`);
});
