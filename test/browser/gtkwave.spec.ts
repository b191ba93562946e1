import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { readFileSync } from 'node:fs';

import { session, states, vcd } from '../gtkwave/files';
import { button, expect, file, menuItem, openTrace, pick, query, sandboxFolders, shareIn, test } from './support/app';
import { shownRows, visibleRange } from './support/canvas';

const [sessionFile, traceFile, filterFile] = [
  file('view.gtkw', session),
  file('run.vcd', vcd),
  file('states.txt', states),
];

test('acceptance 10: an imported session has its groups, colours, formats and zoom', async ({ page }) => {
  await pick(button(page, 'Import GTKWave Session'), sessionFile);
  await pick(button(page.getByRole('dialog', { name: 'Choose the Trace' }), 'Choose File…'), traceFile);
  await pick(button(page.getByRole('dialog', { name: 'Choose the Translate Filter' }), 'Choose File…'), filterFile);

  await expect(shownRows(page)).toHaveText([
    /clk.*1/,
    /制御/,
    /state.*実行中/,
    /bytes in.*10/,
    /Inner/,
    '',
    /Curves/,
    /sample.*1\.5/,
  ]);
  expect(await visibleRange(page)).toEqual({ start: 1, end: 6.12 });
  const [{ tabs }] = await query(page, 'SELECT tabs FROM sessions');
  const [clock, group] = JSON.parse(tabs)[0].content.rows;
  expect([clock.colour, group.rows[1].colour]).toEqual(['yellow', 'red']);
});

test('a mailed session finds its trace in the library, and lists what it skipped', async ({ page }) => {
  await openTrace(page, traceFile);
  await shareIn(page, file('view.gtkw', `${session}[future] 1\ntop.gone`));
  await page.getByRole('dialog', { name: 'Choose the Trace' }).getByRole('button', { name: 'run.vcd' }).tap();
  await button(page, 'Skip').tap();
  await expect(page.getByRole('dialog', { name: 'Import Summary' })).toHaveText(
    /5 signals.*filters are missing.*states\.txt.*not in this trace.*top\.gone.*unknown directives.*\[future\] 1/,
  );
  await button(page, 'OK').tap();
  await expect(shownRows(page)).toHaveCount(8);
});

test('an export downloads as a zip with its filter', async ({ page }) => {
  await openTrace(page, [sessionFile, traceFile, filterFile]);
  const download = page.waitForEvent('download');
  await button(page, 'More').tap();
  await menuItem(page, 'Export GTKWave Session').tap();
  const bytes = new Uint8Array(readFileSync(await (await download).path()));
  const entries = await new ZipReader(new Uint8ArrayReader(bytes)).getEntries();
  expect(entries.map(({ filename }) => filename)).toEqual(['run.gtkw', 'states.txt']);
  expect(await entries[0].getData(new TextWriter())).toContain('+{bytes in} top.data[7:0]');
  await expect.poll(() => sandboxFolders(page)).toHaveLength(1);
});
