import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { runVcd } from '../notes/fixture';
import { appWith } from '../share/support';
import { tempFile, tempFolder } from '../support/engine';
import { runTrace } from './command';

test('writes a share file that the app opens on the session', async () => {
  const out = join(tempFolder(), 'failure.wavezip');
  const session = tempFile('@22\ntop.data[7:0]\n', 'view.gtkw');
  const { stdout } = await runTrace(['pack', tempFile(runVcd(), 'run.vcd'), '--gtkw', session, '--out', out]);
  expect(JSON.parse(stdout)).toMatchObject({ bytes: readFileSync(out).length, cut: false });
  const { viewer } = await appWith({ 'failure.wavezip': readFileSync(out) });
  expect(viewer().entry.fileName).toBe('run.vcd');
  expect(viewer().tab.content.rows).toMatchObject([{ path: ['top', 'data'] }]);
});

test('refuses to write over the trace', async () => {
  const trace = tempFile(runVcd());
  expect(await runTrace(['pack', trace, '--out', trace])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/one of the inputs/),
  });
  expect(readFileSync(trace, 'utf8')).toBe(runVcd());
});
