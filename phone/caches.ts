import type { Directory } from 'expo-file-system';

import type { FileSystem } from './sandbox';

/** Every cache folder that can hold a copy of the user's files. */
const cacheNames = ['incoming', 'outgoing', 'packing'] as const;
export type CacheName = (typeof cacheNames)[number];

export function emptiedCache({ Directory, Paths }: FileSystem, name: CacheName): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

export function clearCaches(fileSystem: FileSystem): void {
  for (const name of cacheNames) emptiedCache(fileSystem, name);
}
