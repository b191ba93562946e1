import { EngineError, type Job } from '../../trace/engine';
import type { App } from '../app';
import { stageFile, type StagedFile } from './importTrace';

const zipStart = 'PK\x03\x04';

/** A file that is no zip has none. */
export async function entryNamesOf({ services }: App, { path }: StagedFile): Promise<string[]> {
  if (String.fromCharCode(...(await services.sandbox.read(path, zipStart.length))) !== zipStart) return [];
  return services.zip.list(path).catch(() => {
    throw new EngineError({ code: 'damaged', part: 'packing' });
  });
}

export function extract(app: App, zip: StagedFile, name: string, mostBytes: number, job: Job): Promise<StagedFile> {
  const { engine } = app.services;
  return stageFile(
    app,
    { name, copyTo: (target) => engine.unzip({ zip: zip.path, name, target, mostBytes }, job) },
    job,
  );
}
