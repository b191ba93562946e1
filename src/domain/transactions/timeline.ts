import { mapValues } from 'es-toolkit';

import type { Direction, Time, TimeRange } from '../../trace/messages';
import type { Kind, Status, Transactions } from '../decoders';
import { inSlices } from '../inSlices';
import { allBut, countEarlier, only, startAt, type Subset } from './subset';

export type Latency = Record<'least' | 'mean' | 'most', Time>;

const isOutward = (kind: Kind): boolean => kind === 'write' || kind === 'tx';

/** What one pass over a bus's transactions learns, so that no drawing, count or step has to walk them again. */
export class Timeline {
  /** How many rows the pass has reached. */
  count = 0;
  private readonly inward: number[] = [];
  private readonly outward: number[] = [];
  private readonly errorRows: number[] = [];
  private readonly unansweredRows: number[] = [];
  private inwardEnd = 0;
  private outwardEnd = 0;
  private isDuplex = false;
  private lastStart = -Infinity;
  private shortestGap = Infinity;
  private readonly latencies = { least: Infinity, most: 0, sum: 0 };

  constructor(readonly transactions: Transactions) {}

  /** Takes in the rows that were decoded since the last call. */
  catchUp(signal?: AbortSignal): Promise<void> {
    const { count, errorCount, unanswered } = this.transactions;
    // Most slices bring no trouble, which saves asking for each row's status.
    const areAllOk = errorCount === this.errorRows.length && unanswered.length === 0;
    const visit = (from: number, to: number): void => {
      for (let row = from; row < to; row++) this.add(row, areAllOk ? 'ok' : this.transactions.status(row));
      this.count = to;
    };
    return inSlices(this.count, count, visit, { signal });
  }

  get all(): Subset {
    return allBut(this.transactions, this.count);
  }

  get answered(): Subset {
    return allBut(this.transactions, this.count, this.unansweredRows);
  }

  get errors(): Subset {
    return only(this.transactions, this.errorRows);
  }

  get unanswered(): Subset {
    return only(this.transactions, this.unansweredRows);
  }

  /** One lane, or one for each direction on a bus where the two are ever busy at once. */
  get lanes(): Subset[] {
    return this.isDuplex ? [this.inward, this.outward].map((rows) => only(this.transactions, rows)) : [this.all];
  }

  /** Of the answered transactions, if there are any. */
  get latency(): Latency | null {
    const { least, most, sum } = this.latencies;
    const { count } = this.answered;
    return count > 0 ? mapValues({ least, mean: sum / count, most }, (time) => BigInt(Math.round(time))) : null;
  }

  /**
   * Where a transaction's box ends. The next in its lane cuts it short. One that takes no time, as an instruction
   * does, gets the shortest time between any two, so that there is room for its label.
   */
  boxEnd(lane: Subset, place: number): Time {
    const start = startAt(lane, place);
    let end = this.transactions.end(lane.rowAt(place));
    if (end === start && this.shortestGap < Infinity) end += BigInt(Math.ceil(this.shortestGap));
    const next = place + 1 < lane.count ? startAt(lane, place + 1) : end;
    return next < end ? next : end;
  }

  boxOf(row: number): TimeRange {
    const lane = this.lanes.at(isOutward(this.transactions.kind(row)) ? -1 : 0)!;
    return { start: this.transactions.start(row), end: this.boxEnd(lane, lane.countBefore(row)) };
  }

  /** The latest row whose box covers `time`. */
  rowAt(time: Time, lanes = this.lanes): number | null {
    const rows = lanes.flatMap((lane) => {
      const place = countEarlier(lane, time + 1n) - 1;
      return place >= 0 && this.boxEnd(lane, place) >= time ? [lane.rowAt(place)] : [];
    });
    return rows.length > 0 ? Math.max(...rows) : null;
  }

  /** The nearest start strictly after or before `from`. */
  findStart(from: Time, direction: Direction): Time | null {
    const { all } = this;
    const place = direction === 'next' ? countEarlier(all, from + 1n) : countEarlier(all, from) - 1;
    return place >= 0 && place < all.count ? startAt(all, place) : null;
  }

  private add(row: number, status: Status): void {
    const { transactions, latencies } = this;
    const start = transactions.roughStart(row);
    const latency = transactions.latency(row);
    const gap = start - this.lastStart;
    if (gap > 0 && gap < this.shortestGap) this.shortestGap = gap;
    this.lastStart = start;

    if (isOutward(transactions.kind(row))) {
      this.isDuplex ||= start < this.inwardEnd;
      this.outwardEnd = start + latency;
      this.outward.push(row);
    } else {
      this.isDuplex ||= start < this.outwardEnd;
      this.inwardEnd = start + latency;
      this.inward.push(row);
    }

    if (status === 'unanswered') return void this.unansweredRows.push(row);
    if (status === 'error') this.errorRows.push(row);
    if (latency < latencies.least) latencies.least = latency;
    if (latency > latencies.most) latencies.most = latency;
    latencies.sum += latency;
  }
}
