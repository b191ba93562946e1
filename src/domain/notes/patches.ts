// Each tab has a history of its own, but all tabs write to the same notes.
import { isEqual } from 'es-toolkit';
import type { Patch } from 'immer';

import type { Notes } from './model';

/** Those of an undo's or redo's patches that overwrite nothing done since. `opposite` holds what it expects to find. */
export function safePatches(notes: Notes, patches: Patch[], opposite: Patch[]): Patch[] {
  const isOfNote = ({ path }: Patch): boolean => path[0] === 'notes';
  const idOf = ({ path }: Patch): string => String(path[1]);
  const holds = (patch: Patch): boolean => isEqual(notes[idOf(patch)], patch.value);
  const untouched = new Set(opposite.filter(isOfNote).filter(holds).map(idOf));
  return patches.filter((patch) => !isOfNote(patch) || untouched.has(idOf(patch)) || holds(patch));
}
