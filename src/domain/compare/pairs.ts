// A pair is a signal's row, and under it a row that shows the same signal in another run.
import { isEqual } from 'es-toolkit';

import type { Path } from '../../trace/messages';
import { newId } from '../fields';
import type { OtherRunRow, Row, SignalRow } from '../session/model';
import { allRows } from '../session/rows';

export function otherRunRows(rows: Row[]): OtherRunRow[] {
  return allRows(rows).filter((row) => row.kind === 'otherRun');
}

export function newOtherRunRow(run: string, path: Path): OtherRunRow {
  return { kind: 'otherRun', id: newId(), run, path };
}

/** Whether a row shows just that signal, with its bits as they are. */
export function showsPlainly(row: Row | undefined, path: Path): row is SignalRow {
  return row?.kind === 'signal' && !row.parts && !row.inverted && !row.reversed && isEqual(row.path, path);
}
