// Reads a share file. Only its manifest and its trace are unpacked, and under names of our own.
import { shareLimits } from '../../domain/share/limits';
import { manifestName, readManifest, type Manifest } from '../../domain/share/manifest';
import { escapesFolder } from '../../domain/share/names';
import { sideFileOf, type Job } from '../../trace/engine';
import type { App } from '../app';
import type { StagedFile } from '../library/importTrace';
import { pair } from '../library/sideFiles';
import { cannotRead, readText } from '../library/text';
import { entryNamesOf, extract } from '../library/zips';

export interface ShareFile extends StagedFile {
  manifest: Manifest;
  entryNames: string[];
}

/** Gives `null` for any other kind of file, and refuses a share file that cannot be trusted. */
export async function readShareFile(app: App, file: StagedFile): Promise<ShareFile | null> {
  const { t } = app;
  const entryNames = await entryNamesOf(app, file);
  if (!entryNames.includes(manifestName)) return null;
  const most = shareLimits.manifest;
  const reading = readManifest(await readText(app, await extract(app, file, manifestName, most, {}), most));
  if (reading.status === 'foreign') return null;
  if (reading.status !== 'read') throw cannotRead(app, t(`share.refusals.${reading.status}`, { replace: reading }));

  const { manifest } = reading;
  const escaping = entryNames.find(escapesFolder);
  if (escaping) throw cannotRead(app, t('share.refusals.escapes', { name: escaping }));
  if (file.sizeBytes > shareLimits.file) throw cannotRead(app, t('library.tooLarge', { most: shareLimits.file }));
  if (!entryNames.includes(manifest.trace.file))
    throw cannotRead(app, t('share.refusals.noTrace', { name: manifest.trace.file }));
  return { ...file, manifest, entryNames };
}

export async function extractTrace(app: App, share: ShareFile, job: Job): Promise<StagedFile> {
  const { file, name } = share.manifest.trace;
  const trace = { ...(await extract(app, share, file, shareLimits.unpackedTrace, job)), name };
  if (!share.entryNames.includes(sideFileOf(file))) return trace;
  return pair(app, trace, await extract(app, share, sideFileOf(file), shareLimits.sideFile, job));
}
