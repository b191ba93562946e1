import { test } from '@playwright/test';

import { startCollector } from '../support/collector';
import { counterVcd } from '../support/counter';
import { button, expect, file, launchToPrompt, openTrace, query, sandboxFolders, shareIn } from './support/app';

const secretTrace = file('secret_chip.vcd', counterVcd());

const showTab = (page, name) => page.getByRole('tab', { name }).tap();
const storedIds = (page) => query(page, "SELECT value FROM settings WHERE id = 'installId'");
const passDays = (page, days) => page.clock.setSystemTime(Date.now() + days * 86_400_000);

async function optIn(page) {
  const prompt = await launchToPrompt(page);
  await expect(prompt.getByRole('switch')).toBeChecked();
  expect(await storedIds(page)).toEqual([]);
  await button(prompt, 'Continue').tap();
  await expect.poll(() => storedIds(page)).toHaveLength(1);
}

/** Whether any file of the site, the database and its journal among them, holds this text. */
const isOnDisk = (page, text) =>
  page.evaluate(async (text) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(text);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test('acceptance 12: with usage statistics off, the ID is gone and no request is made', async ({ page, baseURL }) => {
  const requests = [];
  page.context().on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    const loadsTheApp = request.method() === 'GET' && origin === new URL(baseURL).origin && !pathname.includes('usage');
    if (!loadsTheApp) requests.push(`${request.method()} ${pathname}`);
  });
  await optIn(page);
  await openTrace(page, secretTrace);
  await expect.poll(() => requests).toEqual(['POST /STAND_IN-usage']);

  await button(page, 'Back to Library').tap();
  await showTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send usage statistics' }).tap();
  await expect.poll(() => storedIds(page)).toEqual([]);

  await passDays(page, 2);
  await page.reload();
  await openTrace(page, secretTrace);
  await button(page, 'Back to Library').tap();
  await showTab(page, 'Settings');
  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await query(page, 'SELECT * FROM usageQueue')).toEqual([]);
  expect(requests).toEqual(['POST /STAND_IN-usage']);
});

test('with usage statistics on, a batch reaches PostgreSQL and holds no file or signal name', async ({ page }) => {
  test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set');
  const collector = await startCollector();
  try {
    await page.addInitScript((endpoint) => localStorage.setItem('STAND_IN-usage', endpoint), collector.endpoint);
    await optIn(page);
    const [response] = await Promise.all([page.waitForResponse(collector.endpoint), openTrace(page, secretTrace)]);
    const installId = JSON.parse((await storedIds(page))[0].value);
    expect(response.request().postDataJSON()).toEqual([
      { installId, event: 'trace_opened', format: 'vcd', appVersion: expect.stringMatching(/^[\d.]+$/), sequence: 0 },
    ]);
    expect(await collector.query('SELECT event, detail, events::int FROM daily_totals')).toEqual([
      { event: 'trace_opened', detail: 'vcd', events: 1 },
    ]);
  } finally {
    await collector.stop();
  }
});

test('a file shared in at first launch opens, and the prompt follows it', async ({ page }) => {
  const prompt = await launchToPrompt(page);
  await shareIn(page, secretTrace);
  await expect(prompt).toBeHidden();
  await button(page, 'Back to Library').tap();
  await prompt.getByRole('switch').tap();
  await button(prompt, 'Continue').tap();
  await expect
    .poll(() => query(page, "SELECT value FROM settings WHERE id = 'usageStats'"))
    .toEqual([{ value: 'false' }]);
});

test('Delete all data leaves no byte behind, and the app starts afresh', async ({ page }) => {
  await optIn(page);
  const secrets = ['secret_chip', '$enddefinitions', JSON.parse((await storedIds(page))[0].value)];
  const onDisk = () => Promise.all(secrets.map((secret) => isOnDisk(page, secret)));
  await openTrace(page, secretTrace);
  await button(page, 'Back to Library').tap();
  await showTab(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).tap();
  await page.getByText('日本語').tap();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  // Reading fails while the app writes, hence the retries.
  await expect(async () => expect(await onDisk()).toEqual([true, true, true])).toPass({ timeout: 20_000 });

  await button(page, 'すべてのデータを削除').tap();
  await button(page, 'すべて削除').tap();
  await expect(button(page, 'Continue')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await expect(async () => expect(await onDisk()).toEqual([false, false, false])).toPass({ timeout: 20_000 });
  expect(await sandboxFolders(page)).toEqual([]);
  await button(page, 'Continue').tap();
  await openTrace(page, secretTrace);
});
