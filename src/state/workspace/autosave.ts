import { throttle } from 'es-toolkit';

import type { App } from '../app';
import { describeError } from '../errors';
import type { Workspace } from './workspace';

const intervalMs = 400;

/** Saves the session as it changes, and once more on closing. */
export function saveContinuously({ storage, notice, t }: App, { store, onClose }: Workspace): void {
  let saved = store.getState().session;

  async function save(): Promise<void> {
    const { session } = store.getState();
    if (session === saved) return;
    try {
      await storage.sessions.put({ ...session, updatedAt: Date.now() });
      saved = session;
    } catch (error) {
      const message = t('viewer.notSaved', { reason: describeError(t, error) });
      notice.setState({ message, action: { title: t('common.retry'), run: save } }, true);
    }
  }

  const saveSoon = throttle(save, intervalMs);
  const unsubscribe = store.subscribe(saveSoon);
  onClose(() => {
    unsubscribe();
    saveSoon.cancel();
    return save();
  });
}
