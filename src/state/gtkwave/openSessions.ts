import { withoutExtension } from '../../domain/fileNames';
import { isListOfRows, looksLikeSaveFile } from '../../domain/gtkwave/recognise';
import type { Skipped } from '../../domain/gtkwave/saveFile';
import { newSession } from '../../domain/session/model';
import { nameForCopy } from '../../domain/session/names';
import { signalRows } from '../../domain/session/rows';
import { Cancelled, type Job, type Trace } from '../../trace/engine';
import type { App } from '../app';
import { viewerContext } from '../commands/command';
import { attempt } from '../errors';
import type { TraceEntry } from '../library/entries';
import { closingOnFailure, importTrace, openEntry, type StagedFile } from '../library/importTrace';
import type { Opener } from '../library/opener';
import { cannotRead, partitionByHead } from '../library/text';
import { notify } from '../notices';
import { runTask } from '../tasks';
import { count } from '../usage/count';
import { showTrace } from '../workspace/open';
import { openTab } from '../workspace/tabs';
import type { Workspace } from '../workspace/workspace';
import { type ImportedTab, importTab, readSaveFile } from './importTab';
import { type Companions, locateDump, locateFilters } from './locate';

interface Import {
  sourceGtkw: string;
  tabFor(trace: Trace): Promise<ImportedTab>;
}

async function showAsNewTab(app: App, workspace: Workspace, { sourceGtkw, tabFor }: Import): Promise<ImportedTab> {
  const imported = await tabFor(workspace.trace);
  const { tab } = imported;
  const context = viewerContext(app, workspace);
  const titles = context.session.tabs.map(({ title }) => title);
  openTab(context, titles.includes(tab.title) ? { ...tab, title: nameForCopy(tab.title, titles) } : tab);
  workspace.store.setState(({ session }) => ({ session: { ...session, sourceGtkw } }));
  app.screens.showViewer();
  return imported;
}

async function showAsNewSession(
  app: App,
  dump: StagedFile | TraceEntry,
  { sourceGtkw, tabFor }: Import,
  job: Job,
): Promise<ImportedTab> {
  const { entry, trace } = await ('localPath' in dump ? openEntry(app, dump, job) : importTrace(app, dump, job));
  return closingOnFailure(trace, async () => {
    const imported = await tabFor(trace);
    const session = { ...newSession(entry.id, sourceGtkw, imported.tab), sourceGtkw };
    await app.storage.sessions.put(session);
    await showTrace(app, { entry, trace }, session.id);
    return imported;
  });
}

function report(app: App, signals: number, skipped: Skipped[]): void {
  const message = app.t('gtkwave.imported', { count: signals });
  if (skipped.length > 0) void app.screens.show('importSummary', { message, skipped });
  else notify(app, message);
}

async function importSession(app: App, file: StagedFile, companions: Companions): Promise<void> {
  const saveFile = await readSaveFile(app, file);
  const dump = await locateDump(app, saveFile, companions);
  const filters = await locateFilters(app, saveFile, companions);
  const { tab, skipped } = await runTask(app, app.t('library.reading', { name: file.name }), (job) => {
    const work: Import = {
      sourceGtkw: file.name,
      async tabFor(trace) {
        const imported = await importTab(trace, saveFile, filters, withoutExtension(file.name));
        if (job.signal?.aborted) throw new Cancelled();
        for (const filter of filters.values()) await app.storage.filters.put(filter);
        return imported;
      },
    };
    const open = app.workspace.getState();
    return open?.entry.contentHash === dump.contentHash
      ? showAsNewTab(app, open, work)
      : showAsNewSession(app, dump, work, job);
  });
  report(app, signalRows(tab.content.rows).length, skipped);
  void count(app, { event: 'gtkwave_imported' });
}

async function importAll(app: App, sessions: StagedFile[], others: StagedFile[]): Promise<StagedFile[]> {
  const companions: Companions = { files: [...sessions, ...others], used: new Set(sessions) };
  for (const file of sessions) await attempt(app, () => importSession(app, file, companions), file.name);
  return companions.files.filter((file) => !companions.used.has(file));
}

/** Takes the sessions of a delivery, with the traces and filters that they name. */
export const openSessions: Opener = async (app, files) =>
  importAll(app, ...(await partitionByHead(app, files, looksLikeSaveFile)));

/** For files among which the user has said there is a session. With none, nothing is opened. */
export const openChosenSessions: Opener = async (app, files) => {
  for (const test of [looksLikeSaveFile, isListOfRows]) {
    const [sessions, others] = await partitionByHead(app, files, test);
    if (sessions.length > 0) return importAll(app, sessions, others);
  }
  if (files.length > 0) throw cannotRead(app, app.t('gtkwave.notSession'));
  return [];
};
