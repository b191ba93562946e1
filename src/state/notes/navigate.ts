import { createStore } from 'zustand/vanilla';

import type { Note } from '../../domain/notes/model';
import { rowShowing } from '../../domain/notes/rows';
import { inTimeOrder } from '../../domain/notes/sceneNotes';
import { spotKey } from '../../domain/notes/staleness';
import type { Row } from '../../domain/session/model';
import type { ViewerContext } from '../commands/command';
import { uncoverCanvas } from '../panes';
import { layoutOf } from '../waves/kinds';
import { revealRow, revealTime } from '../waves/view';
import { rowContext } from '../waves/waves';
import { perWorkspace } from '../workspace/perWorkspace';
import { rowFor } from './rowFor';

/** The id of the note that the user last went to. */
export const currentNoteOf = perWorkspace(() => createStore<string | null>(() => null));

/** In the middle, where there is room for its bubble on either side. */
function centreRow(context: ViewerContext, { id }: Row): void {
  const { tab, sight, setView } = rowContext(context.app, context);
  const placed = layoutOf(tab).byId.get(id);
  if (placed && sight) setView({ scrollY: Math.max(0, Math.round(placed.top + (placed.height - sight.height) / 2)) });
}

/** Brings a note into view under cursor A, adding its signal's row or opening its groups if need be. */
export function goToNote(context: ViewerContext, note: Note): void {
  const { app, tab, trace, observations, edit, setView } = context;
  const row = rowFor(context, note, observations.get(spotKey(note)));
  if (!rowShowing(note, tab.content.rows)) edit(app.t('tree.added', { count: 1 }), ({ rows }) => rows.push(row));
  setView({
    selectedRows: [row.id],
    cursorA: note.t0 >= trace.startTime && note.t0 <= trace.endTime ? note.t0 : tab.view.cursorA,
  });
  revealRow(context, row.id);
  centreRow(context, row);
  revealTime(context, note.t0);
  currentNoteOf(app, context).setState(note.id);
  uncoverCanvas(app);
}

/** In time order, and round from either end to the other. */
export function stepToNote(context: ViewerContext, step: -1 | 1): void {
  const notes = inTimeOrder(context.notes);
  const current = notes.findIndex(({ id }) => id === currentNoteOf(context.app, context).getState());
  const next = notes.at(current < 0 ? Math.min(step, 0) : (current + step) % notes.length);
  if (next) goToNote(context, next);
}
