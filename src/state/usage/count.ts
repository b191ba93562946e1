import { noop } from 'es-toolkit';

import { enqueue } from '../../domain/usage/batch';
import { usageEvent, type Countable } from '../../domain/usage/events';
import type { App } from '../app';
import { sendCounts } from './send';

/** Counts an event if the user allows it. It never fails, and no feature should wait for it. */
export async function count(app: App, event: Countable): Promise<void> {
  const { usage } = app.services;
  if (!usage || !app.settings.getState().usageStats) return;
  await app.storage
    .transaction(async ({ usageQueue }) => {
      const [queue] = await usageQueue.all();
      if (queue) await usageQueue.put(enqueue(queue, usageEvent.parse(event), usage.appVersion));
    })
    .then(() => sendCounts(app), noop);
}
