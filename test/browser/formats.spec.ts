import { gzipSync } from 'node:zlib';

import { tickingVcd } from '../support/vcd';
import { addSignals, button, expect, file, openTrace, pick, query, sandboxFolders, test } from './support/app';
import { pointAt, shownRows, waveform } from './support/canvas';
import { tap } from './support/touch';

const fixture = (name) => `test/fixtures/formats/traces/${name}`;

async function expectTheDesign(page) {
  await addSignals(page, 'tb.pad');
  await waveform(page).hover();
  await tap(page, await pointAt(page, 0.5, 0));
  await expect(shownRows(page).getByText('6', { exact: true })).toBeVisible();
}

for (const name of ['converted.vcd.bz2', 'icarus.fst', 'ghdl.ghw', 'icarus-space.lxt', 'icarus.lxt2']) {
  test(`${name} opens from the screen`, async ({ page }) => {
    await openTrace(page, fixture(name));
    await expectTheDesign(page);
  });
}

test('a killed FST asks for its side file, and keeps it', async ({ page }) => {
  await pick(button(page, 'Open File…'), fixture('killed.fst'));
  await expect(page.getByText('“killed.fst.hier”')).toBeVisible();
  await pick(button(page, 'Choose File…'), fixture('killed.fst.hier'));
  await expect(page.getByText('This file is cut off. It ends at 995 ns.')).toBeVisible();

  await page.reload();
  await page
    .getByRole('button', { name: /^killed\.fst/ })
    .first()
    .tap();
  await expectTheDesign(page);
});

test('a disk that fills up during unpacking is reported, and the library is as it was', async ({ page }) => {
  await openTrace(page, fixture('icarus.lxt'));
  await button(page, 'Back to Library').tap();
  const library = async () => [await sandboxFolders(page), await query(page, 'SELECT * FROM traces')];
  const before = await library();

  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 5_000_000 });
  const large = file('large.vcd.gz', gzipSync(tickingVcd(400_000)));
  await pick(button(page, 'Open File…'), large);
  await expect(page.getByRole('alertdialog')).toContainText('there is not enough free storage');
  await button(page, 'OK').tap();
  await expect.poll(library).toEqual(before);

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await openTrace(page, large);
});
