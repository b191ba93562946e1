import type { i18n, TFunction } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services';
import { refreshLibrary, removeStrayFiles, type Library } from './library/library';
import { firstPanes, type Panes } from './panes';
import type { Screens } from './screens';
import { loadSettings, type Settings } from './settings';
import { openStorage, type Storage } from './storage/storage';
import type { Task } from './tasks';
import { sendCounts } from './usage/send';
import type { Workspace } from './workspace/workspace';

/** A short message that goes away by itself. */
export interface Notice {
  message: string;
  action?: { title: string; run(): unknown };
}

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
  /** Imports, openings and deletions take turns, so that none removes a file that another is using. */
  inTurn: LimitFunction;
}

export async function startApp(services: Services, screens: Screens, translator: i18n): Promise<App> {
  const storage = await openStorage(services.sql);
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
    notice: createStore<Notice | null>(() => null),
    inTurn: pLimit(1),
  };

  async function applyLanguage({ language }: Settings): Promise<void> {
    await translator.changeLanguage(language ?? services.locale.language);
    services.declareLanguage?.(translator.resolvedLanguage ?? translator.language);
  }
  app.settings.subscribe((now, before) => now.language !== before.language && applyLanguage(now));
  await Promise.all([applyLanguage(settings), refreshLibrary(app), removeStrayFiles(app)]);
  void sendCounts(app);
  return app;
}
