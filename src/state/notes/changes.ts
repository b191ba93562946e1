import { styleOf } from '../../domain/formats/rowStyle';
import { enumLabels, formatValue } from '../../domain/formats/value';
import type { Note } from '../../domain/notes/model';
import { changeOf } from '../../domain/notes/staleness';
import type { ViewerContext } from '../commands/command';
import type { WorkspaceState } from '../workspace/workspace';
import { rowFor } from './rowFor';

export function staleNotes({ notes, observations }: Pick<WorkspaceState, 'notes' | 'observations'>): Note[] {
  return Object.values(notes).filter((note) => changeOf(note, observations));
}

/** Why a note is stale, with its old and new value in the format of its row. */
export function describeChange(context: ViewerContext, note: Note): string | undefined {
  const { t } = context.app;
  const change = changeOf(note, context.observations);
  if (typeof change !== 'object') return change && t(`notes.reasons.${change}`);

  const row = rowFor(context, note, change);
  const { encoding, enumEntries, value } = change;
  const labels = enumLabels(enumEntries);
  const [was, now] = [note.recordedValue, value].map((raw) => {
    // The signal can have been a real or a text in the earlier run.
    const fits = encoding !== 'bits' || /^[01xzuwlh-]+$/.test(raw);
    return fits ? formatValue(raw, styleOf(row, { encoding, width: raw.length }, { labels }, context)) : raw;
  });
  // Values that differ can read the same, as two with an x in them do.
  return t('notes.wasNow', was === now ? { was: note.recordedValue, now: value } : { was, now });
}
