import { counterVcd } from '../support/counter';
import { button, expect, file, openTrace, pick, sandboxFolders, test } from './support/app';

test('acceptance 3: a text file renamed to .vcd is refused, and the library is unchanged', async ({ page }) => {
  await openTrace(page, file('run.vcd', counterVcd()));
  await button(page, 'Back to Library').tap();
  const folders = await sandboxFolders(page);

  await pick(button(page, 'Open File…'), file('shopping.vcd', 'Milk, eggs and a logic analyser\n'));
  await expect(page.getByRole('alertdialog')).toContainText('Cannot read this file: it is not a VCD');
  await button(page, 'OK').tap();

  await expect(page.getByRole('button', { name: /^run\.vcd/ }).first()).toBeVisible();
  await expect(page.getByText('shopping.vcd')).toHaveCount(0);
  await expect.poll(() => sandboxFolders(page)).toEqual(folders);
});

test('a dropped file opens, and is still in the library after a reload', async ({ page }) => {
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'dropped.vcd'));
    return transfer;
  }, counterVcd());
  await page.dispatchEvent('#root', 'drop', { dataTransfer });
  await expect(page.getByText('200 ns · 6 signals')).toBeVisible();

  await page.reload();
  await page
    .getByRole('button', { name: /^dropped\.vcd/ })
    .first()
    .tap();
  await expect(page.getByText('200 ns · 6 signals')).toBeVisible();
});

test('a cut-off file opens, and says where it ends', async ({ page }) => {
  await openTrace(page, file('killed.vcd', `${counterVcd()}#210\nb101`));
  await expect(page.getByText('This file is cut off. It ends at 210 ns.')).toBeVisible();
});

test('a second tab says why it waits, and starts when the first closes', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('./');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, 'Open File…')).toBeVisible();
});
