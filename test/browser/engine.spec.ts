// The engine in its Worker, through the services that the development entry point exposes.
import { expect, type Page, test } from '@playwright/test';

import type { IncomingFile, Services } from '../../src/services';
import type { Trace } from '../../src/trace/engine';
import { tickingVcd } from '../support/vcd';

declare const services: Services;
declare const picked: IncomingFile;
declare const trace: Trace;

async function pick(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  const picking = page.evaluate(async () => void Object.assign(window, { picked: (await services.pickFiles())[0] }));
  await (await chooser).setFiles({ name: 'run.vcd', mimeType: 'text/plain', buffer: Buffer.from(content) });
  await picking;
}

const removeFolder = (page: Page) => page.evaluate(() => services.sandbox.remove('a').then(services.sandbox.list));

async function load(page: Page) {
  await page.goto('/');
  await page.getByText('Open File…').waitFor();
}

test('a picked file opens twice at once, and can be deleted once both are closed', async ({ page }) => {
  await load(page);
  await pick(page, tickingVcd(100));
  const times = await page.evaluate(async () => {
    await picked.copyTo('a/trace');
    const [first, second] = await Promise.all([
      services.engine.openTrace('a/trace'),
      services.engine.openTrace('a/trace'),
    ]);
    await first.close();
    const changes = await second.getChanges(0, 97n, 200n, 10);
    await second.close();
    return [...changes.times];
  });
  expect(times).toEqual([97n, 98n, 99n]);
  expect(await removeFolder(page)).toEqual([]);
});

test('a refused file can be read back and deleted', async ({ page }) => {
  await load(page);
  const outcome = await page.evaluate(async () => {
    await services.sandbox.write('a/trace', new TextEncoder().encode('Dear colleague'));
    const fault = await services.engine.openTrace('a/trace').catch((error) => error.fault);
    return { fault, text: new TextDecoder().decode(await services.sandbox.read('a/trace')) };
  });
  expect(outcome).toEqual({ fault: { code: 'unknownFormat' }, text: 'Dear colleague' });
  expect(await removeFolder(page)).toEqual([]);
});

test('a full quota is reported as a full disk', async ({ page, baseURL }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: new URL(baseURL!).origin, quotaSize: 2_000_000 });
  await load(page);
  await pick(page, tickingVcd(300_000));
  expect(await page.evaluate(() => picked.copyTo('a/trace').catch((error) => error.fault))).toEqual({
    code: 'diskFull',
  });
  expect(await removeFolder(page)).toEqual([]);
});

test('when the Worker ends, the call in flight is answered by the next one', async ({ page }) => {
  await load(page);
  await pick(page, tickingVcd(100));
  const inverted = await page.evaluate(async () => {
    await picked.copyTo('a/trace');
    Object.assign(window, { trace: await services.engine.openTrace('a/trace') });
    return trace.deriveSignal([{ signal: 0, offset: 0, width: 1, inverted: true }]);
  });
  // The next Worker to be asked something ends instead of answering.
  for (const worker of page.workers()) await worker.evaluate(() => void (self.postMessage = () => self.close()));
  const valueAt3 = () =>
    page.evaluate((signal) => trace.valuesAt([signal], 3n).catch((error) => error.fault), inverted);
  expect(await valueAt3()).toEqual(['0']);
  await page.evaluate(() => trace.close());
  expect(await removeFolder(page)).toEqual([]);
});
