import type { IncomingFile } from '../../services';
import type { App } from '../app';
import { attempt } from '../errors';
import { runTask } from '../tasks';
import { showTrace } from '../workspace/open';
import { importTrace, stageFile, type StagedFile } from './importTrace';
import { refreshLibrary, removeStrayFiles } from './library';

/** The one way in for files, whether picked, dropped or shared. One bad file does not stop the others. */
export function receiveFiles(app: App, files: IncomingFile[]): Promise<void> {
  return app.inTurn(async () => {
    try {
      for (const file of await stageAll(app, files)) await attempt(app, () => openAsTrace(app, file), file.name);
    } finally {
      await removeStrayFiles(app);
      await refreshLibrary(app);
    }
  });
}

async function stageAll(app: App, files: IncomingFile[]): Promise<StagedFile[]> {
  const staged: StagedFile[] = [];
  for (const file of files) {
    staged.push(await runTask(app, app.t('library.copying', { name: file.name }), (job) => stageFile(app, file, job)));
  }
  return staged;
}

async function openAsTrace(app: App, file: StagedFile): Promise<void> {
  await runTask(app, app.t('library.reading', { name: file.name }), async (job) =>
    showTrace(app, await importTrace(app, file, job)),
  );
}
