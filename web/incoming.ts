import type { Unsubscribe } from '../src/services';
import { listen } from './desk';

declare global {
  interface Window {
    /** Where an installed app gets the files that it was asked to open. They wait there until it has a consumer. */
    launchQueue?: { setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => void): void };
  }
}

function onLaunch(listener: (files: File[]) => void): Unsubscribe {
  window.launchQueue?.setConsumer(async ({ files }) => {
    if (files.length > 0) listener(await Promise.all(files.map((handle) => handle.getFile())));
  });
  return () => window.launchQueue?.setConsumer(() => {});
}

/** Files that are dropped on the page, or opened with the installed app. */
export function onDelivery(listener: (files: File[]) => void): Unsubscribe {
  const subscriptions = [
    onLaunch(listener),
    listen(document, 'dragover', (event) => event.preventDefault()),
    listen(document, 'drop', (event) => {
      const files = [...(event.dataTransfer?.files ?? [])];
      if (files.length === 0) return;
      event.preventDefault();
      listener(files);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
