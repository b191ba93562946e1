import type { App } from '../app';
import type { Tables } from '../storage/storage';
import { saveNow } from '../workspace/autosave';
import { closeWorkspace } from '../workspace/open';
import { refreshLibrary } from './library';

/** Changes what is stored about a trace. An open trace closes first, so that it shows nothing that is gone. */
export function changeLibrary(app: App, traceId: string, change: (tables: Tables) => Promise<void>): Promise<void> {
  return app.inTurn(async () => {
    if (app.workspace.getState()?.entry.id === traceId) {
      await closeWorkspace(app);
      app.screens.showLibrary();
    }
    await app.storage.transaction(change);
    // A deletion can have made the room that a save lacked.
    await saveNow(app);
    await refreshLibrary(app);
  });
}

export function confirmDeletion({ t, screens }: App, name: string, message: string): Promise<true | undefined> {
  const title = t('library.deleteNamed', { name });
  return screens.show('confirm', { title, message, action: t('library.delete'), destructive: true });
}
