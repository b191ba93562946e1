import { isEqual } from 'es-toolkit';
import { current } from 'immer';

import { newNote, revisedNote, type Note, type NoteDraft } from '../../domain/notes/model';
import { rowShowing } from '../../domain/notes/rows';
import { changeOf, spotKey } from '../../domain/notes/staleness';
import type { ViewerContext } from '../commands/command';
import { Refusal } from '../errors';
import { count } from '../usage/count';
import { revealRow, revealTime } from '../waves/view';
import { editOfferingUndo } from '../workspace/offerUndo';
import { WorkspaceClosed } from '../workspace/workspace';
import { observe } from './observe';
import { rowFor } from './rowFor';

/**
 * Adds a note or revises one. It records the value only where the note points anew, so that mending a word does not
 * hide what a re-run changed.
 */
export async function saveNote(context: ViewerContext, draft: NoteDraft, before?: Note): Promise<void> {
  const { app, key, entry, trace, edit } = context;
  if (app.workspace.getState()?.key !== key) throw new WorkspaceClosed();
  if (before && isEqual(before, { ...before, ...draft })) return;
  const label = app.t(before ? 'notes.edited' : 'notes.added');
  if (before && spotKey(before) === spotKey(draft)) {
    return edit(label, (_, notes) => (notes[before.id] = revisedNote(before, draft)));
  }

  const found = await observe(trace, draft);
  if (typeof found === 'string') throw new Refusal(app.t(`notes.reasons.${found}`));
  const recordedValue = found.value;
  const note = before ? revisedNote(before, { ...draft, recordedValue }) : newNote(entry.id, draft, recordedValue);
  const row = rowFor(context, note, found);
  edit(label, ({ rows }, notes) => {
    notes[note.id] = note;
    if (!rowShowing(note, current(rows))) rows.push(row);
  });
  revealRow(context, row.id);
  revealTime(context, note.t0);
  if (!before) void count(app, { event: 'note_added', kind: note.kind });
}

export function removeNote(context: ViewerContext, { id }: Note): void {
  editOfferingUndo(context, context.app.t('notes.removed'), (_, notes) => delete notes[id]);
}

/** Takes the trace's values as the recorded ones. A note that points at nothing has none to take. */
export function acceptChanges(context: ViewerContext, stale: Note[]): void {
  const accepted = stale.flatMap((note) => {
    const change = changeOf(note, context.observations);
    return typeof change === 'object' ? revisedNote(note, { recordedValue: change.value }) : [];
  });
  editOfferingUndo(context, context.app.t('notes.accepted', { count: accepted.length }), (_, notes) => {
    for (const note of accepted) notes[note.id] = note;
  });
}
