import { uniq } from 'es-toolkit';

import type { TranslateFilter } from '../../domain/filters/filter';
import { translationOf } from '../../domain/filters/translation';
import { activeTab, type Row } from '../../domain/session/model';
import { signalRows } from '../../domain/session/rows';
import type { App } from '../app';
import type { Workspace } from '../workspace/workspace';

/** The kept filters that the rows and their members use. */
export async function filtersOf({ storage }: App, rows: Row[]): Promise<TranslateFilter[]> {
  const ids = uniq(signalRows(rows).flatMap(({ enumFilterId }) => enumFilterId ?? []));
  return (await Promise.all(ids.map((id) => storage.filters.all({ id })))).flat();
}

/** Adds to `translations` the filters that the active tab has begun to use. */
export async function loadNewFilters(app: App, { store }: Workspace): Promise<void> {
  const { session, translations } = store.getState();
  const rows = signalRows(activeTab(session).content.rows).filter((row) => !translations.has(row.enumFilterId ?? ''));
  const loaded = (await filtersOf(app, rows)).map(({ id, entries }) => [id, translationOf(entries)] as const);
  if (loaded.length > 0) store.setState((state) => ({ translations: new Map([...state.translations, ...loaded]) }));
}
