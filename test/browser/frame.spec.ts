import { tickingVcd } from '../support/vcd';
import { button, expect, menuItem, sandboxFolders, test } from './support/app';
import { pointAt, readout, showSignals, shownRows, visibleRange, waveform } from './support/canvas';
import { phoneSideways, tablet } from './support/sizes';
import { centreOf, drag, tap } from './support/touch';

test.beforeEach(({ page }) => showSignals(page, tickingVcd(1001), ['clk', 'count']));

async function dragBy(control, x, y) {
  await control.hover();
  const from = await centreOf(control);
  await drag(control.page(), from, { x: from.x + x, y: from.y + y });
}

async function dragByMouse(control, x) {
  const { mouse } = control.page();
  await control.hover();
  const from = await centreOf(control);
  await mouse.down();
  await mouse.move(from.x + x, from.y, { steps: 20 });
  await mouse.up();
}

test('a typed time gets a marker, which is dragged, renamed, removed and brought back', async ({ page }) => {
  await button(page, 'Go to Time').tap();
  await page.getByRole('textbox', { name: 'Time' }).fill('0,25 us');
  await expect(page.getByText('This comma is ambiguous')).toBeVisible();
  await page.getByRole('textbox', { name: 'Time' }).fill('0.25us');
  await expect(page.getByText('Read as 0.25 µs = 250 ns')).toBeVisible();
  await button(page, 'Go').tap();
  await expect(readout(page)).toContainText('A 250 ns');

  await button(page, 'Add Marker').tap();
  const quarter = (await pointAt(page, 0.5, 0)).x - (await pointAt(page, 0.25, 0)).x;
  const flagNear = (hundreds) => page.getByRole('button', { name: new RegExp(`^Marker .+ at (${hundreds}) ns`) });
  await dragBy(flagNear('250'), 2 * quarter, 0);
  await dragByMouse(flagNear('7[45].'), -quarter);
  await flagNear('49.|50.').tap();
  await menuItem(page, 'Rename Marker').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('ハング');
  await button(page, 'Save').tap();
  await flagNear('...').getByText('ハング').tap();
  await menuItem(page, 'Remove Marker').tap();
  await expect(flagNear('...')).toBeHidden();
  await button(page.getByRole('status'), 'Undo').tap();
  await expect(flagNear('49.|50.')).toHaveText('ハング');
});

test('a tap on the overview centres the view there, even during a zoom, and a drag carries it', async ({ page }) => {
  const overview = page.getByRole('img', { name: 'Overview' });
  const strip = await overview.boundingBox();
  const at = (place) => ({ x: strip.x + place * strip.width, y: strip.y + strip.height / 2 });
  const start = async () => (await visibleRange(page)).start;
  await page.keyboard.press('+');
  await page.keyboard.press('+');
  await tap(page, at(0.2));
  await expect.poll(start).toBeCloseTo(75, -1);
  const shownPart = () => overview.locator('[style*=translateX]').boundingBox();
  await expect.poll(shownPart).toMatchObject({ x: expect.closeTo(at(0.075).x, 0), width: strip.width / 4 });
  await drag(page, at(0.3), at(0.8));
  await expect.poll(start).toBeCloseTo(575, -1);
});

test('the palette runs a command by keyboard, and keeps the focus to itself', async ({ page }) => {
  await page.keyboard.press('Control+k');
  for (let presses = 0; presses < 4; presses++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator(':focus:not([role=dialog] *)')).toHaveCount(0);
  }
  await page.getByRole('textbox', { name: 'Type a command' }).fill('tab');
  const chosen = page.getByRole('dialog').locator('[aria-current=true]');
  await expect(chosen).toHaveAccessibleName('New Tab');
  await page.keyboard.press('ArrowDown');
  await expect(chosen).not.toHaveAccessibleName('New Tab');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
  await page.getByRole('tab', { name: 'View 1' }).tap();
  await expect(shownRows(page)).toHaveCount(2);
});

test('the browser’s Back closes a sheet, then the Viewer, and only then leaves', async ({ page }) => {
  await button(page, 'More').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(waveform(page)).toBeVisible();
  await page.goBack();
  await page
    .getByRole('button', { name: /^trace.vcd/ })
    .first()
    .tap();
  await button(page, 'Back to Library').tap();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});

test('a swipe deletes a trace, after a confirmation', async ({ page }) => {
  await button(page, 'Back to Library').tap();
  const row = page.getByRole('button', { name: /^trace.vcd/ }).first();
  await dragByMouse(row, -100);
  await button(page, 'Cancel').tap();
  await dragBy(row, -140, 0);
  await expect(page.getByRole('alertdialog')).toContainText('1 session and 0 notes');
  await button(page, 'Delete').tap();
  await expect(page.getByRole('heading', { name: 'Waveform Viewer' })).toBeVisible();
  await expect.poll(() => sandboxFolders(page)).toEqual([]);
});

test('the layout fits a small phone, a sideways one, and a tablet with panes that drag', async ({ page }) => {
  for (const size of [
    { width: 320, height: 568 },
    { width: 568, height: 320 },
    { width: 700, height: 600 },
    phoneSideways,
  ]) {
    await page.setViewportSize(size);
    await expect(button(page, 'More')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => page.evaluate(() => document.body.scrollWidth)).toBe(size.width);
    const outside = (buttons) =>
      buttons
        .map((each) => each.getBoundingClientRect())
        .filter((box) => box.right > innerWidth || box.bottom > innerHeight);
    await expect.poll(() => page.getByRole('toolbar').getByRole('button').evaluateAll(outside)).toEqual([]);
  }
  const canvas = () => waveform(page).boundingBox();
  await expect.poll(async () => (await canvas()).height).toBeGreaterThan(0.8 * phoneSideways.height);

  await page.setViewportSize(tablet);
  await button(page, 'Transactions').tap();
  await page.getByRole('tab', { name: 'Markers' }).tap();
  const { height } = await canvas();
  const firstTab = () => page.getByRole('tab', { name: 'View 1' }).boundingBox();
  const { x } = await firstTab();
  await dragBy(page.getByRole('slider', { name: 'Height of the bottom pane' }), 0, 60);
  await expect.poll(canvas).toMatchObject({ height: height + 60 });
  await dragBy(page.getByRole('slider', { name: 'Width of the side pane' }), 100, 0);
  await expect.poll(firstTab).toMatchObject({ x: x + 100 });

  // As an on-screen keyboard does.
  await page.setViewportSize({ ...tablet, height: 420 });
  await page.getByRole('textbox', { name: 'Search, or use *' }).tap();
  await expect(page.getByRole('textbox', { name: 'Search, or use *' })).toBeFocused();
});
