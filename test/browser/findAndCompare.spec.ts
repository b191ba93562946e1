import { vcdOf } from '../support/vcd';
import { addSignals, button, expect, file, menuItem, openTrace, shareIn, test } from './support/app';
import { phone, tablet } from './support/sizes';

const variables = ['wire 1 v valid', 'reg 16 a addr', 'reg 8 s seed'];
const run = (seed, address) =>
  file(
    'run.vcd',
    vcdOf(variables, `#0 0v b0 a b${seed} s #10 1v b1 a #20 0v #30 1v b${address} a #40 0v #50 1v b1 a #60`),
  );

test('on a phone, a condition is built by tapping, and the bar steps through its hits', async ({ page }) => {
  await page.setViewportSize(phone);
  await openTrace(page, run('1', '10'));
  await addSignals(page, 'top.valid', 'top.addr');
  await button(page, 'Find Value or Condition…').tap();
  const sheet = page.getByRole('dialog', { name: 'Find' });
  for (const key of ['valid', 'addr', '1']) await button(sheet, key).tap();
  await expect(sheet.getByText('Read as valid && addr == 1')).toBeVisible();
  await button(sheet, 'Find Next').tap();

  const bar = page.getByRole('toolbar', { name: 'Find' });
  await expect(page.getByText('A 10 ns')).toBeVisible();
  await button(bar, 'Find Next').tap();
  await expect(page.getByText('A 50 ns')).toBeVisible();
  await button(bar, 'Find Next').tap();
  await expect(bar.getByText('No later match')).toBeVisible();
});

test('on a tablet, a re-run is compared from its banner, and a tap shows both runs', async ({ page }) => {
  await page.setViewportSize(tablet);
  await openTrace(page, run('1', '10'));
  await shareIn(page, run('10', '11'));
  await button(page, 'Compare').tap();
  await expect(page.getByText(/Different: 2 of 3/)).toBeVisible();
  await page
    .getByRole('tabpanel')
    .getByRole('button', { name: /for .?seed/ })
    .tap();
  await menuItem(page, 'Ignore This Signal').tap();
  await expect(page.getByText(/Different: 1 of 2.*1 pattern ignored/)).toBeVisible();

  await page.getByRole('button', { name: /^addr 30 ns/ }).tap();
  await expect(button(page, 'addr [16]: 3')).toBeVisible();
  await expect(button(page, 'earlier run.addr: 2')).toBeVisible();
});

test("the sample's hang leads to its fixed run, with stale notes and Compare", async ({ page }) => {
  await page.setViewportSize(phone);
  await button(page, 'Open Sample Waveform').tap();
  await page.getByRole('tab', { name: /hang/i }).tap();
  await button(page, 'Open It').tap();
  await expect(page.getByText(/2 of 2 notes/)).toBeVisible();
  await button(page, 'Compare').tap();
  await page.getByRole('radio', { name: /^Transactions \d/ }).tap();
  await page
    .getByRole('button', { name: /^Write \d+ has a different address/ })
    .first()
    .tap();
  await expect(page.getByRole('tab', { name: 'Compare', exact: true })).toBeVisible();
});
