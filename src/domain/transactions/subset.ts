import type { Time } from '../../trace/messages';
import type { Transactions } from '../decoders';

/** Some of a bus's transactions, in order of start. It stays as it is while more are decoded. */
export interface Subset {
  transactions: Transactions;
  count: number;
  rowAt(place: number): number;
  countBefore(row: number): number;
}

/** How many of the first `length` indexes pass a test, which none passes after one has failed. */
function countPassing(length: number, passes: (index: number) => boolean): number {
  let low = 0;
  for (let high = length; low < high;) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function only(transactions: Transactions, rows: readonly number[]): Subset {
  const count = rows.length;
  return {
    transactions,
    count,
    rowAt: (place) => rows[place]!,
    countBefore: (row) => countPassing(count, (place) => rows[place]! < row),
  };
}

/** The first `total` rows without the `excluded`. It takes no memory of its own. */
export function allBut(transactions: Transactions, total: number, excluded: readonly number[] = []): Subset {
  const { countBefore } = only(transactions, excluded);
  const holes = countBefore(total);
  return {
    transactions,
    count: total - holes,
    rowAt: (place) => place + countPassing(holes, (hole) => excluded[hole]! - hole <= place),
    countBefore: (row) => (row < total ? row - countBefore(row) : total - holes),
  };
}

export function startAt({ transactions, rowAt }: Subset, place: number): Time {
  return transactions.start(rowAt(place));
}

/** How many start before `time`, which is also the place of the first that does not. */
export function countEarlier({ transactions, countBefore }: Subset, time: Time): number {
  return countBefore(transactions.firstFrom(time));
}

/** The starts, without those that follow another by less than `spacing`. */
export function spacedStarts(subset: Subset, spacing: Time): Time[] {
  const starts: Time[] = [];
  for (let place = 0; place < subset.count; place = countEarlier(subset, starts.at(-1)! + spacing)) {
    starts.push(startAt(subset, place));
  }
  return starts;
}
