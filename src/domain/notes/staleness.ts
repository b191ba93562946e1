import type { Encoding, EnumEntry } from '../../trace/messages';
import type { Note, NoteSignal } from './model';

export interface Observed {
  value: string;
  encoding: Encoding;
  /** The trace's own names for the signal's values. */
  enumEntries: EnumEntry[];
}

/** What the open trace holds where a note points, or why it holds nothing there. */
export type Observation = Observed | 'missingSignal' | 'missingTime' | 'unreadable';

/** By `spotKey`. A spot is absent until it has been read. */
export type Observations = ReadonlyMap<string, Observation>;

export type Spot = NoteSignal & Pick<Note, 't0'>;

export function spotKey({ signalPath, derivation, t0 }: Spot): string {
  return JSON.stringify([signalPath, derivation, String(t0)]);
}

/** What the trace holds in place of the recorded value, if the note is stale. */
export function changeOf(note: Note, observations: Observations): Observation | undefined {
  const found = observations.get(spotKey(note));
  return typeof found === 'object' && found.value === note.recordedValue ? undefined : found;
}
