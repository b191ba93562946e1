import { Layout } from '../../../domain/scene/layout';
import type { Row, ViewTab } from '../../../domain/session/model';
import { comment } from './comment';
import { decoder } from './decoder';
import { group } from './group';
import type { RowKind } from './kind';
import { otherRun } from './otherRun';
import { signal } from './signal';
import { unknown } from './unknown';

const kinds: { [Kind in Row['kind']]: RowKind<Extract<Row, { kind: Kind }>> } = {
  signal,
  group,
  comment,
  decoder,
  otherRun,
  unknown,
};

export function kindOf(row: Row): RowKind<Row> {
  return kinds[row.kind];
}

const layouts = new WeakMap<Row[], { collapsedGroups: string[]; layout: Layout }>();

export function layoutOf({ content: { rows }, view: { collapsedGroups } }: ViewTab): Layout {
  const known = layouts.get(rows);
  if (known?.collapsedGroups === collapsedGroups) return known.layout;
  const layout = new Layout(rows, (row) => kindOf(row).height(row), collapsedGroups);
  layouts.set(rows, { collapsedGroups, layout });
  return layout;
}
