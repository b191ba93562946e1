import { noop } from 'es-toolkit/function';

import type { Delivery } from '../modules/trace-engine';
import type { Engine } from '../modules/trace-engine/src/client';
import type { IncomingFile } from '../src/services';
import { emptiedCache } from './caches';
import type { FileSystem } from './sandbox';

export type Accept = (delivery: Delivery) => IncomingFile;

/**
 * An original is only ever read. A copy moves at once into the cache, which is not backed up as the iOS Inbox is,
 * and is deleted after its import or, if that never comes, at the next launch.
 */
export function acceptDeliveries(fileSystem: FileSystem, copyIn: Engine<string>['importFile']): Accept {
  const { File } = fileSystem;
  const shelf = emptiedCache(fileSystem, 'incoming');
  let count = 0;

  async function shelve(uri: string) {
    const shelved = new File(shelf, String(count++));
    new File(uri).moveSync(shelved);
    return shelved;
  }

  return ({ uri, name, isCopy }) => {
    if (!isCopy) return { name, copyTo: (path, job) => copyIn(uri, path, job) };
    const shelving = shelve(uri);
    // A failure is this file's alone, and its import reports it.
    shelving.catch(noop);
    return {
      name,
      async copyTo(path, job) {
        const file = await shelving;
        return copyIn(file.uri, path, job).finally(() => file.delete());
      },
    };
  };
}
