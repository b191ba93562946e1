import { uniq } from 'es-toolkit';

import { inFours } from '../../domain/formats/bases';
import type { Row } from '../../domain/session/model';
import type { Modifiers } from '../../services';
import { joinPath } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { toggleGroups } from '../rows/arrange';
import { pickingOf, selectUpTo, toggleSelected } from '../rows/selection';
import { variableOf } from '../workspace/variables';
import { kindOf } from './kinds';
import { rowContext } from './waves';

/** Shows a row's value at cursor A in full and bit by bit, and offers to copy it. */
export async function showValue(viewer: ViewerContext, row: Row): Promise<void> {
  const { t, screens, services } = viewer.app;
  const context = rowContext(viewer.app, viewer);
  const variable = variableOf(row, context);
  const raw = context.values.get(row.id);
  const { value } = kindOf(row).caption(row, context);
  if (!variable || !raw || !value) return;
  const bits = variable.encoding === 'bits' ? inFours(raw) : value;
  const message = uniq([value, bits]).join('\n');
  if (await screens.show('confirm', { title: joinPath(variable.path), message, action: t('canvas.copy') })) {
    // A lone x or z would drop the bits that are known.
    await services.copyText(value === 'x' || value === 'z' ? bits : value);
  }
}

/** A press on a row's name and value selects it, and another shows the value. A group opens or closes. */
export async function pressRow(context: ViewerContext, row: Row, keys?: Modifiers): Promise<void> {
  const { selectedRows } = context.tab.view;
  if (keys?.shift) selectUpTo(context, row);
  else if (keys?.command || pickingOf(context.app, context).getState()) toggleSelected(context, row);
  else if (row.kind === 'group') toggleGroups(context, [row]);
  else if (selectedRows.length === 1 && selectedRows[0] === row.id) await showValue(context, row);
  else context.setView({ selectedRows: [row.id] });
}
