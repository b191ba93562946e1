import type { Job } from '../../trace/engine';
import type { App } from '../app';
import type { TraceEntry } from '../library/entries';
import { importTrace, type StagedFile } from '../library/importTrace';
import type { Opener } from '../library/opener';
import { receiveFiles } from '../library/receiveFiles';
import type { Tables } from '../storage/storage';
import { runTask } from '../tasks';
import { showTrace } from '../workspace/open';
import { sampleNotes } from './sampleNotes';
import { sampleSession } from './sampleSession';

/** Both runs go by it, as a simulation and its re-run do. */
const sampleFileName = 'sample_soc.fst';

async function prepare(app: App, entry: TraceEntry, { sessions, annotations }: Tables): Promise<void> {
  const traceId = entry.id;
  if ((await sessions.all({ traceId })).length > 0) return;
  await sessions.put(sampleSession(app, entry));
  if ((await annotations.all({ traceId })).length > 0) return;
  for (const note of sampleNotes(app.t, traceId)) await annotations.put(note);
}

async function showSample(app: App, file: StagedFile, job: Job): Promise<void> {
  const opened = await importTrace(app, { ...file, isSample: true }, job);
  await app.storage.transaction((tables) => prepare(app, opened.entry, tables));
  await showTrace(app, opened);
}

const openAsSample: Opener = async (app, files) => {
  const title = app.t('library.reading', { name: sampleFileName });
  for (const file of files) await runTask(app, title, (job) => showSample(app, file, job));
  return [];
};

async function receiveRun(app: App, run: 'failing' | 'fixed'): Promise<void> {
  const file = await app.services.sampleFile(run);
  await receiveFiles(app, [{ ...file, name: sampleFileName }], [openAsSample]);
}

/** Opens the failing run: on prepared tabs the first time, and after that as the user left it. */
export const receiveSample = (app: App): Promise<void> => receiveRun(app, 'failing');

/** It has the failing run's name and signals, so it is linked as any re-run is. */
export const receiveFixedSample = (app: App): Promise<void> => receiveRun(app, 'fixed');

/** The fixed run is opened from the failing one, so it is the later of the two. */
export function isFailingSample({ library }: App, { isSample, importedAt }: TraceEntry): boolean {
  return isSample && !library.getState().traces.some((other) => other.isSample && other.importedAt < importedAt);
}
