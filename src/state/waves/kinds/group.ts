import { rowHeights, type GroupRow } from '../../../domain/session/model';
import type { RowKind } from './kind';

export const group: RowKind<GroupRow> = {
  height: () => rowHeights.least,
  caption: ({ id, name, rows }, { app, tab }) => ({
    name,
    detail: tab.view.collapsedGroups.includes(id) ? app.t('rows.count', { count: rows.length }) : undefined,
  }),
  drawing: () => null,
  renamed: (row, name) => ({ ...row, name }),
};
