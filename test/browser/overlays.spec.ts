import { tickingVcd } from '../support/vcd';
import { button, expect, menuItem, test } from './support/app';
import { pointAt, showSignals } from './support/canvas';
import { centreOf, drag, tap } from './support/touch';

test.beforeEach(({ page }) => showSignals(page, tickingVcd(1001), ['clk', 'count']));

async function pullDown(page, title, pixels) {
  const heading = page.getByRole('heading', { name: title });
  await heading.hover();
  const from = await centreOf(heading);
  await drag(page, from, { x: from.x, y: from.y + pixels });
}

test('a long swipe down closes a sheet, and asks first if it holds unsaved text', async ({ page }) => {
  await button(page, 'More').tap();
  await pullDown(page, 'More', 30);
  await expect(page.getByRole('dialog')).toBeVisible();
  await pullDown(page, 'More', 160);
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, await pointAt(page, 0.5, 1));
  await button(page, 'Add Note').tap();
  await page.getByRole('textbox', { name: 'Text' }).fill('Too early');
  await pullDown(page, 'Add Note', 160);
  await button(page.getByRole('alertdialog'), 'Cancel').tap();
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('Too early');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('a toast covers no line of a sheet or a menu', async ({ page }) => {
  await button(page, 'Signal Tree').tap();
  await page.getByRole('checkbox', { name: 'clk' }).tap();
  const toast = page.getByRole('status').filter({ hasText: 'Removed clk' });
  const { y: toastTop } = await toast.boundingBox();
  const list = await page.getByRole('group', { name: 'Scopes and signals' }).boundingBox();
  expect(toastTop).toBeGreaterThanOrEqual(list.y + list.height);

  await button(page, 'Show Waveform').tap();
  await button(page, 'More').tap();
  await expect(menuItem(page, 'Clear Canvas')).toBeVisible();
  expect(await page.getByText('Removed clk').count()).toBe(0);
});

test('the labels of nearby markers stack', async ({ page }) => {
  for (const [index, place] of [0.5, 0.54].entries()) {
    await tap(page, await pointAt(page, place, 1));
    await button(page, 'Add Marker').tap();
    await expect(page.getByRole('button', { name: /^Marker / })).toHaveCount(index + 1);
  }
  const topOf = async (index) =>
    (
      await page
        .getByRole('button', { name: /^Marker / })
        .nth(index)
        .boundingBox()
    ).y;
  await expect.poll(async () => (await topOf(0)) - (await topOf(1))).toBe(44);
});

test('progress holds the keyboard’s focus on Cancel, and gives it back', async ({ page }) => {
  await page.evaluate(async () => {
    const sample = await globalThis.services.sampleFile('failing');
    const cancelled = ({ signal }) => new Promise((resolve) => signal.addEventListener('abort', resolve));
    const copyTo = (path, job) => cancelled(job).then(() => sample.copyTo(path, job));
    globalThis.services.pickFiles = async () => [{ name: 'slow.fst', copyTo }];
  });
  await button(page, 'Fit All').press('Control+o');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Fit All')).toBeFocused();
  await expect(page.getByRole('heading', { name: 'trace.vcd' })).toBeVisible();
});

test('a mouse is told an icon’s name and shortcut', async ({ page }) => {
  await expect(button(page, 'Command Palette')).toHaveAttribute('title', /^Command Palette \((Ctrl|⌘)\+K\)$/);
});
