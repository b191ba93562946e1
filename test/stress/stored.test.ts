// What earlier versions stored opens whole. The fixtures are never regenerated.
import { omit, sortBy } from 'es-toolkit';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { viewportOf } from '../../src/domain/viewport/viewport';
import { staleNotes } from '../../src/state/notes/changes';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf } from '../../src/state/waves/waves';
import { appWith, transactionsIn } from '../share/support';
import { startTestApp, testServices } from '../support/app';
import { memorySql } from '../support/sql';
import { tapEntry } from './support';

const folder = 'test/fixtures/stored';
const versions = readdirSync(folder).filter((name) => /^\d/.test(name));

const asJson = (value) => JSON.parse(JSON.stringify(value, (_, part) => (typeof part === 'bigint' ? `${part}` : part)));

/** The session "Everything" as the user sees it. `otherRun` is what the earlier run's row says. */
async function expectEverythingShown({ app, viewer, shown }, otherRun) {
  const bounds = { start: 0n, end: viewer().trace.endTime, width: 400 };
  wavesOf(app, viewer()).setState({
    sight: { viewport: viewportOf(bounds, bounds), scrollY: 0, width: 400, height: 2000 },
  });
  function captions() {
    const context = rowContext(app, viewer());
    const all = context.rows.map(({ row }) => kindOf(row).caption(row, context));
    return all.map(({ name, value, problem }) => [name, problem ?? value]);
  }
  await expect.poll(captions, { timeout: 20_000 }).toEqual([
    ['rdata', '2a'],
    ['rdata', otherRun],
    ['Formats', undefined],
    ['unsigned', '42'],
    ['signed', '-43'],
    ['octal', '52'],
    ['Closed', undefined],
    ['bresp', 'OKAY'],
    ['mixed', '1110'],
    ['fixed', '10.5'],
    ['float', '0'],
    ['応答なし', undefined],
    ['', undefined],
    ['vehicle', 'Decoder not available'],
    ['cpu', 'R 4000_0010 → 2a'],
  ]);
  expect((await transactionsIn({ viewer })).map(({ status }) => status)).toEqual(['ok', 'ok', 'error', 'unanswered']);
  await expect.poll(() => staleNotes(viewer()), { timeout: 20_000 }).toMatchObject([{ text: 'Wrong data 🐛' }]);
  expect([shown, app.notice.getState()]).toEqual([[], null]);
}

describe.each(versions)('version %s', (version) => {
  const read = (name) => readFileSync(join(folder, version, name));
  const records = JSON.parse(read('records.json'));

  test('its library opens whole', async () => {
    const services = { ...(await testServices()), sql: await memorySql(new Uint8Array(read('library.db'))) };
    cpSync(join(folder, version, 'sandbox'), services.root, { recursive: true });
    const user = await startTestApp(services);
    for (const [table, stored] of Object.entries(records)) {
      expect(asJson(await user.app.storage[table].all()), table).toMatchObject(stored);
    }
    await tapEntry(user);
    await expectEverythingShown(user, '7');
  });

  test.each(['run.wavezip', 'cut.wavezip'])('its %s opens whole', async (name) => {
    const user = await appWith({ [name]: read(name) });
    const { traceId, tabs } = records.sessions.find((session) => session.name === 'Everything');
    const notes = records.annotations.filter((note) => note.traceId === traceId);
    const comparable = (all) => sortBy(all, ['text']).map((note) => omit(note, ['id', 'traceId']));
    expect(asJson(user.viewer().session)).toMatchObject({ name: 'Everything', tabs });
    expect(asJson(comparable(Object.values(user.viewer().notes)))).toMatchObject(comparable(notes));
    await expectEverythingShown(user, expect.stringMatching('not in the library'));
  });
});
