import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SpanFlag } from '../../src/trace/changes';
import { timescaleFs } from '../../src/trace/time';
import { openFile, spansOf, tempFile, variableOf } from '../support/engine';
import { tickingVcd, vcdOf } from '../support/vcd';
import { type SmallTrace, vcdStandIn } from '../support/vcdStandIn';

async function changesOf(trace: SmallTrace, name: string, t0: bigint, t1: bigint, maxPoints = 100) {
  return trace.getChanges((await variableOf(trace, name)).signal, t0, t1, maxPoints);
}

describe.each([
  ['the engine', openFile],
  ['the stand-in', vcdStandIn.openTrace],
])('%s', (_, openTrace) => {
  const open = (text: string) => openTrace(tempFile(text));
  const bus = vcdOf(['reg 4 d data', 'wire 4 d alias'], '#5 b1 d #10 bz d #20 b1x d #30 b0 d #30 b1111 d #45', '10 ps');

  test('gives the timescale and the ends', async () => {
    const trace = await open(bus);
    expect(timescaleFs(trace.timescale)).toBe('10000');
    expect(trace).toMatchObject({
      format: 'vcd',
      startTime: 5n,
      endTime: 45n,
      variableCount: 2,
      warnings: [],
    });
  });

  test('reads a missing timescale as 1 ns, and says so', async () => {
    const trace = await open(bus.replace(/^.*\n/, ''));
    expect(trace).toMatchObject({ timescale: { factor: 1, exponent: -9 }, warnings: [{ code: 'noTimescale' }] });
  });

  test('finds variables, and aliases share a signal', async () => {
    const [data, alias, missing] = await (await open(bus)).hierarchy.resolveJoined(['top.data', 'top.alias', 'top.no']);
    expect(data).toMatchObject({ path: ['top', 'data'], kind: 'reg', encoding: 'bits', width: 4 });
    expect(alias).toMatchObject({ kind: 'wire', signal: data?.signal });
    expect(missing).toBeNull();
  });

  test('starts a window with the value at t0, and includes t1', async () => {
    const changes = await changesOf(await open(bus), 'top.data', 7n, 30n);
    expect(spansOf(changes)).toEqual([
      [7n, '0001'],
      [10n, 'zzzz'],
      [20n, '001x'],
      [30n, '1111'],
    ]);
    const { high, floating, unknown } = SpanFlag;
    expect(changes.flags).toEqual(Uint8Array.of(high, floating, high | unknown, high));
    expect(changes.offsets).toEqual(Float64Array.of(0, 3, 13, 23));
    expect(changes.exact).toBe(true);
  });

  test('gives x before the first change', async () => {
    expect(spansOf(await changesOf(await open(bus), 'top.data', 0n, 4n))).toEqual([[0n, 'xxxx']]);
  });

  test('keeps times past 2^53 exact', async () => {
    const late = 2n ** 63n + 1n;
    const trace = await open(vcdOf(['wire 1 p pulse'], `#0 0p #${late + 1n} 1p #${late + 2n} 0p`, '1fs'));
    const changes = await changesOf(trace, 'top.pulse', late, trace.endTime);
    expect(changes.times).toEqual(BigUint64Array.of(late, late + 1n, late + 2n));
    expect(changes.offsets).toEqual(Float64Array.of(0, 1, 2));
  });

  test('summarises a dense window without hiding a one-unit x', async () => {
    const trace = await open(tickingVcd(1000).replace('#555\n1c', '#555\nxc'));
    const { exact, times, flags } = await changesOf(trace, 'top.clk', 0n, 999n, 10);
    const flagsAt = (time: bigint) => flags[times.filter((start) => start <= time).length - 1];
    expect(exact).toBe(false);
    expect(times.length).toBeLessThanOrEqual(21);
    expect(flagsAt(555n)).toBe(SpanFlag.busy | SpanFlag.high | SpanFlag.unknown);
    expect(flagsAt(455n)).toBe(SpanFlag.busy | SpanFlag.high);
  });

  test.each([
    ['empty', ''],
    ['unknownFormat', 'Dear colleague, the trace is attached.'],
    ['noSignals', vcdOf([], '#0')],
  ])('refuses a file as %s', async (code, text) => {
    await expect(open(text)).rejects.toMatchObject({ fault: { code } });
  });
});

test('the engine and the stand-in give the same exact windows', async () => {
  const bits = fc.string({ unit: fc.constantFrom(...'0011xz'), minLength: 1, maxLength: 70, size: 'max' });
  const steps = fc.array(fc.tuple(fc.nat(3), fc.oneof(bits, fc.constantFrom('0', '1'))), {
    maxLength: 40,
    size: 'max',
  });
  const time = fc.bigInt(0n, 60n);
  const agree = fc.asyncProperty(steps, time, time, async (changes, t0, length) => {
    let now = 0;
    const body = changes.map(([wait, value]) => `#${(now += wait)} b${value} d`);
    const path = tempFile(vcdOf(['wire 70 d data'], ['#0 b0 d', ...body].join('\n')));
    const window = (trace: SmallTrace) => changesOf(trace, 'top.data', t0, t0 + length);
    expect(await window(await openFile(path))).toEqual(await window(await vcdStandIn.openTrace(path)));
  });
  await fc.assert(agree, { numRuns: 40 });
});
