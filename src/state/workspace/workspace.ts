import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { newId } from '../../domain/fields';
import * as history from '../../domain/session/history';
import { activeTab, type Session, type TabContent, type TabView } from '../../domain/session/model';
import type { Trace } from '../../trace/engine';
import type { Variable } from '../../trace/messages';
import type { TraceEntry } from '../library/entries';

export interface WorkspaceState {
  session: Session;
  /** By tab id. */
  histories: Record<string, history.History>;
  /** What the rows name in this trace. Read it with `variableOf`. */
  variables: ReadonlyMap<string, Variable | null>;
}

/** An open trace with the session that shows it. Its methods act on the active tab. */
export interface Workspace {
  /** New at each opening. */
  key: string;
  entry: TraceEntry;
  trace: Trace;
  store: StoreApi<WorkspaceState>;
  /** The one writer of a tab's content. Each call is one undo entry. */
  edit(label: string, change: (content: Draft<TabContent>) => void): void;
  undo(): void;
  redo(): void;
  setView(view: Partial<TabView>): void;
  /** Adds to what closing does. */
  onClose(cleanUp: () => unknown): void;
  close(): Promise<void>;
}

type Tracked = history.Tracked<TabContent>;

export function activeHistory({ session, histories }: WorkspaceState): history.History {
  return histories[activeTab(session).id] ?? history.emptyHistory;
}

export function createWorkspace(entry: TraceEntry, trace: Trace, session: Session): Workspace {
  const store = createStore<WorkspaceState>(() => ({ session, histories: {}, variables: new Map() }));
  const cleanUps: (() => unknown)[] = [];

  function track(step: (tracked: Tracked) => Tracked): void {
    const state = store.getState();
    const tab = activeTab(state.session);
    const next = step({ value: tab.content, history: activeHistory(state) });
    store.setState({
      session: produce(state.session, (draft) => void (activeTab(draft).content = next.value)),
      histories: { ...state.histories, [tab.id]: next.history },
    });
  }

  return {
    key: newId(),
    entry,
    trace,
    store,
    edit: (label, change) => track((tracked) => history.edit(tracked, label, change)),
    undo: () => track(history.undo),
    redo: () => track(history.redo),
    setView: (view) =>
      store.setState((state) => ({
        session: produce(state.session, (draft) => void Object.assign(activeTab(draft).view, view)),
      })),
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    async close() {
      await Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp()));
      await trace.close();
    },
  };
}
