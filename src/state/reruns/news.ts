import { createStore } from 'zustand/vanilla';

import { attempt } from '../errors';
import type { TraceEntry } from '../library/entries';
import type { Tables } from '../storage/storage';
import { perWorkspace } from '../workspace/perWorkspace';

/** Sets the earlier run that a trace's next opening tells of, and gives the one that was set before. */
export async function swapUntoldRun({ designs }: Tables, id: string, untoldRun: string | null): Promise<string | null> {
  const [design] = await designs.all({ id });
  if (design && design.untoldRun !== untoldRun) await designs.put({ ...design, untoldRun });
  return design?.untoldRun ?? null;
}

/** The earlier run that the open trace has just been linked to, or could be. */
export const rerunNewsOf = perWorkspace((app, { entry }) => {
  const news = createStore<TraceEntry | null>(() => null);
  void attempt(app, async () => {
    const id = await app.storage.transaction((tables) => swapUntoldRun(tables, entry.id, null));
    news.setState(app.library.getState().traces.find((trace) => trace.id === id) ?? null, true);
  });
  return news;
});
