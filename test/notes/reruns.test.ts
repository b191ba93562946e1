import * as fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { convertTime } from '../../src/domain/reruns/carry';
import { isSameDesign, packSketch, sketchSize } from '../../src/domain/reruns/sketch';
import { acceptChanges } from '../../src/state/notes/edits';
import { rerunNewsOf } from '../../src/state/reruns/news';
import { chooseEarlierRun, setEarlierRun } from '../../src/state/reruns/relink';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { runVcd } from './fixture';
import { openRun } from './runs';

test('a re-run brings sessions and notes to the same physical times, and tells what changed', async () => {
  const { app, viewer, receive, write, reword, notes, changes } = await openRun();
  await write('valid', 20n, { kind: 'band', t1: 60n });
  await write('data', 30n);
  await write('h', 40n);
  await write('valid', 90n);
  viewer().setView({ zoomStart: 70n, zoomEnd: 100n, cursorA: 30n, cursorB: 95n });
  const [first, written] = [viewer().entry, notes()];

  await receive({ 'run.vcd': runVcd({ data: '11111111', unit: 'ps', endNs: 80, spares: 'abcdefg' }) });
  expect(viewer().entry.rerunOf).toBe(first.id);
  expect(viewer().tab.view).toMatchObject({ zoomStart: 50_000n, zoomEnd: 80_000n, cursorA: 30_000n, cursorB: null });
  expect(notes()[0]).toMatchObject({ t0: 20_000n, t1: 60_000n, originId: written[0].originId });
  const missing = ['The signal is not in this trace', 'The time is outside this trace'];
  expect(await changes()).toEqual([undefined, 'Was 2a, now ff', ...missing]);

  viewer().edit('', ({ rows }) => (rows[1].format = 'sdec'));
  await reword(notes()[1], 'reworded');
  expect(await changes()).toEqual([undefined, 'Was 42, now -1', ...missing]);
  acceptChanges(viewer(), notes());
  expect(await changes()).toEqual([undefined, undefined, ...missing]);

  await receive({ 'run.vcd': runVcd() });
  expect(notes()).toEqual(written);
  expect(app.library.getState().traces).toHaveLength(2);
});

test('values that read the same are told apart by their bits', async () => {
  const { receive, write, changes } = await openRun();
  await receive({ 'run.vcd': runVcd({ data: '0000000x' }) });
  await write('data', 30n);
  await receive({ 'run.vcd': runVcd({ data: '1000000x' }) });
  expect(await changes()).toEqual(['Was 0000000x, now 1000000x']);
});

test('another name is offered a link, and another design is not', async () => {
  const { app, viewer, receive, write, texts } = await openRun();
  await write('valid', 20n);
  const first = viewer().entry;
  await receive({ 'run.vcd': runVcd({ spares: 'abcdef' }) });
  expect(await app.storage.designs.all({ id: viewer().entry.id })).toMatchObject([{ untoldRun: null }]);

  await receive({ 'seed7.vcd': runVcd({ data: '1' }) });
  await vi.waitFor(() => expect(rerunNewsOf(app, viewer()).getState()?.id).toBe(first.id));
  expect([viewer().entry.rerunOf, texts()]).toEqual([null, []]);
  await setEarlierRun(app, viewer().entry, first);
  expect(texts()).toEqual(['valid at 20']);
  expect(await app.storage.sessions.all({ traceId: viewer().entry.id })).toMatchObject([{ name: 'seed7.vcd' }]);
  expect(viewer().tab.content.rows).toHaveLength(1);
});

test('undoing a link removes only the untouched copies, and linking again doubles no note', async () => {
  const { app, viewer, receive, write, reword, notes, texts, addSignals } = await openRun();
  await write('valid', 20n);
  await write('data', 30n);
  const first = viewer().entry;
  await receive({ 'run.vcd': runVcd({ data: '1' }) });
  await reword(notes()[1], 'reworded');
  await write('data', 50n);
  viewer().setView({ zoomEnd: 50n });
  await setEarlierRun(app, viewer().entry, null);
  expect([texts(), viewer().tab.content.rows, viewer().entry.rerunOf]).toEqual([['reworded', 'data at 50'], [], null]);

  await setEarlierRun(app, viewer().entry, first);
  expect(texts()).toEqual(['valid at 20', 'reworded', 'data at 50']);
  await addSignals('top.a');
  await setEarlierRun(app, viewer().entry, null);
  expect(viewer().tab.content.rows).toHaveLength(3);
});

test('a re-run whose notes cannot be copied leaves the library as it was', async () => {
  const { app, services, receive, write, shown } = await openRun();
  await write('valid', 20n);
  const onCopy = 'BEFORE INSERT ON annotations WHEN NEW.id != NEW.originId';
  await services.sql(`CREATE TRIGGER full ${onCopy} BEGIN SELECT RAISE(ABORT, 'full'); END`);
  await receive({ 'run.vcd': runVcd({ data: '1' }) });
  const { traces, sessions } = app.library.getState();
  expect([traces.length, sessions.length, shown.at(-1).name]).toEqual([1, 1, 'alert']);
});

test('a trace cannot follow its own re-run, which outlives it', async () => {
  const { app, viewer, receive, write } = await openRun();
  await write('valid', 20n);
  const first = viewer().entry;
  await receive({ 'run.vcd': runVcd({ data: '1' }) });
  await expect(chooseEarlierRun(app, first)).rejects.toThrow('Open the earlier run first');
  await app.storage.traces.remove(first.id);
  expect(await app.storage.traces.all()).toMatchObject([{ rerunOf: null }]);
  await setEarlierRun(app, viewer().entry, null);
  expect(await app.storage.annotations.all()).toHaveLength(1);
});

test('a large design is known by its sketch', async () => {
  async function sketchOf(from, to) {
    const variables = range(from, to).map((index) => `wire 1 s s${index}`);
    return packSketch(await (await openVcd(vcdOf(variables, '#0\n0s'))).hierarchy.pathSketch(sketchSize));
  }
  const design = await sketchOf(0, 20_000);
  expect(isSameDesign(design, await sketchOf(1400, 21_400))).toBe(true);
  expect(isSameDesign(design, await sketchOf(2600, 22_600))).toBe(false);
  expect(isSameDesign(design, await sketchOf(0, 500))).toBe(false);
});

test('a small design is compared exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 900 }), fc.nat(120), fc.nat(120), (shared, mine, theirs) => {
      const hashes = (count, lane) => range(count).map((index) => ((index * 7919) % 1009) * 3 + lane);
      const sketch = (own) => packSketch([...hashes(shared, 0), ...own].sort((one, other) => one - other));
      const same = shared * 10 >= (shared + Math.max(mine, theirs)) * 9;
      expect(isSameDesign(sketch(hashes(mine, 1)), sketch(hashes(theirs, 2)))).toBe(same);
    }),
  );
});

test.each([
  [1500n, '1000', '1000000', 1n],
  [3n, '244000000', '100', 7_320_000n],
  [25n, '0.1', '1', 2n],
  [2n ** 60n + 1n, '10', '1', 10n * 2n ** 60n + 10n],
  [2n ** 60n, '1000', '1', 2n ** 64n - 1n],
])('%s units of %s fs, in units of %s fs, are %s', (time, from, to, expected) => {
  expect(convertTime(time, { timescaleFs: from }, { timescaleFs: to })).toBe(expected);
});
