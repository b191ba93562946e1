import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';

import { createSandbox } from '../../phone/sandbox';
import { tempFolder } from '../support/engine';
import { expoFiles } from '../support/expoFiles';

let storageRoot, sandbox;
const launch = () => createSandbox(expoFiles(tempFolder()), storageRoot, 'traces');

beforeEach(() => {
  storageRoot = join(tempFolder(), 'Application Support');
  mkdirSync(storageRoot);
  sandbox = launch();
});

test('writes into new folders, at the path that the engine opens', async () => {
  await sandbox.write('a/b/trace', Uint8Array.of(1, 2));
  expect([...readFileSync(join(storageRoot, 'traces/a/b/trace'))]).toEqual([1, 2]);
});

test('replaces a file, and still has it at the next launch', async () => {
  await sandbox.write('a/trace', Uint8Array.of(1, 2));
  await sandbox.write('a/trace', Uint8Array.of(3));
  expect(await launch().read('a/trace')).toEqual(Uint8Array.of(3));
});

test('lists its top level, and not the database beside it', async () => {
  writeFileSync(join(storageRoot, 'library.db'), '');
  await sandbox.write('a/trace', Uint8Array.of(1));
  expect(await sandbox.list()).toEqual(['a']);
});

test('removes a file, a full folder, and what is not there', async () => {
  for (const path of ['file', 'folder/trace', 'kept']) await sandbox.write(path, Uint8Array.of(1));
  for (const path of ['file', 'folder', 'missing']) await sandbox.remove(path);
  expect(await sandbox.list()).toEqual(['kept']);
  await expect(sandbox.read('file')).rejects.toThrow();
});

test('copies a file into a new folder', async () => {
  await sandbox.write('a/trace', Uint8Array.of(1, 2));
  await sandbox.copy('a/trace', 'b/trace.hier');
  expect(await sandbox.read('b/trace.hier')).toEqual(Uint8Array.of(1, 2));
});
