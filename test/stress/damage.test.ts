import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

import { deleteSession } from '../../src/state/library/sessions';
import { kindOf } from '../../src/state/waves/kinds';
import { runVcd } from '../notes/fixture';
import { addNote, appWith, send, textsOf } from '../share/support';
import { startTestApp } from '../support/app';
import { variableOf } from '../support/engine';
import { tickingVcd } from '../support/vcd';
import { alerts, entryNamed, leave, restarted, rowNames, tapEntry, withWork } from './support';

const fileOf = (user) => join(user.services.root, entryNamed(user, 'run.vcd').localPath);
const cutShort = (path) => truncateSync(path, statSync(path).size - 12);
const overwrite = (path) => writeFileSync(path, readFileSync(path).fill(0xa5));

async function closedWork() {
  const user = await withWork();
  await leave(user);
  return user;
}

test.each([
  ['deleted', rmSync],
  ['emptied', truncateSync],
  ['cut short', cutShort],
  ['overwritten', overwrite],
  ['holed', (path) => writeFileSync(path, readFileSync(path).fill(0, 1000, 400_000))],
])('an index that was %s is rebuilt without a word', async (_, spoil) => {
  const user = await appWith({ 'run.vcd': tickingVcd(200_000) });
  await leave(user);
  spoil(`${fileOf(user)}.index`);
  const again = await restarted(user);
  const { trace } = again.viewer();
  const [count] = await trace.valuesAt([(await variableOf(trace, 'top.count')).signal], 12_345n);
  expect(parseInt(count, 2)).toBe(12_345);
  expect(again.shown).toEqual([]);
});

test.each([
  ['deleted', rmSync],
  ['deleted with its folder', (path) => rmSync(dirname(path), { recursive: true })],
  ['overwritten', overwrite],
])('a trace whose file was %s says so, and the same file mends it', async (_, spoil) => {
  const user = await closedWork();
  const { id } = entryNamed(user, 'run.vcd');
  spoil(fileOf(user));
  await tapEntry(user);
  expect(alerts(user)).toEqual([expect.stringMatching(/“run.vcd” is missing or damaged. Open the same file again/)]);

  await user.receive({ 'run (1).vcd': runVcd() });
  await leave(user);
  const again = await restarted(user);
  expect(again.app.library.getState().traces).toMatchObject([{ id }]);
  expect([textsOf(again), rowNames(again.viewer().tab)]).toEqual([['first'], ['data']]);
  expect(await user.services.sandbox.list()).toHaveLength(1);
});

test('a file that was cut short is mended too, also by a share file that holds it', async () => {
  const user = await withWork();
  const { bytes } = await send(user, 'whole');
  await leave(user);
  cutShort(fileOf(user));
  await user.receive({ share: bytes });
  expect(user.viewer().trace.endTime).toBe(100n);
  expect(user.app.library.getState().traces).toHaveLength(1);
  expect(textsOf(user)).toEqual(['first']);
});

test('an unreadable library entry hides no other, keeps its files, and is mended by its file', async () => {
  const first = await withWork();
  await first.receive({ 'other.vcd': tickingVcd(5) });
  await leave(first);
  await first.services.sql("UPDATE traces SET endTime = 'soon' WHERE fileName = 'run.vcd'");

  const user = await startTestApp(first.services);
  expect(user.app.library.getState().traces).toMatchObject([{ fileName: 'other.vcd' }]);
  expect(user.app.notice.getState().message).toMatch('cannot be read');
  expect(await user.services.sandbox.list()).toHaveLength(2);
  await user.receive({ 'run.vcd': runVcd() });
  expect(textsOf(user)).toEqual(['first']);
});

test('an unreadable note is told of and kept, and the others open', async () => {
  const first = await withWork();
  await addNote(first, 'top.valid', 30n, 'second');
  await leave(first);
  await first.services.sql("UPDATE annotations SET signalPath = '[\"to' WHERE text = 'first'");

  const user = await restarted(first);
  expect(textsOf(user)).toEqual(['second']);
  expect(user.app.notice.getState().message).toMatch('cannot be read');
  await addNote(user, 'top.valid', 40n, 'third');
  await leave(user);
  expect(await user.services.sql('SELECT id FROM annotations')).toHaveLength(3);
});

test('an unreadable session says so, leaves its trace and notes to open, and can be deleted', async () => {
  const user = await closedWork();
  const [session] = user.app.library.getState().sessions;
  const storedTabs = () => user.services.sql('SELECT tabs FROM sessions WHERE id = ?', [session.id]);
  await user.services.sql("UPDATE sessions SET tabs = '[{'");
  await tapEntry(user, 'run.vcd', session.id);
  expect(alerts(user)).toEqual([expect.stringMatching('This session cannot be read')]);

  await tapEntry(user);
  expect(textsOf(user)).toEqual(['first']);
  expect(await storedTabs()).toEqual([{ tabs: '[{' }]);
  user.answers.confirm = () => true;
  await deleteSession(user.app, session);
  expect(await storedTabs()).toEqual([]);
});

test('a setting with an unknown value takes its default, and the others hold', async () => {
  const { services } = await startTestApp();
  await services.sql(`INSERT INTO settings VALUES ('theme', '"sepia"'), ('language', '{'), ('defaultFormat', '"bin"')`);
  const { app } = await startTestApp(services);
  expect(app.settings.getState()).toMatchObject({ theme: 'dark', language: null, defaultFormat: 'bin' });
});

test('rows and fields of a later version survive editing, saving and sharing', async () => {
  const first = await closedWork();
  const storedTab = async ({ services }) => JSON.parse((await services.sql('SELECT tabs FROM sessions'))[0].tabs)[0];
  const tab = await storedTab(first);
  const [data] = tab.content.rows;
  tab.content.rows = [
    { ...data, glow: { radius: 2 } },
    { ...data, id: 'gray', format: 'gray' },
    { kind: 'group', id: 'group', name: 'Later', rows: [{ kind: 'spectrum', id: 'fft', bins: [64] }] },
  ];
  Object.assign(tab, { pinned: true, view: { ...tab.view, cursorC: '7' } });
  await first.services.sql('UPDATE sessions SET tabs = ?', [JSON.stringify([tab])]);

  const user = await restarted(first);
  expect(rowNames(user.viewer().tab)).toEqual(['data', 'unknown', 'group']);
  const [spectrum] = user.viewer().tab.content.rows[2].rows;
  expect(kindOf(spectrum).caption(spectrum, user.viewer())).toEqual({
    name: 'spectrum',
    problem: 'Needs a newer version of the app',
  });
  user.viewer().edit('reverse', ({ rows }) => rows.reverse());
  user.viewer().undo();
  const receiver = await appWith({ share: (await send(user, 'whole')).bytes });
  await leave(user);
  expect(await storedTab(user)).toEqual(tab);
  expect(await storedTab(receiver)).toEqual(tab);
});
