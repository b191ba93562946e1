import type { Draft } from 'immer';

import type { Session, ViewTab } from './model';

export function indexOfTab({ tabs }: Session, id: string): number {
  return tabs.findIndex((tab) => tab.id === id);
}

/** It comes to the front. */
export function insertTab(session: Draft<Session>, tab: ViewTab, index = session.tabs.length): void {
  session.tabs.splice(index, 0, tab);
  session.activeTabId = tab.id;
}

/** A neighbour takes the place of the active tab. The only tab stays. */
export function removeTab(session: Draft<Session>, id: string): void {
  const index = indexOfTab(session, id);
  const neighbour = session.tabs[index + 1] ?? session.tabs[index - 1];
  if (index < 0 || !neighbour) return;
  if (session.activeTabId === id) session.activeTabId = neighbour.id;
  session.tabs.splice(index, 1);
}

export function retitleTab(session: Draft<Session>, id: string, title: string): void {
  const tab = session.tabs[indexOfTab(session, id)];
  if (tab) tab.title = title;
}
