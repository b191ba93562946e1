import type * as ExpoSharing from 'expo-sharing';

import type { IncomingFile, Services } from '../src/services';
import type { Accept } from './deliveries';
import type { FileSystem } from './sandbox';

/** A native queue of files from other apps. */
export interface IncomingQueue {
  take(): Promise<IncomingFile[]>;
  watch(onGrowth: () => void): { remove(): void };
}

export function drainQueues(queues: IncomingQueue[]): Services['onIncomingFiles'] {
  return (listener) => {
    const subscriptions = queues.map((queue) => {
      const drain = async () => {
        const files = await queue.take();
        if (files.length > 0) listener(files);
      };
      const subscription = queue.watch(drain);
      void drain();
      return subscription;
    });
    return () => subscriptions.forEach((subscription) => subscription.remove());
  };
}

// Raw payloads only: expo-sharing's resolver would fetch a shared link over the network.
type Sharing = Pick<typeof ExpoSharing, 'getSharedPayloads' | 'clearSharedPayloads'>;

/** The files that the iOS share extension has left for the app. */
export function takeShared(sharing: Sharing, { Paths }: FileSystem, accept: Accept): IncomingFile[] {
  const files = sharing
    .getSharedPayloads()
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map(({ value: uri }) => accept({ uri, name: Paths.basename(uri), isCopy: true }));
  // This also deletes the extension's folder, which the accepted files have left by now.
  sharing.clearSharedPayloads();
  return files;
}
