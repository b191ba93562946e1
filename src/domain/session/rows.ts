import type { Draft } from 'immer';

import type { Variable } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import { newSignalRow, type BaseFormat, type Row, type SignalRow, type TabContent } from './model';

export function signalRows(rows: Row[]): SignalRow[] {
  return rows;
}

export function addSignals(content: Draft<TabContent>, variables: Variable[], format: BaseFormat): void {
  for (const { path, enumTable } of variables) {
    content.rows.push({ ...newSignalRow(path, format), enumerated: enumTable !== null });
  }
}

export function removeRows(content: Draft<TabContent>, isRemoved: (row: Row) => boolean): void {
  content.rows = content.rows.filter((row) => !isRemoved(row));
}

export function shownPaths(rows: Row[]): Set<string> {
  return new Set(signalRows(rows).map((row) => pathKey(row.path)));
}
