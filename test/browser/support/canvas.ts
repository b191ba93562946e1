import type { Page } from '@playwright/test';

import { addSignals, expect, file, openTrace } from './app';

export const waveform = (page: Page) => page.getByRole('slider', { name: 'Waveform' });

export const shownRows = (page: Page) => page.getByRole('list', { name: 'Shown signals' }).getByRole('listitem');

export const readout = (page: Page) => page.getByRole('button', { name: 'Change unit' });

/** Opens a VCD and shows signals of its scope `top`. */
export async function showSignals(page: Page, vcd: string, names: string[]) {
  await openTrace(page, file('trace.vcd', vcd));
  await addSignals(page, ...names.map((name) => `top.${name}`));
  await expect(shownRows(page)).toHaveCount(names.length);
  // The tree's sheet takes the touches until it has faded.
  await waveform(page).hover();
}

/** The ends of the view, in the unit that the canvas states them in. */
export async function visibleRange(page: Page) {
  const [start, end] = (await waveform(page).getAttribute('aria-valuetext'))!.split(' to ').map(parseFloat);
  return { start, end };
}

/** A point in page pixels: `place` is a part of the waves' width, and `row` an index or `ruler`. */
export async function pointAt(page: Page, place: number, row: number | 'ruler') {
  const { x, y, width } = (await waveform(page).boundingBox())!;
  const line = row === 'ruler' ? { y, height: 28 } : (await shownRows(page).nth(row).boundingBox())!;
  return { x: x + place * width, y: line.y + line.height / 2 };
}
