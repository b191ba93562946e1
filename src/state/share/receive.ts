import { copyOfNote } from '../../domain/notes/model';
import { partOf } from '../../domain/progress';
import { carryNote, carrySession, type Run } from '../../domain/reruns/carry';
import { newSession } from '../../domain/session/model';
import { nameForCopy } from '../../domain/session/names';
import type { Manifest } from '../../domain/share/manifest';
import { notesToAdd, revisionOf, showsTheSame } from '../../domain/share/merge';
import type { Job } from '../../trace/engine';
import { extentOf } from '../../trace/time';
import type { App } from '../app';
import { attempt } from '../errors';
import {
  closingOnFailure,
  newEntry,
  openEntry,
  openKnown,
  type OpenedTrace,
  type StagedFile,
} from '../library/importTrace';
import type { Opener } from '../library/opener';
import { notify } from '../notices';
import { addRun, sketchOf } from '../reruns/recognise';
import type { Tables } from '../storage/storage';
import { runTask } from '../tasks';
import { saveNow } from '../workspace/autosave';
import { showTrace } from '../workspace/open';
import { addToExchange, exchangeOf } from './exchanges';
import { extractTrace, readShareFile, type ShareFile } from './unpack';

interface Home extends OpenedTrace {
  isNew: boolean;
}

interface Stored extends OpenedTrace {
  sessionId: string;
  newNotes: number;
}

/** The library's fullest copy of the trace, so that a reply to a cut finds the trace that it was cut from. */
async function findHome(app: App, { manifest }: ShareFile, file: StagedFile, job: Job): Promise<Home> {
  for (const contentHash of manifest.trace.cutFrom) {
    const [known] = await app.storage.traces.all({ contentHash });
    if (known) return { ...(await openEntry(app, known, job)), isNew: false };
  }
  const same = await openKnown(app, file, job);
  if (same) return { ...same, isNew: false };
  const trace = await app.services.engine.openTrace(file.path, job);
  return { entry: newEntry(file, trace), trace, isNew: true };
}

const senderOf = ({ trace }: Manifest): Run => ({ id: '', fileName: trace.name, timescaleFs: trace.timescaleFs });

/** Gives the number of notes that were added. */
async function mergeNotes(tables: Tables, { entry }: OpenedTrace, manifest: Manifest): Promise<number> {
  const incoming = manifest.annotations.map((note) => carryNote(copyOfNote(note, ''), senderOf(manifest), entry));
  const local = await tables.annotations.all({ traceId: entry.id });
  const added = notesToAdd(local, incoming, new Set((await exchangeOf(tables, entry.id)).revisions));
  for (const note of added) await tables.annotations.put(note);
  return added.length;
}

/** Gives the id of the session to show. The same file, or the same tabs, find the one that is there. */
async function mergeSession({ sessions }: Tables, { entry, trace }: OpenedTrace, share: ShareFile): Promise<string> {
  const { manifest, contentHash } = share;
  const sent = { ...newSession('', '', manifest.session.tabs[0]), ...manifest.session };
  const session = { ...carrySession(sent, senderOf(manifest), entry, extentOf(trace)), id: entry.id + contentHash };
  const stored = await sessions.all({ traceId: entry.id });
  const known = stored.find(({ id }) => id === session.id) ?? stored.find((other) => showsTheSame(other, session));
  if (known) return known.id;
  const taken = stored.map(({ name }) => name);
  await sessions.put({
    ...session,
    name: taken.includes(session.name) ? nameForCopy(session.name, taken) : session.name,
  });
  return session.id;
}

async function store(app: App, share: ShareFile, { isNew, ...home }: Home): Promise<Stored> {
  const { manifest } = share;
  const { cutFrom } = manifest.trace;
  // A cut is nobody's re-run: notes that were carried to it would find their signals or times missing.
  const sketch = isNew && cutFrom.length === 0 ? await sketchOf(home.trace) : null;
  await saveNow(app);
  return app.storage.transaction(async (tables) => {
    if (sketch !== null) home.entry = await addRun(tables, home, sketch);
    else if (isNew) await tables.traces.put(home.entry);
    const filterIds = new Set((await tables.filterNames.all()).map(({ id }) => id));
    for (const filter of manifest.filters) if (!filterIds.has(filter.id)) await tables.filters.put(filter);
    const newNotes = await mergeNotes(tables, home, manifest);
    const revisions = manifest.annotations.map(revisionOf);
    await addToExchange(tables, { id: home.entry.id, cutFrom: isNew ? cutFrom : [], revisions });
    return { ...home, newNotes, sessionId: await mergeSession(tables, home, share) };
  });
}

async function openShare(app: App, share: ShareFile, job: Job): Promise<void> {
  const file = await extractTrace(app, share, partOf(job, 0, 0.5));
  const home = await findHome(app, share, file, partOf(job, 0.5, 1));
  const { sessionId, newNotes, ...opened } = await closingOnFailure(home.trace, () => store(app, share, home));
  await showTrace(app, opened, sessionId);
  if (home.isNew) return;
  const message = newNotes > 0 ? app.t('share.newNotes', { count: newNotes }) : app.t('share.noNewNotes');
  notify(app, message);
}

export const openShares: Opener = async (app, files) => {
  const others: StagedFile[] = [];
  async function open(file: StagedFile): Promise<void> {
    const share = await readShareFile(app, file);
    if (share) await runTask(app, app.t('library.reading', { name: file.name }), (job) => openShare(app, share, job));
    else others.push(file);
  }
  for (const file of files) await attempt(app, () => open(file), file.name);
  return others;
};
