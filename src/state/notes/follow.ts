import { keyBy } from 'es-toolkit';
import pLimit from 'p-limit';

import { spotKey, type Observation } from '../../domain/notes/staleness';
import type { App } from '../app';
import { attempt } from '../errors';
import type { Workspace } from '../workspace/workspace';
import { observe } from './observe';

async function observeNewSpots({ store, trace }: Workspace): Promise<void> {
  const { notes, observations: known } = store.getState();
  const observations = new Map<string, Observation>(known);
  // One at a time, which leaves the engine free for the picture.
  for (const note of Object.values(notes)) {
    if (!observations.has(spotKey(note))) observations.set(spotKey(note), await observe(trace, note));
  }
  if (observations.size > known.size) store.setState({ observations });
}

/** Loads the trace's notes. From then on it checks them against the trace, and nobody waits for that. */
export async function followNotes(app: App, workspace: Workspace): Promise<void> {
  const { store, entry, onClose } = workspace;
  const stored = await app.storage.annotations.all({ traceId: entry.id });
  store.setState({ notes: keyBy(stored, ({ id }) => id) });

  const inTurn = pLimit(1);
  const check = (): void => void attempt(app, () => inTurn(observeNewSpots, workspace));
  check();
  onClose(
    store.subscribe((now, before) => {
      if (now.notes !== before.notes) check();
      if (now.noteConflicts > before.noteConflicts) {
        void app.screens.show('alert', { title: app.t('notes.kept.title'), message: app.t('notes.kept.message') });
      }
    }),
  );
}
