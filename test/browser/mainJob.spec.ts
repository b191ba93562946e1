import { mkdirSync, rmSync, statSync } from 'node:fs';

import { FstWriter } from '../support/writers/fst';
import { writeSoc } from '../support/writers/soc';
import { VcdWriter } from '../support/writers/vcd';
import { addSignals, button, expect, openTrace, pick, sandboxFolders, shareIn, test } from './support/app';
import { pointAt, readout, shownRows, visibleRange, waveform } from './support/canvas';
import { drag, longPress, pinch, tap } from './support/touch';

function largeTrace(name, Writer, cycles) {
  const path = test.info().outputPath('traces', name);
  writeSoc(new Writer(path), { cycles });
  return path;
}

test.beforeEach(() => mkdirSync(test.info().outputPath('traces')));
test.afterEach(() => rmSync(test.info().outputPath('traces'), { recursive: true }));

/** Progress can come and go between two polls, so the page itself looks out for it. */
const onProgress = (page, { cancel }) =>
  page.evaluate((cancel) => {
    new MutationObserver(() => {
      const bar = document.querySelector('[role=dialog] [role=progressbar]');
      if (bar) globalThis.progressSeen = bar.ariaLabel;
      if (cancel && bar?.ariaLabel.startsWith('Reading')) bar.parentElement.querySelector('button').click();
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  }, cancel);

const progressSeen = (page) => page.evaluate(() => globalThis.progressSeen);

test('the main job: open, add signals, pinch, pan and measure', async ({ page }) => {
  await openTrace(page, largeTrace('soc.vcd', VcdWriter, 20_000));
  await addSignals(page, 'soc.clk', 'soc.core0.pc');
  await waveform(page).hover();
  const whole = await visibleRange(page);

  await pinch(page, await pointAt(page, 0.5, 1), 40, 240);
  await expect.poll(async () => (await visibleRange(page)).start).toBeGreaterThan(whole.end / 5);
  const zoomed = await visibleRange(page);
  expect(zoomed.end).toBeLessThan(whole.end * 0.8);

  await drag(page, await pointAt(page, 0.8, 1), await pointAt(page, 0.3, 1));
  await expect.poll(async () => (await visibleRange(page)).start).toBeGreaterThan(zoomed.start);

  await tap(page, await pointAt(page, 0.2, 0));
  await longPress(page, await pointAt(page, 0.8, 0));
  await expect(readout(page)).toContainText(/Δ [\d.]+ µs/);
  await expect(readout(page)).toContainText(/[\d.]+ kHz/);
  await expect(shownRows(page).nth(1)).toContainText(/^pc \[32\][\da-f_]+$/);
});

test('acceptance 2: a 100 MB FST that is shared in opens behind a progress bar, and is in the library', async ({
  page,
}) => {
  const path = largeTrace('soc.fst', FstWriter, 600_000);
  expect(statSync(path).size).toBeGreaterThan(100_000_000);
  await onProgress(page, { cancel: false });
  await shareIn(page, path);
  await expect(page.getByRole('heading', { name: 'soc.fst' })).toBeVisible({ timeout: 60_000 });
  expect(await progressSeen(page)).toContain('soc.fst');

  await addSignals(page, 'soc.core0.pc');
  await waveform(page).hover();
  await tap(page, await pointAt(page, 0.5, 0));
  await expect(shownRows(page)).toContainText(/^pc \[32\][\da-f_]+$/);

  await button(page, 'Back to Library').tap();
  await expect(page.getByRole('button', { name: /^soc\.fst FST · 1\d\d MB/ }).first()).toBeVisible();
});

test('Cancel leaves no entry and no file', async ({ page }) => {
  await onProgress(page, { cancel: true });
  await pick(button(page, 'Open File…'), largeTrace('soc.vcd', VcdWriter, 60_000));
  await expect.poll(() => progressSeen(page)).toBe('Reading soc.vcd');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect.poll(() => sandboxFolders(page)).toEqual([]);
  await expect(page.getByRole('heading', { name: 'Waveform Viewer' })).toBeVisible();
});
