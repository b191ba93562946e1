import type { App } from '../app';
import { askName } from '../askName';
import { changeLibrary, confirmDeletion } from './changes';
import { folderOf, type TraceEntry } from './entries';

export async function renameTrace(app: App, entry: TraceEntry): Promise<void> {
  const fileName = await askName(app, app.t('library.rename'), entry.fileName);
  if (!fileName) return;
  await changeLibrary(app, entry.id, async ({ traces }) => {
    for (const trace of await traces.all({ id: entry.id })) await traces.put({ ...trace, fileName });
  });
}

/** Its sessions, notes and files go with it. */
export async function deleteTrace(app: App, { id, fileName }: TraceEntry): Promise<void> {
  const { t, storage, services } = app;
  const sessions = t('library.sessionCount', { count: (await storage.sessionEntries.all({ traceId: id })).length });
  const notes = t('library.noteCount', { count: (await storage.annotations.all({ traceId: id })).length });
  if (await confirmDeletion(app, fileName, t('library.deletesTrace', { sessions, notes }))) {
    await changeLibrary(app, id, async ({ traces, traceFiles }) => {
      // The files go first, since on a full disk even deleting a record needs room.
      for (const file of await traceFiles.all({ id })) await services.sandbox.remove(folderOf(file));
      await traces.remove(id);
    });
  }
}
