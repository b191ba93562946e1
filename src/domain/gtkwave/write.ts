import type { Timescale } from '../../trace/messages';
import type { ViewTab } from '../session/model';
import { type ExportContext, rowLines } from './exportRows';
import { spellPath } from './names';
import { viewLines } from './view';

export interface Destination extends Omit<ExportContext, 'collapsedGroups'> {
  timescale: Timescale;
  /** The names of the trace and of the save file, which lie in one folder with the filters. */
  dumpName: string;
  ownName: string;
}

export function writeSaveFile(tab: ViewTab, destination: Destination): string {
  const { format, timescale, dumpName, ownName } = destination;
  const { openScopes, collapsedGroups } = tab.view;
  const lines = [
    `[dumpfile] "${dumpName}"`,
    `[savefile] "${ownName}"`,
    ...viewLines(tab, timescale),
    ...(format === 'ghw' ? [`[treeopen] ${spellPath([], format)}`] : []),
    ...openScopes.map((scope) => `[treeopen] ${spellPath(scope, format)}.`),
    ...rowLines(tab.content.rows, { ...destination, collapsedGroups }),
  ];
  // A line break in a name or a label would start a line of its own.
  return lines.map((line) => `${line.replace(/[\r\n]/g, ' ').replaceAll('\0', '_')}\n`).join('');
}
