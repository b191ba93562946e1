import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { startTestApp } from '../support/app';

const fixture = (name) => readFileSync(`test/fixtures/formats/traces/${name}`);
const killed = fixture('killed.fst');
const names = fixture('killed.fst.hier');

const libraryNames = async (app) => (await app.storage.traces.all()).map(({ fileName }) => fileName);

test.each([
  ['run.fst', 'run.fst.hier'],
  ['run (1).fst', 'RUN.FST (1).HIER'],
])('%s and %s open as one trace, with no question', async (trace, side) => {
  const { app, receive, shown, viewer, services } = await startTestApp();
  await receive({ [side]: names, [trace]: killed });
  expect(shown).toEqual([]);
  expect(viewer().trace.warnings).toEqual([{ code: 'cutOff', at: 995n }]);
  expect(await libraryNames(app)).toEqual([trace]);
  expect(await services.sandbox.list()).toHaveLength(1);
});

test.each([
  ['run.fst', killed, '“run.fst.hier”'],
  ['run.fst.hier', names, '“run.fst”'],
])('%s alone asks for the other file', async (name, content, other) => {
  const { app, receive, shown, answers, services, incoming } = await startTestApp();
  await receive({ [name]: content });
  expect(shown).toMatchObject([{ name: 'confirm', message: expect.stringContaining(other) }]);
  expect(await services.sandbox.list()).toEqual([]);

  answers.confirm = () => true;
  services.pickFiles = async () => [incoming('run.fst', killed), incoming('run.fst.hier', names)];
  await receive({ [name]: content });
  expect(await libraryNames(app)).toEqual(['run.fst']);
});

test('a pair is the same trace only if both of its files are', async () => {
  const { app, receive } = await startTestApp();
  await receive({ 'run.fst': killed, 'run.fst.hier': names });
  await receive({ 'again.fst': killed, 'again.fst.hier': names });
  const renamed = Buffer.from(names.toString('latin1').replace('pad', 'pin'), 'latin1');
  await receive({ 'other.fst': killed, 'other.fst.hier': renamed });
  expect((await libraryNames(app)).sort()).toEqual(['other.fst', 'run.fst']);
});

test.each([
  [{ 'run.fst': killed, 'run.fst.hier': 'Dear colleague' }, 'belongs to another run'],
  [{ 'run.lxt': fixture('killed.lxt') }, 'did not finish writing it'],
  [{ 'novas.fsdb': '\0\0\0\0' }, 'FSDB is a closed format. Convert it to VCD with fsdb2vcd'],
  [{ 'VSIM.WLF': '\0\0\0\0' }, 'wlf2vcd'],
  [{ 'vcdplus.vpd.1': '\0\0\0\0' }, 'vpd2vcd'],
])('refusal %#: the message names the cause, and nothing is kept', async (files, cause) => {
  const { receive, shown, services } = await startTestApp();
  await receive(files);
  expect(shown).toMatchObject([{ name: 'alert', message: expect.stringContaining(cause) }]);
  expect(await services.sandbox.list()).toEqual([]);
});

test('content wins over the name of a closed format', async () => {
  const { receive, viewer } = await startTestApp();
  await receive({ 'dump.fsdb': fixture('icarus.lxt2') });
  expect(viewer().trace.format).toBe('lxt2');
});
