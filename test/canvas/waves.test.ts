import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { wavesOf } from '../../src/state/waves/waves';
import { Cancelled, EngineError } from '../../src/trace/engine';
import { variableOf } from '../support/engine';
import { galleryVcd, manySignalsVcd } from './fixture';
import { openViewer, rowOf } from './viewer';

/** Runs `trouble` in place of each request that names one of the signals. */
async function disturb(trace, names, trouble) {
  const signals = await Promise.all(names.map(async (name) => (await variableOf(trace, `top.${name}`)).signal));
  const { getWindow } = trace;
  trace.getWindow = (query, job) =>
    query.rows.some(({ signal }) => signals.includes(signal)) ? trouble(job) : getWindow(query, job);
}

async function withEndlessLoad() {
  const viewer = await openViewer(galleryVcd, ['clk']);
  const jobs = [];
  await disturb(viewer.trace, ['data'], (job) => {
    jobs.push(job);
    job.onProgress(0.25);
    return new Promise((_, reject) => job.signal.addEventListener('abort', () => reject(new Cancelled())));
  });
  viewer.look();
  await viewer.caughtUp();
  viewer.workspace.edit('', ({ rows }) => rows.push(rowOf('data')));
  await expect.poll(() => viewer.captions()[1].progress).toBe(0.25);
  return { ...viewer, jobs };
}

test('of 5,000 rows, only those near the view are fetched, in one request', async () => {
  const names = range(5000).map((index) => `s${index}`);
  const { trace, workspace, look, caughtUp, captions } = await openViewer(manySignalsVcd(5000), names);
  const [windows, values] = [vi.spyOn(trace, 'getWindow'), vi.spyOn(trace, 'valuesAt')];
  workspace.setView({ cursorA: 60n });
  look(undefined, 44 * 3000);
  await caughtUp();
  await expect.poll(captions).toContainEqual(expect.objectContaining({ name: 's3000', value: '1' }));
  expect(captions().length).toBeLessThan(25);
  expect(windows.mock.calls.map(([query]) => query.rows.length)).toEqual([captions().length]);
  expect(values.mock.calls.map(([signals]) => signals.length)).toEqual([captions().length]);
});

test('dense rows arrive a few at a time, from one request', async () => {
  const names = range(12).map((index) => `s${index}`);
  const declarations = names.map((name) => `$var wire 1 ! ${name} $end`).join(' ');
  const changes = range(300).map((time) => `#${time * 10} ${time % 2}!`);
  const vcd = `$scope module top $end ${declarations} $upscope $end $enddefinitions $end ${changes.join('\n')}\n`;
  const { app, workspace, trace, look, caughtUp } = await openViewer(vcd, names);
  const windows = vi.spyOn(trace, 'getWindow');
  const sizes = new Set();
  wavesOf(app, workspace).subscribe(({ loads }) => loads.size > 0 && sizes.add(loads.size));
  look();
  await caughtUp();
  expect([...sizes]).toEqual([5, 10, 12]);
  expect(windows).toHaveBeenCalledOnce();
});

test('moves made while a request is out lead to one more, for the last of them', async () => {
  const { trace, look, caughtUp } = await openViewer(galleryVcd, ['clk', 'data']);
  look();
  await caughtUp();
  const windows = vi.spyOn(trace, 'getWindow');
  for (let start = 0n; start < 90n; start += 10n) look({ start, end: start + 10n });
  await caughtUp();
  expect(windows).toHaveBeenCalledTimes(2);
});

test('a slow first load holds up no other row, and removing its row cancels it', async () => {
  const { workspace, look, caughtUp, jobs } = await withEndlessLoad();
  workspace.edit('', ({ rows }) => rows.push(rowOf('valid')));
  look({ start: 50n, end: 60n });
  await caughtUp(['clk', 'valid']);
  expect(jobs.map(({ signal }) => signal.aborted)).toEqual([false]);
  workspace.edit('', ({ rows }) => rows.splice(1, 1));
  expect(jobs.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('leaving cancels a load', async () => {
  const { workspace, jobs } = await withEndlessLoad();
  await workspace.close();
  expect(jobs.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('rows that fail are reported once, and the others are drawn', async () => {
  const { app, trace, look, caughtUp, captions } = await openViewer(galleryVcd, ['data', 'sda', 'clk', 'gone']);
  await disturb(trace, ['data', 'sda'], () => Promise.reject(new EngineError({ code: 'damaged', part: 'values' })));
  const notices = [];
  app.notice.subscribe(({ message }) => notices.push(message));
  look();
  await caughtUp(['clk']);
  expect(notices).toEqual(['Cannot read this file: its value changes are damaged.']);
  const failed = 'Its values could not be read';
  expect(captions().map(({ problem }) => problem)).toEqual([failed, failed, undefined, 'Not in this trace']);
});

test('values follow cursor A and the format, and go with the cursor', async () => {
  const { workspace, look, captions } = await openViewer(galleryVcd, ['data', 'level', 'state']);
  const values = () => captions().map(({ value }) => value);
  look();
  workspace.setView({ cursorA: 10n });
  await expect.poll(values).toEqual(['x', '1.5', 'IDLE']);
  workspace.setView({ cursorA: 30n });
  workspace.setView({ cursorA: 60n });
  workspace.edit('', ({ rows }) => (rows[0].format = 'sdec'));
  await expect.poll(values).toEqual(['-1', '-0.25', 'WAIT\x81']);
  workspace.setView({ cursorA: null });
  await expect.poll(values).toEqual([undefined, undefined, undefined]);
});
