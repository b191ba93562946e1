import { expect, test, vi } from 'vitest';

import { viewportOf } from '../../src/domain/viewport/viewport';
import { isEnabled, runCommand } from '../../src/state/commands/command';
import { compareRuns, nextDifference, openFixedSample } from '../../src/state/commands/compare';
import { comparedBusesOf } from '../../src/state/compare/buses';
import { changeOptions, comparedOf } from '../../src/state/compare/comparison';
import { showDifference, showTransaction } from '../../src/state/compare/navigate';
import { deleteTrace } from '../../src/state/library/traces';
import { staleNotes } from '../../src/state/notes/changes';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf } from '../../src/state/waves/waves';
import { closeWorkspace, openFromLibrary } from '../../src/state/workspace/open';
import { startTestApp } from '../support/app';
import { vcdOf } from '../support/vcd';

const soon = (check) => vi.waitFor(check, { timeout: 20_000 });

async function compareRunsOf(...texts) {
  const started = await startTestApp();
  const { app, viewer, receive } = started;
  for (const text of texts) await receive({ 'run.vcd': text });
  await runCommand(app, compareRuns);

  function look() {
    const bounds = { start: 0n, end: viewer().trace.endTime, width: 400 };
    wavesOf(app, viewer()).setState({
      sight: { viewport: viewportOf(bounds, bounds), scrollY: 0, width: 400, height: 400 },
    });
  }
  function secondRow() {
    const context = rowContext(app, viewer());
    const { row } = context.rows[1];
    return { ...kindOf(row).caption(row, context), load: context.otherLoads.get(row.id) };
  }
  return { ...started, look, secondRow, compared: () => comparedOf(app, viewer()).getState() };
}

async function comparedBuses({ app, viewer }) {
  const store = comparedBusesOf(app, viewer());
  await soon(() => expect(store.getState().status).toBe('done'));
  return store.getState().buses;
}

const variables = ['reg 8 d data', 'reg 1 s seed'];
const first = vcdOf(variables, '#0 b0 d 0s #20500 b10001 d #40000 b0 d #90000', '1ps');
const second = vcdOf(variables, '#0 b0 d 0s #30 b10001 d #40 b0 d #50 1s #60 b1 d #90');

test('a pair of rows is shaded where the runs differ, survives reopening, and says when its run is gone', async () => {
  const { app, viewer, answers, compared, look, secondRow } = await compareRunsOf(first, second);
  const { other } = compared();
  await showDifference(viewer(), 0);
  await showDifference(viewer(), 0);
  expect(viewer().session.tabs.map(({ content }) => content.rows.length)).toEqual([0, 2]);
  expect(viewer().tab.view.cursorA).toBe(20n);
  viewer().setView({ cursorA: 25n });

  const { entry } = viewer();
  await openFromLibrary(app, entry);
  look();
  await soon(() => expect(secondRow()).toMatchObject({ name: 'data', scope: 'earlier run', value: '11' }));
  expect(secondRow().load.differences).toEqual([
    { start: 20n, end: 30n },
    { start: 60n, end: 91n },
  ]);
  expect([...secondRow().load.changes.offsets]).toEqual([0, 20.5, 40]);

  await closeWorkspace(app);
  answers.confirm = () => true;
  await deleteTrace(app, other);
  await openFromLibrary(app, { ...entry, rerunOf: null });
  look();
  await soon(() => expect(secondRow().problem).toBe('The run that this row shows is not in the library'));
});

test('the start time and the ignore list are kept, also for the next re-run', async () => {
  const { app, viewer, receive, compared } = await compareRunsOf(first, second);
  await changeOptions(viewer(), compared(), { startTime: 35n, ignored: ['se*'] });
  expect(compared().signals.differences.map(({ time }) => time)).toEqual([60n]);

  await receive({ 'run.vcd': first.replace('#40000', '#41000') });
  await runCommand(app, compareRuns);
  expect(compared().options).toMatchObject({ startTime: 35_000n, ignored: ['se*'] });
  expect(compared().signals.differences.map(({ time }) => time)).toEqual([40_000n]);
});

test('a short pulse in a long, quiet run is zoomed to', async () => {
  const runs = ['', '#5000 1s #5010 0s'].map((pulse) => vcdOf(variables, `#0 b0 d 0s ${pulse} #1000000`));
  const { viewer } = await compareRunsOf(...runs);
  await showDifference(viewer(), 0);
  expect(viewer().tab.view).toMatchObject({ zoomStart: 4920n, zoomEnd: 5080n });
});

test('with one trace in the library, Compare says what to do', async () => {
  const { shown } = await compareRunsOf(first);
  expect(shown.at(-1).message).toMatch(/Open the other run first/);
});

/** An APB write of each word, after `delay` idle cycles. */
function apbVcd(words, delay) {
  const cycles = [
    ...Array(delay).fill(''),
    ...words.flatMap((word) => [`1s b${word.toString(2)} d`, '1e', '0s 0e']),
    '',
  ];
  const names = [
    '1 c pclk',
    '1 s psel',
    '1 e penable',
    '1 w pwrite',
    '1 r pready',
    '8 a paddr',
    '16 d pwdata',
    '16 q prdata',
  ];
  const body = cycles.map((changes, cycle) => `#${10 * cycle} 0c ${changes} #${10 * cycle + 5} 1c`);
  return vcdOf(
    names.map((name) => `wire ${name}`),
    ['#0 0s 0e 1w 1r b100 a b0 d b0 q', ...body].join('\n'),
  );
}

test('a detected bus shows the one wrong write, though a delay makes its signals differ from the start', async () => {
  const words = Array.from({ length: 500 }, (_, at) => at);
  const started = await compareRunsOf(apbVcd(words, 1), apbVcd([...words.with(411, 0xbad), 7, 8], 2));
  const [{ bus, comparison }, ...others] = await comparedBuses(started);
  expect(others).toEqual([]);
  expect(comparison).toMatchObject({
    compared: 502,
    differing: 3,
    differences: [
      { kind: 'write', number: 412, aspect: 'data' },
      { number: 501, aspect: 'added', before: null },
    ],
  });
  showTransaction(started.viewer(), bus, comparison.differences[0]);
  expect(started.viewer().tab).toMatchObject({ content: { rows: [{ protocol: 'apb' }] }, view: { cursorA: 12_355n } });
});

test("the sample's fixed run opens as a re-run, turns its notes stale, and parts from it before the hang", async () => {
  const started = await startTestApp();
  const { app, viewer } = started;
  await receiveSample(app);
  await soon(() => expect(viewer().observations.size).toBe(2));
  expect(staleNotes(viewer())).toEqual([]);

  const failing = viewer().entry;
  await runCommand(app, openFixedSample);
  expect(viewer().entry.rerunOf).toBe(failing.id);
  expect(isEnabled(app, openFixedSample)).toBe(false);
  await soon(() => expect(staleNotes(viewer())).toHaveLength(2));

  await runCommand(app, compareRuns);
  await runCommand(app, nextDifference);
  expect(viewer().tab.content.rows[0].path.at(-1)).toBe('TRIM_WORDS');
  const buses = await comparedBuses(started);
  expect(buses).toHaveLength(5);
  expect(buses[0].comparison.differing).toBeGreaterThan(0);
});
