import { receiveFiles } from '../library/receiveFiles';
import { saveNamedCopy } from '../library/sessions';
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

export const commandPalette: Command = {
  title: 'palette.title',
  icon: 'command',
  shortcuts: ['Mod+k'],
  run: (app) => app.screens.show('palette', {}),
};

export const saveSession = viewerCommand({
  title: 'library.saveSession',
  icon: 'save',
  shortcuts: ['Mod+s'],
  run: saveNamedCopy,
});
