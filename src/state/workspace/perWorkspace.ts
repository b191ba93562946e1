import type { App } from '../app';
import type { Workspace } from './workspace';

/** Gives a feature one thing for each open trace, made when it is first asked for. */
export function perWorkspace<Thing>(
  create: (app: App, workspace: Workspace) => Thing,
): (app: App, workspace: Workspace) => Thing {
  // By its store, which a command's context shares with the workspace that it was spread from.
  const things = new WeakMap<Workspace['store'], Thing>();
  return (app, workspace) => {
    // The thing outlives the tab of the context that first asked for it.
    const thing = things.get(workspace.store) ?? create(app, { ...workspace, ...workspace.writerOf() });
    things.set(workspace.store, thing);
    return thing;
  };
}
