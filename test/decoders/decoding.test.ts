import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  decodeBus,
  decodeInSlices,
  type Decoder,
  decoderFor,
  InvalidBus,
  paramFields,
  protocols,
  validateBus,
} from '../../src/domain/decoders';
import { Cancelled } from '../../src/trace/engine';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { bodyOf, busOf, type Change, cycles, decoded, linesOf, serial, transactionsOf } from './waves';

const params: Record<string, object> = { uart: { baud: 2e8 }, spi: { wordBits: 3 }, wishbone: { mode: 'pipelined' } };

/** Random levels on every role, under a clock that is steady most of the time. */
function noise({ roles }: Decoder) {
  const names = Object.keys(roles).filter((name) => roles[name]!.use !== 'reset');
  const clock = names.find((name) => /clk|scl/.test(name));
  const level = fc.constantFrom(0, 0, 0, 1, 1, 1, 1, 'x');
  const value = (name: string) => (roles[name]!.minWidth > 1 ? fc.nat(3) : level);
  const levels = fc.record(Object.fromEntries(names.map((name) => [name, value(name)])), { requiredKeys: [] });
  const tick = fc.tuple(fc.constantFrom(0, 0, 0, 1), fc.option(levels, { freq: 2 }), fc.nat(30));
  return fc.array(tick, { minLength: 700, maxLength: 800 }).map((ticks) =>
    ticks.map(([jitter, changed, luck], index): Change => {
      const isRare = luck === 7;
      const all = { ...changed, ...('rst' in roles && { rst: Number(isRare) }) };
      return [2 * index + jitter, clock ? { ...all, [clock]: isRare ? 1 : index % 2 } : all];
    }),
  );
}

describe.each(protocols)('$name', (decoder) => {
  const { protocol } = decoder;

  test('gives the same rows in slices of any size, in order of start, and never changes one', async () => {
    let rowCount = 0;
    const property = fc.asyncProperty(noise(decoder), fc.integer({ min: 1, max: 20 }), async (changes, size) => {
      const { trace, bus } = await busOf(protocol, changes, params[protocol]);
      const whole = linesOf(await decodeBus(trace, bus));
      let shown: string[] = [];
      for await (const rows of decodeInSlices(trace, bus, {}, size)) {
        if (rows.count > shown.length) shown = [...shown, ...linesOf(rows).slice(shown.length)];
      }
      expect(shown).toEqual(whole);
      const starts = whole.map((line) => parseInt(line));
      expect(starts).toEqual([...starts].sort((a, b) => a - b));
      rowCount += whole.length;
    });
    await fc.assert(property, { numRuns: 10 });
    expect(rowCount).toBeGreaterThan(10);
  });

  test.each([2n ** 48n - 300n, 2n ** 63n - 301n])('keeps exact times from %i on', async (origin) => {
    const [changes] = fc.sample(noise(decoder), 1);
    const late = changes!.map(([time, levels]): Change => [origin + BigInt(time), levels]);
    const moved = (await decoded(protocol, changes!, params[protocol])).map((line) =>
      line.replace(/^(\d+)-(\d+)/, (_, start, end) => `${origin + BigInt(start)}-${origin + BigInt(end)}`),
    );
    expect(await decoded(protocol, late, params[protocol])).toEqual(moved);
  });
});

/** 10,000 instructions, of which those at 20 and 90,000 are illegal. */
const longRun = cycles(
  'clk',
  Array.from({ length: 10_000 }, (_, cycle) => ({ insn: cycle === 1 || cycle === 8999 ? 0 : 1 })),
);

test('finds rows by time and by status', async () => {
  const rows = await transactionsOf('riscv', longRun);
  expect([rows.count, rows.errorCount]).toEqual([10_000, 2]);
  expect([0n, 50_000n, 50_001n, 2n ** 60n].map((time) => rows.firstFrom(time))).toEqual([0, 4999, 5000, 10_000]);
  expect([1, 2, 9000].map((from) => rows.find('error', from, 'next'))).toEqual([1, 8999, null]);
  expect([0, 8998, 20_000].map((from) => rows.find('error', from, 'previous'))).toEqual([null, 1, 8999]);
});

test('shows rows early, reports progress and can be cancelled', async () => {
  const { trace, bus } = await busOf('riscv', longRun);
  const progress: number[] = [];
  await decodeBus(trace, bus, { onProgress: (fraction) => progress.push(fraction) });
  expect(progress.length).toBeGreaterThan(2);
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBe(1);

  const stop = new AbortController();
  const slices = decodeInSlices(trace, bus, { signal: stop.signal }, 100);
  expect((await slices.next()).value.count).toBe(200);
  stop.abort();
  await expect(slices.next()).rejects.toThrow(Cancelled);
});

test('a request that is open when dumping stops does not take a later answer', async () => {
  const names = ['clk', 'cyc', 'stb', 'we', 'adr', 'dat_w', 'dat_r', 'ack'];
  const idle = Object.fromEntries(names.map((name) => [name, 0]));
  const changes = cycles('clk', [{ ...idle, cyc: 1, stb: 1 }, {}, { ...idle, cyc: 1, stb: 1, adr: 1 }, { ack: 1 }]);
  const gap = `#17 $dumpoff ${names.map((name) => `x${name}`).join(' ')} $end #20 $dumpon $end`;
  const body = [bodyOf(changes.slice(0, 4)), gap, bodyOf(changes.slice(4))].join('\n');
  const trace = await openVcd(
    vcdOf(
      names.map((name) => `wire 1 ${name} ${name}`),
      body,
    ),
  );
  const roles = Object.fromEntries(names.map((name) => [name, ['top', name]]));
  expect(linesOf(await decodeBus(trace, { protocol: 'wishbone', roles, params: {} }))).toEqual([
    '10-17 R 0 error dumpOff',
    '30-40 R 1 → 0 ok',
  ]);
});

test('validation names each field that is wrong', async () => {
  const { trace, bus } = await busOf('uart', serial('tx', 0, 1, '1'), {}, { tx: 4 });
  const problemsOf = (changed: object) => validateBus(trace.hierarchy, { ...bus, ...changed });
  const roles = { sclk: ['top', 'tx'], miso: ['top', 'gone'] };
  expect(await problemsOf({ protocol: 'spi', roles, params: { wordBits: 0.5, cpol: 1 } })).toEqual([
    { field: 'sclk', code: 'width', width: 4, min: 1, max: 1 },
    { field: 'mosi', code: 'missingRole' },
    { field: 'miso', code: 'missingSignal', path: ['top', 'gone'] },
    { field: 'wordBits', code: 'range' },
  ]);
  expect(await problemsOf({ roles: {} })).toEqual(['rx', 'tx'].map((field) => ({ field, code: 'missingRole' })));
  expect(await problemsOf({ protocol: 'can' })).toEqual([{ field: 'protocol', code: 'unknownProtocol' }]);
  await expect(decodeBus(trace, bus)).rejects.toThrow(InvalidBus);
});

test('a form can be derived from the parameters', () => {
  expect(paramFields(decoderFor('uart')!).slice(1)).toMatchObject([
    { name: 'dataBits', initial: 8, min: 5, max: 9 },
    { name: 'parity', type: 'choice', initial: 'none', choices: ['none', 'even', 'odd'] },
    { name: 'stopBits', type: 'choice', initial: 1, choices: [1, 1.5, 2] },
    { name: 'inverted', type: 'switch', initial: false },
  ]);
});
