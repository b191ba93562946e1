import type { App } from '../app';
import { importTrace } from '../library/importTrace';
import type { Opener } from '../library/opener';
import { receiveFiles } from '../library/receiveFiles';
import { showTrace } from '../workspace/open';
import { sampleSession } from './sampleSession';

/** Both runs go by it, as a simulation and its re-run do. */
export const sampleFileName = 'sample_soc.fst';

const openAsSample: Opener = async (app, files) => {
  const { sessions } = app.storage;
  for (const file of files) {
    const opened = await importTrace(app, { ...file, isSample: true }, {});
    const stored = await sessions.all({ traceId: opened.entry.id });
    if (stored.length === 0) await sessions.put(sampleSession(app, opened.entry));
    await showTrace(app, opened);
  }
  return [];
};

/** Opens the failing run: on prepared tabs the first time, and after that as the user left it. */
export async function receiveSample(app: App): Promise<void> {
  const file = await app.services.sampleFile('failing');
  await receiveFiles(app, [{ ...file, name: sampleFileName }], [openAsSample]);
}
