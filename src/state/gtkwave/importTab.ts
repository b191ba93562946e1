// From a save file to a tab, with no questions asked. The `trace` command uses this too.
import { uniq, uniqBy } from 'es-toolkit';

import type { TranslateFilter } from '../../domain/filters/filter';
import { importRows } from '../../domain/gtkwave/importRows';
import { parseSaveFile } from '../../domain/gtkwave/parse';
import { isPattern } from '../../domain/gtkwave/pattern';
import { isListOfRows, looksLikeSaveFile } from '../../domain/gtkwave/recognise';
import { checkLimit, type SaveFile, signalLines, type Skipped } from '../../domain/gtkwave/saveFile';
import { importView } from '../../domain/gtkwave/view';
import { newTab, type ViewTab } from '../../domain/session/model';
import type { Trace } from '../../trace/engine';
import type { StagedFile } from '../library/importTrace';
import { cannotRead, type FileReading, readText } from '../library/text';
import { lookUpPatterns, lookUpScopes, lookUpSignals } from './lookUp';

export const mostSessionBytes = 16_000_000;

/** By the names that a save file calls them. */
export type NamedFilters = ReadonlyMap<string, TranslateFilter>;

export interface ImportedTab {
  tab: ViewTab;
  skipped: Skipped[];
}

export async function readSaveFile(app: FileReading, file: StagedFile): Promise<SaveFile> {
  const text = await readText(app, file, mostSessionBytes);
  if (!looksLikeSaveFile(text) && !isListOfRows(text)) throw cannotRead(app, app.t('gtkwave.notSession'));
  return parseSaveFile(text);
}

export async function importTab(
  trace: Trace,
  file: SaveFile,
  filters: NamedFilters,
  title: string,
): Promise<ImportedTab> {
  const names = uniq(signalLines(file).flatMap(({ members }) => members.map(({ name }) => name)));
  checkLimit('names', names.length);
  const signals = await lookUpSignals(trace, names);
  const expressions = names.filter((name) => isPattern(name) && !signals.has(name));
  const patterns = await lookUpPatterns(trace, expressions);
  const openScopes = await lookUpScopes(trace, file.openScopes);

  const filterIds = new Map([...filters].map(([name, { id }]) => [name, id]));
  const { rows, collapsedGroups, skipped } = importRows(file, { signals, patterns, filterIds });
  const { markers, outside, ...view } = importView(file.view, trace);
  const tab = newTab(title, trace);
  Object.assign(tab.content, { rows, markers });
  Object.assign(tab.view, view, { openScopes, collapsedGroups });
  return { tab, skipped: uniqBy([...skipped, ...outside, ...file.skipped], ({ reason, subject }) => reason + subject) };
}
