// Sending files out of the app.
import { newId } from '../domain/fields';
import { safeFileName } from '../domain/fileNames';
import type { NamedFile, Sandbox } from '../services';
import type { App } from './app';

/** A sandbox folder for files on their way out. Names are made safe for every file system. */
export interface Scratch {
  /** A place for a file that the engine or a service will write. */
  reserve(name: string): NamedFile;
  write(name: string, content: string | Uint8Array): Promise<NamedFile>;
}

export function scratchIn(sandbox: Sandbox, folder: string): Scratch {
  const reserve = (name: string): NamedFile => ({ path: `${folder}/${newId()}`, name: safeFileName(name) });
  const write: Scratch['write'] = async (name, content) => {
    const file = reserve(name);
    await sandbox.write(file.path, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    return file;
  };
  return { reserve, write };
}

/** The folder is gone afterwards. This takes a turn, so `work` must not wait for another. */
export function withScratch<Result>(
  { inTurn, services: { sandbox } }: App,
  work: (scratch: Scratch) => Promise<Result>,
): Promise<Result> {
  const folder = newId();
  return inTurn(() => work(scratchIn(sandbox, folder)).finally(() => sandbox.remove(folder)));
}

export function shareContent(app: App, name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
  return withScratch(app, async ({ write }) => app.services.shareFile({ ...(await write(name, content)), mimeType }));
}
