import { uniq } from 'es-toolkit';

import { inFours } from '../../domain/formats/bases';
import type { Row } from '../../domain/session/model';
import { joinPath } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { kindOf } from './kinds';
import { rowContext, withVariables } from './waves';

/** Shows a row's value at cursor A in full and bit by bit, and offers to copy it. */
export async function showValue(viewer: ViewerContext, row: Row): Promise<void> {
  const { t, screens, services } = viewer.app;
  const context = rowContext(viewer.app, viewer);
  const variable = withVariables([row], context)[0]?.variable;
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

/** A press on a row's name and value selects it, and another shows the value. */
export async function pressRow(context: ViewerContext, row: Row): Promise<void> {
  const { selectedRows } = context.tab.view;
  if (selectedRows.length === 1 && selectedRows[0] === row.id) await showValue(context, row);
  else context.setView({ selectedRows: [row.id] });
}
