import { throttle } from 'es-toolkit';
import pLimit from 'p-limit';

import type { App } from '../app';
import { describeError } from '../errors';
import type { Tables } from '../storage/storage';
import { perWorkspace } from './perWorkspace';
import type { Workspace, WorkspaceState } from './workspace';

const intervalMs = 400;

async function write({ sessions, annotations }: Tables, state: WorkspaceState, saved: WorkspaceState): Promise<void> {
  await sessions.put({ ...state.session, updatedAt: Date.now() });
  for (const id of Object.keys(saved.notes)) if (!state.notes[id]) await annotations.remove(id);
  for (const note of Object.values(state.notes)) if (note !== saved.notes[note.id]) await annotations.put(note);
}

const saverOf = perWorkspace(({ storage, notice, t }, { store }) => {
  let saved = store.getState();

  async function saveChanges(): Promise<void> {
    const state = store.getState();
    if (state.session === saved.session && state.notes === saved.notes) return;
    try {
      await storage.transaction((tables) => write(tables, state, saved));
      saved = state;
    } catch (error) {
      const message = t('viewer.notSaved', { reason: describeError(t, error) });
      notice.setState({ message, action: { title: t('common.retry'), run: save } }, true);
    }
  }

  // Each save writes what differs from the one before it, so it has to wait for that one.
  const inTurn = pLimit(1);
  const save = (): Promise<void> => inTurn(saveChanges);
  return save;
});

/** For whatever is about to read the open trace's session or notes from storage. */
export async function saveNow(app: App): Promise<void> {
  const workspace = app.workspace.getState();
  if (workspace) await saverOf(app, workspace)();
}

/** Saves the session and the notes together as they change, and once more on closing. */
export function saveContinuously(app: App, workspace: Workspace): void {
  const { store, onClose } = workspace;
  const save = saverOf(app, workspace);
  const saveSoon = throttle(save, intervalMs);
  const unsubscribe = store.subscribe(saveSoon);
  onClose(() => {
    unsubscribe();
    saveSoon.cancel();
    return save();
  });
}
