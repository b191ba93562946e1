import { uniqBy, zip } from 'es-toolkit';

import { safeFileName, withoutExtension } from '../../domain/fileNames';
import { type TranslateFilter, writeFilter } from '../../domain/filters/filter';
import { writeSaveFile } from '../../domain/gtkwave/write';
import type { ViewTab } from '../../domain/session/model';
import { unusedName } from '../../domain/session/names';
import { signalRows, sourcePaths } from '../../domain/session/rows';
import type { Trace } from '../../trace/engine';
import { pathKey } from '../../trace/paths';

export interface TextFile {
  name: string;
  text: string;
}

/** The `.gtkw`, then a file for each of the filters that the tab uses. They belong in one folder with `dumpName`. */
export async function exportTab(
  trace: Trace,
  tab: ViewTab,
  filters: TranslateFilter[],
  dumpName: string,
): Promise<[TextFile, ...TextFile[]]> {
  const rows = signalRows(tab.content.rows);
  const paths = uniqBy(rows.flatMap(sourcePaths), pathKey);
  const found = await trace.hierarchy.resolve(paths);
  const variables = new Map(paths.map((path, index) => [pathKey(path), found[index]]));
  const signals = found.flatMap((variable) => variable?.signal ?? []);
  const pieces = new Map(zip(signals, await trace.hierarchy.pieceWidths(signals)));

  const taken = [dumpName];
  const freeName = (wanted: string): string => {
    const name = unusedName(taken, (number) => (number > 1 ? `${number}-` : '') + safeFileName(wanted));
    taken.push(name);
    return name;
  };
  const ownName = freeName(`${withoutExtension(dumpName)}.gtkw`);
  const filterFiles = filters
    .filter(({ id }) => rows.some(({ enumFilterId }) => enumFilterId === id))
    .map((filter) => ({ ...filter, name: freeName(filter.name) }));

  const text = writeSaveFile(tab, {
    format: trace.format,
    timescale: trace.timescale,
    dumpName,
    ownName,
    variableAt: (path) => variables.get(pathKey(path)),
    piecesOf: ({ signal }) => pieces.get(signal) ?? [],
    filterFiles: new Map(filterFiles.map(({ id, name }) => [id, name])),
  });
  return [{ name: ownName, text }, ...filterFiles.map(({ name, entries }) => ({ name, text: writeFilter(entries) }))];
}
