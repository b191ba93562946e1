import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { clearCaches } from '../../phone/caches';
import { deleteAllData } from '../../src/state/deleteAllData';
import { changeSettings } from '../../src/state/settings';
import { setUsageStats } from '../../src/state/usage/consent';
import { startTestApp } from '../support/app';
import { counterVcd } from '../support/counter';
import { tempFolder } from '../support/engine';
import { expoFiles } from '../support/expoFiles';

async function everything({ app, services: { sql, sandbox } }) {
  const tables = await sql("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return {
    rows: (await Promise.all(tables.map(({ name }) => sql(`SELECT * FROM ${name}`)))).flat(),
    freePages: await sql('PRAGMA freelist_count'),
    files: await sandbox.list(),
    stores: [app.settings, app.library, app.workspace].map((store) => store.getState()),
  };
}

test('leaves the app as it was installed, whatever tables there are', async () => {
  const started = await startTestApp();
  const { app, answers, receive, services } = started;
  const fresh = await everything(started);
  await receive({ 'run.vcd': counterVcd() });
  await changeSettings(app, { theme: 'oled', language: 'ja' });
  await setUsageStats(app, true);
  await services.sql('CREATE TABLE later (traceId TEXT REFERENCES traces, content BLOB)');
  await services.sql('INSERT INTO later SELECT id, randomblob(100000) FROM traces');

  answers.confirm = () => true;
  await deleteAllData(app);
  expect(await everything(started)).toEqual(fresh);
  expect(app.t('settings.title')).toBe('Settings');

  await receive({ 'run.vcd': counterVcd() });
  expect(app.library.getState().traces).toHaveLength(1);
});

test('deletes nothing unless it is confirmed', async () => {
  const { app, receive } = await startTestApp();
  await receive({ 'run.vcd': counterVcd() });
  await deleteAllData(app);
  expect(await app.storage.traces.all()).toHaveLength(1);
});

test("empties a phone's cache folders", async () => {
  const cache = tempFolder();
  const folders = ['incoming', 'outgoing', 'packing'];
  for (const name of folders) {
    mkdirSync(join(cache, name));
    writeFileSync(join(cache, name, 'run.vcd'), counterVcd());
  }
  const { app, answers } = await startTestApp({ clearCaches: async () => clearCaches(expoFiles(cache)) });
  answers.confirm = () => true;
  await deleteAllData(app);
  expect(readdirSync(cache, { recursive: true })).toEqual(folders);
});
