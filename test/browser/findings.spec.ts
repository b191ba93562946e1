import { period, randomFault, simulate } from '../findings/pipelines';
import { button, expect, openTrace, test } from './support/app';
import { readout, shownRows } from './support/canvas';

const lines = (page) => page.getByRole('group', { name: 'Findings' }).getByRole('button');

const openRun = (page, ...faults) => openTrace(page, simulate(test.info().outputPath('run.vcd'), 7, ...faults));

test('on a phone, a failing trace is opened and its cause is on screen in three taps', async ({ page }) => {
  const hang = randomFault('hang', 7);
  await openRun(page, hang);
  await button(page, 'Findings').last().tap();
  await expect(lines(page).first()).toContainText(hang.scope);
  await lines(page).first().tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shownRows(page).nth(1)).toHaveText(/in_valid\s*1/);
  await expect(shownRows(page).nth(2)).toHaveText(/in_ready\s*0/);
  await expect(shownRows(page).nth(2)).toBeInViewport({ ratio: 1 });
});

test('a pasted failure shows how it was read, and leads to the X before it', async ({ page }) => {
  const x = randomFault('x', 7);
  await openRun(page, x);
  await button(page, 'Paste a Log Line').tap();
  const message = `ERROR: stage.sv:31: sum is x\n       Time: ${(x.cycle + 20) * period} Scope: ${x.scope}.check`;
  await page.getByRole('textbox', { name: 'Time' }).fill(message);
  await expect(page.getByText(x.scope, { exact: true })).toBeVisible();
  await button(page, 'What Led to It').tap();
  await lines(page).filter({ hasText: 'key turns X' }).tap();
  await expect(shownRows(page).nth(1)).toHaveText(/key.*x/);
  await expect(readout(page)).toContainText(`${(x.cycle * period) / 1e6} µs`);
});

test('a healthy trace says that nothing was found', async ({ page }) => {
  await openRun(page);
  await button(page, 'Findings').last().tap();
  await expect(page.getByText(/^No lasting X/)).toBeVisible();
});
