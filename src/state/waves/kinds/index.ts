import { Layout } from '../../../domain/scene/layout';
import type { Row, ViewTab } from '../../../domain/session/model';
import type { RowKind } from './kind';
import { signal } from './signal';

const kinds: { [Kind in Row['kind']]: RowKind<Extract<Row, { kind: Kind }>> } = { signal };

export function kindOf(row: Row): RowKind<Row> {
  return kinds[row.kind];
}

const layouts = new WeakMap<Row[], Layout>();

export function layoutOf({ content: { rows } }: ViewTab): Layout {
  const layout = layouts.get(rows) ?? new Layout(rows, (row) => kindOf(row).height(row));
  layouts.set(rows, layout);
  return layout;
}
