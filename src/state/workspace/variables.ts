import { sumBy, uniqBy } from 'es-toolkit';

import { activeTab, type Row, type SignalRow } from '../../domain/session/model';
import { signalRows, sourcePaths } from '../../domain/session/rows';
import { slicesOf } from '../../domain/session/slices';
import type { Trace } from '../../trace/engine';
import type { Variable } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import type { App } from '../app';
import { attempt } from '../errors';
import { loadNewFilters } from '../filters/used';
import type { Workspace, WorkspaceState } from './workspace';

type Variables = WorkspaceState['variables'];

const isDerived = ({ parts, inverted, reversed }: SignalRow): boolean => parts !== null || inverted || reversed;

function keyOf(row: SignalRow): string {
  return isDerived(row) ? JSON.stringify([row.path, row.parts, row.inverted, row.reversed]) : pathKey(row.path);
}

/** The engine's signal behind any row: `null` if there is none, and `undefined` until it is looked up. */
export function variableOf(row: Row, { variables }: { variables: Variables }): Variable | null | undefined {
  return row.kind === 'signal' ? variables.get(keyOf(row)) : null;
}

async function derive(trace: Trace, row: SignalRow, sources: Variables): Promise<Variable | null> {
  const whole = row.parts ? null : (sources.get(pathKey(row.path)) ?? null);
  const slices = slicesOf(row, (path) => sources.get(pathKey(path)));
  // A real or a text has no bits to invert or reverse.
  if (!slices) return whole;
  const signal = await trace.deriveSignal(slices);
  const width = sumBy(slices, (slice) => slice.width);
  return { path: row.path, kind: 'wire', encoding: 'bits', range: null, enumTable: null, ...whole, signal, width };
}

async function resolveRows(trace: Trace, rows: SignalRow[]): Promise<Variables> {
  const paths = uniqBy(rows.flatMap(sourcePaths), pathKey);
  const found = await trace.hierarchy.resolve(paths);
  const sources = new Map(paths.map((path, index) => [pathKey(path), found[index] ?? null]));
  const derived = await Promise.all(
    rows.filter(isDerived).map(async (row) => [keyOf(row), await derive(trace, row, sources)] as const),
  );
  return new Map([...sources, ...derived]);
}

/** For a row that need not be in a tab. */
export async function findVariable(trace: Trace, row: SignalRow): Promise<Variable | null> {
  return (await resolveRows(trace, [row])).get(keyOf(row)) ?? null;
}

async function resolveNewRows({ store, trace }: Workspace): Promise<void> {
  const { session, variables } = store.getState();
  const rows = signalRows(activeTab(session).content.rows).filter((row) => !variables.has(keyOf(row)));
  if (rows.length === 0) return;
  const resolved = await resolveRows(trace, rows);
  store.setState((state) => ({ variables: new Map([...state.variables, ...resolved]) }));
}

/** Keeps `variables` and `translations` in step with the rows, however they came to be there. */
export function followVariables(app: App, workspace: Workspace): Promise<unknown> {
  const catchUp = (): Promise<unknown> => Promise.all([resolveNewRows(workspace), loadNewFilters(app, workspace)]);
  workspace.onClose(
    workspace.store.subscribe((now, before) => {
      if (activeTab(now.session).content.rows === activeTab(before.session).content.rows) return;
      void attempt(app, catchUp);
    }),
  );
  return catchUp();
}
