import { rowHeights, type CommentRow } from '../../../domain/session/model';
import type { RowKind } from './kind';

export const comment: RowKind<CommentRow> = {
  height: () => rowHeights.least,
  caption: ({ text }) => ({ name: text }),
  drawing: () => null,
  renamed: (row, text) => ({ ...row, text }),
};
