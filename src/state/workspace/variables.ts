import { uniqBy } from 'es-toolkit';

import { activeTab } from '../../domain/session/model';
import { signalRows } from '../../domain/session/rows';
import { pathKey } from '../../trace/paths';
import type { App } from '../app';
import { attempt } from '../errors';
import type { Workspace } from './workspace';

async function resolveNewPaths({ store, trace }: Workspace): Promise<void> {
  const { session, variables } = store.getState();
  const shown = signalRows(activeTab(session).content.rows).map((row) => row.path);
  const paths = uniqBy(shown, pathKey).filter((path) => !variables.has(pathKey(path)));
  if (paths.length === 0) return;
  const found = await trace.hierarchy.resolve(paths);
  const entries = paths.map((path, index) => [pathKey(path), found[index] ?? null] as const);
  store.setState((state) => ({ variables: new Map([...state.variables, ...entries]) }));
}

/** Keeps `variables` in step with the rows, however they came to be there. */
export function followVariables(app: App, workspace: Workspace): Promise<void> {
  workspace.onClose(
    workspace.store.subscribe((now, before) => {
      if (activeTab(now.session).content.rows === activeTab(before.session).content.rows) return;
      void attempt(app, () => resolveNewPaths(workspace));
    }),
  );
  return resolveNewPaths(workspace);
}
