import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

import { setUsageStats } from '../../src/state/usage/consent';
import { startTestApp } from '../support/app';

export const passHours = (hours) => vi.setSystemTime(Date.now() + hours * 3_600_000);

/** An app whose counts go to a server on loopback. `endpoint.answer` is how that replies. */
export async function countingApp({ allowed = true, ...services } = {}) {
  const endpoint = { batches: [], answer: (response) => response.writeHead(204).end() };
  const server = createServer(async (request, response) => {
    endpoint.batches.push(await json(request));
    endpoint.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });

  const usage = { endpoint: `http://127.0.0.1:${server.address().port}`, appVersion: '1.1' };
  const started = await startTestApp({ usage, ...services });
  if (allowed) await setUsageStats(started.app, true);
  return {
    ...started,
    endpoint,
    waiting: async () => (await started.app.storage.usageQueue.all()).flatMap(({ batch }) => batch),
    /** Gives the response to the next request, still open. */
    holdNextRequest: () => new Promise((resolve) => (endpoint.answer = resolve)),
  };
}
