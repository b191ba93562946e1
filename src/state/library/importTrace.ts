import { newId } from '../../domain/fields';
import type { CopiedFile, IncomingFile } from '../../services';
import type { Job, Trace } from '../../trace/engine';
import { timescaleFs } from '../../trace/time';
import type { App } from '../app';
import { storeAsRun } from '../reruns/recognise';
import { runTask } from '../tasks';
import { saveNow } from '../workspace/autosave';
import type { TraceEntry } from './entries';

/** A file in a sandbox folder of its own. The folder is removed unless a library entry takes its id. */
export interface StagedFile extends CopiedFile {
  id: string;
  name: string;
  path: string;
  isSample?: boolean;
}

export interface OpenedTrace {
  entry: TraceEntry;
  trace: Trace;
}

export async function stageFile({ t }: Pick<App, 't'>, file: IncomingFile, job: Job): Promise<StagedFile> {
  const id = newId();
  const path = `${id}/trace`;
  return { id, path, name: file.name || t('library.unnamed'), ...(await file.copyTo(path, job)) };
}

export async function stageFiles(app: App, files: IncomingFile[]): Promise<StagedFile[]> {
  const staged: StagedFile[] = [];
  for (const file of files) {
    staged.push(await runTask(app, app.t('library.copying', { name: file.name }), (job) => stageFile(app, file, job)));
  }
  return staged;
}

export async function openEntry({ services }: App, entry: TraceEntry, job: Job): Promise<OpenedTrace> {
  return { entry, trace: await services.engine.openTrace(entry.localPath, job) };
}

export function newEntry(file: StagedFile, trace: Trace): TraceEntry {
  const now = Date.now();
  return {
    id: file.id,
    fileName: file.name,
    format: trace.format,
    localPath: file.path,
    sizeBytes: file.sizeBytes,
    contentHash: file.contentHash,
    timescaleFs: timescaleFs(trace.timescale),
    endTime: trace.endTime,
    isSample: file.isSample ?? false,
    rerunOf: null,
    importedAt: now,
    openedAt: now,
  };
}

/** Adds the file to the library once it has been read. The same content reopens the entry that is there. */
export async function importTrace(app: App, file: StagedFile, job: Job): Promise<OpenedTrace> {
  const [known] = await app.storage.traces.all({ contentHash: file.contentHash });
  if (known) return openEntry(app, known, job);

  const trace = await app.services.engine.openTrace(file.path, job);
  const entry = newEntry(file, trace);
  try {
    // The open trace can be the earlier run, whose latest edits have to come along.
    await saveNow(app);
    return { entry: await storeAsRun(app.storage, { entry, trace }), trace };
  } catch (error) {
    await trace.close();
    throw error;
  }
}
