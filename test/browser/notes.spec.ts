import { runVcd } from '../notes/fixture';
import { addSignals, button, expect, file, menuItem, shareIn, test } from './support/app';
import { pointAt, showSignals, visibleRange, waveform } from './support/canvas';
import { centreOf, drag, longPress, pinch, tap } from './support/touch';

const noteField = (page) => page.getByRole('textbox', { name: 'Text' });
const bubble = (page, name) => page.getByRole('note', { name, exact: true });

async function startNote(page, place, row, text) {
  await waveform(page).hover();
  await tap(page, await pointAt(page, place, row));
  await expect(page.getByText(`A ${place * 100} ns`)).toBeVisible();
  await button(page, 'Add Note').tap();
  await noteField(page).fill(text);
}

async function addNote(page, place, row, text) {
  await startNote(page, place, row, text);
  await button(page, 'Save').tap();
  await expect(bubble(page, text)).toBeVisible();
  await waveform(page).hover();
}

test.beforeEach(({ page }) => showSignals(page, runVcd(), ['valid', 'data']));

test('acceptance 9: a note whose value a re-run changes shows the stale badge', async ({ page }) => {
  await addNote(page, 0.4, 1, 'wrong data');
  await addNote(page, 0.8, 0, 'idle');
  await shareIn(page, file('trace.vcd', runVcd({ data: '11111111' })));
  await expect(page.getByText('1 of 2 notes changed')).toBeVisible();
  await expect(bubble(page, 'Changed: wrong data').locator('svg')).toBeVisible();
  await expect(bubble(page, 'idle')).toBeVisible();

  await button(page, 'Review').tap();
  await expect(page.getByText('Was 2a, now ff')).toBeVisible();
  await button(page, 'Accept').tap();
  await button(page, 'Close').tap();
  await expect(bubble(page, 'wrong data')).toBeVisible();

  await button(page.getByRole('status').filter({ hasText: 'Re-run of' }), 'Undo').tap();
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
});

test('a note stays at its time through a pinch and a drag, and a tap edits it', async ({ page }) => {
  await addNote(page, 0.4, 0, '応答なし');
  const note = bubble(page, '応答なし');
  const offsetFrom = async (place) => (await note.boundingBox()).x - (await pointAt(page, place, 0)).x;
  const offset = await offsetFrom(0.4);
  await pinch(page, await pointAt(page, 0.5, 0), 50, 100);
  await expect.poll(() => visibleRange(page)).toEqual({ start: 25, end: 75 });
  await expect.poll(() => offsetFrom(0.3)).toBeCloseTo(offset, -0.5);
  await drag(page, await pointAt(page, 0.35, 1), await pointAt(page, 0.65, 1));
  await expect.poll(() => offsetFrom(0.6)).toBeCloseTo(offset, -0.5);

  await tap(page, await centreOf(note));
  await expect(noteField(page)).toHaveValue('応答なし');
  await button(page, 'Remove').tap();
  await expect(note).toBeHidden();
  await button(page.getByRole('status'), 'Undo').tap();
  await expect(note).toBeVisible();
  await expect(page.getByText('A 40 ns')).toBeVisible();
});

test('a note from the row menu scrolls with its row', async ({ page }) => {
  await addSignals(page, 'top.e', 'top.f', 'top.g', 'top.h');
  await page.setViewportSize({ width: 390, height: 460 });
  await waveform(page).hover();
  await longPress(page, await centreOf(button(page, 'data [8]')));
  await menuItem(page, 'Add Note').tap();
  await button(page, 'Save').tap();
  await waveform(page).hover();
  const noteY = async () => (await bubble(page, '50 ns').boundingBox()).y;
  const [before, row] = [await noteY(), await pointAt(page, 0.1, 1)];
  await drag(page, row, { ...row, y: row.y - 40 });
  await expect.poll(noteY).toBe(before - 40);
  expect((await pointAt(page, 0.1, 1)).y).toBe(row.y - 40);
});

test('the editor loses no text without a question, and holds it to 500 characters', async ({ page }) => {
  await startNote(page, 0.4, 0, '🐛'.repeat(501));
  await expect(button(page, 'Save')).toBeDisabled();
  await noteField(page).fill('🐛'.repeat(500));
  await page.getByRole('radio', { name: 'Band' }).tap();
  await expect(page.getByText('40 ns – 60 ns')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();

  await page.keyboard.press('Escape');
  await button(page, 'Cancel').tap();
  await expect(page.getByText('500 / 500')).toBeVisible();
  await button(page, 'Close').tap();
  await button(page, 'Discard').tap();
  await expect(noteField(page)).toBeHidden();
  await expect(waveform(page)).toBeVisible();
  await expect(page.getByRole('note')).toHaveCount(0);
});
