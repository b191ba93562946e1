import { noop } from 'es-toolkit';
import type { i18n, TFunction } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { refreshLibrary, removeStrayFiles, type Library } from './library/library';
import { notify, type Notice } from './notices';
import { firstPanes, type Panes } from './panes';
import type { Screens } from './screens';
import { loadSettings, type Settings } from './settings';
import { openStorage, type Storage } from './storage/storage';
import type { Task } from './tasks';
import { sendCounts } from './usage/send';
import type { Unsaved } from './workspace/autosave';
import type { Workspace } from './workspace/workspace';

/** Everything that is alive while the app runs. Features are plain functions that take it. */
export interface App {
  services: Services;
  screens: Screens;
  storage: Storage;
  t: TFunction;
  settings: StoreApi<Settings>;
  library: StoreApi<Library>;
  workspace: StoreApi<Workspace | null>;
  panes: StoreApi<Panes>;
  task: StoreApi<Task | null>;
  notice: StoreApi<Notice | null>;
  unsaved: Set<Unsaved>;
  /** The sheets that hold something typed. Each resolves as it closes. */
  drafts: Set<Promise<void>>;
  /** Imports, openings, closings and deletions take turns, so that none removes a file that another is using. */
  inTurn: LimitFunction;
}

export async function startApp(services: Services, screens: Screens, translator: i18n): Promise<App> {
  const notice = createStore<Notice | null>(() => null);
  const onUnreadable = (): void => notify({ notice }, translator.t('recovery.unreadable'));
  const storage = await openStorage(services.sql, onUnreadable);
  const settings = await loadSettings(storage);
  const app: App = {
    services,
    screens,
    storage,
    t: translator.t,
    settings: createStore(() => settings),
    library: createStore<Library>(() => ({ traces: [], sessions: [] })),
    workspace: createStore<Workspace | null>(() => null),
    panes: createStore(() => firstPanes),
    task: createStore<Task | null>(() => null),
    notice,
    unsaved: new Set(),
    drafts: new Set(),
    inTurn: pLimit(1),
  };

  async function applyLanguage({ language }: Settings): Promise<void> {
    await translator.changeLanguage(language ?? services.locale.language);
    services.declareLanguage?.(translator.resolvedLanguage ?? translator.language);
  }
  app.settings.subscribe((now, before) => now.language !== before.language && applyLanguage(now));
  await applyLanguage(settings);
  // After a reload, the last page's Worker can still hold a stray file. The next clearing takes it.
  await Promise.all([refreshLibrary(app), removeStrayFiles(app).catch(noop)]);
  void sendCounts(app);
  return app;
}
