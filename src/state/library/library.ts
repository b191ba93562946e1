import { orderBy } from 'es-toolkit';

import type { App } from '../app';
import { folderOf, type SessionEntry, type TraceEntry } from './entries';

/** Both lists start with the last opened. */
export interface Library {
  traces: TraceEntry[];
  sessions: SessionEntry[];
}

export async function refreshLibrary({ storage, library }: App): Promise<void> {
  library.setState({
    traces: orderBy(await storage.traces.all(), ['openedAt'], ['desc']),
    sessions: orderBy(await storage.sessionEntries.all(), ['updatedAt'], ['desc']),
  });
}

/** Removes every folder that no library entry owns, which is all that a failed, cancelled or killed import leaves. */
export async function removeStrayFiles({ storage, services: { sandbox } }: App): Promise<void> {
  const owned = new Set((await storage.traceFiles.all()).map(folderOf));
  for (const name of await sandbox.list()) if (!owned.has(name)) await sandbox.remove(name);
}
