import type { Services } from '../../services';
import type { App } from '../app';
import { Refusal } from '../errors';
import type { StagedFile } from './importTrace';

/** As much of the app as reading a staged file takes, which the `trace` command has too. */
export type FileReading = Pick<App, 't'> & { services: Pick<Services, 'sandbox'> };

const headBytes = 16_384;

export function cannotRead({ t }: Pick<App, 't'>, reason: string): Refusal {
  return new Refusal(t('faults.cannotRead', { reason }));
}

/** The whole lines at the file's start. */
async function headOf({ services }: FileReading, { path, sizeBytes }: StagedFile): Promise<string> {
  const head = new TextDecoder().decode(await services.sandbox.read(path, headBytes));
  return sizeBytes > headBytes ? head.slice(0, Math.max(head.lastIndexOf('\n'), head.lastIndexOf('\r'))) : head;
}

/** The files whose first lines pass the test, and the others. */
export async function partitionByHead(
  app: FileReading,
  files: StagedFile[],
  test: (head: string) => boolean,
): Promise<[StagedFile[], StagedFile[]]> {
  const passes = await Promise.all(files.map(async (file) => test(await headOf(app, file))));
  return [files.filter((_, index) => passes[index]), files.filter((_, index) => !passes[index])];
}

export async function readText(app: FileReading, file: StagedFile, mostBytes: number): Promise<string> {
  if (file.sizeBytes > mostBytes) throw cannotRead(app, app.t('library.tooLarge', { most: mostBytes }));
  return new TextDecoder().decode(await app.services.sandbox.read(file.path));
}
