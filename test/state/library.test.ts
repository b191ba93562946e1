import { expect, test, vi } from 'vitest';

import { receiveFiles } from '../../src/state/library/receiveFiles';
import { changeSettings } from '../../src/state/settings';
import { NewerDatabase } from '../../src/state/storage/migrations';
import { closeWorkspace, openFromLibrary } from '../../src/state/workspace/open';
import { Cancelled } from '../../src/trace/engine';
import { startTestApp } from '../support/app';
import { counterVcd } from '../support/counter';

test('a trace lands in the library and opens', async () => {
  const { app, receive, viewer } = await startTestApp();
  await receive({ "it's; DROP TABLE traces.vcd": counterVcd() });
  expect(app.library.getState().traces).toMatchObject([
    { fileName: "it's; DROP TABLE traces.vcd", format: 'vcd', timescaleFs: '1000000', endTime: 200n },
  ]);
  expect(viewer().tab.view).toMatchObject({ zoomStart: 0n, zoomEnd: 200n, openScopes: [['tb']] });
});

test('equal content reopens its entry, and an equal name overwrites nothing', async () => {
  const { app, services, receive, addSignals, viewer } = await startTestApp();
  await receive({ 'run.vcd': counterVcd() });
  await addSignals('tb.clk');
  await receive({ 'copy.vcd': counterVcd() });
  expect(viewer().entry.fileName).toBe('run.vcd');
  expect(viewer().tab.content.rows).toHaveLength(1);

  await receive({ 'run.vcd': counterVcd(11) });
  const { traces } = app.library.getState();
  expect(traces.map((trace) => trace.endTime).sort()).toEqual([200n, 220n]);
  expect((await services.sandbox.list()).sort()).toEqual(traces.map((trace) => trace.id).sort());
});

test('a bad file is refused by name, leaves nothing, and does not stop the next', async () => {
  const { app, services, receive, shown } = await startTestApp();
  await receive({ 'notes.vcd': 'Remember the milk', 'run.vcd': counterVcd() });
  expect(shown).toMatchObject([{ title: 'notes.vcd', message: expect.stringMatching(/^Cannot read this file: \w/) }]);
  expect(app.library.getState().traces).toMatchObject([{ fileName: 'run.vcd' }]);
  expect(await services.sandbox.list()).toHaveLength(1);
});

test.each(['Copying', 'Reading'])('Cancel while %s leaves nothing', async (stage) => {
  const { app, services, incoming, shown } = await startTestApp();
  app.task.subscribe((task) => task?.title.startsWith(stage) && task.cancel());
  await receiveFiles(app, [incoming('run.vcd', counterVcd())]).catch((error) =>
    expect(error).toBeInstanceOf(Cancelled),
  );
  expect(shown).toEqual([]);
  expect(app.task.getState()).toBeNull();
  expect(app.library.getState().traces).toEqual([]);
  expect(await services.sandbox.list()).toEqual([]);
});

test('starting removes what a killed import left', async () => {
  const { services, receive, viewer } = await startTestApp();
  await receive({ 'run.vcd': counterVcd() });
  await services.sandbox.write('half-copied/trace', new Uint8Array(10));
  await startTestApp(services);
  expect(await services.sandbox.list()).toEqual([viewer().entry.id]);
});

test('a session is saved without being asked, with exact times', async () => {
  const first = await startTestApp();
  await first.receive({ 'run.vcd': `${counterVcd()}#9007199254740995\n` });
  await first.addSignals('tb.counter.count');
  first.viewer().setView({ cursorA: 9007199254740993n });
  const { tabs } = first.viewer().session;
  await vi.waitFor(async () => expect(await first.app.storage.sessions.all()).toMatchObject([{ tabs }]), 10_000);

  const second = await startTestApp(first.services);
  await openFromLibrary(second.app, second.app.library.getState().traces[0]);
  expect(second.viewer().session.tabs).toEqual(tabs);
});

test('a failed save is shown, and can be tried again', async () => {
  const { app, services, receive, addSignals } = await startTestApp();
  await receive({ 'run.vcd': counterVcd() });
  await services.sql('PRAGMA query_only = ON');
  await addSignals('tb.clk');
  await vi.waitFor(() => expect(app.notice.getState()?.message).toMatch('not saved'));

  await services.sql('PRAGMA query_only = OFF');
  await app.notice.getState().action.run();
  const [session] = await app.storage.sessions.all();
  expect(session.tabs[0].content.rows).toHaveLength(1);
});

test('the screen stays awake only while a trace is open', async () => {
  let awake = 0;
  const { app, receive } = await startTestApp({ keepAwake: () => (awake++, () => awake--) });
  await receive({ 'a.vcd': counterVcd(), 'b.vcd': counterVcd(3) });
  expect(awake).toBe(1);
  await closeWorkspace(app);
  expect(awake).toBe(0);
});

test('the language follows the device until one is chosen, and settings survive a restart', async () => {
  const { app, services } = await startTestApp({ locale: { language: 'ja', region: 'JP' } });
  expect(app.t('settings.title')).toBe('設定');
  await changeSettings(app, { language: 'ko', defaultFormat: 'bin' });

  const restarted = await startTestApp(services);
  expect(restarted.app.t('settings.title')).toBe('설정');
  expect(restarted.app.settings.getState().defaultFormat).toBe('bin');
});

test('a transaction that fails stores nothing', async () => {
  const { app } = await startTestApp();
  const failing = app.storage.transaction(async ({ settings }) => {
    await settings.put({ id: 'theme', value: 'light' });
    throw new Error('stopped');
  });
  await expect(failing).rejects.toThrow('stopped');
  expect(await app.storage.settings.all({ id: 'theme' })).toEqual([]);
});

test('a database from a newer version is left alone', async () => {
  const { services } = await startTestApp();
  await services.sql('PRAGMA user_version = 999');
  await expect(startTestApp(services)).rejects.toBeInstanceOf(NewerDatabase);
});
