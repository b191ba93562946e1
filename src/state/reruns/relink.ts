import type { App } from '../app';
import { Refusal } from '../errors';
import { describeArrival } from '../library/describe';
import type { TraceEntry } from '../library/entries';
import { openEntry } from '../library/importTrace';
import type { Anchor, MenuItem } from '../screens';
import { runTask } from '../tasks';
import { closeWorkspace, showTrace } from '../workspace/open';
import { link, unlink } from './link';
import { swapUntoldRun } from './news';

/** Makes a trace the re-run of another, or with `null` of none, and shows it. */
export function setEarlierRun(app: App, entry: TraceEntry, earlier: TraceEntry | null): Promise<void> {
  return app.inTurn(() =>
    runTask(app, app.t('library.reading', { name: entry.fileName }), async (job) => {
      const opened = await openEntry(app, entry, job);
      try {
        // Closing saves, and what it saves decides which copies count as changed.
        await closeWorkspace(app);
        opened.entry = await app.storage.transaction(async (tables) => {
          const [stored = entry] = await tables.traces.all({ id: entry.id });
          const unlinked = await unlink(tables, stored);
          await swapUntoldRun(tables, entry.id, earlier?.id ?? null);
          return earlier ? link(tables, { ...opened, entry: unlinked }, earlier) : unlinked;
        });
      } finally {
        await showTrace(app, opened);
      }
    }),
  );
}

/** Every other trace, but for this one's own re-runs and theirs. */
function possibleEarlierRuns({ library }: App, entry: TraceEntry): TraceEntry[] {
  const { traces } = library.getState();
  const earlierOf = new Map(traces.map(({ id, rerunOf }) => [id, rerunOf]));
  const descends = (id?: string | null): boolean => id === entry.id || (!!id && descends(earlierOf.get(id)));
  return traces.filter(({ id }) => !descends(id));
}

export async function chooseEarlierRun(app: App, entry: TraceEntry, anchor?: Anchor): Promise<void> {
  const { t, screens } = app;
  const items = possibleEarlierRuns(app, entry).map((earlier): MenuItem => ({
    title: earlier.fileName,
    detail: describeArrival(t, earlier),
    checked: earlier.id === entry.rerunOf,
    run: () => earlier.id !== entry.rerunOf && setEarlierRun(app, entry, earlier),
  }));
  if (items.length === 0) throw new Refusal(t('reruns.noOthers'));
  if (entry.rerunOf) items.push({ title: t('reruns.unlink'), run: () => setEarlierRun(app, entry, null) });
  await screens.show('menu', { title: t('reruns.choose', { name: entry.fileName }), items, anchor });
}
