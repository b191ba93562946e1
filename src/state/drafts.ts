// What the user has typed into a sheet and not yet saved.
import type { IncomingFile, Unsubscribe } from '../services';
import type { App } from './app';
import { receiveFiles } from './library/receiveFiles';
import { notify } from './notices';

/** Counts a draft until the result is called. */
export function holdDraft({ drafts }: App): Unsubscribe {
  let end: Unsubscribe;
  const draft = new Promise<void>((resolve) => (end = resolve));
  drafts.add(draft);
  return () => {
    drafts.delete(draft);
    end();
  };
}

export function hasUnsavedWork({ drafts, unsaved }: App): boolean {
  return drafts.size + unsaved.size > 0;
}

/** For files that arrive unasked. Opening them closes every sheet, so they wait for the drafts. */
export async function receiveAfterDrafts(app: App, files: IncomingFile[]): Promise<void> {
  if (app.drafts.size > 0) notify(app, app.t('recovery.filesWait'));
  while (app.drafts.size > 0) await Promise.all(app.drafts);
  await receiveFiles(app, files);
}
