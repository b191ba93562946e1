import { test as freshInstall } from '@playwright/test';

import { accessibilityProblems, keysOfTable } from './support/accessibility';
import { button, expect, launchToPrompt, test } from './support/app';
import { shownRows } from './support/canvas';
import { phone, phoneSideways, tablet } from './support/sizes';
import { closeSheets, panelVisits, runCommand, sheetVisits } from './support/tour';

// Waiting for each sheet to slide in would only take time.
freshInstall.use({ contextOptions: { reducedMotion: 'reduce' } });

const scan = async (page, place) => expect.soft(await accessibilityProblems(page), place).toEqual([]);

async function openSample(page) {
  await button(page, 'Open Sample Waveform').tap();
  await expect(shownRows(page).getByText('W 48')).toBeVisible();
}

async function scanEach(page, visits) {
  await openSample(page);
  for (const [name, visit] of Object.entries(visits)) {
    await test.step(name, () => visit(page, () => scan(page, name)));
    await closeSheets(page);
  }
}

freshInstall('no sheet or panel is left out of the scans', () => {
  const scannedBelow = ['usagePrompt', 'panels'];
  expect([...Object.keys(sheetVisits), ...scannedBelow].sort()).toEqual(
    keysOfTable('src/ui/sheets/index.ts', 'sheets').sort(),
  );
  expect(Object.keys(panelVisits).sort()).toEqual(keysOfTable('src/ui/viewer/panels.ts', 'panels').sort());
});

freshInstall('the first-launch prompt and every screen are accessible', async ({ page }) => {
  await launchToPrompt(page);
  await scan(page, 'usagePrompt');
  await closeSheets(page);
  await scan(page, 'Welcome');
  await openSample(page);
  await scan(page, 'Viewer');
  await page.setViewportSize(phoneSideways);
  await expect(page.getByRole('img', { name: 'Overview' })).toBeHidden();
  await scan(page, 'Viewer, sideways');
  await page.setViewportSize(phone);
  await runCommand(page, 'Select All Rows');
  await scan(page, 'Viewer, with rows selected');
  await runCommand(page, 'Clear Canvas');
  await expect(page.getByText('Cleared the canvas')).toBeVisible();
  await scan(page, 'Viewer, with a toast');
  await button(page, 'New Tab').tap();
  await scan(page, 'Viewer, empty');
  await button(page, 'Back to Library').tap();
  await expect(page.getByRole('heading', { name: 'Sessions' })).toBeVisible();
  await scan(page, 'Library');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('switch')).toBeVisible();
  await scan(page, 'Settings');
});

test('every sheet is accessible', ({ page }) => scanEach(page, sheetVisits));

test('every panel is accessible in a phone’s sheet', ({ page }) => scanEach(page, panelVisits));

test('every panel is accessible in a tablet’s pane', async ({ page }) => {
  await page.setViewportSize(tablet);
  await scanEach(page, panelVisits);
});
