import type { Note } from '../../domain/notes/model';
import { rowOfNote, rowShowing } from '../../domain/notes/rows';
import type { Observation } from '../../domain/notes/staleness';
import type { SignalRow } from '../../domain/session/model';
import type { ViewerContext } from '../commands/command';

/** The tab's row for a note's signal, else the row that adding the signal would make. */
export function rowFor({ app, tab }: ViewerContext, note: Note, found: Observation | undefined): SignalRow {
  const enumerated = typeof found === 'object' && found.enumEntries.length > 0;
  const { defaultFormat } = app.settings.getState();
  return rowShowing(note, tab.content.rows) ?? { ...rowOfNote(note, defaultFormat), enumerated };
}
