import type * as ZipArchive from 'react-native-zip-archive';

import type { Sandbox, Zip } from '../src/services';
import { Cancelled, type Job } from '../src/trace/engine';
import { copyToCache } from './outgoing';
import { type FileSystem, fileUri } from './sandbox';

type Archiver = Pick<typeof ZipArchive, 'zip' | 'listContents' | 'subscribe' | 'cancel'>;

export function createPhoneZip(fileSystem: FileSystem, archiver: Archiver, sandbox: Sandbox, sandboxPath: string): Zip {
  return {
    async pack(files, target, job) {
      // An entry takes the name that its file has.
      const folder = await copyToCache(fileSystem, sandboxPath, files, 'packing');
      try {
        await sandbox.write(target, new Uint8Array());
        // The library strips `file://` but decodes nothing.
        await follow(archiver, () => archiver.zip(decodeURI(folder.uri), `${sandboxPath}/${target}`), job);
        return new fileSystem.File(fileUri(sandboxPath), target).size;
      } finally {
        folder.delete();
      }
    },
    list: async (zip) => (await archiver.listContents(`${sandboxPath}/${zip}`)).map(({ path }) => path),
  };
}

/** The library's own `signal` rejects while native code still writes, so this cancels and waits for the end. */
async function follow(
  archiver: Archiver,
  work: () => Promise<unknown>,
  { signal, onProgress }: Job = {},
): Promise<void> {
  const progress = archiver.subscribe((event) => onProgress?.(event.progress));
  const cancel = (): void => void archiver.cancel();
  signal?.addEventListener('abort', cancel);
  try {
    if (!signal?.aborted) await work();
  } catch (error) {
    if (!signal?.aborted) throw error;
  } finally {
    progress.remove();
    signal?.removeEventListener('abort', cancel);
  }
  if (signal?.aborted) throw new Cancelled();
}
