import { expect, test } from 'vitest';

import { createEngine } from '../../modules/trace-engine/src/client';
import { disk, nodeTransport } from '../../modules/trace-engine/wasm/node';
import { deleteAllData } from '../../src/state/deleteAllData';
import { hasUnsavedWork } from '../../src/state/drafts';
import { attempt, describeError } from '../../src/state/errors';
import { deleteSession, renameSession } from '../../src/state/library/sessions';
import { deleteTrace } from '../../src/state/library/traces';
import { saveNow } from '../../src/state/workspace/autosave';
import { addNote, appWith, send, textsOf } from '../share/support';
import { testServices } from '../support/app';
import { variableOf } from '../support/engine';
import { tickingVcd } from '../support/vcd';
import { alerts, entryNamed, leave, restarted, tapEntry, withWork } from './support';

const noRoom = /here is not enough free storage/;

/** `full.files` is the ending of the files that take no more bytes. Removing a folder makes room for the database. */
async function onFillingDisk() {
  const services = await testServices();
  const full = { files: null, database: false };
  const refuse = () => {
    throw Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' });
  };
  function open(path, writable) {
    const file = disk.open(path, writable);
    return file && { ...file, write: (...args) => (path.endsWith(full.files) ? refuse() : file.write(...args)) };
  }
  const engine = createEngine(nodeTransport(services.root, { ...disk, open }));
  const user = await withWork({
    ...services,
    engine,
    incomingFile: (source) => ({
      ...services.incomingFile(source),
      copyTo: (path, job) => engine.importFile(source, path, job),
    }),
    sandbox: { ...services.sandbox, remove: (path) => ((full.database = false), services.sandbox.remove(path)) },
    async sql(statement, parameters) {
      if (full.database && /^(INSERT|DELETE)/.test(statement)) throw new Error('database or disk is full');
      return services.sql(statement, parameters);
    },
  });
  await saveNow(user.app);
  return { ...user, full };
}

/** The note "second" was written on a full disk, and its trace is closed. */
async function afterFailedLastSave() {
  const user = await onFillingDisk();
  await user.receive({ 'other.vcd': tickingVcd(5) });
  await tapEntry(user);
  user.full.database = true;
  await addNote(user, 'top.valid', 30n, 'second');
  await leave(user);
  user.answers.confirm = () => true;
  return user;
}

test.each([
  ['copy', '/trace'],
  ['index', '.index'],
])('no room for the %s leaves the library and the open trace as they were', async (_, files) => {
  const user = await onFillingDisk();
  const receiveLarge = () => attempt(user.app, () => user.receive({ 'large.vcd': tickingVcd(200_000) }));
  user.full.files = files;
  await receiveLarge();
  expect(alerts(user)).toEqual([expect.stringMatching(noRoom)]);
  expect(await user.services.sandbox.list()).toHaveLength(1);
  expect(textsOf(user)).toEqual(['first']);

  user.full.files = null;
  await receiveLarge();
  expect(user.viewer().trace.endTime).toBe(199_999n);
});

test('no room to spill fails that signal alone, and it loads once there is room', async () => {
  const { app, receive, viewer, full } = await onFillingDisk();
  await receive({ 'count.vcd': tickingVcd(8500) });
  const { trace } = viewer();
  const { signal } = await variableOf(trace, 'top.count');
  const wide = await trace.deriveSignal(Array(2048).fill({ signal, offset: 0, width: 32, inverted: false }));
  full.files = '.spill';
  expect(await trace.valuesAt([wide], 8001n).catch((error) => describeError(app.t, error))).toMatch(noRoom);
  const [count] = await trace.valuesAt([signal], 8001n);
  expect(parseInt(count, 2)).toBe(8001);

  full.files = null;
  expect(await trace.valuesAt([wide], 8001n)).toEqual([count.repeat(2048)]);
});

test("SQLite's own word for a full database is translated", async () => {
  const user = await withWork({ locale: { language: 'ja', region: 'JP' } });
  await user.services.sql('PRAGMA max_page_count = 1');
  await user.addSignals(...Array(200).fill('top.data'));
  await saveNow(user.app);
  expect(user.app.notice.getState().message).toContain('空き容量が足りません');
});

test('a last save that fails is told, and is made once another trace has been deleted', async () => {
  const user = await afterFailedLastSave();
  expect(user.app.notice.getState().message).toMatch(/not saved.*not enough free storage/);
  expect(hasUnsavedWork(user.app)).toBe(true);

  await deleteTrace(user.app, entryNamed(user, 'other.vcd'));
  expect(hasUnsavedWork(user.app)).toBe(false);
  expect(textsOf(await restarted(user))).toEqual(['first', 'second']);
});

test('a trace never reopens without the changes that are waiting to be saved', async () => {
  const user = await afterFailedLastSave();
  await tapEntry(user);
  expect(alerts(user)).toEqual([expect.stringMatching(/not saved/)]);
  user.full.database = false;
  await tapEntry(user);
  expect(textsOf(user)).toEqual(['first', 'second']);
});

test.each([
  ['a deleted trace', (app, { traces }) => deleteTrace(app, traces[0]), [], 0],
  ['a deleted session', (app, { sessions }) => deleteSession(app, sessions[0]), [], 2],
  ["a session's old name", (app, { sessions }) => renameSession(app, sessions[0]), ['renamed'], 2],
  ['deleted data', deleteAllData, [], 0],
])('a late save does not bring back %s', async (_, change, sessionNames, noteCount) => {
  const user = await afterFailedLastSave();
  const { storage, library } = user.app;
  const own = { traceId: entryNamed(user, 'run.vcd').id };
  user.answers.prompt = () => 'renamed';
  user.full.database = false;
  await change(user.app, library.getState());
  expect(hasUnsavedWork(user.app)).toBe(false);
  expect((await storage.sessions.all(own)).map(({ name }) => name)).toEqual(sessionNames);
  expect(await storage.annotations.all(own)).toHaveLength(noteCount);
});

test('with a full database, a trace still opens and all data can be deleted', async () => {
  const user = await onFillingDisk();
  await leave(user);
  user.full.database = true;
  const again = await restarted(user);
  expect(textsOf(again)).toEqual(['first']);
  again.answers.confirm = () => true;
  await deleteAllData(again.app);
  expect(again.app.library.getState()).toEqual({ traces: [], sessions: [] });
});

test('no room for a share file is told on its sheet, and the next try works', async () => {
  const user = await onFillingDisk();
  user.full.files = '';
  expect((await send(user, 'signals')).state.reason).toMatch(noRoom);
  expect(await user.services.sandbox.list()).toHaveLength(1);
  user.full.files = null;
  expect(textsOf(await appWith({ share: (await send(user, 'signals')).bytes }))).toEqual(['first']);
});
