import { expect, vi } from 'vitest';

import { inTimeOrder } from '../../src/domain/notes/sceneNotes';
import { spotKey } from '../../src/domain/notes/staleness';
import { describeChange } from '../../src/state/notes/changes';
import { saveNote } from '../../src/state/notes/edits';
import { startTestApp } from '../support/app';
import { runVcd } from './fixture';

export const draftOn = (name, t0, more = {}) => ({
  signalPath: ['top', name],
  derivation: null,
  kind: 'callout',
  t0,
  t1: null,
  text: `${name} at ${t0}`,
  colour: 'orange',
  ...more,
});

/** The app with `runVcd()` open as run.vcd. */
export async function openRun(given = {}) {
  const started = await startTestApp(given);
  const { viewer, receive } = started;
  await receive({ 'run.vcd': runVcd() });
  const notes = () => inTimeOrder(viewer().notes);

  /** Each note's reason for being stale, once all are checked. */
  async function changes() {
    await vi.waitFor(() => expect(notes().every((note) => viewer().observations.has(spotKey(note)))).toBe(true));
    return notes().map((note) => describeChange(viewer(), note));
  }

  const write = (name, t0, more?) => saveNote(viewer(), draftOn(name, t0, more));
  const reword = (note, text) => saveNote(viewer(), draftOn(note.signalPath[1], note.t0, { text }), note);
  return { ...started, notes, texts: () => notes().map(({ text }) => text), changes, write, reword };
}
