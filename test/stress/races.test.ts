import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { addDecoder } from '../../src/state/decoders/edits';
import { holdDraft, receiveAfterDrafts } from '../../src/state/drafts';
import { attempt } from '../../src/state/errors';
import { saveNamedCopy } from '../../src/state/library/sessions';
import { deleteTrace, renameTrace } from '../../src/state/library/traces';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { runTask } from '../../src/state/tasks';
import { placeCursor } from '../../src/state/waves/cursors';
import { saveNow } from '../../src/state/workspace/autosave';
import { openFromLibrary } from '../../src/state/workspace/open';
import { showScopeMenu } from '../../src/state/workspace/signals';
import { openEmptyTab } from '../../src/state/workspace/tabs';
import { runVcd } from '../notes/fixture';
import { addNote, textsOf } from '../share/support';
import { startTestApp } from '../support/app';
import { tickingVcd } from '../support/vcd';
import { axiBus, manyReadsVcd } from '../transactions/axi';
import { startDecoding } from '../transactions/viewer';
import { alerts, entryNamed, leave, restarted, rowNames, tapEntry, withWork } from './support';

test('a double tap on a library row opens it once', async () => {
  const user = await withWork();
  await leave(user);
  const opened = vi.fn();
  user.app.workspace.subscribe(opened);
  await Promise.all([tapEntry(user), tapEntry(user)]);
  expect(opened).toHaveBeenCalledOnce();
});

test('a double tap on the sample adds no more than one tap does', async () => {
  const [once, twice] = [await startTestApp(), await startTestApp()];
  await Promise.all([once, twice, twice].map(({ app }) => receiveSample(app)));
  const contents = (user) => [Object.values(user.app.library.getState()).map(({ length }) => length), textsOf(user)];
  expect(contents(twice)).toEqual(contents(once));
  expect(twice.shown).toEqual([]);
});

test('a tap that waits behind a rename or a deletion undoes neither', async () => {
  const user = await withWork();
  const { app } = user;
  const entry = entryNamed(user, 'run.vcd');
  Object.assign(user.answers, { prompt: () => 'renamed', confirm: () => true });
  await renameTrace(app, entry);
  await openFromLibrary(app, entry);
  expect(await app.storage.traces.all()).toMatchObject([{ fileName: 'renamed' }]);
  await deleteTrace(app, entry);
  await openFromLibrary(app, entry);
  expect([await app.storage.traces.all(), await user.services.sandbox.list()]).toEqual([[], []]);
});

test('what waits for the engine lands on the tab where it was asked for, and once', async () => {
  const user = await withWork();
  await showScopeMenu(user.viewer(), { path: ['top'], ownVariables: 10, allVariables: 10 }, []);
  const [addAll] = user.shown[0].items;
  const waiting = [
    addAll.run(),
    addAll.run(),
    addNote(user, 'top.valid', 30n, 'second'),
    placeCursor(user.viewer(), 'cursorB', { time: 42n, reach: 0, y: null }),
  ];
  openEmptyTab(user.viewer());
  await Promise.all(waiting);
  const [first, second] = user.viewer().session.tabs;
  expect([rowNames(first).length, first.view.cursorB]).toEqual([10, 42n]);
  expect([rowNames(second), second.view.cursorB]).toEqual([[], null]);
});

test('an edit to a trace that has been closed is refused aloud', async () => {
  const user = await withWork();
  const stale = user.viewer();
  await leave(user);
  await attempt(user.app, () => addDecoder(stale, axiBus));
  expect(alerts(user)).toEqual([expect.stringMatching('has been closed')]);
});

test('Save Session keeps a change that lands while its name is typed', async () => {
  const user = await withWork();
  user.answers.prompt = async () => {
    await user.addSignals('top.valid');
    await saveNow(user.app);
    return 'copy';
  };
  await saveNamedCopy(user.viewer());
  await leave(user);
  expect(rowNames((await restarted(user)).viewer().tab)).toEqual(['data', 'valid']);
});

