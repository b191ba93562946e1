import { isEqual, memoize, omit, sumBy, zip } from 'es-toolkit';

import { enumLabels } from '../../domain/formats/value';
import { inSlices } from '../../domain/inSlices';
import type { DataWindow } from '../../domain/viewport/window';
import { Cancelled, type Job, type Trace } from '../../trace/engine';
import type { WindowRow } from '../../trace/messages';
import type { Load, Loaded, Wanted, WavesStore } from './model';

export interface Demand {
  rows: Wanted[];
  window: DataWindow;
  /** Whether the tab still has a row, in view or not. */
  exists(id: string): boolean;
}

/** About what a phone draws in half a frame. */
const spansPerBatch = 1500;

const sourceOf = ({ variable, reading }: Wanted): WindowRow => ({ signal: variable.signal, reading });

const answers = (load: Load, row: Wanted): boolean => load.status !== 'loaded' || isEqual(load.source, sourceOf(row));

/**
 * Keeps `loads` in step with a demand. Rows that have data move on together, one request at a time. A row's first
 * request can take seconds, so those run beside it, with progress.
 */
export class Loader {
  private demand: Demand | null = null;
  private refreshing = false;
  private readonly firstLoads = new Map<AbortController, Wanted[]>();
  private readonly labelsOf = memoize(async (table: number) => enumLabels(await this.trace.hierarchy.enumTable(table)));

  constructor(
    private readonly trace: Trace,
    private readonly store: WavesStore,
    private readonly report: (error: unknown) => void,
  ) {}

  /** With `null`, all work stops. */
  want(demand: Demand | null): void {
    this.demand = demand;
    for (const [controller, rows] of this.firstLoads) {
      // A removed row may be the slow one. One that has only scrolled away is not worth starting the others again.
      if (rows.some(({ id }) => !demand?.exists(id)) || !rows.some(({ id }) => this.isWanted(id))) controller.abort();
    }
    const isOfUse = ([id, load]: [string, Load]): boolean =>
      demand?.rows.some((row) => row.id === id && answers(load, row)) ?? false;
    if (![...this.store.getState().loads].every(isOfUse)) this.record([], []);
    this.request();
  }

  private isWanted(id: string): boolean {
    return this.demand?.rows.some((row) => row.id === id) ?? false;
  }

  private request(): void {
    if (!this.demand) return;
    const { rows, window } = this.demand;
    const { loads } = this.store.getState();
    const started = new Set([...this.firstLoads.values()].flat().map(({ id }) => id));
    const unloaded = rows.filter(({ id }) => !started.has(id) && (loads.get(id)?.status ?? 'loading') === 'loading');
    const stale = rows.filter(({ id }) => {
      const load = loads.get(id);
      return load?.status === 'loaded' && !isEqual(load.window, window);
    });
    if (stale.length > 0 && !this.refreshing) void this.refresh(stale, window);
    if (unloaded.length > 0) void this.loadFirst(unloaded, window);
  }

  private async refresh(rows: Wanted[], window: DataWindow): Promise<void> {
    this.refreshing = true;
    await this.load(rows, window);
    this.refreshing = false;
    this.request();
  }

  private async loadFirst(rows: Wanted[], window: DataWindow): Promise<void> {
    const controller = new AbortController();
    this.firstLoads.set(controller, rows);
    await this.load(rows, window, controller.signal);
    this.firstLoads.delete(controller);
    this.request();
  }

  /** Only a first load has a `signal`, and only it shows progress. */
  private async load(rows: Wanted[], window: DataWindow, signal?: AbortSignal): Promise<void> {
    const recordAll = (load: Load): void =>
      this.record(
        rows,
        rows.map(() => load),
      );
    const job = signal && { signal, onProgress: (fraction: number) => recordAll({ status: 'loading', fraction }) };
    try {
      await this.recordInSlices(rows, await this.fetch(rows, window, job));
    } catch (error) {
      if (error instanceof Cancelled) return;
      if (rows.length > 1) {
        // The fault does not say whose it is.
        for (const row of rows) await this.load([row], window, signal);
      } else {
        recordAll({ status: 'failed' });
        this.report(error);
      }
    }
  }

  private async fetch(wanted: Wanted[], window: DataWindow, job?: Job): Promise<Loaded[]> {
    const rows = wanted.map(sourceOf);
    const [replies, labels] = await Promise.all([
      this.trace.getWindow({ ...omit(window, ['unitsPerPixel']), rows }, job),
      Promise.all(
        wanted.map(({ variable: { enumTable } }) => (enumTable === null ? undefined : this.labelsOf(enumTable))),
      ),
    ]);
    return zip(rows, replies).map(([source, changes], index) => ({
      status: 'loaded',
      source,
      window,
      changes,
      labels: labels[index],
    }));
  }

  /** A row is drawn as it is recorded, and a screen of dense ones at once would hold up a gesture. */
  private recordInSlices(rows: Wanted[], results: Loaded[]): Promise<void> {
    const spans = sumBy(results, ({ changes }) => changes.offsets.length);
    const batchSize = Math.ceil((rows.length * spansPerBatch) / spans);
    return inSlices(0, rows.length, (from, to) => this.record(rows.slice(from, to), results.slice(from, to)), {
      batchSize,
    });
  }

  /** Also forgets the rows that are no longer wanted, and data that a row no longer shows. */
  private record(rows: Wanted[], results: Load[]): void {
    const news = new Map(rows.map(({ id }, index) => [id, results[index]]));
    const before = this.store.getState().loads;
    const loads = new Map<string, Load>();
    for (const row of this.demand?.rows ?? []) {
      const load = news.get(row.id) ?? before.get(row.id);
      if (load && answers(load, row)) loads.set(row.id, load);
    }
    this.store.setState({ loads });
  }
}
