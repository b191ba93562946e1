import { partition } from 'es-toolkit';

import { filterNames } from '../../domain/gtkwave/saveFile';
import type { App } from '../app';
import { attempt } from '../errors';
import { mostFilterBytes } from '../filters/read';
import type { StagedFile } from '../library/importTrace';
import type { Opener } from '../library/opener';
import { entryNamesOf, extract } from '../library/zips';
import { mostSessionBytes, readSaveFile } from './importTab';

const mostFilters = 128;

async function unzipIfSession(app: App, file: StagedFile): Promise<StagedFile[]> {
  const [[name, ...others], filters] = partition(await entryNamesOf(app, file), (each) => /\.gtkw$/i.test(each));
  if (!name || others.length > 0 || filters.length > mostFilters) return [file];
  const session = await extract(app, file, name, mostSessionBytes, {});
  // A session that cannot be read must not keep a trace beside it from opening.
  const named = await readSaveFile(app, session).then(filterNames, (): string[] => []);
  if (!filters.every((filter) => named.includes(filter))) return [file];

  const unzipped = [session];
  for (const filter of filters) unzipped.push(await extract(app, file, filter, mostFilterBytes, {}));
  return unzipped;
}

/** Unpacks each zip that holds only a session and its filters, as an exported one does. */
export const unzipSessions: Opener = async (app, files) => {
  const rest: StagedFile[] = [];
  for (const file of files) await attempt(app, async () => rest.push(...(await unzipIfSession(app, file))), file.name);
  return rest;
};
