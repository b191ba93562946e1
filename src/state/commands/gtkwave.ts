import { pickFilters, showDeleteMenu } from '../filters/menus';
import { openChosenSessions } from '../gtkwave/openSessions';
import { shareSession } from '../gtkwave/shareSession';
import { unzipSessions } from '../gtkwave/unzipSessions';
import { receiveFiles } from '../library/receiveFiles';
import { pairSideFiles } from '../library/sideFiles';
import { type Command, viewerCommand } from './command';

export const importGtkwave: Command = {
  title: 'gtkwave.import',
  shortTitle: 'gtkwave.short',
  icon: 'fileInput',
  run: async (app) =>
    receiveFiles(app, await app.services.pickFiles(), [unzipSessions, pairSideFiles, openChosenSessions]),
};

export const exportGtkwave = viewerCommand({ title: 'gtkwave.export', icon: 'fileOutput', run: shareSession });

export const readFilterFile: Command = { title: 'filters.read', icon: 'tags', run: pickFilters };

export const deleteFilter: Command = { title: 'filters.delete', icon: 'trash2', run: showDeleteMenu };
