import * as z from 'zod';

import { colourField, newId, pathField, timeField } from '../fields';

export const noteKinds = ['callout', 'arrow', 'band'] as const;
export type NoteKind = (typeof noteKinds)[number];

export const mostCharacters = 500;

/** Counts code points, so that an emoji is not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export const noteText = z.string().refine((text) => countCharacters(text) <= mostCharacters);

const derivation = z.object({
  parts: z
    .array(z.object({ path: pathField, bit: z.int().nonnegative().nullable(), inverted: z.boolean() }))
    .min(1)
    .nullable(),
  inverted: z.boolean(),
  reversed: z.boolean(),
});

export const noteSchema = z.object({
  id: z.string(),
  /** The same in every copy, on a re-run or on another device. Of two copies, the later `updatedAt` is the newer. */
  originId: z.string(),
  traceId: z.string(),
  signalPath: pathField,
  /** How the row that it was written on made its bits, unless that showed a variable as it is. */
  derivation: derivation.nullable().default(null),
  kind: z.enum(noteKinds),
  t0: timeField,
  /** Where an arrow or band ends, which can be before `t0`. */
  t1: timeField.nullable().default(null),
  text: noteText,
  colour: colourField,
  /** The raw value at `t0`, so that a change of format is no change. An event is 1 where it occurs. */
  recordedValue: z.string(),
  createdAt: z.int(),
  updatedAt: z.int(),
});

/** A note is replaced whole and never changed in place. */
export type Note = Readonly<z.infer<typeof noteSchema>>;

/** A trace's notes, by id. */
export type Notes = Record<string, Note>;

export type NoteSignal = Pick<Note, 'signalPath' | 'derivation'>;

/** What its writer chooses. */
export type NoteDraft = NoteSignal & Pick<Note, 'kind' | 't0' | 't1' | 'text' | 'colour'>;

export function draftOf({ signalPath, derivation, kind, t0, t1, text, colour }: Note): NoteDraft {
  return { signalPath, derivation, kind, t0, t1, text, colour };
}

export function newNote(traceId: string, draft: NoteDraft, recordedValue: string): Note {
  const id = newId();
  const now = Date.now();
  return { ...draft, id, originId: id, traceId, recordedValue, createdAt: now, updatedAt: now };
}

/** It is newer than the note that it replaces, even if that came from a device whose clock is ahead. */
export function revisedNote(note: Note, changes: Partial<NoteDraft & Pick<Note, 'recordedValue'>>): Note {
  return { ...note, ...changes, updatedAt: Math.max(Date.now(), note.updatedAt + 1) };
}

export function copyOfNote(note: Omit<Note, 'id' | 'traceId'>, traceId: string): Note {
  return { ...note, id: newId(), traceId };
}
