import { decoderFor } from '../../domain/decoders';
import { draftOf, type Note, type NoteDraft, type NoteSignal } from '../../domain/notes/model';
import { signalOfRow } from '../../domain/notes/rows';
import { labelOf } from '../../domain/notes/sceneNotes';
import { changeOf } from '../../domain/notes/staleness';
import { busOf } from '../../domain/session/decoderRows';
import type { DecoderRow } from '../../domain/session/model';
import { signalRows } from '../../domain/session/rows';
import { timeInFocus } from '../../domain/session/view';
import type { Path, Time } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import { formatTime } from '../../trace/time';
import type { App } from '../app';
import type { ViewerContext } from '../commands/command';
import { showPanel } from '../panes';
import { soleSelected } from '../rows/selection';
import type { MenuItem } from '../screens';
import { currentNoteOf } from './navigate';
import { findSource } from './observe';

const mostInMenu = 12;

export async function pickSignal({ screens, t }: App, near?: Path): Promise<NoteSignal | undefined> {
  const signalPath = await screens.show('signalPicker', { role: t('notes.note'), near });
  return signalPath && { signalPath, derivation: null };
}

async function writeOn({ app, tab }: ViewerContext, signal: NoteSignal): Promise<void> {
  const t0 = timeInFocus(tab.view);
  await app.screens.show('note', { initial: { ...signal, kind: 'callout', t0, t1: null, text: '', colour: 'orange' } });
}

/** A note records one signal's value, so it cannot be on the bus as a whole. */
async function writeOnBus(context: ViewerContext, decoder: DecoderRow): Promise<void> {
  const { screens, t } = context.app;
  const items = Object.values(busOf(decoder).roles).map((signalPath) => ({
    title: joinPath(signalPath.slice(-1)),
    run: () => writeOn(context, { signalPath, derivation: null }),
  }));
  await screens.show('menu', { title: t('transactions.form.signalFor', { role: t('notes.note') }), items });
}

/** Starts on the selected row and cursor A. It asks for a signal if none is selected, and takes the view's middle. */
export async function writeNote(context: ViewerContext): Promise<void> {
  const { content, view } = context.tab;
  const sole = soleSelected(context);
  if (sole?.kind === 'decoder' && decoderFor(sole.protocol)) return writeOnBus(context, sole);
  const rows = signalRows(content.rows);
  const selected = rows.find(({ id }) => view.selectedRows.includes(id));
  const signal = selected ? signalOfRow(selected) : await pickSignal(context.app, rows[0]?.path);
  if (signal) await writeOn(context, signal);
}

export async function editNote({ app }: ViewerContext, note: Note): Promise<void> {
  await app.screens.show('note', { initial: draftOf(note), id: note.id });
}

/** Where an arrow or band ends: at cursor B, else at its signal's next edge, else with the trace. */
export async function endFor({ trace, tab: { view } }: ViewerContext, draft: NoteDraft): Promise<Time> {
  if (view.cursorB !== null && view.cursorB !== draft.t0) return view.cursorB;
  const source = await findSource(trace, draft);
  return (source && (await trace.findChange([source.signal], draft.t0, 'next'))) ?? trace.endTime;
}

/** A tap on a bubble edits its note. One on a badge lets the user choose among its notes. */
export async function pressNotes(context: ViewerContext, ids: string[]): Promise<void> {
  const { app, trace, observations } = context;
  const notes = ids.flatMap((id) => context.notes[id] ?? []);
  if (!notes[0]) return;
  if (notes.length === 1) return editNote(context, notes[0]);
  if (notes.length > mostInMenu) {
    currentNoteOf(app, context).setState(notes[0].id);
    return showPanel(app, 'notes');
  }
  const itemOf = (note: Note): MenuItem => ({
    title: labelOf(note, trace.timescale),
    icon: changeOf(note, observations) ? 'triangleAlert' : 'messageSquare',
    detail: formatTime(note.t0, trace.timescale),
    run: () => editNote(context, note),
  });
  await app.screens.show('menu', { title: app.t('notes.title'), items: notes.map(itemOf) });
}
