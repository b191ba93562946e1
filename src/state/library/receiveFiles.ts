import { noop } from 'es-toolkit';

import type { IncomingFile } from '../../services';
import type { App } from '../app';
import { attempt } from '../errors';
import { openFilters } from '../filters/keep';
import { openSessions } from '../gtkwave/openSessions';
import { unzipSessions } from '../gtkwave/unzipSessions';
import { openShares } from '../share/receive';
import { runTask } from '../tasks';
import { showTrace } from '../workspace/open';
import { importTrace, stageFiles, type StagedFile } from './importTrace';
import { refreshLibrary, removeStrayFiles } from './library';
import type { Opener } from './opener';
import { pairSideFiles, withSideFile } from './sideFiles';

/** In order. What none of them takes is opened as a trace. */
const openers: Opener[] = [openShares, unzipSessions, pairSideFiles, openSessions, openFilters];

/**
 * The one way in for files, whether picked, dropped or shared. One bad file does not stop the others.
 * The `expected` openers go first, for when the user has said what the files are.
 */
export function receiveFiles(app: App, files: IncomingFile[], expected: Opener[] = []): Promise<void> {
  return app.inTurn(async () => {
    try {
      let rest = await stageFiles(app, files);
      for (const open of [...expected, ...openers]) rest = await open(app, rest);
      for (const file of rest) await attempt(app, () => openAsTrace(app, file), file.name);
    } finally {
      // What cannot be removed now goes the next time.
      await removeStrayFiles(app).catch(noop);
      await refreshLibrary(app);
    }
  });
}

function openAsTrace(app: App, file: StagedFile): Promise<void> {
  const title = app.t('library.reading', { name: file.name });
  return withSideFile(app, file, (whole) =>
    runTask(app, title, async (job) => showTrace(app, await importTrace(app, whole, job))),
  );
}
