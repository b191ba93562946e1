import { expect, test, vi } from 'vitest';

import { Cancelled } from '../../src/trace/engine';
import { openVcd, spansOf, tempFile, variableOf } from '../support/engine';
import { tickingVcd } from '../support/vcd';
import { cancelledMidway, watchedEngine } from './watchedEngine';

const long = tickingVcd(2_000_000);
const short = tickingVcd(10);

async function opened(text: string) {
  const watched = watchedEngine();
  const trace = await watched.engine.openTrace(tempFile(text));
  return { ...watched, trace, count: (await variableOf(trace, 'top.count')).signal };
}

test('opening reports progress that rises', async () => {
  const fractions: number[] = [];
  await openVcd(long, { onProgress: (fraction) => fractions.push(fraction) });
  expect(new Set(fractions).size).toBeGreaterThan(2);
  expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((a, b) => a - b));
});

test('Cancel stops an opening and frees its files, and the trace opens afterwards', async () => {
  const { engine, openFiles } = watchedEngine();
  const path = tempFile(long);
  await expect(engine.openTrace(path, cancelledMidway())).rejects.toThrow(Cancelled);
  expect(openFiles.size).toBe(0);
  expect((await engine.openTrace(path)).endTime).toBe(1_999_999n);
});

test('a quick query is one round trip, and one that is already cancelled is none', async () => {
  const { trace, transport, count } = await opened(short);
  await trace.valuesAt([count], 0n);
  const call = vi.spyOn(transport, 'call');
  await trace.getChanges(count, 0n, 9n, 100);
  await expect(trace.valuesAt([count], 0n, { signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
  expect(call).toHaveBeenCalledOnce();
});

test('other calls are served between the steps of a job', async () => {
  const { engine, trace, count } = await opened(short);
  const opening = engine.openTrace(tempFile(long));
  expect(await Promise.race([opening, trace.findChange([count], 3n, 'next')])).toBe(4n);
  await opening;
});

test('a background job waits until the others have ended', async () => {
  const { trace, count } = await opened(long);
  const clock = (await variableOf(trace, 'top.clk')).signal;
  const steps = [];
  const load = (signal, inBackground) =>
    trace.valuesAt([signal], 1n, { inBackground, onProgress: () => steps.push(inBackground ? 'b' : 'f') });
  const [background] = await Promise.all([load(count, true), load(clock, false)]);
  expect(steps.join('')).toMatch(/^bff+b+$/);
  expect(background).toEqual(['1'.padStart(32, '0')]);
});

test('a signal whose loading was cancelled loads later', async () => {
  const { trace, count } = await opened(long);
  await expect(trace.valuesAt([count], 5n, cancelledMidway())).rejects.toThrow(Cancelled);
  expect(await trace.valuesAt([count], 5n)).toEqual(['101'.padStart(32, '0')]);
});

test('closing a trace ends its jobs and frees its files', async () => {
  const { trace, count, openFiles } = await opened(long);
  await expect(trace.valuesAt([count], 5n, { onProgress: () => void trace.close() })).rejects.toThrow(Cancelled);
  await trace.close();
  await expect(trace.hierarchy.resolve([])).rejects.toThrow(Cancelled);
  expect(openFiles.size).toBe(0);
});

test('a trace that is opened twice stays open until both are closed', async () => {
  const { engine, openFiles } = watchedEngine();
  const path = tempFile(short);
  const [first, second] = await Promise.all([engine.openTrace(path), engine.openTrace(path)]);
  await first.close();
  await first.close();
  expect(await second.valuesAt([(await variableOf(second, 'top.clk')).signal], 3n)).toEqual(['1']);
  await second.close();
  expect(openFiles.size).toBe(0);
});

test('of several openings at once, each is cancelled on its own', async () => {
  const { engine } = watchedEngine();
  const path = tempFile(long);
  const waiting = new AbortController();
  const first = engine.openTrace(path, cancelledMidway());
  const second = engine.openTrace(path, { onProgress: () => waiting.abort() });
  const third = engine.openTrace(path, { signal: waiting.signal });
  await expect(first).rejects.toThrow(Cancelled);
  await expect(Promise.race([second, third])).rejects.toThrow(Cancelled);
  expect((await second).endTime).toBe(1_999_999n);
});

test('lists the changes of a derived signal a page at a time', async () => {
  const { trace, count } = await opened(short);
  const derived = await trace.deriveSignal([{ signal: count, offset: 1, width: 2, inverted: true }]);
  const page = await trace.listChanges(derived, 1n, 2);
  expect(spansOf(page.changes)).toEqual([
    [2n, '10'],
    [4n, '01'],
  ]);
  expect(page.next).toBe(6n);
  expect((await trace.listChanges(derived, 6n, 2)).next).toBeNull();
});
