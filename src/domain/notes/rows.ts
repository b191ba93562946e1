// How notes and rows find each other.
import { isEqual } from 'es-toolkit';

import { pathKey } from '../../trace/paths';
import type { Layout, PlacedRow } from '../scene/layout';
import { newSignalRow, type BaseFormat, type Row, type SignalRow } from '../session/model';
import { signalRows } from '../session/rows';
import type { NoteSignal } from './model';

export function signalOfRow({ path, parts, inverted, reversed }: SignalRow): NoteSignal {
  return { signalPath: path, derivation: parts || inverted || reversed ? { parts, inverted, reversed } : null };
}

export function rowOfNote({ signalPath, derivation }: NoteSignal, format: BaseFormat): SignalRow {
  return { ...newSignalRow(signalPath, format), ...derivation };
}

/** Where each signal's notes go, by `pathKey`: on its first row in sight, else on the collapsed group that hides it. */
export function homesIn(layout: Layout): Map<string, PlacedRow> {
  const homes = new Map<string, PlacedRow>();
  for (const placed of layout.rows) {
    const { row } = placed;
    if (row.kind === 'signal' && homes.get(pathKey(row.path))?.row.kind !== 'signal') {
      homes.set(pathKey(row.path), placed);
    } else if (row.kind === 'group' && !row.rows.some(({ id }) => layout.byId.has(id))) {
      for (const { path } of signalRows(row.rows)) if (!homes.has(pathKey(path))) homes.set(pathKey(path), placed);
    }
  }
  return homes;
}

export function rowShowing({ signalPath }: NoteSignal, rows: Row[]): SignalRow | undefined {
  return signalRows(rows).find(({ path }) => isEqual(path, signalPath));
}
