import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { decodeReply } from '../../modules/trace-engine/src/codec';
import { tempFile, variableOf } from '../support/engine';
import { tickingVcd } from '../support/vcd';
import { watchedEngine } from './watchedEngine';

test('a trap fails its own call, and traces go on with the same signal ids', async () => {
  const { engine, openFiles, trapAtNextRead } = watchedEngine();
  const trace = await engine.openTrace(tempFile(tickingVcd(100)));
  const { signal } = await variableOf(trace, 'top.count');
  const nibble = (offset: number) => trace.deriveSignal([{ signal, offset, width: 4, inverted: false }]);
  const nibbles = await Promise.all([nibble(4), nibble(0)]);

  trapAtNextRead();
  const fault = { code: 'internal', detail: 'unreachable' };
  await expect(engine.openTrace(tempFile(tickingVcd(5)))).rejects.toMatchObject({ fault });
  expect(openFiles.size).toBe(0);

  const values = await Promise.all([trace.valuesAt(nibbles, 0x5an), trace.valuesAt(nibbles, 0x13n)]);
  expect(values.flat()).toEqual(['0101', '1010', '0001', '0011']);
  await trace.close();
  expect(openFiles.size).toBe(0);
});

test('an index that is found damaged is rebuilt in the middle of the query', async () => {
  const { engine, root } = watchedEngine();
  writeFileSync(join(root, 'trace'), tickingVcd(500_000));
  await (await engine.openTrace('trace')).close();
  const trace = await engine.openTrace('trace');
  const variables = await Promise.all([variableOf(trace, 'top.clk'), variableOf(trace, 'top.count')]);

  const index = readFileSync(join(root, 'trace.index'));
  writeFileSync(join(root, 'trace.index'), index.fill(0xff, index.length >> 2, index.length >> 1));

  const values = await trace.valuesAt(
    variables.map(({ signal }) => signal),
    200_001n,
  );
  expect(values.map((bits) => parseInt(bits, 2))).toEqual([1, 200_001]);
  expect(readFileSync(join(root, 'trace.index')).equals(index)).toBe(false);
});

test('a query that makes no sense is a fault, and the trace goes on', async () => {
  const { engine, transport } = watchedEngine();
  const trace = await engine.openTrace(tempFile(tickingVcd(5)));
  const internal = { fault: { code: 'internal' } };
  await expect(trace.valuesAt([99], 0n)).rejects.toMatchObject(internal);
  await expect(trace.valuesAt([0], -1n)).rejects.toThrow(RangeError);
  await expect(trace.valuesAt([0], 2n ** 64n + 1n)).rejects.toThrow(RangeError);
  expect(decodeReply(await transport.call(new Uint8Array()))).toMatchObject(internal);
  expect(await trace.findChange([0], 0n, 'next')).toBe(1n);
});
