import type { App } from './app';
import { refreshLibrary } from './library/library';
import { clearNotice } from './notices';
import { firstPanes } from './panes';
import { loadSettings } from './settings';
import { closeWorkspace } from './workspace/open';

/** Once the user has confirmed, leaves the app as it was installed. */
export async function deleteAllData(app: App): Promise<void> {
  const { t, screens, storage } = app;
  const { sandbox } = app.services;
  const confirmed = await screens.show('confirm', {
    title: t('settings.deleteAll.question'),
    message: t('settings.deleteAll.consequence'),
    action: t('settings.deleteAll.confirm'),
    destructive: true,
  });
  if (!confirmed) return;

  await app.inTurn(async () => {
    await closeWorkspace(app);
    // The files go first, since on a full disk even deleting records needs room.
    for (const name of await sandbox.list()) await sandbox.remove(name);
    await storage.clear();
    app.unsaved.clear();
    screens.showLibrary();
    app.settings.setState(await loadSettings(storage), true);
    app.panes.setState(firstPanes, true);
    clearNotice(app);
    await refreshLibrary(app);
    await app.services.clearCaches?.();
    await storage.compact();
  });
}
