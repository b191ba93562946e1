// How what arrives joins what is there.
import { isEqual, uniqBy } from 'es-toolkit';

import { draftOf, type Note } from '../notes/model';
import type { Session } from '../session/model';

/** Names one wording of a note, on every device. */
export const revisionOf = ({ originId, updatedAt }: Pick<Note, 'originId' | 'updatedAt'>): string =>
  `${originId}@${updatedAt}`;

/**
 * The notes to add. None replaces a local one: somebody else's edit becomes a note beside it.
 * `exchanged` holds the revisions that were sent or received before, which are no news.
 */
export function notesToAdd(local: Note[], incoming: Note[], exchanged: ReadonlySet<string>): Note[] {
  const byOrigin = new Map(local.map((note) => [note.originId, note]));
  const known = new Set([...exchanged, ...local.map(revisionOf)]);
  const added = incoming.flatMap((note) => {
    const ours = byOrigin.get(note.originId);
    // Our own edit comes back under its revision's name.
    if (!ours) return known.has(note.originId) ? [] : note;
    const revision = revisionOf(note);
    const isNews = !known.has(revision) && !byOrigin.has(revision) && !isEqual(draftOf(ours), draftOf(note));
    return isNews ? { ...note, originId: revision } : [];
  });
  return uniqBy(added, ({ originId }) => originId);
}

/** Looking about in a session does not make it another. */
export function showsTheSame(one: Session, other: Session): boolean {
  const contents = ({ tabs }: Session): unknown => tabs.map(({ title, content }) => [title, content]);
  return isEqual(contents(one), contents(other));
}
