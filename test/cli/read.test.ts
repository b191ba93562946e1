import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

import { tempFile } from '../support/engine';
import { tickingVcd, vcdOf } from '../support/vcd';
import { runTrace, startTrace } from './command';

const leftIn = (temp: string) => readdirSync(temp).filter((name) => name.startsWith('trace-'));

test('prints each kind of value, from a path relative to the user, and leaves no files', async () => {
  const body = '#0 b1z d r1.5e-9 r s"idle" s #9007199254740993 b0 d rNaN r';
  const file = tempFile(vcdOf(['wire 4 d data', 'real 64 r level', 'string 1 s state'], body, '10ps'), 'my run.vcd');
  const run = await runTrace(['read', 'my run.vcd', 'top.data', 'top.nope', 'top.level', 'top.state'], dirname(file));
  const late = '9007199254740993';
  expect(run).toMatchObject({ status: 0, stderr: '' });
  expect(JSON.parse(run.stdout)).toEqual({
    format: 'vcd',
    timescaleFs: '10000',
    startTime: '0',
    endTime: late,
    warnings: ['This trace has no signal “top.nope”.'],
    signals: [
      {
        path: 'top.data',
        width: 4,
        changes: [
          ['0', '001z'],
          [late, '0000'],
        ],
      },
      {
        path: 'top.level',
        changes: [
          ['0', 1.5e-9],
          [late, 'NaN'],
        ],
      },
      { path: 'top.state', changes: [['0', { text: '"idle"' }]] },
    ],
  });
  expect(readdirSync(dirname(file))).toEqual(['my run.vcd']);
  expect(leftIn(run.temp)).toEqual([]);
});

test('long output comes whole through a pipe', async () => {
  const { stdout } = await runTrace(['read', tempFile(tickingVcd(50_000)), 'top.count']);
  const counts = Array.from({ length: 50_000 }, (_, time) => [String(time), time.toString(2).padStart(32, '0')]);
  expect(JSON.parse(stdout).signals[0].changes).toEqual(counts);
});

test('stops quietly when its reader leaves', async () => {
  const { child, temp } = startTrace(['read', tempFile(tickingVcd(50_000)), 'top.count']);
  child.stdout.once('data', () => child.stdout.destroy());
  const [stderr, [status]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  expect({ stderr, status, left: leftIn(temp) }).toEqual({ stderr: '', status: 0, left: [] });
});

test("refuses a bad file with the app's message", async () => {
  const run = await runTrace(['read', tempFile('')]);
  expect(run).toMatchObject({ status: 1, stdout: '', stderr: 'Cannot read this file: it is empty.\n' });
  expect(leftIn(run.temp)).toEqual([]);
});

test('names a file that is not there', async () => {
  const run = await runTrace(['read', 'missing.vcd']);
  expect(run).toMatchObject({
    status: 1,
    stderr: 'Cannot read this file: “missing.vcd” is missing, or is not a regular file.\n',
  });
});

test('--help lists the verbs', async () => {
  expect(await runTrace(['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('read <trace>') });
});

test('names the converter for a closed format', async () => {
  const run = await runTrace(['read', tempFile('\0\0\0\0', 'novas.fsdb')]);
  expect(run).toMatchObject({ status: 1, stderr: expect.stringContaining('fsdb2vcd') });
});
