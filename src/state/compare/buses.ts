import { sortBy, uniqBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { compareTransactions, type TransactionComparison } from '../../domain/compare/transactions';
import { decodeBus, detectBuses, InvalidBus } from '../../domain/decoders';
import { partOf } from '../../domain/progress';
import { convertTime } from '../../domain/reruns/carry';
import { busOf, busTitle, decoderRows } from '../../domain/session/decoderRows';
import { rowsOfSession } from '../../domain/session/rows';
import type { Job } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { detectionOf } from '../decoders/detection';
import type { NamedBus } from '../decoders/edits';
import { transactionsOf } from '../decoders/scheduler';
import { attempt } from '../errors';
import type { OpenedTrace } from '../library/importTrace';
import { perWorkspace } from '../workspace/perWorkspace';

export interface ComparedBus {
  bus: NamedBus;
  /** None if one of the runs cannot be decoded that way. */
  comparison: TransactionComparison | null;
}

export interface ComparedBuses {
  /** The one that differs first comes first. */
  buses: ComparedBus[];
  status: 'running' | 'done' | 'stopped';
  fraction: number;
  stop(): void;
}

export const comparedBusesOf = perWorkspace((_, { onClose }) => {
  const store = createStore<ComparedBuses>(() => ({ buses: [], status: 'done', fraction: 1, stop() {} }));
  onClose(() => store.getState().stop());
  return store;
});

/** The session's decoders, and the detected buses that carry something else. */
async function busesToCompare(context: ViewerContext, job: Job): Promise<NamedBus[]> {
  const { app, trace, session } = context;
  const detection = detectionOf(app, context).getState();
  const detected = detection.status === 'done' ? detection.buses : await detectBuses(trace, job);
  const rows = decoderRows(rowsOfSession(session));
  const buses = [
    ...rows.map((row) => ({ ...busOf(row), name: row.name })),
    ...detected.map((bus) => ({ ...bus, name: busTitle(bus) })),
  ];
  const wired = buses.map(async (bus) => {
    const variables = await trace.hierarchy.resolve(Object.values(bus.roles));
    return { bus, wiring: [bus.protocol, ...variables.map((variable) => variable?.signal).sort()].join() };
  });
  return uniqBy(await Promise.all(wired), ({ wiring }) => wiring).map(({ bus }) => bus);
}

async function compareBus(
  context: ViewerContext,
  other: OpenedTrace,
  bus: NamedBus,
  from: Time,
  job: Job,
): Promise<TransactionComparison | null> {
  try {
    const own = await transactionsOf(context.app, context, bus, partOf(job, 0, 0.5));
    const transactions = await decodeBus(other.trace, bus, partOf(job, 0.5, 1));
    const earlier = { transactions, from: convertTime(from, context.entry, other.entry) };
    return await compareTransactions(earlier, { transactions: own, from }, job);
  } catch (error) {
    if (error instanceof InvalidBus) return null;
    throw error;
  }
}

const firstDifference = ({ comparison }: ComparedBus): number =>
  comparison?.differences[0] ? Number(comparison.differences[0].after?.start ?? Number.MAX_VALUE) : Infinity;

/** Takes the place of any comparison of buses that is under way, and lists each bus as it is done. */
export async function compareBuses(context: ViewerContext, other: OpenedTrace, from: Time): Promise<void> {
  const store = comparedBusesOf(context.app, context);
  const controller = new AbortController();
  const { signal } = controller;
  const publish = (news: Partial<ComparedBuses>): void => void (signal.aborted || store.setState(news));
  function stop(): void {
    if (store.getState().status === 'running') publish({ status: 'stopped' });
    controller.abort();
  }

  store.getState().stop();
  publish({ buses: [], status: 'running', fraction: 0, stop });
  await attempt(context.app, async () => {
    const wanted = await busesToCompare(context, { signal });
    const buses: ComparedBus[] = [];
    const onProgress = (fraction: number): void => publish({ fraction: (buses.length + fraction) / wanted.length });
    for (const bus of wanted) {
      buses.push({ bus, comparison: await compareBus(context, other, bus, from, { signal, onProgress }) });
      publish({ buses: sortBy(buses, [firstDifference]) });
    }
    publish({ status: 'done' });
  });
  stop();
}
