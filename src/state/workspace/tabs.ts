import { omit } from 'es-toolkit';
import { produce, type Draft } from 'immer';

import { newId } from '../../domain/fields';
import { newTab, type Session, type ViewTab } from '../../domain/session/model';
import { nameForCopy, unusedName } from '../../domain/session/names';
import { indexOfTab, insertTab, removeTab, retitleTab } from '../../domain/session/tabs';
import { askName } from '../askName';
import type { ViewerContext } from '../commands/command';
import { clearNotice, notify } from '../notices';
import { perWorkspace } from './perWorkspace';

/** With where each stood, the latest last. */
export const closedTabs = perWorkspace((): { tab: ViewTab; index: number }[] => []);

function changeSession({ store }: ViewerContext, change: (session: Draft<Session>) => void): void {
  store.setState(({ session }) => ({ session: produce(session, (draft) => void change(draft)) }));
}

const titles = ({ tabs }: Session): string[] => tabs.map(({ title }) => title);

/** Adds a tab, at the end unless told where, and brings it to the front. */
export function openTab(context: ViewerContext, tab: ViewTab, index?: number): void {
  changeSession(context, (session) => insertTab(session, tab, index));
}

export function switchToTab(context: ViewerContext, id: string): void {
  changeSession(context, (session) => (session.activeTabId = id));
}

/** Goes round at either end. */
export function stepToTab(context: ViewerContext, step: -1 | 1): void {
  const { session, tab } = context;
  const next = session.tabs.at((indexOfTab(session, tab.id) + step) % session.tabs.length);
  if (next) switchToTab(context, next.id);
}

/** The tree stays open where it was. */
export function openEmptyTab(context: ViewerContext): void {
  const { app, session, trace, tab } = context;
  const title = unusedName(titles(session), (number) => app.t('viewer.tabTitle', { number }), session.tabs.length + 1);
  const empty = newTab(title, trace);
  openTab(context, { ...empty, view: { ...empty.view, openScopes: tab.view.openScopes } });
}

export function duplicateActiveTab(context: ViewerContext): void {
  const { session, tab } = context;
  const copy = { ...tab, id: newId(), title: nameForCopy(tab.title, titles(session)) };
  openTab(context, copy, indexOfTab(session, tab.id) + 1);
}

export async function renameActiveTab(context: ViewerContext): Promise<void> {
  const { app, tab } = context;
  const title = await askName(app, app.t('tabs.rename'), tab.title);
  if (title) changeSession(context, (session) => retitleTab(session, tab.id, title));
}

export function closeActiveTab(context: ViewerContext): void {
  const { app, store, session, tab } = context;
  closedTabs(app, context).push({ tab, index: indexOfTab(session, tab.id) });
  changeSession(context, (draft) => removeTab(draft, tab.id));
  store.setState(({ histories }) => ({ histories: omit(histories, [tab.id]) }));
  const action = { title: app.t('rows.undo'), run: () => reopenLastTab(context) };
  notify(app, app.t('tabs.closed', { title: tab.title }), action);
}

export function reopenLastTab(context: ViewerContext): void {
  const closed = closedTabs(context.app, context).pop();
  clearNotice(context.app);
  if (closed) openTab(context, closed.tab, closed.index);
}
