// Each acts on the selected rows.
import type { Row } from '../../domain/session/model';
import * as arrange from '../rows/arrange';
import {
  hasSelection,
  pickingOf,
  selectedSignals,
  selectedVariables,
  selection,
  soleSelected,
} from '../rows/selection';
import { chooseAnalog, chooseColour, chooseFormat, selectedNumbers } from '../rows/style';
import { kindOf, layoutOf } from '../waves/kinds';
import { showValue } from '../waves/pressRow';
import { hasRows, viewerCommand, type ViewerContext } from './command';

const hasSignals = (context: ViewerContext): boolean => selectedSignals(context).length > 0;
const selectedGroups = (context: ViewerContext): Row[] => selection(context).filter(({ kind }) => kind === 'group');
const hasGroups = (context: ViewerContext): boolean => selectedGroups(context).length > 0;
const isOneGroup = (context: ViewerContext): boolean => soleSelected(context)?.kind === 'group';

export const format = viewerCommand({ title: 'rows.format', icon: 'binary', enabled: hasSignals, run: chooseFormat });

export const analog = viewerCommand({
  title: 'rows.analog',
  icon: 'chartSpline',
  enabled: (context) => selectedNumbers(context).length > 0,
  run: chooseAnalog,
});

export const colour = viewerCommand({ title: 'rows.colour', icon: 'palette', enabled: hasSignals, run: chooseColour });

export const group = viewerCommand({
  title: 'rows.group',
  icon: 'group',
  shortcuts: ['Mod+g'],
  enabled: hasSelection,
  run: arrange.groupSelected,
});

export const ungroup = viewerCommand({
  title: 'rows.ungroup',
  icon: 'ungroup',
  shortcuts: ['Mod+Shift+g'],
  enabled: hasGroups,
  run: arrange.ungroupSelected,
});

export const toggleGroup = viewerCommand({
  title: 'rows.toggleGroup',
  icon: 'chevronsUpDown',
  enabled: hasGroups,
  run: (context) => arrange.toggleGroups(context, selectedGroups(context)),
});

export const rename = viewerCommand({
  title: 'rows.rename',
  icon: 'pencil',
  shortcuts: ['F2'],
  enabled(context) {
    const row = soleSelected(context);
    return row !== undefined && 'renamed' in kindOf(row);
  },
  run: arrange.renameSelected,
});

export const expandIntoBits = viewerCommand({
  title: 'rows.expand',
  icon: 'listTree',
  enabled: (context) => !hasGroups(context) && arrange.selectedBuses(context).length > 0,
  run: arrange.expandSelected,
});

export const showRowValue = viewerCommand({
  title: 'rows.showValue',
  icon: 'eye',
  enabled: (context) =>
    context.tab.view.cursorA !== null &&
    soleSelected(context)?.kind === 'signal' &&
    selectedVariables(context).length > 0,
  run: (context) => Promise.all(selection(context).map((row) => showValue(context, row))),
});

export const addComment = viewerCommand({
  title: 'rows.addComment',
  icon: 'type',
  enabled: hasSelection,
  run: arrange.commentSelected,
});

export const selectSeveral = viewerCommand({
  title: 'rows.selectSeveral',
  icon: 'listChecks',
  enabled: (context) => hasSelection(context) && !pickingOf(context.app, context).getState(),
  run: (context) => pickingOf(context.app, context).setState(true),
});

export const selectAll = viewerCommand({
  title: 'rows.selectAll',
  icon: 'checkCheck',
  shortcuts: ['Mod+a'],
  enabled: hasRows,
  run: ({ tab, setView }) => setView({ selectedRows: [...layoutOf(tab).byId.keys()] }),
});

export const moveUp = viewerCommand({
  title: 'rows.moveUp',
  icon: 'arrowUp',
  shortcuts: ['Mod+ArrowUp'],
  enabled: hasSelection,
  run: (context) => arrange.stepSelected(context, 'up'),
});

export const moveDown = viewerCommand({
  title: 'rows.moveDown',
  icon: 'arrowDown',
  shortcuts: ['Mod+ArrowDown'],
  enabled: hasSelection,
  run: (context) => arrange.stepSelected(context, 'down'),
});

const removal = { icon: 'trash2' as const, shortcuts: ['Delete', 'Backspace'], run: arrange.removeSelected };

export const remove = viewerCommand({
  ...removal,
  title: 'rows.remove',
  enabled: (context) => hasSelection(context) && !isOneGroup(context),
});

export const removeGroup = viewerCommand({ ...removal, title: 'rows.removeGroup', enabled: isOneGroup });
