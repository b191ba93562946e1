import { rangeRight } from 'es-toolkit';

import type { Path, Slice, Variable } from '../../trace/messages';
import type { SignalRow } from './model';

function singleBits(slice: Slice): Slice[] {
  return rangeRight(slice.width).map((bit) => ({ ...slice, offset: slice.offset + bit, width: 1 }));
}

/** The bits that a row shows, leftmost first, or `null` if the trace lacks any of them. */
export function slicesOf(row: SignalRow, variableAt: (path: Path) => Variable | null | undefined): Slice[] | null {
  const slices: Slice[] = [];
  for (const { path, bit, inverted } of row.parts ?? [{ path: row.path, bit: null, inverted: false }]) {
    const variable = variableAt(path);
    const offset = bit ?? 0;
    if (!variable || offset >= variable.width) return null;
    const width = bit === null ? variable.width : 1;
    slices.push({ signal: variable.signal, offset, width, inverted: inverted !== row.inverted });
  }
  return row.reversed ? slices.flatMap(singleBits).reverse() : slices;
}
