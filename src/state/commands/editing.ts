import { isCleared, removeAllSignals } from '../../domain/session/rows';
import { showSelectionMenu } from '../rows/menu';
import { hasSelection } from '../rows/selection';
import { editOfferingUndo } from '../workspace/offerUndo';
import { activeHistory } from '../workspace/workspace';
import { viewerCommand } from './command';

export const undo = viewerCommand({
  title: 'rows.undo',
  icon: 'undo2',
  shortcuts: ['Mod+z'],
  enabled: (context) => activeHistory(context).done.length > 0,
  run: (context) => context.undo(),
});

export const redo = viewerCommand({
  title: 'rows.redo',
  icon: 'redo2',
  shortcuts: ['Mod+Shift+z', 'Mod+y'],
  enabled: (context) => activeHistory(context).undone.length > 0,
  run: (context) => context.redo(),
});

export const clearCanvas = viewerCommand({
  title: 'rows.clearCanvas',
  icon: 'eraser',
  enabled: ({ tab }) => tab.content.rows.some(isCleared),
  run: (context) => editOfferingUndo(context, context.app.t('rows.cleared'), removeAllSignals),
});

export const rowActions = viewerCommand({
  title: 'rows.actions',
  icon: 'ellipsisVertical',
  enabled: hasSelection,
  run: showSelectionMenu,
});
