import set from 'es-toolkit/compat/set';
import { applyPatches, enablePatches, produce, produceWithPatches, type Draft, type Patch } from 'immer';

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

/** `applyPatches` would copy what it puts back, which can be thousands of rows, and each would be drawn again. */
export function patched<Value extends object>(value: Value, patches: Patch[]): Value {
  return produce(value, (draft) => {
    for (const patch of patches) {
      if (patch.op === 'replace') set(draft, patch.path, patch.value);
      else applyPatches(draft, [patch]);
    }
  });
}

/** Applies one direction of an entry. `opposite` is the other. */
export type Apply<Value> = (value: Value, patches: Patch[], opposite: Patch[]) => Value;

export function undo<Value>(tracked: Tracked<Value>, apply: Apply<Value>): Tracked<Value> {
  const { done, undone } = tracked.history;
  const entry = done.at(-1);
  if (!entry) return tracked;
  const history = { done: done.slice(0, -1), undone: [...undone, entry] };
  return { value: apply(tracked.value, entry.backward, entry.forward), history };
}

export function redo<Value>(tracked: Tracked<Value>, apply: Apply<Value>): Tracked<Value> {
  const { done, undone } = tracked.history;
  const entry = undone.at(-1);
  if (!entry) return tracked;
  const history = { done: [...done, entry], undone: undone.slice(0, -1) };
  return { value: apply(tracked.value, entry.forward, entry.backward), history };
}
