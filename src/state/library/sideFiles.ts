// The FST of a killed simulation has its signal names in a second file, which only its name tells: `run.fst.hier`.
import { partition, without } from 'es-toolkit';

import { Cancelled, EngineError, sideFileOf } from '../../trace/engine';
import type { App } from '../app';
import { attempt } from '../errors';
import { stageFiles, type StagedFile } from './importTrace';
import type { Opener } from './opener';

const sideFileEnding = /\.hier$/i;
const hashJoint = '+';

export const hasSideFile = ({ contentHash }: { contentHash: string }): boolean => contentHash.includes(hashJoint);

/** Gives back each side file and its trace as one. */
export const pairSideFiles: Opener = async (app, files) => {
  const [sides, others] = partition(files, ({ name }) => sideFileEnding.test(name));
  const pairs: StagedFile[] = [];
  let rest = others;
  for (const side of sides) {
    const traceName = side.name.replace(sideFileEnding, '');
    const pairUp = async (): Promise<void> => {
      const trace =
        findTrace(rest, traceName) ?? (await askFor(app, side, app.t('sideFile.alone', { name: traceName })));
      rest = without(rest, trace);
      pairs.push(await pair(app, trace, side));
    };
    await attempt(app, pairUp, side.name);
  }
  return [...rest, ...pairs];
};

/** Runs `open` on a trace. If that turns out to lack its side file, asks for it and runs `open` on the pair. */
export async function withSideFile(
  app: App,
  trace: StagedFile,
  open: (file: StagedFile) => Promise<unknown>,
): Promise<void> {
  try {
    await open(trace);
  } catch (error) {
    if (!(error instanceof EngineError && error.fault.code === 'noSideFile')) throw error;
    const side = await askFor(app, trace, app.t('sideFile.needed', { name: sideFileOf(trace.name) }));
    await open(await pair(app, trace, side));
  }
}

/** A second download renames the two differently, as `run (1).fst` and `run.fst (1).hier`. */
function findTrace(files: StagedFile[], name: string): StagedFile | undefined {
  const plain = (text: string): string => text.replace(/\s*\(\d+\)/g, '').toLowerCase();
  return files.find((file) => file.name === name) ?? files.find((file) => plain(file.name) === plain(name));
}

async function askFor(app: App, partner: StagedFile, message: string): Promise<StagedFile> {
  const agreed = await app.screens.show('confirm', { title: partner.name, message, action: app.t('sideFile.choose') });
  const picked = await stageFiles(app, agreed ? await app.services.pickFiles() : []);
  // Picking both is a natural answer.
  const other = picked.find(({ contentHash }) => contentHash !== partner.contentHash);
  if (!other) throw new Cancelled();
  return other;
}

/** Other names make another trace, so the pair's identity covers both files. */
export async function pair({ services: { sandbox } }: App, trace: StagedFile, side: StagedFile): Promise<StagedFile> {
  await sandbox.copy(side.path, sideFileOf(trace.path));
  return {
    ...trace,
    sizeBytes: trace.sizeBytes + side.sizeBytes,
    contentHash: `${trace.contentHash}${hashJoint}${side.contentHash}`,
  };
}
