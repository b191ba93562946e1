import { compact } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Note } from '../../domain/notes/model';
import { rowShowing } from '../../domain/notes/rows';
import { inTimeOrder } from '../../domain/notes/sceneNotes';
import { spotKey } from '../../domain/notes/staleness';
import { viewerContext, type ViewerContext } from '../commands/command';
import { uncoverCanvas } from '../panes';
import { revealRow, revealTime } from '../waves/view';
import { perWorkspace } from '../workspace/perWorkspace';
import { describeChange } from './changes';
import { rowFor } from './rowFor';

/** The id of the note that the user last went to. */
export const currentNoteOf = perWorkspace(() => createStore<string | null>(() => null));

/** On a phone the list has to make way for the canvas, so a notice carries the stepping on. */
function offerNext(context: ViewerContext, note: Note): void {
  const { app } = context;
  const notes = inTimeOrder(context.notes);
  const position = app.t('notes.position', { number: notes.indexOf(note) + 1, total: notes.length });
  const message = compact([position, describeChange(context, note)]).join(' · ');
  const next = { title: app.t('notes.next'), run: () => stepToNote(viewerContext(app, context), 1) };
  app.notice.setState({ message, action: notes.length > 1 ? next : undefined }, true);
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
  revealTime(context, note.t0);
  currentNoteOf(app, context).setState(note.id);
  uncoverCanvas(app);
  if (!app.screens.hasRoomForPanes()) offerNext(context, note);
}

/** In time order, and round from either end to the other. */
export function stepToNote(context: ViewerContext, step: -1 | 1): void {
  const notes = inTimeOrder(context.notes);
  const current = notes.findIndex(({ id }) => id === currentNoteOf(context.app, context).getState());
  const next = notes.at(current < 0 ? Math.min(step, 0) : (current + step) % notes.length);
  if (next) goToNote(context, next);
}
