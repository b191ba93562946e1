import { newId } from '../../domain/fields';
import { nameForCopy } from '../../domain/session/names';
import type { App } from '../app';
import { askName } from '../askName';
import type { ViewerContext } from '../commands/command';
import { notify } from '../notices';
import { changeLibrary, confirmDeletion } from './changes';
import type { SessionEntry } from './entries';
import { refreshLibrary } from './library';

/** Work goes on in the open session, and the copy stays as it is now. */
export async function saveNamedCopy({ app, store, session: { name: original } }: ViewerContext): Promise<void> {
  const taken = app.library.getState().sessions.map((each) => each.name);
  const name = await askName(app, app.t('library.saveSession'), nameForCopy(original, taken));
  if (!name) return;
  await app.storage.transaction(async ({ sessions }) => {
    const { session } = store.getState();
    const now = Date.now();
    await sessions.put({ ...session, updatedAt: now });
    // A trace reopens in its latest session, which must not be the copy.
    await sessions.put({ ...session, id: newId(), name, updatedAt: now - 1 });
  });
  await refreshLibrary(app);
  notify(app, app.t('library.sessionSaved', { name }));
}

export async function renameSession(app: App, entry: SessionEntry): Promise<void> {
  const name = await askName(app, app.t('library.rename'), entry.name);
  if (!name) return;
  await changeLibrary(app, entry.traceId, async ({ sessions }) => {
    for (const session of await sessions.all({ id: entry.id })) await sessions.put({ ...session, name });
  });
}

export async function deleteSession(app: App, { id, traceId, name }: SessionEntry): Promise<void> {
  if (await confirmDeletion(app, name, app.t('library.deletesSession'))) {
    await changeLibrary(app, traceId, ({ sessions }) => sessions.remove(id));
  }
}
