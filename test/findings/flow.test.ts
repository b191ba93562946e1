import { resolve } from 'node:path';
import { expect, test } from 'vitest';

import { runCommand } from '../../src/state/commands/command';
import { findings } from '../../src/state/commands/findings';
import { detailOf, titleOf } from '../../src/state/findings/explain';
import { listedFindings, listSuspects, scansOf } from '../../src/state/findings/scans';
import { showFinding } from '../../src/state/findings/show';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { runTrace } from '../cli/command';
import { startTestApp } from '../support/app';
import { openFile } from '../support/engine';
import { faultsIn } from './support';

async function openSample() {
  const started = await startTestApp();
  await receiveSample(started.app);
  return { ...started, listed: () => listedFindings(scansOf(started.app, started.viewer()).getState()) };
}

test('the sample lists its hang, then the error before it, and its fixed run nothing', async () => {
  const { app, listed } = await openSample();
  await runCommand(app, findings);
  expect(app.panes.getState().panel).toBe('findings');
  expect(listed()).toMatchObject([
    { kind: 'unanswered', effects: [] },
    { kind: 'error', reason: 'slverr', effects: [{ bus: { protocol: 'apb' } }] },
  ]);
  expect(titleOf(app.t, listed()[0])).toBe('R 4010 is never accepted');
  expect(detailOf(app.t, listed()[0], { factor: 1, exponent: -9 })).toMatch(
    /^AXI4-Lite.*waits \d+ µs · usually \d+ µs$/,
  );
  expect(await faultsIn(openFile('sample/fixed.fst'))).toEqual([]);
});

test('a finding gets one tab, with its decoder, signals, cursor and zoom', async () => {
  const { app, viewer, listed } = await openSample();
  await runCommand(app, findings);
  const [hang, error] = listed();
  const tabCount = viewer().session.tabs.length;
  await Promise.all([showFinding(viewer(), hang), showFinding(viewer(), hang)]);
  const { content, view } = viewer().tab;
  expect(viewer().session.tabs).toHaveLength(tabCount + 1);
  const names = content.rows.map((row) => row.protocol ?? row.path.at(-1));
  expect(names.join(' ')).toBe('aclk axi4lite arvalid arready rvalid rready rresp araddr rdata');
  expect(view.cursorA).toBe(hang.time);
  expect(view.zoomStart).toBeLessThan(error.time);
  expect(view.zoomEnd - view.zoomStart).toBeLessThan(100_000n);
});

test('a failure lists what stopped and changed in its scope, until the user goes back to the whole trace', async () => {
  const { app, viewer, listed } = await openSample();
  const names = () => listed().map(({ kind, path }) => `${kind} ${path.slice(-2).join('.')}`);
  await listSuspects(viewer(), 1_900_000n, [['tb', 'soc', 'bridge']]);
  expect(viewer().tab.view.cursorA).toBe(1_900_000n);
  expect(listed()[0].kind).toBe('unanswered');
  expect(names()).toContain('stopped bridge.phase');

  await listSuspects(viewer(), 432_000n, [['tb', 'soc', 'bridge']]);
  expect(names()).toContain('changed bridge.phase');
  expect(names().filter((name) => !name.startsWith('changed bridge.'))).toEqual([]);
  expect(listed().filter(({ time }) => time > 432_000n)).toEqual([]);

  await runCommand(app, findings);
  expect(listed()).toHaveLength(2);
});

test('trace findings prints them, reads a log line, and refuses one without a time', async () => {
  const run = (...options) => runTrace(['findings', resolve('sample/failing.fst'), ...options]);
  const [whole, atLine, noTime] = await Promise.all([
    run(),
    run('--at', '[1900000] %Error: cpu.sv:30: Assertion failed in TOP.tb.soc.cpu: timeout'),
    run('--at', 'cpu.sv:30: timeout'),
  ]);
  const [first] = JSON.parse(whole.stdout).findings;
  expect(first).toMatchObject({
    kind: 'unanswered',
    time: expect.stringMatching(/^12\d{5}$/),
    path: 'TOP.tb.soc.arvalid',
  });
  expect(JSON.parse(atLine.stdout).at).toEqual({ time: '1900000', scope: 'TOP.tb.soc.cpu' });
  expect(noTime).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('log line') });
}, 60_000);
