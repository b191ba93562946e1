import { range } from 'es-toolkit';
import { once } from 'node:events';
import { expect, test, vi } from 'vitest';

import { protocols } from '../../src/domain/decoders';
import { deleteAllData } from '../../src/state/deleteAllData';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { setUsageStats } from '../../src/state/usage/consent';
import { count } from '../../src/state/usage/count';
import { sendCounts } from '../../src/state/usage/send';
import { startTestApp } from '../support/app';
import { counterVcd } from '../support/counter';
import { countingApp, passHours } from './counting';

const spi = { event: 'decoder_added', protocol: 'spi' };
const sequences = (batch) => batch.map(({ sequence }) => sequence);

test('sends at most once a day, across restarts and a new opt-in', async () => {
  const { app, services, endpoint, waiting } = await countingApp();
  await Promise.all([count(app, spi), sendCounts(app), sendCounts(app)]);
  const { installId } = app.settings.getState();
  expect(endpoint.batches).toEqual([[{ installId, ...spi, appVersion: '1.1', sequence: 0 }]]);

  await setUsageStats(app, false);
  await setUsageStats(app, true);
  passHours(23.9);
  await count(app, spi);
  await count((await startTestApp(services)).app, spi);
  expect(endpoint.batches).toHaveLength(1);

  passHours(0.2);
  await startTestApp(services);
  await expect.poll(waiting, { timeout: 20_000 }).toEqual([]);
  expect(endpoint.batches.map(sequences)).toEqual([[0], [0, 1]]);
  expect(endpoint.batches[1][0].installId).not.toBe(installId);
});

test.each([
  ['a 400', (response) => response.writeHead(400).end()],
  ['a 503', (response) => response.writeHead(503).end()],
  ['a lost connection', (response) => response.destroy()],
  ['a timeout', () => vi.advanceTimersByTime(15_000)],
])('after %s the batch waits for the next day', async (_, fail) => {
  const { app, endpoint, waiting } = await countingApp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const succeed = endpoint.answer;
  endpoint.answer = fail;
  await count(app, spi);
  vi.useRealTimers();
  endpoint.answer = succeed;
  await count(app, spi);
  passHours(25);
  await sendCounts(app);
  expect(endpoint.batches.map(sequences)).toEqual([[0], [0, 1]]);
  expect(await waiting()).toEqual([]);
});

test('keeps the newest 500 counts', async () => {
  const { app, waiting } = await countingApp();
  for (let made = 0; made < 510; made++) await count(app, spi);
  expect(sequences(await waiting())).toEqual(range(10, 510));
});

test('keeps what is counted during a send', async () => {
  const { app, waiting, holdNextRequest } = await countingApp();
  const sending = count(app, spi);
  const response = await holdNextRequest();
  await count(app, spi);
  response.end();
  await sending;
  expect(sequences(await waiting())).toEqual([1]);
});

test.each([
  ['switching off', (app) => setUsageStats(app, false)],
  ['deleting all data', deleteAllData],
])('%s ends a send in flight, and nothing of it returns', async (_, withdraw) => {
  const { app, answers, endpoint, holdNextRequest } = await countingApp();
  answers.confirm = () => true;
  // So that the timeout cannot be what ends the request.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const sending = count(app, spi);
  await Promise.all([once(await holdNextRequest(), 'close'), withdraw(app), sending]);
  passHours(25);
  await count(app, spi);
  expect(endpoint.batches).toHaveLength(1);
  expect(await app.storage.usageQueue.all()).toEqual([]);
  expect(await app.storage.settings.all({ id: 'installId' })).toEqual([]);
});

test('a clock set back brings no second send, and no long silence', async () => {
  const { app, endpoint } = await countingApp();
  await count(app, spi);
  passHours(-24 * 365);
  await count(app, spi);
  expect(endpoint.batches).toHaveLength(1);
  passHours(24);
  await sendCounts(app);
  expect(endpoint.batches).toHaveLength(2);
});

test.each([
  ['before the user answers', { allowed: false }],
  ['without an endpoint', { usage: undefined }],
])('counts nothing %s', async (_, options) => {
  const { app, endpoint, waiting } = await countingApp(options);
  await count(app, spi);
  expect([endpoint.batches, await waiting()]).toEqual([[], []]);
});

test('counts every protocol, and no text from outside the list', async () => {
  const { app, waiting } = await countingApp();
  await count(app, spi);
  const known = protocols.map(({ protocol }) => protocol);
  for (const protocol of [...known, 'secret']) await count(app, { event: 'decoder_added', protocol });
  await count(app, { ...spi, fileName: 'secret.vcd' });
  expect((await waiting()).map(({ protocol }) => protocol)).toEqual(known);
});

test('counts the opening of a trace and of the sample', async () => {
  const { app, receive, waiting } = await countingApp();
  await count(app, spi);
  await receive({ 'run.vcd': counterVcd() });
  await receiveSample(app);
  expect(await waiting()).toMatchObject([{ event: 'trace_opened', format: 'vcd' }, { event: 'sample_opened' }]);
});
