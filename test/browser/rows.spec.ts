import { range } from 'es-toolkit';

import { manySignalsVcd } from '../canvas/fixture';
import { curvesVcd, scopedNames, scopedVcd } from '../rows/fixture';
import { button, expect, file, menuItem, openTrace, test } from './support/app';
import { pointAt, readout, shownRows, showSignals, visibleRange, waveform } from './support/canvas';
import { desktop, tablet } from './support/sizes';
import { centreOf, drag, longPress, tap, touch } from './support/touch';

const nameAt = (page, index) => shownRows(page).nth(index).getByRole('button');

const undoOnTheSpot = (page) => button(page.getByRole('status'), 'Undo').tap();

async function showMany(page, count) {
  await openTrace(page, file('many.vcd', manySignalsVcd(count)));
  await button(page, 'Actions for top').tap();
  await menuItem(page, 'Add All').tap();
  await waveform(page).hover();
}

test('acceptance 4: Clear Canvas keeps the cursors and zoom, and Undo brings 20 signals back in order', async ({
  page,
}) => {
  await page.setViewportSize(desktop);
  await showMany(page, 20);
  await page.keyboard.press('Shift+ArrowRight');
  await expect(readout(page)).toContainText('50 ns');
  await page.keyboard.press('+');
  await expect.poll(() => visibleRange(page)).toEqual({ start: 25, end: 75 });

  await button(page, 'More').tap();
  await menuItem(page, 'Clear Canvas').tap();
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
  await expect(readout(page)).toContainText('50 ns');

  await undoOnTheSpot(page);
  await expect(shownRows(page)).toHaveText(range(20).map((index) => `s${index}1`));
  expect(await visibleRange(page)).toEqual({ start: 25, end: 75 });
});

test('acceptance 5: Remove All in Scope takes 6 signals, and Undo restores them', async ({ page }) => {
  await page.setViewportSize(tablet);
  await showSignals(page, scopedVcd, scopedNames);
  await expect(shownRows(page).last()).toHaveText('up [4]');
  const before = await shownRows(page).allTextContents();
  await longPress(page, await centreOf(button(page, 'cpu 6')));
  await menuItem(page, 'Remove All in Scope 6').tap();
  await expect(shownRows(page)).toHaveText(['clk', 'valid']);
  await undoOnTheSpot(page);
  await expect(shownRows(page)).toHaveText(before);
});

test('acceptance 7: 0x0180 with 8 fractional bits reads 1.5', async ({ page }) => {
  await showSignals(page, curvesVcd, ['dac']);
  await tap(page, await pointAt(page, 0.03, 0));
  await expect(nameAt(page, 0)).toHaveAccessibleName('dac [16]: 180');
  await longPress(page, await centreOf(nameAt(page, 0)));
  await menuItem(page, 'Analog').tap();

  await page.getByRole('radio', { name: 'Float' }).tap();
  await expect(page.getByRole('alert')).toHaveText('A float needs 32 or 64 bits, and dac has 16.');
  await expect(button(page, 'Show Curve')).toBeDisabled();
  await page.getByRole('radio', { name: 'Fixed point' }).tap();
  await page.getByRole('textbox', { name: 'Fractional bits' }).fill('8');
  await button(page, 'Show Curve').tap();
  await expect(nameAt(page, 0)).toHaveAccessibleName('dac [16]: 1.5');
  await expect(shownRows(page)).toContainText('-1.5');
  await expect(readout(page)).not.toContainText('Δ');
});

test('a held name is dragged to another place, and at the edge the rows scroll to it', async ({ page }) => {
  await page.setViewportSize(tablet);
  await showMany(page, 30);
  const [first, third] = [await centreOf(nameAt(page, 0)), await centreOf(nameAt(page, 2))];
  await touch(page, [[first, { ...third, y: third.y + 12 }]], { holdMs: 900 });
  await expect(shownRows(page)).toContainText([/^s1$/, /^s2$/, /^s0$/, /^s3$/]);

  const { y, height } = await waveform(page).boundingBox();
  await touch(page, [[first, { ...first, y: y + height - 2 }]], {
    holdMs: 900,
    beforeLift: () => expect(button(page, 's29')).toBeInViewport({ ratio: 1 }),
  });
  await expect(shownRows(page).last()).toHaveText('s1');
  await expect(page.getByRole('menu')).toBeHidden();
});

test('a mouse selects with Shift and Ctrl, groups by right click and drags into the group', async ({ page }) => {
  await page.setViewportSize(tablet);
  await showMany(page, 5);
  await nameAt(page, 1).click();
  await nameAt(page, 3).click({ modifiers: ['Shift'] });
  await nameAt(page, 2).click({ modifiers: ['ControlOrMeta'] });
  await nameAt(page, 1).click({ button: 'right' });
  await menuItem(page, /^Group/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Odd');
  await page.keyboard.press('Enter');
  await expect(shownRows(page)).toHaveText(['s0', 'Odd', 's1', 's3', 's2', 's4']);

  await button(page, 's4').dragTo(button(page, 's1'), { targetPosition: { x: 40, y: 36 }, steps: 8 });
  await expect(shownRows(page)).toHaveText(['s0', 'Odd', 's1', 's4', 's3', 's2']);
  await button(page, 'Odd').click();
  await expect(shownRows(page)).toHaveText(['s0', 'Odd3 rows', 's2']);
});

test('the name column keeps the width that it is dragged to', async ({ page }) => {
  await showSignals(page, scopedVcd, ['clk']);
  const grip = page.getByRole('slider', { name: 'Width of the name column' });
  const from = await centreOf(grip);
  await drag(page, from, { ...from, x: from.x + 70 });
  await expect.poll(async () => (await waveform(page).boundingBox()).x).toBeGreaterThan(170);
  const { x } = await waveform(page).boundingBox();

  await page.reload();
  await page
    .getByRole('button', { name: /^trace\.vcd/ })
    .first()
    .tap();
  expect((await waveform(page).boundingBox()).x).toBe(x);
});
