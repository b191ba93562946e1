import { isNull } from 'es-toolkit';

import { emptyQueue, newInstallId } from '../../domain/usage/batch';
import { startsSwitchedOn } from '../../domain/usage/optIn';
import type { App } from '../app';
import { changeSettings } from '../settings';
import { until } from '../tasks';

/** Each opt-in starts afresh, under a new ID. Switching off leaves no ID and no count. */
export async function setUsageStats(app: App, usageStats: boolean): Promise<void> {
  const installId = usageStats ? newInstallId() : null;
  await changeSettings(app, { usageStats, installId, promptShown: true }, async ({ usageQueue }) => {
    await usageQueue.clear();
    if (installId) await usageQueue.put(emptyQueue(installId));
  });
}

/** The first-launch prompt. Dismissing it is a no. A file that pushes it aside goes first, and then it returns. */
export async function askAboutUsage(app: App): Promise<void> {
  while (isBusy(app)) await (app.task.getState() ? until(app.task, isNull, {}) : until(app.workspace, isNull, {}));
  if (app.settings.getState().promptShown) return;
  const answer = await app.screens.show('usagePrompt', { preset: startsSwitchedOn(app.services.locale) });
  if (answer === undefined && isBusy(app)) await askAboutUsage(app);
  else await setUsageStats(app, answer ?? false);
}

function isBusy({ workspace, task }: App): boolean {
  return workspace.getState() !== null || task.getState() !== null;
}
