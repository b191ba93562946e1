import type { Directory } from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';

import type { NamedFile, Services } from '../src/services';
import { type CacheName, emptiedCache } from './caches';
import { type FileSystem, fileUri } from './sandbox';

/** The library would leave the brackets of `run[1].vcd` as they are, and Android then refuses the URI. */
const uriIn = (folder: Directory, name: string): string => `${folder.uri}/${encodeURIComponent(name)}`;

/** Copies sandbox files, under their outside names, to a cache folder that then holds nothing else. */
export async function copyToCache(
  fileSystem: FileSystem,
  sandboxPath: string,
  files: NamedFile[],
  cache: CacheName,
): Promise<Directory> {
  const { File } = fileSystem;
  const folder = emptiedCache(fileSystem, cache);
  for (const { path, name } of files) await new File(fileUri(sandboxPath), path).copy(new File(uriIn(folder, name)));
  return folder;
}

export function createShareFile(
  fileSystem: FileSystem,
  { shareAsync }: Pick<typeof ExpoSharing, 'shareAsync'>,
  sandboxPath: string,
): Services['shareFile'] {
  // Android lets other apps read only from the cache, and they do so after the sheet has closed.
  // So the copy stays until the next one replaces it.
  return async (file) => {
    const folder = await copyToCache(fileSystem, sandboxPath, [file], 'outgoing');
    await shareAsync(new fileSystem.File(uriIn(folder, file.name)).uri, { mimeType: file.mimeType });
  };
}
