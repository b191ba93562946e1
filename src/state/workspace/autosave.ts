import { throttle } from 'es-toolkit';
import pLimit from 'p-limit';

import type { App } from '../app';
import { describeError, Refusal } from '../errors';
import { notify } from '../notices';
import type { Tables } from '../storage/storage';
import type { Workspace, WorkspaceState } from './workspace';

const intervalMs = 400;

/** A workspace's changes that are not stored yet. They outlive the workspace if its last save fails. */
export interface Unsaved {
  traceId: string;
  save(): Promise<void>;
}

/** A save that comes late must not undo what has been renamed or deleted in the library since. */
async function write(tables: Tables, { session, notes }: WorkspaceState, saved: WorkspaceState): Promise<void> {
  const { traceFiles, sessionEntries, sessions, annotations } = tables;
  for (const { name } of await sessionEntries.all({ id: session.id })) {
    await sessions.put({ ...session, name, updatedAt: Date.now() });
  }
  if (notes === saved.notes || (await traceFiles.all({ id: session.traceId })).length === 0) return;
  for (const id of Object.keys(saved.notes)) if (!notes[id]) await annotations.remove(id);
  for (const note of Object.values(notes)) if (note !== saved.notes[note.id]) await annotations.put(note);
}

/** Stores all that is unsaved. What fails is told in a notice, and kept for the next time. */
export async function saveNow(app: App): Promise<void> {
  const { unsaved, t } = app;
  const outcomes = await Promise.allSettled([...unsaved].map(({ save }) => save()));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (!failure) return;
  const action = { title: t('common.retry'), run: () => saveNow(app) };
  notify(app, describeError(t, failure.reason), action);
}

/** Rejects unless storage holds the trace's latest sessions and notes. */
export async function ensureSaved(app: App, traceId: string): Promise<void> {
  for (const unsaved of [...app.unsaved]) if (unsaved.traceId === traceId) await unsaved.save();
}

/** Saves the session and the notes together as they change, and once more on closing. */
export function saveContinuously(app: App, { entry, store, onClose }: Workspace): void {
  const { storage, services, t } = app;
  let saved = store.getState();
  const isSaved = ({ session, notes }: WorkspaceState): boolean => session === saved.session && notes === saved.notes;

  async function saveChanges(): Promise<void> {
    const state = store.getState();
    try {
      if (!isSaved(state)) await storage.transaction((tables) => write(tables, state, saved));
    } catch (error) {
      throw new Refusal(t('viewer.notSaved', { reason: describeError(t, error) }));
    }
    // Looking about in the sample leaves nothing to lose.
    if (!entry.isSample || state.notes !== saved.notes) services.keepStorage?.();
    saved = state;
    if (isSaved(store.getState())) app.unsaved.delete(unsaved);
  }

  // Each save writes what differs from the one before it, so it has to wait for that one.
  const inTurn = pLimit(1);
  const unsaved: Unsaved = { traceId: entry.id, save: () => inTurn(saveChanges) };
  const saveSoon = throttle(() => saveNow(app), intervalMs);
  const unsubscribe = store.subscribe((state) => {
    if (isSaved(state)) return;
    app.unsaved.add(unsaved);
    saveSoon();
  });
  onClose(() => {
    unsubscribe();
    saveSoon.cancel();
    return saveNow(app);
  });
}
