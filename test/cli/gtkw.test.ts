import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { session, states, vcd } from '../gtkwave/files';
import { tempFolder } from '../support/engine';
import { runTrace } from './command';

function folderWith(text) {
  const folder = tempFolder();
  const files = { 'view.gtkw': text, 'run.vcd': vcd, 'states.txt': states };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

test('prints the view, with the filter that lies beside the session', async () => {
  const { stdout } = await runTrace(['gtkw', 'view.gtkw', 'run.vcd'], folderWith(`${session}top.gone`));
  const view = JSON.parse(stdout);
  expect(view).toMatchObject({
    dump: 'run.vcd',
    zoomStart: '100',
    skipped: [{ reason: 'unmatchedSignal', subject: 'top.gone' }],
  });
  expect(view.signals[1]).toMatchObject({ path: 'top.state', group: ['制御'], format: 'enum' });
});

test('refuses a file that is not a session', async () => {
  const result = await runTrace(['gtkw', 'view.gtkw', 'run.vcd'], folderWith('Dear team, it failed.'));
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('not a GTKWave session') });
});
