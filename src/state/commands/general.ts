import { receiveFiles } from '../library/receiveFiles';
import { toggleSignalTree } from '../panes';
import { viewerCommand, type Command } from './command';

export const openFile: Command = {
  title: 'library.openFile',
  icon: 'folderOpen',
  shortcuts: ['Mod+o'],
  run: async (app) => receiveFiles(app, await app.services.pickFiles()),
};

export const backToLibrary = viewerCommand({
  title: 'viewer.back',
  icon: 'chevronLeft',
  run: ({ app }) => app.screens.showLibrary(),
});

export const showSettings: Command = {
  title: 'settings.title',
  icon: 'settings',
  run: (app) => app.screens.showSettings(),
};

export const signalTree = viewerCommand({
  title: 'tree.title',
  shortTitle: 'tree.shortTitle',
  icon: 'listTree',
  shortcuts: ['s'],
  run: ({ app }) => toggleSignalTree(app),
});
