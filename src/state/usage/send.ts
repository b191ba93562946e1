import { noop } from 'es-toolkit';

import { withoutSent, type UsageQueue } from '../../domain/usage/batch';
import type { App } from '../app';
import type { Tables } from '../storage/storage';

const dayMs = 24 * 60 * 60 * 1000;
const timeoutMs = 15_000;

/** Kept beside the settings and not in the queue, so that switching off and on earns no second send. */
const lastSend = 'usageSentAt';

/** Sends the waiting counts if a send is due. It never fails: what was not delivered waits for another day. */
export async function sendCounts(app: App): Promise<void> {
  const { usage } = app.services;
  if (usage) await deliver(app, usage.endpoint).catch(noop);
}

async function deliver(app: App, endpoint: string): Promise<void> {
  const sent = await app.storage.transaction(claimTodaysSend);
  if (!sent || !(await post(app, endpoint, sent))) return;
  await app.storage.transaction(async ({ usageQueue }) => {
    const [queue] = await usageQueue.all({ id: sent.id });
    if (queue) await usageQueue.put(withoutSent(queue, sent));
  });
}

/** The send is recorded before it is made, so that one that fails or is killed is that day's too. */
async function claimTodaysSend({ settings, usageQueue }: Tables): Promise<UsageQueue | null> {
  const now = Date.now();
  const [last] = await settings.all({ id: lastSend });
  const elapsed = last ? now - Number(last.value) : Infinity;
  // After the clock is set back, the day starts again. Waiting for the old date could take years.
  if (elapsed < 0) await settings.put({ id: lastSend, value: now });
  if (elapsed < dayMs) return null;

  const [queue] = await usageQueue.all();
  if (!queue?.batch.length) return null;
  await settings.put({ id: lastSend, value: now });
  return queue;
}

/** Gives whether the collector took the batch. The request ends as soon as its ID is withdrawn. */
async function post({ settings }: App, endpoint: string, { id, batch }: UsageQueue): Promise<boolean> {
  if (settings.getState().installId !== id) return false;
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), timeoutMs);
  const unsubscribe = settings.subscribe(({ installId }) => installId !== id && request.abort());
  try {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(batch),
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      signal: request.signal,
    });
    return response.ok;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
