import { test as base, expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { Services } from '../../../src/services';

declare global {
  /** Only the development entry point sets it. */
  var services: Services;
}

type Files = Parameters<FileChooser['setFiles']>[0];

/** Starts each test on a fresh install, and fails it on any uncaught error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await launch(page);
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Starts a fresh install, in any language, and gives its first-launch prompt. */
export async function launchToPrompt(page: Page) {
  await page.goto('./');
  const prompt = page.getByRole('dialog').filter({ has: page.getByRole('switch') });
  await expect(prompt).toBeVisible({ timeout: 100_000 });
  return prompt;
}

/** Starts a fresh install and closes the prompt, which leaves usage statistics off. */
export async function launch(page: Page) {
  const prompt = await launchToPrompt(page);
  await prompt.getByRole('button').first().click();
  await expect(prompt).toBeHidden();
  await expect.poll(() => query(page, "SELECT id FROM settings WHERE id = 'promptShown'")).toHaveLength(1);
}

export const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });

export const menuItem = (page: Page, name: string) => page.getByRole('menuitem', { name });

/** A file for the picker, made from text or bytes. */
export const file = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Taps a control and answers the picker that it opens, with paths or with what `file` makes. */
export async function pick(control: Locator, files: Files) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.tap();
  await (await chooser).setFiles(files);
}

export async function openTrace(page: Page, files: Files) {
  await pick(button(page, 'Open File…'), files);
  await expect(button(page, 'Back to Library')).toBeVisible({ timeout: 60_000 });
}

/** Sends files in as another app would. */
export const shareIn = (page: Page, files: Files) => page.locator('#STAND_IN-share-sheet').setInputFiles(files);

/** What a search result is called: its name, then its scope between direction marks. */
export function signalName(path: string) {
  const names = path.split('.');
  return new RegExp(`^${escapeRegExp(`${names.at(-1)} \u200e${names.slice(0, -1).join('.')}\u200e`)}`);
}

/** Adds signals by their dotted paths, through the tree's search, at any window size. */
export async function addSignals(page: Page, ...paths: string[]) {
  const search = page.getByRole('textbox', { name: 'Search, or use *' });
  const inSheet = !(await search.isVisible());
  if (inSheet) await button(page, 'Signal Tree').first().tap();
  for (const path of paths) {
    await search.fill(path);
    await page.getByRole('checkbox', { name: signalName(path) }).tap();
  }
  await search.fill('');
  if (inSheet) await button(page, 'Close').tap();
}

export const sandboxFolders = (page: Page) => page.evaluate(() => globalThis.services.sandbox.list());

export const query = (page: Page, ...statement: Parameters<Services['sql']>) =>
  page.evaluate((args) => globalThis.services.sql(...args), statement);
