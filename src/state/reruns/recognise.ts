import { orderBy } from 'es-toolkit';

import { isSameDesign, packSketch, sketchSize, type PathSketch } from '../../domain/reruns/sketch';
import type { Trace } from '../../trace/engine';
import type { TraceEntry } from '../library/entries';
import type { OpenedTrace } from '../library/importTrace';
import type { Storage, Tables } from '../storage/storage';
import { link } from './link';

/** A trace of the same design: one of the same name before any other, and of those the last opened. */
async function findEarlierRun(tables: Tables, name: string, sketch: PathSketch): Promise<TraceEntry | undefined> {
  const sketches = new Map((await tables.designs.all()).map(({ id, pathSketch }) => [id, pathSketch]));
  const hasName = ({ fileName }: TraceEntry): number => Number(fileName === name);
  const likeliestFirst = orderBy(await tables.traces.all(), [hasName, 'openedAt'], ['desc', 'desc']);
  return likeliestFirst.find(({ id }) => isSameDesign(sketch, sketches.get(id) ?? ''));
}

export async function sketchOf({ hierarchy }: Trace): Promise<PathSketch> {
  return packSketch(await hierarchy.pathSketch(sketchSize));
}

/** Adds a library entry. With an earlier run's name and paths, it is linked to that. */
export async function addRun(
  tables: Tables,
  { entry, trace }: OpenedTrace,
  pathSketch: PathSketch,
): Promise<TraceEntry> {
  const earlier = await findEarlierRun(tables, entry.fileName, pathSketch);
  await tables.traces.put(entry);
  await tables.designs.put({ id: entry.id, pathSketch, untoldRun: earlier?.id ?? null });
  return earlier?.fileName === entry.fileName ? link(tables, { entry, trace }, earlier) : entry;
}

export async function storeAsRun(storage: Storage, opened: OpenedTrace): Promise<TraceEntry> {
  const pathSketch = await sketchOf(opened.trace);
  return storage.transaction((tables) => addRun(tables, opened, pathSketch));
}
