import { rowHeights, type GroupRow } from '../../../domain/session/model';
import type { RowKind } from './kind';

export const group: RowKind<GroupRow> = {
  height: () => rowHeights.least,
  caption: ({ name }) => ({ name }),
  drawing: () => null,
};
