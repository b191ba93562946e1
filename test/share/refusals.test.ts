import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { runVcd } from '../notes/fixture';
import { addNote, appWith, send, textsOf, unzipped, zipped } from './support';

async function goodFiles() {
  const sender = await appWith({ 'run.vcd': runVcd() });
  await addNote(sender, 'top.data', 30n, 'wrong data');
  return unzipped((await send(sender)).bytes);
}

const replacing = (from, to) => (files) =>
  zipped({ ...files, 'manifest.json': String(files['manifest.json']).replace(from, to) });
const adding = (others) => (files) => zipped({ ...files, ...others });

/** Changes the trace's unpacked size in the zip's directory. */
const claiming = (size) => async (files) => {
  const zip = await zipped({ ...files, 'run.vcd': files['run.vcd'] + ' '.repeat(5_000_000) });
  const fromSizeToName = 22;
  zip.writeUInt32LE(size, zip.lastIndexOf('run.vcd') - fromSizeToName);
  return zip;
};

const escapingTo = (name) => async (files) => {
  const harmless = '~'.repeat(name.length);
  return Buffer.from(
    (await zipped({ ...files, [harmless]: 'x' })).toString('latin1').replaceAll(harmless, name),
    'latin1',
  );
};

async function withFlippedBit(files) {
  const zip = await zipped(files);
  zip[zip.indexOf('run.vcd') + 80] ^= 1;
  return zip;
}

test.each([
  ['a newer version', replacing('"version":1', '"version":2'), /newer version/],
  ['a wrong field', replacing('"t0":"30"', '"t0":"-1"'), /wrong at annotations\[0\].t0/],
  ['a unit of zero', replacing('"1000000"', '"0"'), /wrong at trace.timescaleFs/],
  ['broken JSON', replacing(/}$/, ''), /not valid JSON/],
  [
    'deep nesting',
    replacing('"filters":[]', `"filters":${'['.repeat(50_000)}${']'.repeat(50_000)}`),
    /nested too deeply/,
  ],
  ['a huge manifest', replacing('{', '{'.padEnd(17_000_000)), /limit of 16 MB/],
  ['a missing trace', replacing('"file":"run.vcd"', '"file":"../run.vcd"'), /is missing/],
  ['a trace that is none', adding({ 'run.vcd': 'Dear all' }), /Cannot read this file/],
  ['a path that climbs', escapingTo('a/../../x'), /points outside/],
  ['a Windows path', escapingTo('C:\\x'), /points outside/],
  ['a claim past the limit', claiming(4_100_000_000), /limit of 4 GB/],
  ['more content than claimed', claiming(1000), /damaged/],
  ['a flipped bit', withFlippedBit, /damaged/],
  ['a cut-off download', async (files) => (await zipped(files)).subarray(0, -60), /damaged/],
])('refuses %s and changes nothing', async (_, spoil, message) => {
  const { app, shown, services } = await appWith({ 'run.wavezip': await spoil(await goodFiles()) });
  expect(shown).toEqual([{ name: 'alert', title: 'run.wavezip', message: expect.stringMatching(message) }]);
  expect(app.library.getState()).toEqual({ traces: [], sessions: [] });
  expect(await services.sandbox.list()).toEqual([]);
});

test('a failure while storing leaves nothing', async () => {
  const receiver = await appWith({});
  await receiver.services.sql("CREATE TRIGGER full BEFORE INSERT ON sessions BEGIN SELECT RAISE(FAIL, 'full'); END");
  await receiver.receive({ share: await zipped(await goodFiles()) });
  expect(receiver.shown).toMatchObject([{ name: 'alert' }]);
  expect(await receiver.app.storage.traces.all()).toEqual([]);
  expect(await receiver.app.storage.annotations.all()).toEqual([]);
});

test('the manifest in the docs opens', async () => {
  const [, manifest] = readFileSync('docs/share-file.md', 'utf8').match(/```json(.*?)```/s);
  const share = await zipped({ 'manifest.json': manifest, 'run.vcd': runVcd() });
  expect(textsOf(await appWith({ share }))).toEqual(['wrong data']);
});

test('a manifest that an editor has saved again opens', async () => {
  const files = await goodFiles();
  const saved = `\ufeff${JSON.stringify(JSON.parse(files['manifest.json']), null, '\t').replaceAll('\n', '\r\n')}`;
  expect(textsOf(await appWith({ share: await zipped({ ...files, 'manifest.json': saved }) }))).toEqual(['wrong data']);
});

test("a zip with another program's manifest opens as a trace", async () => {
  const { viewer } = await appWith({ 'job.zip': await zipped({ 'manifest.json': '{"job":7}', 'run.vcd': runVcd() }) });
  expect(viewer().entry).toMatchObject({ fileName: 'job.zip', format: 'vcd' });
});
