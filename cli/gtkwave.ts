import { existsSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';

import type { TranslateFilter } from '../src/domain/filters/filter';
import { filterNames } from '../src/domain/gtkwave/saveFile';
import { readFilter } from '../src/state/filters/read';
import { type ImportedTab, importTab, readSaveFile } from '../src/state/gtkwave/importTab';
import { stageFile } from '../src/state/library/importTrace';
import type { Trace } from '../src/trace/engine';
import { type Context, findFile } from './verb';
import { t } from './words';

export interface ImportedSession extends ImportedTab {
  dump: string | null;
  filters: TranslateFilter[];
}

/** Imports a GTKWave session, with the filter files that lie beside it. */
export async function importSession(context: Context, path: string, trace: Trace): Promise<ImportedSession> {
  const app = { t, services: context };
  const stage = async (file: string) => stageFile(app, context.incomingFile(await findFile(file)), {});
  const saveFile = await readSaveFile(app, await stage(path));
  const filters = new Map<string, TranslateFilter>();
  for (const name of filterNames(saveFile)) {
    const file = join(dirname(path), name);
    if (existsSync(file)) filters.set(name, await readFilter(app, await stage(file)));
  }
  const imported = await importTab(trace, saveFile, filters, parse(path).name);
  return { ...imported, dump: saveFile.dump, filters: [...filters.values()] };
}
