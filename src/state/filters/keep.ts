import { looksLikeFilter, type TranslateFilter } from '../../domain/filters/filter';
import type { App } from '../app';
import { attempt } from '../errors';
import type { StagedFile } from '../library/importTrace';
import type { Opener } from '../library/opener';
import { partitionByHead } from '../library/text';
import { notify } from '../notices';
import { readFilter } from './read';
import { loadNewFilters } from './used';

/** Gives those that could be read, and tells the user of the others. */
export async function keepFilters(app: App, files: StagedFile[]): Promise<TranslateFilter[]> {
  const kept: TranslateFilter[] = [];
  const keep = async (file: StagedFile): Promise<void> => {
    const filter = await readFilter(app, file);
    await app.storage.filters.put(filter);
    kept.push(filter);
    const workspace = app.workspace.getState();
    if (workspace) await loadNewFilters(app, workspace);
    notify(app, app.t('filters.kept', { name: filter.name }));
  };
  for (const file of files) await attempt(app, () => keep(file), file.name);
  return kept;
}

export const openFilters: Opener = async (app, files) => {
  const [filters, others] = await partitionByHead(app, files, looksLikeFilter);
  await keepFilters(app, filters);
  return others;
};
