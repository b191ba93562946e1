import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { Cancelled } from '../../src/trace/engine';
import { tempFile, testEngine } from '../support/engine';
import { tickingVcd } from '../support/vcd';
import { cancelledMidway, watchedEngine } from './watchedEngine';

const large = Buffer.alloc(20_000_001, 'seven..');

test('copies a file into a new folder, with progress', async () => {
  const { root, incomingFile } = testEngine();
  const fractions: number[] = [];
  const copied = await incomingFile(tempFile(large)).copyTo('a/b', { onProgress: (done) => fractions.push(done) });
  // As the reference implementation of XXH3-128 gives it.
  expect(copied).toEqual({ sizeBytes: large.length, contentHash: 'fdaa94848b503972a7d7725ecf9a092c' });
  expect(readFileSync(join(root, 'a/b')).equals(large)).toBe(true);
  expect(fractions).toEqual([expect.closeTo(0.42), expect.closeTo(0.84)]);
});

test('an empty file replaces a longer one', async () => {
  const { sandbox, incomingFile } = testEngine();
  await sandbox.write('a/b', Uint8Array.of(1, 2, 3));
  const copied = await incomingFile(tempFile('')).copyTo('a/b');
  expect(copied).toEqual({ sizeBytes: 0, contentHash: '99aa06d3014798d86001c324468d497f' });
  expect(await sandbox.read('a/b')).toHaveLength(0);
});

test('an imported trace opens by its sandbox path, and its caches go with its folder', async () => {
  const { engine, sandbox, incomingFile } = testEngine();
  await incomingFile(tempFile(tickingVcd(10))).copyTo('波形 1/trace');
  const trace = await engine.openTrace('波形 1/trace');
  expect(trace.endTime).toBe(9n);
  await trace.close();
  await sandbox.remove('波形 1');
  expect(await sandbox.list()).toEqual([]);
});

test('Cancel frees both files', async () => {
  const { engine, openFiles } = watchedEngine();
  await expect(engine.importFile(tempFile(large), 'copy', cancelledMidway())).rejects.toThrow(Cancelled);
  expect(openFiles.size).toBe(0);
});

test.each([
  ['ENOSPC', { code: 'diskFull' }],
  ['EIO', { code: 'storage', detail: 'EIO' }],
])('%s becomes a fault, and frees both files', async (code, fault) => {
  const { engine, openFiles, failNextWrite } = watchedEngine();
  failNextWrite(code);
  await expect(engine.importFile(tempFile('text'), 'copy')).rejects.toMatchObject({ fault });
  expect(openFiles.size).toBe(0);
});
