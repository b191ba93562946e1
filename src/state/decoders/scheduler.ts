import { InvalidBus, decodeInSlices, type Bus, type Problem, type Transactions } from '../../domain/decoders';
import { busKey } from '../../domain/session/decoderRows';
import { Timeline } from '../../domain/transactions/timeline';
import type { Unsubscribe } from '../../services';
import { Cancelled, type Job, type Trace } from '../../trace/engine';
import type { App } from '../app';
import { perWorkspace } from '../workspace/perWorkspace';
import type { Workspace } from '../workspace/workspace';

/** How far a bus has been decoded. It is a new object whenever there is news. */
export type Decoding =
  | { status: 'running'; fraction: number; timeline?: Timeline }
  | { status: 'done'; timeline: Timeline }
  | { status: 'failed'; error: unknown; problems: Problem[]; timeline?: undefined };

type Listener = (decoding: Decoding) => void;

interface Run {
  decoding: Decoding;
  listeners: Set<Listener>;
  controller: AbortController;
}

/** Of results that nobody is looking at. A row takes about 50 bytes, and a result at least one block of rows. */
const spareRows = { most: 1_500_000, leastPerResult: 4096 };

/**
 * Decodes each bus once, however many rows and features want it. Each slice waits its turn at the engine, so all buses
 * advance together and the canvas is served in between.
 */
export class Scheduler {
  /** By `busKey`, the longest unwatched first. */
  private readonly runs = new Map<string, Run>();

  constructor(
    private readonly trace: Trace,
    private readonly mostSpareRows = spareRows.most,
  ) {}

  /** Tells the listener now and after each slice. Decoding stops when nobody listens, and a whole result is kept. */
  watch(bus: Bus, listener: Listener): Unsubscribe {
    const key = busKey(bus);
    const run = this.runs.get(key) ?? this.start(bus);
    this.runs.set(key, run);
    run.listeners.add(listener);
    listener(run.decoding);
    return () => {
      if (run.listeners.delete(listener) && run.listeners.size === 0) this.retire(key, run);
    };
  }

  private start(bus: Bus): Run {
    const controller = new AbortController();
    const run: Run = { decoding: { status: 'running', fraction: 0 }, listeners: new Set(), controller };
    const announce: Listener = (decoding) => {
      run.decoding = decoding;
      run.listeners.forEach((listener) => listener(decoding));
    };
    this.decode(bus, controller.signal, announce).catch((error: unknown) =>
      announce({ status: 'failed', error, problems: error instanceof InvalidBus ? error.problems : [] }),
    );
    return run;
  }

  private async decode(bus: Bus, signal: AbortSignal, announce: Listener): Promise<void> {
    let timeline: Timeline | undefined;
    const onProgress = (fraction: number): void => announce({ status: 'running', fraction, timeline });
    for await (const transactions of decodeInSlices(this.trace, bus, { signal, onProgress })) {
      timeline ??= new Timeline(transactions);
      await timeline.catchUp(signal);
    }
    announce({ status: 'done', timeline: timeline! });
  }

  private retire(key: string, run: Run): void {
    run.controller.abort();
    this.runs.delete(key);
    if (run.decoding.status === 'done') this.runs.set(key, run);

    let kept = 0;
    for (const [spareKey, { listeners, decoding }] of [...this.runs].reverse()) {
      if (listeners.size > 0) continue;
      kept += Math.max(decoding.timeline?.count ?? 0, spareRows.leastPerResult);
      if (kept > this.mostSpareRows) this.runs.delete(spareKey);
    }
  }
}

export const schedulerOf = perWorkspace((_, { trace }) => new Scheduler(trace));

/** All of a bus's transactions, whether or not a row shows it. It rejects with `InvalidBus` or `Cancelled`. */
export function transactionsOf(app: App, workspace: Workspace, bus: Bus, job: Job = {}): Promise<Transactions> {
  let stop: Unsubscribe | undefined;
  return new Promise<Transactions>((resolve, reject) => {
    const cancel = (): void => reject(new Cancelled());
    if (job.signal?.aborted) return cancel();
    job.signal?.addEventListener('abort', cancel);
    stop = schedulerOf(app, workspace).watch(bus, (decoding) => {
      if (decoding.status === 'running') job.onProgress?.(decoding.fraction);
      else if (decoding.status === 'done') resolve(decoding.timeline.transactions);
      else reject(decoding.error);
    });
  }).finally(() => stop?.());
}
