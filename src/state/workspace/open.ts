import { maxBy, noop } from 'es-toolkit';

import { newSession, newTab, type Session } from '../../domain/session/model';
import type { Hierarchy } from '../../trace/engine';
import type { Path } from '../../trace/messages';
import type { App } from '../app';
import { Refusal } from '../errors';
import type { TraceEntry } from '../library/entries';
import { openEntry, type OpenedTrace } from '../library/importTrace';
import { refreshLibrary } from '../library/library';
import { followNotes } from '../notes/follow';
import { clearNotice } from '../notices';
import { runTask } from '../tasks';
import { count } from '../usage/count';
import { ensureSaved, saveContinuously } from './autosave';
import { followVariables } from './variables';
import { createWorkspace } from './workspace';

function isShown({ workspace }: App, traceId: string, sessionId?: string): boolean {
  const session = workspace.getState()?.store.getState().session;
  return session?.traceId === traceId && session.id === (sessionId ?? session.id);
}

/** Opens a library entry in the Viewer, as it is when its turn comes. */
export function openFromLibrary(app: App, { id }: TraceEntry, sessionId?: string): Promise<void> {
  return app.inTurn(async () => {
    if (isShown(app, id, sessionId)) return app.screens.showViewer();
    const entry = app.library.getState().traces.find((trace) => trace.id === id);
    if (!entry) return;
    await runTask(app, app.t('library.reading', { name: entry.fileName }), async (job) =>
      showTrace(app, await openEntry(app, entry, job), sessionId),
    );
  });
}

/** Shows a trace with the given stored session, else its latest, else a new one. */
export async function showTrace(app: App, { entry, trace }: OpenedTrace, sessionId?: string): Promise<void> {
  try {
    // Closing saves, and the session that it saves can be the one about to be read.
    await closeWorkspace(app);
    await ensureSaved(app, entry.id);
    const stored = await app.storage.sessions.all(sessionId ? { id: sessionId } : { traceId: entry.id });
    if (sessionId && stored.length === 0) throw new Refusal(app.t('recovery.unreadableSession'));
    const session = maxBy(stored, ({ updatedAt }) => updatedAt) ?? (await addFirstSession(app, { entry, trace }));
    // A trace opens on a full disk too.
    await markOpened(app, entry, session).catch(noop);

    const workspace = createWorkspace(entry, trace, session);
    await followVariables(app, workspace);
    await followNotes(app, workspace);
    saveContinuously(app, workspace);
    workspace.onClose(app.services.keepAwake());
    app.workspace.setState(workspace, true);
    app.screens.showViewer();
    void count(app, entry.isSample ? { event: 'sample_opened' } : { event: 'trace_opened', format: entry.format });
  } catch (error) {
    await trace.close();
    app.screens.showLibrary();
    throw error;
  }
}

/** Its caller holds the turn, so that nothing reads or removes what is still being saved and closed. */
export async function closeWorkspace(app: App): Promise<void> {
  const workspace = app.workspace.getState();
  if (!workspace) return;
  app.workspace.setState(null, true);
  clearNotice(app);
  await workspace.close();
  await refreshLibrary(app);
}

async function markOpened(app: App, entry: TraceEntry, session: Session): Promise<void> {
  const now = Date.now();
  await app.storage.transaction(async ({ traces, sessions }) => {
    await traces.put({ ...entry, openedAt: now });
    await sessions.put({ ...session, updatedAt: now });
  });
  await refreshLibrary(app);
}

async function addFirstSession({ t, storage }: App, { entry, trace }: OpenedTrace): Promise<Session> {
  const tab = newTab(t('viewer.tabTitle', { number: 1 }), trace);
  tab.view.openScopes = await loneScopes(trace.hierarchy);
  const session = newSession(entry.id, entry.fileName, tab);
  await storage.sessions.put(session);
  return session;
}

/** The scopes down to the first real choice, which nobody should have to open by hand. */
async function loneScopes(hierarchy: Hierarchy): Promise<Path[]> {
  const open: Path[] = [];
  for (;;) {
    const { total, items } = await hierarchy.tree({ open, kinds: [], start: 0, count: 16 });
    const closed = items.flatMap((row) => ('scope' in row && !row.open ? [row.scope.path] : []));
    if (total > items.length || closed.length !== 1) return open;
    open.push(...closed);
  }
}