test('of two tasks, the one that goes on keeps its progress and its Cancel', async () => {
  const { app } = await startTestApp();
  function start(title) {
    const task = {};
    task.done = runTask(app, title, (job) => new Promise((finish) => Object.assign(task, job, { finish })));
    return task;
  }
  const [long, short] = [start('long'), start('short')];
  long.onProgress(0.5);
  expect(app.task.getState().title).toBe('short');
  await (short.finish(), short.done);
  expect(app.task.getState()).toMatchObject({ title: 'long', fraction: 0.5 });
  app.task.getState().cancel();
  expect([long.signal.aborted, short.signal.aborted]).toEqual([true, false]);
  await (long.finish(), long.done);
  long.onProgress(0.9);
  expect(app.task.getState()).toBeNull();
});

test.each([
  ['Back', leave, 1],
  ['deleting the trace', (user) => deleteTrace(user.app, user.viewer().entry), 0],
])('%s while rows load and a decoder runs ends both without a word', async (_, interrupt, left) => {
  const user = await startDecoding();
  user.answers.confirm = () => true;
  await user.receive({ 'run.vcd': manyReadsVcd(20_000) });
  await user.addSignals('top.araddr');
  addDecoder(user.viewer(), axiBus);
  user.drawings(400);
  expect([...user.context().decodings.values()]).toMatchObject([{ status: 'running' }]);
  await interrupt(user);
  expect([alerts(user), user.app.notice.getState()]).toEqual([[], null]);
  expect(await user.services.sandbox.list()).toHaveLength(left);
  const sessions = await user.app.storage.sessions.all();
  expect(sessions.map(({ tabs }) => rowNames(tabs[0]))).toEqual(Array(left).fill(['araddr', 'decoder']));
});

test('a re-run that arrives while a note is typed waits for it, and then has it too', async () => {
  const user = await withWork();
  const finishTyping = holdDraft(user.app);
  const arriving = receiveAfterDrafts(user.app, [user.incoming('run.vcd', runVcd({ data: '1' }))]);
  expect(user.app.notice.getState().message).toMatch('opens once you have finished');
  await addNote(user, 'top.valid', 30n, 'second');
  expect(await user.services.sandbox.list()).toHaveLength(1);
  finishTyping();
  await arriving;
  expect(user.viewer().entry.rerunOf).not.toBeNull();
  expect(textsOf(user)).toEqual(['first', 'second']);
});

test('storage is asked to be kept once there is something to lose', async () => {
  const keepStorage = vi.fn();
  const user = await startTestApp({ keepStorage });
  await receiveSample(user.app);
  user.viewer().setView({ cursorA: 5n });
  await saveNow(user.app);
  expect(keepStorage).not.toHaveBeenCalled();
  await addNote(user, 'TOP.tb.uart_tx', 5n, 'mine');
  await saveNow(user.app);
  expect(keepStorage).toHaveBeenCalled();
});

test('no order of hurried taps loses a marker or leaves a file', async () => {
  const taps = {
    back: leave,
    open: tapEntry,
    resend: (user) => user.receive({ 'run.vcd': runVcd() }),
    sendOther: (user) => user.receive({ 'other.vcd': tickingVcd(5) }),
    rename: (user) => renameTrace(user.app, entryNamed(user, 'run.vcd')),
    hide: (user) => saveNow(user.app),
  };
  const step = fc.record({ tap: fc.constantFrom(...Object.keys(taps)), ticks: fc.nat(12) });
  const losesNothing = fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
    const user = await withWork();
    user.answers.prompt = () => 'run.vcd';
    const marked = [];
    function mark() {
      if (user.app.workspace.getState()?.entry.fileName !== 'run.vcd') return;
      marked.push({ id: `${marked.length}`, time: 1n, label: 'M' });
      user.viewer().edit('mark', ({ markers }) => markers.push(marked.at(-1)));
    }
    const pending = [];
    for (const { tap, ticks } of steps) {
      pending.push(taps[tap](user));
      for (let tick = 0; tick < ticks; tick++) await new Promise(setImmediate).then(mark);
    }
    await Promise.all(pending);
    await leave(user);
    expect(alerts(user)).toEqual([]);
    expect(await user.services.sandbox.list()).toHaveLength(user.app.library.getState().traces.length);
    await tapEntry(user);
    expect(user.viewer().tab.content.markers).toEqual(marked);
  });
  await fc.assert(losesNothing, { numRuns: 20 });
});
