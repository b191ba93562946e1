import { applyPatches, enablePatches, produceWithPatches, type Draft, type Objectish, type Patch } from 'immer';

enablePatches();

const mostEntries = 100;

export interface UndoEntry {
  label: string;
  forward: Patch[];
  backward: Patch[];
}

export interface History {
  done: UndoEntry[];
  undone: UndoEntry[];
}

export const emptyHistory: History = { done: [], undone: [] };

/** Patches go by index, so every change to `value` has to pass through here. */
export interface Tracked<Value> {
  value: Value;
  history: History;
}

export function edit<Value>(
  tracked: Tracked<Value>,
  label: string,
  change: (draft: Draft<Value>) => void,
): Tracked<Value> {
  const [value, forward, backward] = produceWithPatches(tracked.value, (draft) => void change(draft));
  if (forward.length === 0) return tracked;
  const done = [...tracked.history.done, { label, forward, backward }].slice(-mostEntries);
  return { value, history: { done, undone: [] } };
}

export function undo<Value extends Objectish>(tracked: Tracked<Value>): Tracked<Value> {
  const { done, undone } = tracked.history;
  const entry = done.at(-1);
  if (!entry) return tracked;
  const history = { done: done.slice(0, -1), undone: [...undone, entry] };
  return { value: applyPatches(tracked.value, entry.backward), history };
}

export function redo<Value extends Objectish>(tracked: Tracked<Value>): Tracked<Value> {
  const { done, undone } = tracked.history;
  const entry = undone.at(-1);
  if (!entry) return tracked;
  const history = { done: [...done, entry], undone: undone.slice(0, -1) };
  return { value: applyPatches(tracked.value, entry.forward), history };
}
