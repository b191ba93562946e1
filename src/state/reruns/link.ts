// What linking and unlinking store. Each runs inside its caller's transaction.
import * as z from 'zod';

import type { Note } from '../../domain/notes/model';
import { carryNote, carrySession } from '../../domain/reruns/carry';
import { sessionSchema, type Session } from '../../domain/session/model';
import { extentOf } from '../../trace/time';
import type { TraceEntry } from '../library/entries';
import type { OpenedTrace } from '../library/importTrace';
import type { Tables } from '../storage/storage';
import type { Table } from '../storage/table';

/** Looking about in a session does not count as changing it. */
function fingerprintOf(record: Session | Note): string {
  if (!('tabs' in record)) return String(record.updatedAt);
  const { name, tabs } = z.encode(sessionSchema, record);
  return JSON.stringify([name, tabs.map(({ title, content }) => [title, content])]);
}

/** As a trace's first opening makes it. */
function isBlank({ name, tabs }: Session, { fileName }: TraceEntry): boolean {
  return name === fileName && tabs.length === 1 && Object.values(tabs[0].content).every((list) => list.length === 0);
}

/** Copies the earlier run's sessions, and those of its notes that the re-run lacks. */
export async function link(tables: Tables, { entry, trace }: OpenedTrace, earlier: TraceEntry): Promise<TraceEntry> {
  const { traces, sessions, annotations, copies } = tables;
  const ours = { traceId: entry.id };
  const theirs = { traceId: earlier.id };

  async function keep<Item extends Session | Note>(table: Table<Item>, source: Item, copy: Item): Promise<void> {
    await table.put(copy);
    await copies.put({ ...ours, id: copy.id, sourceId: source.id, fingerprint: fingerprintOf(copy) });
  }

  const extent = extentOf(trace);
  for (const session of await sessions.all(ours)) if (isBlank(session, entry)) await sessions.remove(session.id);
  for (const session of await sessions.all(theirs)) {
    await keep(sessions, session, carrySession(session, earlier, entry, extent));
  }
  const known = new Set((await annotations.all(ours)).map(({ originId }) => originId));
  for (const note of await annotations.all(theirs)) {
    if (!known.has(note.originId)) await keep(annotations, note, carryNote(note, earlier, entry));
  }
  const linked = { ...entry, rerunOf: earlier.id };
  await traces.put(linked);
  return linked;
}

/** Removes what the link copied, unless it has been changed since or its source is gone. */
export async function unlink(
  { traces, sessions, annotations, copies }: Tables,
  entry: TraceEntry,
): Promise<TraceEntry> {
  const records = await copies.all({ traceId: entry.id });
  for (const table of [sessions, annotations]) {
    const sources = new Set((await table.all({ traceId: entry.rerunOf })).map(({ id }) => id));
    const now = new Map((await table.all({ traceId: entry.id })).map((item) => [item.id, fingerprintOf(item)]));
    for (const { id, sourceId, fingerprint } of records) {
      if (sources.has(sourceId) && now.get(id) === fingerprint) await table.remove(id);
    }
  }
  for (const { id } of records) await copies.remove(id);
  const unlinked = { ...entry, rerunOf: null };
  await traces.put(unlinked);
  return unlinked;
}
