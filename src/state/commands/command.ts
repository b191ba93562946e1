import type { ParseKeys } from 'i18next';

import { activeTab, type ViewTab } from '../../domain/session/model';
import type { App } from '../app';
import { attempt } from '../errors';
import type { Anchor, MenuItem } from '../screens';
import type { Workspace, WorkspaceState } from '../workspace/workspace';

declare global {
  /** Filled in by the icon table, as i18next's keys are by the languages. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RegisteredIcons {}
}

export type IconName = RegisteredIcons['name'];

/** One action, as the toolbars, menus, palette and shortcuts all list it. */
export interface Command<Context = App> {
  title: ParseKeys;
  /** For under an icon, where the title is too long. */
  shortTitle?: ParseKeys;
  icon: IconName;
  /** Such as `f`, `Shift+ArrowLeft` or `Mod+Shift+z`. The first is the one shown. */
  shortcuts?: string[];
  enabled?: (context: Context) => boolean;
  run: (context: Context, anchor?: Anchor) => unknown;
}

/** What a command sees while a trace is open. It writes to its own `tab`, even if the user has moved on by then. */
export interface ViewerContext extends Workspace, WorkspaceState {
  app: App;
  tab: ViewTab;
}

export function viewerContext(app: App, workspace: Workspace): ViewerContext {
  const state = workspace.store.getState();
  const tab = activeTab(state.session);
  return { ...workspace, ...workspace.writerOf(tab.id), ...state, app, tab };
}

export const hasRows = ({ tab }: ViewerContext): boolean => tab.content.rows.length > 0;

/** A command that needs an open trace. */
export function viewerCommand({ enabled = () => true, run, ...command }: Command<ViewerContext>): Command {
  const contextOf = (app: App): ViewerContext | null => {
    const workspace = app.workspace.getState();
    return workspace && viewerContext(app, workspace);
  };
  return {
    ...command,
    enabled(app) {
      const context = contextOf(app);
      return context !== null && enabled(context);
    },
    run(app, anchor) {
      const context = contextOf(app);
      return context && run(context, anchor);
    },
  };
}

export function isEnabled(app: App, command: Command): boolean {
  return command.enabled?.(app) ?? true;
}

export function runCommand(app: App, command: Command, anchor?: Anchor): Promise<void> {
  return attempt(app, () => isEnabled(app, command) && command.run(app, anchor));
}

export function menuItem(app: App, command: Command, anchor?: Anchor): MenuItem {
  return {
    title: app.t(command.title),
    icon: command.icon,
    disabled: !isEnabled(app, command),
    run: () => command.run(app, anchor),
  };
}

export async function showCommandMenu(app: App, title: string, commands: Command[], anchor?: Anchor): Promise<void> {
  await app.screens.show('menu', { title, anchor, items: commands.map((command) => menuItem(app, command, anchor)) });
}
