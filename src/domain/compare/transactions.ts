// Compares what a bus carried, whenever it did. The nth write is held against the nth write, and so for each kind.
import { sortBy } from 'es-toolkit';

import type { Job } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import { kinds, type Kind, type Status, type Transactions } from '../decoders';
import { withoutLeadingZeros } from '../formats/bases';
import { inSlices } from '../inSlices';

/** Of each kind. Once two runs part ways, the rest is mostly consequence. */
const mostListed = 20;

export interface Carried {
  /** In its own run's units. */
  start: Time;
  end: Time;
  label: string;
  status: Status;
}

export interface TransactionDifference {
  aspect: 'address' | 'data' | 'status' | 'added' | 'missing';
  kind: Kind;
  /** Among those of its kind since the start time, from 1. */
  number: number;
  before: Carried | null;
  after: Carried | null;
}

export interface TransactionComparison {
  compared: number;
  differing: number;
  /** The first that differ, and of each kind the first that only one run has. */
  differences: TransactionDifference[];
}

export interface Traffic {
  transactions: Transactions;
  from: Time;
}

function carried(transactions: Transactions, row: number | undefined): Carried | null {
  if (row === undefined) return null;
  return {
    start: transactions.start(row),
    end: transactions.end(row),
    label: transactions.label(row),
    status: transactions.status(row),
  };
}

async function rowsByKind({ transactions, from }: Traffic, job: Job): Promise<Map<Kind, number[]>> {
  const byKind = new Map<Kind, number[]>();
  const sort = (first: number, end: number): void => {
    for (let row = first; row < end; row++) {
      const rows = byKind.get(transactions.kind(row));
      if (rows) rows.push(row);
      else byKind.set(transactions.kind(row), [row]);
    }
  };
  await inSlices(transactions.firstFrom(from), transactions.count, sort, job);
  return byKind;
}

/** A bus that has been widened still carries the same numbers. */
function sameWords(one: (string | undefined)[], other: (string | undefined)[]): boolean {
  const bare = (word?: string): string | undefined => word && withoutLeadingZeros(word);
  return one.length === other.length && one.every((word, at) => word === other[at] || bare(word) === bare(other[at]));
}

function aspectOf(
  before: Transactions,
  old: number | undefined,
  after: Transactions,
  row: number | undefined,
): TransactionDifference['aspect'] | null {
  if (old === undefined) return 'added';
  if (row === undefined) return 'missing';
  if (!sameWords([before.address(old)], [after.address(row)])) return 'address';
  if (before.status(old) !== after.status(row)) return 'status';
  return sameWords(before.data(old), after.data(row)) ? null : 'data';
}

export async function compareTransactions(
  earlier: Traffic,
  later: Traffic,
  { signal }: Job = {},
): Promise<TransactionComparison> {
  const [oldByKind, newByKind] = [await rowsByKind(earlier, { signal }), await rowsByKind(later, { signal })];
  const comparison: TransactionComparison = { compared: 0, differing: 0, differences: [] };
  for (const kind of kinds) {
    const [olds, rows] = [oldByKind.get(kind) ?? [], newByKind.get(kind) ?? []];
    const [paired, total] = [Math.min(olds.length, rows.length), Math.max(olds.length, rows.length)];
    let listed = 0;
    const compare = (first: number, end: number): void => {
      for (let at = first; at < end; at++) {
        const aspect = aspectOf(earlier.transactions, olds[at], later.transactions, rows[at]);
        if (!aspect) continue;
        comparison.differing++;
        if (at < paired ? listed++ >= mostListed : at > paired) continue;
        const [before, after] = [carried(earlier.transactions, olds[at]), carried(later.transactions, rows[at])];
        comparison.differences.push({ aspect, kind, number: at + 1, before, after });
      }
    };
    await inSlices(0, total, compare, { signal });
    comparison.compared += total;
  }
  const differences = sortBy(comparison.differences, [({ after }) => Number(after?.start ?? Infinity)]);
  return { ...comparison, differences };
}
