import { sortBy } from 'es-toolkit';

import type { FilterName, TranslateFilter } from '../../domain/filters/filter';
import { fittingFormat } from '../../domain/filters/fit';
import type { App } from '../app';
import type { ViewerContext } from '../commands/command';
import { confirmDeletion } from '../library/changes';
import type { Opener } from '../library/opener';
import { receiveFiles } from '../library/receiveFiles';
import { notify } from '../notices';
import { setFormat } from '../rows/format';
import { selectedVariables } from '../rows/selection';
import type { Anchor, MenuItem } from '../screens';
import { keepFilters } from './keep';

async function keptFilters({ storage }: App): Promise<FilterName[]> {
  return sortBy(await storage.filterNames.all(), ['name']);
}

/** The user has said that these are filters, so their keys can be any text. */
export async function pickFilters(app: App): Promise<TranslateFilter[]> {
  let kept: TranslateFilter[] = [];
  const keepAll: Opener = async (_, files) => {
    kept = await keepFilters(app, files);
    return [];
  };
  await receiveFiles(app, await app.services.pickFiles(), [keepAll]);
  return kept;
}

/** Rows keep its id, so reading the same file again brings their labels back. */
async function deleteFilter(app: App, { id, name }: FilterName): Promise<void> {
  if (!(await confirmDeletion(app, name, app.t('filters.deletes')))) return;
  await app.storage.filters.remove(id);
  app.workspace.getState()?.store.setState(({ translations }) => ({
    translations: new Map([...translations].filter(([other]) => other !== id)),
  }));
}

export async function showDeleteMenu(app: App, anchor?: Anchor): Promise<void> {
  const items = (await keptFilters(app)).map((filter): MenuItem => ({
    title: filter.name,
    icon: 'trash2',
    run: () => deleteFilter(app, filter),
  }));
  if (items.length === 0) notify(app, app.t('filters.noneKept'));
  else await app.screens.show('menu', { title: app.t('filters.delete'), items, anchor });
}

/** The line of the Format menu that leads to the filters, for the selected rows. */
export function filterItems(context: ViewerContext, anchor?: Anchor): MenuItem[] {
  const { app, translations } = context;
  const { t } = app;
  const selected = selectedVariables(context).filter(
    ({ variable }) => variable.width > 1 || variable.encoding === 'real',
  );
  const [first] = selected;
  if (!first) return [];
  const rows = selected.map(({ row }) => row);
  const isFiltered = rows.some(({ enumFilterId }) => translations.has(enumFilterId ?? ''));

  const apply = ([filter]: TranslateFilter[]): void => {
    if (!filter) return;
    const format = fittingFormat(filter.entries, first.variable.width, first.row.format);
    setFormat(context, rows, { enumerated: true, enumFilterId: filter.id, ...(format && { format }) });
    const message = format ? t('filters.applied', { format: t(`settings.formats.${format}`) }) : t('filters.noKeyFits');
    if (first.variable.encoding === 'bits') notify(app, message);
  };
  const choice = ({ id, name }: FilterName): MenuItem => ({
    title: name,
    icon: 'tags',
    checked: rows.every(({ enumFilterId }) => enumFilterId === id),
    run: async () => apply(await app.storage.filters.all({ id })),
  });
  const showMenu = async (): Promise<void> => {
    const kept = await keptFilters(app);
    const items: MenuItem[] = [
      {
        title: t('filters.none'),
        icon: 'x',
        checked: !isFiltered,
        run: () => isFiltered && setFormat(context, rows, {}),
      },
      ...kept.map(choice),
      { title: t('filters.read'), icon: 'folderOpen', run: async () => apply(await pickFilters(app)) },
      {
        title: t('filters.delete'),
        icon: 'trash2',
        disabled: kept.length === 0,
        run: () => showDeleteMenu(app, anchor),
      },
    ];
    await app.screens.show('menu', { title: t('filters.title'), items, anchor });
  };
  return [{ title: t('filters.choose'), checked: isFiltered, run: showMenu }];
}
