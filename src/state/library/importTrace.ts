import { newId } from '../../domain/fields';
import type { CopiedFile, IncomingFile } from '../../services';
import { EngineError, type Job, type Trace } from '../../trace/engine';
import type { Fault } from '../../trace/messages';
import { timescaleFs } from '../../trace/time';
import type { App } from '../app';
import { Refusal } from '../errors';
import { storeAsRun } from '../reruns/recognise';
import { runTask } from '../tasks';
import { saveNow } from '../workspace/autosave';
import type { TraceEntry } from './entries';

/** A file in a sandbox folder of its own. The folder is removed unless a library entry takes the file. */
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

/** The sandbox no longer holds a library entry's file as it was imported. */
class LostFile extends Refusal {}

/** An entry's file was read once, so any other fault means that it has changed or gone. */
const faultsOfDevice: Fault['code'][] = ['diskFull', 'staleCache', 'internal'];

export async function openEntry({ services, t }: App, entry: TraceEntry, job: Job): Promise<OpenedTrace> {
  try {
    return { entry, trace: await services.engine.openTrace(entry.localPath, job) };
  } catch (error) {
    if (!(error instanceof EngineError) || faultsOfDevice.includes(error.fault.code)) throw error;
    throw new LostFile(t('recovery.lostFile', { name: entry.fileName }), { cause: error });
  }
}

async function openIfWhole(app: App, id: string, job: Job): Promise<OpenedTrace | undefined> {
  const [entry] = await app.storage.traces.all({ id });
  if (!entry) return;
  try {
    const opened = await openEntry(app, entry, job);
    if (opened.trace.endTime === entry.endTime) return opened;
    await opened.trace.close();
  } catch (error) {
    if (!(error instanceof LostFile)) throw error;
  }
}

/** Gives an entry the staged file in place of its own. Its id stays, and with that its sessions and notes. */
async function mend({ services, storage }: App, id: string, file: StagedFile, job: Job): Promise<OpenedTrace> {
  const [before] = await storage.traces.all({ id });
  const trace = await services.engine.openTrace(file.path, job);
  const entry = { ...(before ?? newEntry(file, trace)), id, localPath: file.path, endTime: trace.endTime };
  await closingOnFailure(trace, () => storage.traces.put(entry));
  return { entry, trace };
}

/** Opens the library's entry for a file's content, if there is one, mending it if need be. */
export async function openKnown(app: App, file: StagedFile, job: Job): Promise<OpenedTrace | undefined> {
  const [known] = await app.storage.traceFiles.all({ contentHash: file.contentHash });
  return known && ((await openIfWhole(app, known.id, job)) ?? mend(app, known.id, file, job));
}

export async function closingOnFailure<Result>(trace: Trace, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    await trace.close();
    throw error;
  }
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
  const known = await openKnown(app, file, job);
  if (known) return known;

  const trace = await app.services.engine.openTrace(file.path, job);
  return closingOnFailure(trace, async () => {
    // The open trace can be the earlier run, whose latest edits have to come along.
    await saveNow(app);
    return { entry: await storeAsRun(app.storage, { entry: newEntry(file, trace), trace }), trace };
  });
}
