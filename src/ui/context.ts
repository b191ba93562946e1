import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { activeTab, type ViewTab } from '../domain/session/model';
import type { App } from '../state/app';
import { isEnabled, viewerContext, type Command, type ViewerContext } from '../state/commands/command';
import { attempt } from '../state/errors';
import type { Workspace, WorkspaceState } from '../state/workspace/workspace';

export const AppContext = createContext<App | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The app has not started');
  return app;
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('No trace is open');
  return workspace;
}

export function useWorkspaceState<Part>(select: (state: WorkspaceState) => Part): Part {
  return useStore(useWorkspace().store, select);
}

export function useTab<Part>(select: (tab: ViewTab) => Part): Part {
  return useWorkspaceState(({ session }) => select(activeTab(session)));
}

export function useEnabled(command: Command): boolean {
  const app = useApp();
  const workspace = useStore(app.workspace);
  const subscribe = useCallback((notify: () => void) => workspace?.store.subscribe(notify) ?? (() => {}), [workspace]);
  return useSyncExternalStore(subscribe, () => isEnabled(app, command));
}

type ViewerAction = <Args extends unknown[]>(
  action: (context: ViewerContext, ...args: Args) => unknown,
  ...args: Args
) => void;

/** Runs a function of the open trace on the state as it is then, and reports its failure. */
export function useViewerAction(): ViewerAction {
  const app = useApp();
  const workspace = useWorkspace();
  return useCallback(
    (action, ...args) => void attempt(app, () => action(viewerContext(app, workspace), ...args)),
    [app, workspace],
  );
}
