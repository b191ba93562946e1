import { runVcd } from '../notes/fixture';
import { button, expect, test } from './support/app';

test('the built site works offline after its first load', async ({ page, context }) => {
  test.skip(Boolean(process.env.APP_URL), 'A development server has no offline.js.');
  // Only the shipped entry point registers it, which spares every other test the download.
  await page.evaluate(() => navigator.serviceWorker.register('offline.js'));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Open Sample Waveform').tap();
  await expect(page.getByRole('button', { name: /^UART: / })).toBeVisible();
});

test('a file that the installed app is launched with opens', async ({ page }) => {
  await page.addInitScript((vcd) => {
    const files = [{ getFile: async () => new File([vcd], 'launched.vcd') }];
    Object.defineProperty(window, 'launchQueue', {
      value: { setConsumer: (consume) => consume({ files: files.splice(0) }) },
    });
  }, runVcd());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'launched.vcd' })).toBeVisible();
});
