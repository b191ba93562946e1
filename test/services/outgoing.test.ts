import { Uint8ArrayReader, TextWriter, ZipReader } from '@zip.js/zip.js';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

import { createShareFile } from '../../phone/outgoing';
import { createSandbox } from '../../phone/sandbox';
import { createPhoneZip } from '../../phone/zip';
import { shareContent, withScratch } from '../../src/state/outgoing';
import { Cancelled } from '../../src/trace/engine';
import { startTestApp } from '../support/app';
import { tempFolder } from '../support/engine';
import { expoFiles } from '../support/expoFiles';

test('shares text under a safe name, and leaves nothing behind', async () => {
  const { app, shared, services } = await startTestApp();
  await shareContent(app, '../a:b 波.csv', 'text/csv', '波');
  expect(shared).toEqual([{ name: '_._a_b 波.csv', mimeType: 'text/csv', bytes: new TextEncoder().encode('波') }]);
  expect(await services.sandbox.list()).toEqual([]);
});

test('packs files under their outside names, with progress', async () => {
  const { app, services } = await startTestApp();
  const progress = [];
  const bytes = await withScratch(app, async ({ write, reserve }) => {
    const { path } = reserve('both.zip');
    const files = [await write('a.txt', 'one'), await write('状態.txt', 'two')];
    await services.zip.pack(files, path, { onProgress: (fraction) => progress.push(fraction) });
    return services.sandbox.read(path);
  });
  const entries = await new ZipReader(new Uint8ArrayReader(bytes)).getEntries();
  expect(entries.map(({ filename }) => filename)).toEqual(['a.txt', '状態.txt']);
  expect(await entries[1].getData(new TextWriter())).toBe('two');
  expect(progress).toEqual([0.5, 1]);
});

test('cancelled packing leaves nothing behind', async () => {
  const { app, services } = await startTestApp();
  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };
  const packing = withScratch(app, async ({ write, reserve }) =>
    services.zip.pack([await write('noise', randomBytes(4 << 20))], reserve('noise.zip').path, job),
  );
  await expect(packing).rejects.toThrow(Cancelled);
  expect(await services.sandbox.list()).toEqual([]);
});

async function phone() {
  const [storage, cache] = [tempFolder(), tempFolder()];
  const fileSystem = expoFiles(cache);
  const sandbox = createSandbox(fileSystem, storage, 'traces');
  await sandbox.write('id/trace', Uint8Array.of(1, 2, 3));
  return { cache, fileSystem, sandbox, sandboxPath: join(storage, 'traces') };
}

test('a phone reads only the head of a file when asked to', async () => {
  const { sandbox } = await phone();
  expect(await sandbox.read('id/trace', 2)).toEqual(Uint8Array.of(1, 2));
  expect(await sandbox.read('id/trace', 9)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a phone shares a copy from its cache, and keeps only the last', async () => {
  const { cache, fileSystem, sandboxPath } = await phone();
  const sent = [];
  const shareAsync = async (uri) => void sent.push([...readFileSync(fileURLToPath(uri))]);
  const shareFile = createShareFile(fileSystem, { shareAsync }, sandboxPath);
  for (const name of ['first.vcd', 'second.vcd']) await shareFile({ path: 'id/trace', name, mimeType: 'text/plain' });
  expect(sent[1]).toEqual([1, 2, 3]);
  expect(readdirSync(join(cache, 'outgoing'))).toEqual(['second.vcd']);
});

test('a phone shares a file whose name is no valid URI', async () => {
  const { fileSystem, sandboxPath } = await phone();
  const name = 'run[1] 50% #2 波形.wavezip';
  const sent = [];
  const shareAsync = async (uri) => void sent.push(fileSystem.Paths.basename(uri));
  await createShareFile(fileSystem, { shareAsync }, sandboxPath)({ path: 'id/trace', name, mimeType: 'text/plain' });
  expect(sent).toEqual([name]);
});

test("a phone lists a zip's entries by their names as they stand", async () => {
  const { fileSystem, sandbox, sandboxPath } = await phone();
  const listContents = async (path) => (path === join(sandboxPath, 'id/trace') ? [{ path: '../x', size: 1 }] : []);
  expect(await createPhoneZip(fileSystem, { listContents }, sandbox, sandboxPath).list('id/trace')).toEqual(['../x']);
});

test('a phone packs copies that have the outside names, and removes them', async () => {
  const { cache, fileSystem, sandbox, sandboxPath } = await phone();
  let packed;
  const archiver = {
    subscribe: () => ({ remove() {} }),
    zip: async (folder, target) => (packed = { names: readdirSync(folder.replace('file://', '')), target }),
  };
  const zip = createPhoneZip(fileSystem, archiver, sandbox, sandboxPath);
  await zip.pack([{ path: 'id/trace', name: 'run.vcd' }], 'out/zip');
  expect(packed).toEqual({ names: ['run.vcd'], target: join(sandboxPath, 'out/zip') });
  expect(readdirSync(cache)).toEqual([]);
});
