import { rowHeights, type UnknownRow } from '../../../domain/session/model';
import type { RowKind } from './kind';

export const unknown: RowKind<UnknownRow> = {
  height: () => rowHeights.least,
  caption: ({ stored }, { app }) => ({ name: stored.kind, problem: app.t('recovery.unknownRow') }),
  drawing: () => null,
};
