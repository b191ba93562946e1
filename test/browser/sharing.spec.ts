import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { button, expect, launch, menuItem, shareIn, signalName, test } from './support/app';
import { tablet } from './support/sizes';

const note = '<script>alert("応答なし")</script>';

test.use({ viewport: tablet });

test.beforeEach(async ({ page }) => {
  await button(page, 'Open Sample Waveform').tap();
  await button(page, 'Add Note').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: signalName('TOP.tb.uart_tx') })
    .tap();
  await page.getByRole('textbox', { name: 'Text' }).fill(note);
  await button(page, 'Save').tap();
  await expect(page.getByRole('note', { name: note })).toBeVisible();
});

async function share(page, command, choice = undefined) {
  await button(page, 'More').tap();
  await menuItem(page, command).tap();
  if (choice) await page.getByRole('radio', { name: choice }).first().tap();
  await expect(button(page, 'Share')).toBeEnabled();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').tap()]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

const rowsOn = (page) => page.getByRole('list', { name: 'Shown signals' }).ariaSnapshot();

test('a cut opens in a fresh profile with equal values, transactions and notes', async ({ page, browser }) => {
  const path = await share(page, 'Share Annotated Waveform', 'Signals in use');
  const fresh = await browser.newPage();
  await launch(fresh);
  await shareIn(fresh, path);
  await expect(fresh.getByRole('note', { name: note })).toBeVisible();
  expect(await rowsOn(page)).toContain('UART: 4b');
  await expect.poll(() => rowsOn(fresh)).toBe(await rowsOn(page));
  await fresh.close();
});

test('the web page opens from a file, runs and requests nothing, and holds the share file', async ({ page }) => {
  const url = pathToFileURL(await share(page, 'Share as Web Page')).href;
  const report = await page.context().newPage();
  const requests = [];
  report.on('request', (request) => requests.push(request.url()));
  await report.goto(url);
  await expect(report.getByRole('paragraph').filter({ hasText: note })).toBeVisible();
  await expect(report.locator('script')).toHaveCount(0);
  // The sample brings two notes of its own.
  const noteCount = 3;
  await expect(report.getByRole('img')).toHaveCount(1 + noteCount);
  await expect(report.getByRole('row')).toHaveCount(9 * noteCount);
  expect(requests).toEqual([url]);

  const [download] = await Promise.all([report.waitForEvent('download'), report.getByRole('link').click()]);
  await report.close();
  await shareIn(page, await download.path());
  await expect(page.getByText('This file has no new notes')).toBeVisible();
});

test('the view goes out as a PNG', async ({ page }) => {
  const png = readFileSync(await share(page, 'Share as Picture'));
  const widthOffset = 16;
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(widthOffset)]).toEqual(['PNG', 2000]);
  // A blank one of that size takes under half of this.
  expect(png.length).toBeGreaterThan(100_000);
});
