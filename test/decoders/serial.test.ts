import { describe, expect, test } from 'vitest';

import { decoded, i2cChanges, serial, spiChanges } from './waves';

describe('UART', () => {
  const baud = 1e7;

  test('a frame lasts from its falling edge to the end of its stop bit', async () => {
    const changes = serial('tx', 0, 100, '1 0 11110010 1 0 01010000 1 11 0 11');
    expect(await decoded('uart', changes, { baud })).toEqual([
      "100-1100 4f 'O' ok",
      '1100-2100 0a ok',
      '2300-2500 unanswered',
    ]);
  });

  test('reads an inverted line', async () => {
    const changes = serial('rx', 0, 100, '0 1 00001101 0 0');
    expect(await decoded('uart', changes, { baud, inverted: true })).toEqual(["100-1100 4f 'O' ok"]);
  });

  test('names each fault, and keeps the data', async () => {
    const changes = serial('tx', 0, 100, '1 0 10000 1 1  0 10000 0 1  0 10000 1 0 1  00000000000 1  0 1x000 1 1 1');
    expect(await decoded('uart', changes, { baud, dataBits: 5, parity: 'even' })).toEqual([
      '100-900 01 ok',
      '900-1700 01 error parity',
      '1700-2500 01 error framing',
      '2600-3400 00 error break',
      '3800-4600 x ok',
    ]);
  });

  test('passes over a glitch, and keeps both lines in order of start', async () => {
    const changes = [
      ...serial('rx', 0, 20, '101'),
      ...serial('tx', 0, 100, '1 0 10000000 1 1'),
      ...serial('rx', 110, 100, '0 01000000 1 1'),
    ];
    expect(await decoded('uart', changes, { baud })).toEqual(['100-1100 01 ok', '110-1110 02 ok']);
  });

  test('keeps the fraction of a short bit time', async () => {
    const changes = serial('tx', 0, 3.4, '1 0 10101010 1 1 1');
    expect(await decoded('uart', changes, { baud: 1e9 / 3.4 })).toEqual(["3-37 55 'U' ok"]);
  });
});

describe('SPI', () => {
  test.each([0, 1, 2, 3])('in mode %i a word lasts from its first sampling edge to its last', async (mode) => {
    const [cpol, cpha] = [mode >> 1, mode & 1];
    expect(await decoded('spi', spiChanges(['10100011', '101'], cpol, cpha), { cpol, cpha })).toEqual([
      '30-170 a3 → 5c ok',
      '220-280 error partialWord',
    ]);
  });

  test('reads long words from either end', async () => {
    const changes = spiChanges([`11${'0'.repeat(37)}1`]);
    expect(await decoded('spi', changes, { wordBits: 40 })).toEqual(['30-810 c0_0000_0001 → 3f_ffff_fffe ok']);
    expect(await decoded('spi', changes, { wordBits: 40, lsbFirst: true })).toEqual([
      '30-810 80_0000_0003 → 7f_ffff_fffc ok',
    ]);
  });

  test('ignores the clock while the chip is not selected', async () => {
    expect(await decoded('spi', spiChanges(['10100011']), { csActiveHigh: true })).toEqual([]);
  });
});

describe('I2C', () => {
  test('a message lasts from START to STOP or a repeated START', async () => {
    const changes = i2cChanges('S 10100000 0 00000111 0 S 10100001 0 11001010 0 11111110 1 P');
    expect(await decoded('i2c', changes)).toEqual(['30-600 W 50 ← 07 ok', '600-1440 R 50 → ca fe ok']);
  });

  test('tells a refused address from a refused byte', async () => {
    const changes = i2cChanges('S 10100001 1 P S 10100000 0 00000001 1 P S 10100000 0 11');
    expect(await decoded('i2c', changes)).toEqual([
      '30-330 R 50 error addressNack',
      '360-930 W 50 ← 01 error dataNack',
      '960-1290 W 50 unanswered',
    ]);
  });

  test('a 10-bit read means the address that was just written', async () => {
    const changes = i2cChanges('S 11110100 0 10100101 0 S 11110101 0 00101010 1 P S 11110110 0 00000001 1 P');
    expect(await decoded('i2c', changes)).toEqual([
      '30-600 W 2a5 ok',
      '600-1170 R 2a5 → 2a ok',
      '1200-1770 W 301 error addressNack',
    ]);
  });
});
