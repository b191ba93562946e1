import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { newId } from '../../domain/fields';
import type { Translation } from '../../domain/filters/translation';
import type { Notes } from '../../domain/notes/model';
import { safePatches } from '../../domain/notes/patches';
import type { Observations } from '../../domain/notes/staleness';
import * as history from '../../domain/session/history';
import { activeTab, type Session, type TabContent, type TabView, type ViewTab } from '../../domain/session/model';
import type { Trace } from '../../trace/engine';
import type { Variable } from '../../trace/messages';
import type { TraceEntry } from '../library/entries';

export interface WorkspaceState {
  session: Session;
  /** By tab id. */
  histories: Record<string, history.History>;
  /** What the rows name in this trace. Read it with `variableOf`. */
  variables: ReadonlyMap<string, Variable | null>;
  /** The rows' translate filters, by id. One is absent until it has loaded, and once it is deleted. */
  translations: ReadonlyMap<string, Translation>;
  /** They belong to the trace, so every tab and session has the same. */
  notes: Notes;
  /** What the trace holds where the notes point. */
  observations: Observations;
  /** How often an undo or redo has left a note alone, because another tab had changed it. */
  noteConflicts: number;
}

export interface TabWriter {
  /** The one writer of a tab's content and of the notes. Each call is one undo entry. */
  edit(label: string, change: (content: Draft<TabContent>, notes: Notes) => void): void;
  undo(): void;
  redo(): void;
  setView(view: Partial<TabView>): void;
}

/** An edit came after the last save. */
export class WorkspaceClosed extends Error {}

/** An open trace with the session that shows it. It writes to the tab that is active at the time. */
export interface Workspace extends TabWriter {
  /** New at each opening. */
  key: string;
  entry: TraceEntry;
  trace: Trace;
  store: StoreApi<WorkspaceState>;
  /** Writes to that tab, in front or not, and does nothing once it is closed. Without an id, to the active one. */
  writerOf(tabId?: string): TabWriter;
  /** Adds to what closing does. */
  onClose(cleanUp: () => unknown): void;
  close(): Promise<void>;
}

interface Edited {
  content: TabContent;
  notes: Notes;
}

type Tracked = history.Tracked<Edited>;

export function activeHistory({ session, histories }: WorkspaceState): history.History {
  return histories[activeTab(session).id] ?? history.emptyHistory;
}

function tabOf(session: Session, id?: string): ViewTab | undefined {
  return id === undefined ? activeTab(session) : session.tabs.find((tab) => tab.id === id);
}

function withChangedTab(session: Session, id: string | undefined, change: (tab: ViewTab) => unknown): Session {
  return produce(session, (draft) => {
    const tab = tabOf(draft, id);
    if (tab) change(tab);
  });
}

export function createWorkspace(entry: TraceEntry, trace: Trace, session: Session): Workspace {
  const store = createStore<WorkspaceState>(() => ({
    session,
    histories: {},
    variables: new Map(),
    translations: new Map(),
    notes: {},
    observations: new Map(),
    noteConflicts: 0,
  }));
  const cleanUps: (() => unknown)[] = [];
  let isClosed = false;

  function track(step: (tracked: Tracked, apply: history.Apply<Edited>) => Tracked, tabId?: string): void {
    if (isClosed) throw new WorkspaceClosed();
    const state = store.getState();
    const tab = tabOf(state.session, tabId);
    if (!tab) return;
    let { noteConflicts } = state;
    const apply: history.Apply<Edited> = (value, patches, opposite) => {
      const safe = safePatches(value.notes, patches, opposite);
      noteConflicts += patches.length - safe.length;
      return history.patched(value, safe);
    };
    const value = { content: tab.content, notes: state.notes };
    const next = step({ value, history: state.histories[tab.id] ?? history.emptyHistory }, apply);
    store.setState({
      session: withChangedTab(state.session, tabId, (draft) => (draft.content = next.value.content)),
      notes: next.value.notes,
      noteConflicts,
      histories: { ...state.histories, [tab.id]: next.history },
    });
  }

  const writerOf = (tabId?: string): TabWriter => ({
    edit: (label, change) =>
      track((tracked) => history.edit(tracked, label, ({ content, notes }) => change(content, notes)), tabId),
    undo: () => track(history.undo, tabId),
    redo: () => track(history.redo, tabId),
    setView: (view) =>
      store.setState(({ session }) => ({
        session: withChangedTab(session, tabId, (tab) => Object.assign(tab.view, view)),
      })),
  });

  return {
    ...writerOf(),
    key: newId(),
    entry,
    trace,
    store,
    writerOf,
    onClose: (cleanUp) => void cleanUps.push(cleanUp),
    async close() {
      isClosed = true;
      await Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp()));
      await trace.close();
    },
  };
}
