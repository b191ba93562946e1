import {
  closeActiveTab,
  closedTabs,
  duplicateActiveTab,
  openEmptyTab,
  renameActiveTab,
  reopenLastTab,
  stepToTab,
} from '../workspace/tabs';
import { viewerCommand, type ViewerContext } from './command';

const hasOtherTabs = ({ session }: ViewerContext): boolean => session.tabs.length > 1;

export const addTab = viewerCommand({ title: 'tabs.add', icon: 'plus', shortcuts: ['Shift+t'], run: openEmptyTab });

export const renameTab = viewerCommand({ title: 'tabs.rename', icon: 'pencil', run: renameActiveTab });

export const duplicateTab = viewerCommand({ title: 'tabs.duplicate', icon: 'copy', run: duplicateActiveTab });

export const closeTab = viewerCommand({
  title: 'tabs.close',
  icon: 'x',
  shortcuts: ['Shift+w'],
  enabled: hasOtherTabs,
  run: closeActiveTab,
});

export const reopenTab = viewerCommand({
  title: 'tabs.reopen',
  icon: 'rotateCcw',
  enabled: (context) => closedTabs(context.app, context).length > 0,
  run: reopenLastTab,
});

export const previousTab = viewerCommand({
  title: 'tabs.previous',
  icon: 'chevronLeft',
  shortcuts: ['{'],
  enabled: hasOtherTabs,
  run: (context) => stepToTab(context, -1),
});

export const nextTab = viewerCommand({
  title: 'tabs.next',
  icon: 'chevronRight',
  shortcuts: ['}'],
  enabled: hasOtherTabs,
  run: (context) => stepToTab(context, 1),
});
