import { galleryVcd, manySignalsVcd } from '../canvas/fixture';
import { button, expect, file, menuItem, openTrace, test } from './support/app';
import { pointAt, readout, shownRows, showSignals, visibleRange, waveform } from './support/canvas';
import { desktop } from './support/sizes';
import { centreOf, drag, fling, longPress, pinch, tap } from './support/touch';

const showGallery = (page) => showSignals(page, galleryVcd, ['valid', 'data', 'state']);
const expectRange = (page, text) => expect(waveform(page)).toHaveAttribute('aria-valuetext', text);
const text = (page, words) => page.getByText(words, { exact: true });

test('acceptance 6: cursors at 10 ns and 30 ns show 20 ns and 50 MHz', async ({ page }) => {
  await showGallery(page);
  await tap(page, await pointAt(page, 0.12, 0));
  await longPress(page, await pointAt(page, 0.27, 0));
  for (const figure of ['A 10 ns', 'B 30 ns', 'Δ 20 ns', '50 MHz']) await expect(text(page, figure)).toBeVisible();
  await expect(shownRows(page).first()).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'valid: 1')).toBeVisible();

  await readout(page).tap();
  await expect(text(page, 'Δ 0.02 µs')).toBeVisible();
  await button(page, 'Measure').tap();
  await menuItem(page, 'Clear Cursors').tap();
  await expect(readout(page)).toBeHidden();
});

test('a flag is dragged from edge to edge, and the toolbar steps on', async ({ page }) => {
  await showGallery(page);
  await tap(page, await pointAt(page, 0.1, 1));
  await expect(button(page, 'data [32]: x')).toBeVisible();
  await drag(page, await pointAt(page, 0.1, 'ruler'), await pointAt(page, 0.57, 'ruler'));
  await expect(text(page, 'A 60 ns')).toBeVisible();
  await button(page, 'Previous Edge').tap();
  await button(page, 'data [32]: 4000_000c').tap();
  await expect(page.getByText('0100_0000_0000_0000_0000_0000_0000_1100')).toBeVisible();
});

test('a pinch zooms about the fingers, within the limits, and places no cursor', async ({ page }) => {
  await showGallery(page);
  const centre = await pointAt(page, 0.4, 2);
  await pinch(page, centre, 50, 200);
  await expectRange(page, '30 ns to 55 ns');
  await pinch(page, centre, 10, 200);
  await expectRange(page, '39 ns to 42 ns');
  await pinch(page, centre, 200, 20);
  await pinch(page, centre, 200, 20);
  await expectRange(page, '0 ns to 100 ns');
  await expect(readout(page)).toBeHidden();
});

test('a drag pans with the finger, a fling carries on, and Fit All returns', async ({ page }) => {
  await showGallery(page);
  await pinch(page, await pointAt(page, 0.5, 2), 20, 200);
  await expectRange(page, '45 ns to 55 ns');
  await drag(page, await pointAt(page, 0.1, 2), await pointAt(page, 0.9, 2));
  await expectRange(page, '37 ns to 47 ns');
  await fling(page, await pointAt(page, 0.9, 2), await pointAt(page, 0.1, 2));
  await expect.poll(async () => (await visibleRange(page)).start).toBeGreaterThan(45);
  await button(page, 'Fit All').tap();
  await expectRange(page, '0 ns to 100 ns');
});

test('a label that the canvas’s font cannot draw is real text, centred in the visible part of its span', async ({
  page,
}) => {
  await showGallery(page);
  const offCentre = async (place) =>
    Math.abs((await centreOf(page.getByText('WAIT'))).x - (await pointAt(page, place, 2)).x);
  await expect.poll(() => offCentre(0.5)).toBeLessThan(1);
  for (const key of ['+', 'ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
  await expectRange(page, '50 ns to 100 ns');
  await expect.poll(() => offCentre(0.2)).toBeLessThan(1);
});

test('a drag keeps to its first axis, and scrolls 5,000 rows from the names too', async ({ page }) => {
  await openTrace(page, file('many.vcd', manySignalsVcd(5000)));
  await expect(text(page, 'Add signals from the tree')).toBeVisible();
  await button(page, 'Signal Tree').first().tap();
  await button(page, 'Actions for top').tap();
  await menuItem(page, 'Add All').tap();
  await button(page, 'Close').first().tap();
  await waveform(page).hover();
  await page.keyboard.press('+');

  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  const first = await topOf('s0');
  const from = await pointAt(page, 0.8, 11);
  await drag(page, from, { x: from.x - 100, y: from.y - 440 });
  await expect.poll(() => topOf('s10')).toBe(first);
  await drag(page, { x: 50, y: from.y }, { x: 50, y: from.y - 440 });
  await expect.poll(() => topOf('s20')).toBe(first);
  await page.mouse.wheel(0, 44 * 4000);
  await expect.poll(() => topOf('s4020')).toBe(first);
  await expectRange(page, '25 ns to 75 ns');
  expect(await shownRows(page).count()).toBeLessThan(40);
});

test.describe('at a desk', () => {
  test.use({ viewport: desktop });

  test('wheel, mouse and keys move about and measure', async ({ page }) => {
    await showGallery(page);
    const { x, y } = await pointAt(page, 0.2, 1);
    const wheelWith = async (key, pixels) => {
      await page.keyboard.down(key);
      await page.mouse.wheel(0, pixels);
      await page.keyboard.up(key);
    };
    await page.mouse.click(x, y);
    await expect(text(page, 'A 20 ns')).toBeVisible();
    await wheelWith('Control', -100);
    await expectRange(page, '7 ns to 74 ns');
    await wheelWith('Shift', 5000);
    await expectRange(page, '33 ns to 100 ns');
    for (const key of ['f', 'ArrowDown', 'Shift+ArrowRight', 'Shift+ArrowRight']) await page.keyboard.press(key);
    await expect(button(page, 'state: DONE')).toBeVisible();
    await expectRange(page, '0 ns to 100 ns');
  });
});
