import { uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { mostPatterns, type CompareOptions } from '../../domain/compare/options';
import { enumLabels, type LabelSource } from '../../domain/formats/value';
import { convertTime } from '../../domain/reruns/carry';
import type { Trace } from '../../trace/engine';
import type { Comparison } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { Refusal } from '../errors';
import { describeArrival } from '../library/describe';
import type { TraceEntry } from '../library/entries';
import { openEntry } from '../library/importTrace';
import { showPanel } from '../panes';
import { rerunNewsOf } from '../reruns/news';
import type { Anchor, MenuItem } from '../screens';
import { runTask } from '../tasks';
import { count } from '../usage/count';
import { perWorkspace } from '../workspace/perWorkspace';
import { compareBuses } from './buses';

/** Of each list. Whoever needs a later entry moves the start time, or ignores some. */
const mostListed = 1000;

type Labels = ReadonlyMap<number | null, LabelSource>;

export interface Compared {
  other: TraceEntry;
  options: CompareOptions;
  signals: Comparison;
  /** The other run's and this one's, by enum table. */
  labels: [Labels, Labels];
  /** The index of the difference that the user last went to. */
  current: number | null;
}

export const comparedOf = perWorkspace(() => createStore<Compared | null>(() => null));

function earlierRunOf({ app, entry }: Pick<ViewerContext, 'app' | 'entry'>): TraceEntry | undefined {
  return app.library.getState().traces.find(({ id }) => id === entry.rerunOf);
}

/** A re-run starts with the options of the run before it. */
async function keptOptions({ app, entry }: Pick<ViewerContext, 'app' | 'entry'>): Promise<CompareOptions> {
  const { id } = entry;
  const [own] = await app.storage.compareOptions.all({ id });
  const earlier = earlierRunOf({ app, entry });
  if (own || !earlier) return own ?? { id, startTime: 0n, ignored: [] };
  const { startTime, ignored } = await keptOptions({ app, entry: earlier });
  return { id, startTime: convertTime(startTime, earlier, entry), ignored };
}

async function labelsOf({ hierarchy }: Trace, { differences }: Comparison, run: 0 | 1): Promise<Labels> {
  const tables = uniq(differences.flatMap(({ variables }) => variables[run].enumTable ?? []));
  return new Map(await Promise.all(tables.map(async (id) => [id, enumLabels(await hierarchy.enumTable(id))] as const)));
}

/** Lists the signals that differ. The buses follow, while the user looks at those. */
export async function compareWith(context: ViewerContext, entry: TraceEntry): Promise<void> {
  const { app, trace } = context;
  const options = await keptOptions(context);
  const query = { from: options.startTime, ignore: options.ignored, limit: mostListed };
  await runTask(app, app.t('compare.comparing', { name: entry.fileName }), async (job) => {
    const other = await openEntry(app, entry, job);
    try {
      const signals = await trace.compare(other.trace, query, job);
      const labels = await Promise.all([labelsOf(other.trace, signals, 0), labelsOf(trace, signals, 1)]);
      comparedOf(app, context).setState({ other: entry, options, signals, labels, current: null }, true);
    } catch (error) {
      await other.trace.close();
      throw error;
    }
    void compareBuses(context, other, options.startTime).finally(() => other.trace.close());
  });
  // Its offer has been taken up, and a phone needs the room.
  if (entry.id === context.entry.rerunOf) rerunNewsOf(app, context).setState(null, true);
  showPanel(app, 'compare');
  void count(app, { event: 'runs_compared' });
}

export async function chooseOtherRun(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { t, library, screens } = context.app;
  const others = library.getState().traces.filter(({ id }) => id !== context.entry.id);
  if (others.length === 0) throw new Refusal(t('compare.noOthers'));
  const items = others.map((other): MenuItem => ({
    title: other.fileName,
    detail: describeArrival(t, other),
    run: () => compareWith(context, other),
  }));
  await screens.show('menu', { title: t('compare.choose'), items, anchor });
}

/** Shows the last comparison, or makes one: with the earlier run if there is one. */
export async function showComparison(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const earlier = earlierRunOf(context);
  if (comparedOf(context.app, context).getState()) showPanel(context.app, 'compare');
  else await (earlier ? compareWith(context, earlier) : chooseOtherRun(context, anchor));
}

/** Keeps them, and compares again. */
export async function changeOptions(
  context: ViewerContext,
  { other, options }: Compared,
  changes: Partial<CompareOptions>,
): Promise<void> {
  const { t, storage } = context.app;
  const changed = { ...options, ...changes };
  if (changed.ignored.length > mostPatterns) throw new Refusal(t('compare.tooManyPatterns', { most: mostPatterns }));
  await storage.compareOptions.put(changed);
  await compareWith(context, other);
}

export async function editOptions(context: ViewerContext, compared: Compared): Promise<void> {
  const changed = await context.app.screens.show('compareOptions', { initial: compared.options });
  if (changed) await changeOptions(context, compared, changed);
}
