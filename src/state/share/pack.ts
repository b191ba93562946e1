// From a trace and what was made of it to a share file, with no questions asked. The `trace` command uses this too.
import { safeFileName } from '../../domain/fileNames';
import type { TranslateFilter } from '../../domain/filters/filter';
import type { Note } from '../../domain/notes/model';
import { partOf } from '../../domain/progress';
import { carryNote, carrySession } from '../../domain/reruns/carry';
import { activeTab, type Session } from '../../domain/session/model';
import { pathsToKeep } from '../../domain/share/cut';
import { shareLimits } from '../../domain/share/limits';
import { manifestLabel, manifestName, writeManifest } from '../../domain/share/manifest';
import { asciiName, nameOfCut, shareType, stemOf } from '../../domain/share/names';
import type { NamedFile, Services } from '../../services';
import { sideFileOf, type Job, type Trace } from '../../trace/engine';
import type { TimeRange } from '../../trace/messages';
import { extentOf, timescaleFs } from '../../trace/time';
import type { App } from '../app';
import { Refusal } from '../errors';
import { exportTab } from '../gtkwave/exportTab';
import type { TraceEntry } from '../library/entries';
import { hasSideFile } from '../library/sideFiles';
import type { Scratch } from '../outgoing';

export type Packer = Pick<App, 't'> & { services: Pick<Services, 'engine' | 'zip'>; scratch: Scratch };

export interface Shareable {
  entry: TraceEntry;
  trace: Trace;
  session: Session;
  notes: Note[];
  filters: TranslateFilter[];
  cutFrom: string[];
}

export interface Packed {
  file: NamedFile;
  bytes: number;
  signalCount: number;
  range: TimeRange;
}

/** Text zips to about a fifth. The other formats are compressed already. */
const vcdShrinkage = 5;
const cuttingShare = 0.8;

/** A cut needs a signal that the trace has. */
export async function canCut({ trace, session, notes }: Shareable): Promise<boolean> {
  return (await trace.hierarchy.resolve(pathsToKeep(session, notes))).some(Boolean);
}

export function checkSize({ t }: Pick<App, 't'>, bytes: number, most: number): void {
  if (bytes > most) throw new Refusal(t('share.tooLarge', { bytes, most }));
}

export async function packWhole(packer: Packer, shared: Shareable, job: Job): Promise<Packed> {
  const { entry, trace, session, notes, filters, cutFrom } = shared;
  const { write, reserve } = packer.scratch;
  checkSize(packer, entry.sizeBytes, shareLimits.unpackedTrace);
  // GTKWave goes by the ending, which a renamed entry can lack.
  const name = asciiName(safeFileName(entry.fileName)) + (entry.fileName.includes('.') ? '' : `.${entry.format}`);
  const described = { file: name, name: entry.fileName, timescaleFs: entry.timescaleFs, cutFrom };
  const manifest = new TextEncoder().encode(
    writeManifest({ ...manifestLabel, trace: described, session, annotations: notes, filters }),
  );
  if (manifest.length > shareLimits.manifest)
    throw new Refusal(packer.t('share.sessionTooLarge', { most: shareLimits.manifest }));

  const files = [await write(manifestName, manifest), { name, path: entry.localPath }];
  if (hasSideFile(entry)) files.push({ name: sideFileOf(name), path: sideFileOf(entry.localPath) });
  for (const file of await exportTab(trace, activeTab(session), filters, name))
    files.push(await write(file.name, file.text));

  const file = reserve(`${stemOf(entry.fileName)}.${shareType.extension}`);
  const bytes = await packer.services.zip.pack(files, file.path, job);
  checkSize(packer, bytes, shareLimits.file);
  return { file, bytes, signalCount: trace.variableCount, range: extentOf(trace) };
}

/** Keeps the signals that the session and the notes need. */
export async function packCut(packer: Packer, shared: Shareable, range: TimeRange, job: Job): Promise<Packed> {
  const { entry: whole, session, notes, filters } = shared;
  const { path, name } = packer.scratch.reserve(nameOfCut(whole.fileName));
  await shared.trace.writeExcerpt(pathsToKeep(session, notes), range, path, partOf(job, 0, cuttingShare));
  const trace = await packer.services.engine.openTrace(path);
  const entry = {
    ...whole,
    fileName: name,
    localPath: path,
    sizeBytes: 0,
    contentHash: '',
    timescaleFs: timescaleFs(trace.timescale),
  };
  const cut: Shareable = {
    entry,
    trace,
    session: carrySession(session, whole, entry, extentOf(trace)),
    notes: notes.map((note) => carryNote(note, whole, entry)),
    filters,
    cutFrom: [...shared.cutFrom, whole.contentHash],
  };
  return { ...(await packWhole(packer, cut, partOf(job, cuttingShare, 1)).finally(() => trace.close())), range };
}

/** The whole trace if it packs into `budget` bytes, and otherwise a cut over all of its time. */
export async function packPreset(
  packer: Packer,
  shared: Shareable,
  budget: number,
  job: Job,
): Promise<Packed & { isCut: boolean }> {
  const { entry, trace } = shared;
  const hasNoChoice = !(await canCut(shared));
  if (hasNoChoice || entry.sizeBytes <= budget * (entry.format === 'vcd' ? vcdShrinkage : 1)) {
    const whole = await packWhole(packer, shared, job);
    if (hasNoChoice || whole.bytes <= budget) return { ...whole, isCut: false };
  }
  return { ...(await packCut(packer, shared, extentOf(trace), job)), isCut: true };
}
