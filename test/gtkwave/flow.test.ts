import { expect, test } from 'vitest';

import { runCommand } from '../../src/state/commands/command';
import { importGtkwave } from '../../src/state/commands/gtkwave';
import { closeWorkspace } from '../../src/state/workspace/open';
import { startTestApp } from '../support/app';
import { session, states, vcd } from './files';
import { imported, namesAndValues, willPick } from './fixture';

test('asks for a missing trace and filter, and again after the picker is left', async () => {
  const started = await startTestApp();
  willPick(started, {}, { 'other.vcd': vcd, 'view.gtkw': session }, { 'renamed.txt': states });
  started.answers.locateFile = () => 'pick';
  await started.receive({ 'view.gtkw': session });
  expect(started.shown.map(({ message }) => /\w+\.(vcd|txt)/.exec(message)[0])).toEqual([
    'run.vcd',
    'run.vcd',
    'states.txt',
  ]);
  expect(await namesAndValues(started)).toContain('state=実行中');
  expect(await started.services.sandbox.list()).toEqual([started.viewer().entry.id]);
});

test('offers what is on the device, the namesake first, and leaves stored sessions alone', async () => {
  const started = await imported(session, { 'states.txt': states });
  const { app, receive, answers, shown, viewer } = started;
  const first = viewer().session;
  await receive({ 'later.vcd': vcd.replaceAll('top', 'other') });
  await closeWorkspace(app);
  answers.locateFile = () => 0;
  await receive({ 'again.gtkw': session });
  expect(shown.map(({ matches }) => matches.map(({ title }) => title))).toEqual([
    ['run.vcd', 'later.vcd'],
    ['states.txt'],
  ]);
  expect(await namesAndValues(started)).toContain('state=実行中');
  expect((await app.storage.sessions.all({ id: first.id }))[0].tabs).toEqual(first.tabs);
  expect(await app.storage.filters.all()).toHaveLength(1);
});

test('adds a tab for each session when the trace is open', async () => {
  const { receive, addSignals, viewer } = await startTestApp();
  await receive({ 'run.vcd': vcd });
  await addSignals('top.count');
  const own = viewer().tab;
  await receive({ 'a.gtkw': '@28\ntop.clk', 'b.sav': '@22\ntop.up', 'run.vcd': vcd });
  expect(viewer().session.tabs).toMatchObject([own, { title: 'a' }, { title: 'b', id: viewer().tab.id }]);
});

test('a bare list of names is a session only when the user says so', async () => {
  const started = await startTestApp();
  await started.receive({ 'list.sav': 'top.clk\ntop.data[7:0]\n' });
  expect(started.shown).toMatchObject([{ name: 'alert' }]);
  willPick(started, { 'list.sav': 'top.clk\ntop.data[7:0]\n', 'run.vcd': vcd });
  await runCommand(started.app, importGtkwave);
  expect(started.viewer().tab.content.rows).toHaveLength(2);
});

test.each([
  ['Dear team,\nthe run failed. See top.clk\n', 'it is not a GTKWave session'],
  [vcd, 'it is not a GTKWave session'],
  [Buffer.from(session, 'utf16le'), 'UTF-8'],
  [`@28\n${'top.clk\n'.repeat(20_001)}`, 'more than 20,000 rows'],
  [`@28\n${'x'.repeat(16_000_000)}`, 'larger than 16 MB'],
])('refuses what is no session or too large, and changes nothing (%#)', async (content, reason) => {
  const started = await startTestApp();
  willPick(started, { 'view.gtkw': content });
  await runCommand(started.app, importGtkwave);
  expect(started.shown).toMatchObject([{ message: expect.stringMatching(`^Cannot read this file: .*${reason}`) }]);
  expect(await started.services.sandbox.list()).toEqual([]);
  expect(await started.app.storage.sessions.all()).toEqual([]);
});

test.each([
  [`@800200\n${'-deep\n'.repeat(65)}`, 'more than 64 deep'],
  [`@28\n${Array.from({ length: 33 }, (_, index) => `.*${index}`).join('\n')}`, 'more than 32 patterns'],
  [`@28\n${'.*\n'.repeat(3000)}`, 'more than 20,000 rows'],
])('refuses a session that grows past a limit (%#)', async (content, reason) => {
  expect((await imported(content)).shown).toMatchObject([{ message: expect.stringContaining(reason) }]);
});

test('backing out of the question keeps nothing', async () => {
  const { app, receive, services } = await startTestApp();
  await receive({ 'view.gtkw': session });
  expect(app.workspace.getState()).toBeNull();
  expect(await services.sandbox.list()).toEqual([]);
});
