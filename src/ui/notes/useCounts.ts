import { useMemo } from 'react';

import { staleNotes } from '../../state/notes/changes';
import { useWorkspaceState } from '../context';

export function useNoteCount(): number {
  return useWorkspaceState(({ notes }) => Object.keys(notes).length);
}

export function useStaleCount(): number {
  const notes = useWorkspaceState((state) => state.notes);
  const observations = useWorkspaceState((state) => state.observations);
  return useMemo(() => staleNotes({ notes, observations }).length, [notes, observations]);
}
