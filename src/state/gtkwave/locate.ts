// A save file names files on its author's machine. These find them here: in the delivery, the library or the picker.
import { sortBy, union } from 'es-toolkit';

import { looksLikeFilter, type TranslateFilter } from '../../domain/filters/filter';
import { isListOfRows, looksLikeSaveFile } from '../../domain/gtkwave/recognise';
import { filterNames, type SaveFile } from '../../domain/gtkwave/saveFile';
import { Cancelled } from '../../trace/engine';
import type { App } from '../app';
import { attempt } from '../errors';
import { readFilter } from '../filters/read';
import { describeEntry } from '../library/describe';
import type { TraceEntry } from '../library/entries';
import { type StagedFile, stageFiles } from '../library/importTrace';
import { partitionByHead } from '../library/text';
import type { NamedFilters } from './importTab';

/** The sessions and what came with them. It grows as the user picks more. */
export interface Companions {
  files: StagedFile[];
  used: Set<StagedFile>;
}

const mostOffered = 6;

/** Ignores case, as the author's file system may have. */
const isSameName = (one: string, other: string | null): boolean => one.toLowerCase() === other?.toLowerCase();

/** Picking everything again is a natural answer, so a file that is already here counts once. */
async function pick(app: App, companions: Companions): Promise<StagedFile[]> {
  const picked = (await stageFiles(app, await app.services.pickFiles())).map(
    (file) =>
      companions.files.find(({ name, contentHash }) => name === file.name && contentHash === file.contentHash) ?? file,
  );
  companions.files = union(companions.files, picked);
  return picked;
}

/** The file of that name, or else the only one that can be a trace. */
async function dumpAmong(app: App, files: StagedFile[], saveFile: SaveFile): Promise<StagedFile | undefined> {
  const [, others] = await partitionByHead(
    app,
    files,
    (head) => looksLikeFilter(head) || looksLikeSaveFile(head) || isListOfRows(head),
  );
  const filters = filterNames(saveFile);
  const traces = others.filter((file) => !filters.some((name) => isSameName(file.name, name)));
  return traces.length === 1 ? traces[0] : traces.find(({ name }) => isSameName(name, saveFile.dump));
}

export async function locateDump(
  app: App,
  saveFile: SaveFile,
  companions: Companions,
): Promise<StagedFile | TraceEntry> {
  const { t, screens, library } = app;
  const { dump } = saveFile;
  // The others are offered too, since a trace is often renamed or converted on its way.
  const offered = sortBy(library.getState().traces, [({ fileName }) => Number(!isSameName(fileName, dump))]);
  const matches = offered
    .slice(0, mostOffered)
    .map((entry) => ({ title: entry.fileName, subtitle: describeEntry(t, entry) }));
  const message = dump ? t('gtkwave.needsDump', { name: dump }) : t('gtkwave.namesNoDump');

  let file = await dumpAmong(app, companions.files, saveFile);
  while (!file) {
    const answer = await screens.show('locateFile', { title: t('gtkwave.chooseDump'), message, matches });
    const entry = typeof answer === 'number' && offered[answer];
    if (entry) return entry;
    if (answer !== 'pick') throw new Cancelled();
    file = await dumpAmong(app, await pick(app, companions), saveFile);
  }
  companions.used.add(file);
  return file;
}

/** Closing the sheet stops the questions, and the rows go without. */
export async function locateFilters(app: App, saveFile: SaveFile, companions: Companions): Promise<NamedFilters> {
  const { t, screens, storage } = app;
  const filters = new Map<string, TranslateFilter>();
  let isAsking = true;

  async function take(name: string, file: StagedFile | undefined): Promise<void> {
    if (!file) return;
    companions.used.add(file);
    await attempt(app, async () => filters.set(name, await readFilter(app, file)), file.name);
  }

  /** Gives whether the user has had their say. */
  async function ask(name: string): Promise<boolean> {
    const kept = (await storage.filterNames.all()).filter((filter) => isSameName(filter.name, name));
    const offered = (await Promise.all(kept.reverse().map(({ id }) => storage.filters.all({ id })))).flat();
    const answer = await screens.show('locateFile', {
      title: t('gtkwave.chooseFilter'),
      message: t('gtkwave.needsFilter', { name }),
      matches: offered.map((each) => ({
        title: each.name,
        subtitle: t('filters.labels', { count: each.entries.length }),
      })),
      skippable: true,
    });
    const chosen = typeof answer === 'number' && offered[answer];
    if (chosen) filters.set(name, chosen);
    isAsking = answer !== undefined;
    if (answer !== 'pick') return true;
    const picked = await pick(app, companions);
    await take(name, picked.length === 1 ? picked[0] : picked.find((file) => isSameName(file.name, name)));
    return picked.length > 0;
  }

  for (const name of filterNames(saveFile)) {
    const delivered = companions.files.find((file) => isSameName(file.name, name));
    await take(name, delivered);
    let isSettled = delivered !== undefined;
    while (isAsking && !isSettled) isSettled = await ask(name);
  }
  return filters;
}
