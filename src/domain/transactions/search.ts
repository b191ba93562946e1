import { mapValues } from 'es-toolkit';

import type { Job } from '../../trace/engine';
import type { Transactions } from '../decoders';
import { inSlices } from '../inSlices';
import { asMeant } from '../typing';
import type { Source } from './merged';
import { only, type Subset } from './subset';
import type { Words } from './words';

type Test = (row: number) => boolean;

const plain = (text: string): string => asMeant(text).toLowerCase();

function codesOf(transactions: Transactions, row: number): (keyof Words | undefined)[] {
  return [transactions.kind(row), transactions.status(row), transactions.reason(row)];
}

function testFor(term: string, transactions: Transactions, words: Words): Test {
  const named = mapValues(words, (word) => plain(word).includes(term));
  const namesAnyCode = Object.values(named).includes(true);
  const digits = /^(?:0x|\d*'h)?([\da-f]+|x)$/.exec(term.replaceAll('_', ''))?.[1];
  // An address copied from a log can have more leading zeros than the bus has digits.
  const holdsDigits = (hex?: string): boolean => !!hex && !!digits && hex.padStart(digits.length, '0').includes(digits);
  return (row) =>
    (namesAnyCode && codesOf(transactions, row).some((code) => code && named[code])) ||
    (digits !== undefined && (holdsDigits(transactions.address(row)) || transactions.data(row).some(holdsDigits))) ||
    (transactions.text(row)?.toLowerCase().includes(term) ?? false);
}

/** One decoder's transactions that hold every word of a filter, in any column but the time. */
export class Search {
  private readonly tests: Test[];
  private readonly found = { answered: [] as number[], unanswered: [] as number[] };
  private searched = 0;

  constructor(
    readonly source: Source,
    filter: string,
    words: Words,
  ) {
    this.tests = plain(filter)
      .split(/\s+/)
      .filter((term) => !plain(source.name).includes(term))
      .map((term) => testFor(term, source.timeline.transactions, words));
  }

  get isDone(): boolean {
    return this.tests.length === 0 || this.searched === this.source.timeline.count;
  }

  /** What has been found so far. */
  matches(section: 'answered' | 'unanswered'): Subset {
    const { timeline } = this.source;
    return this.tests.length === 0 ? timeline[section] : only(timeline.transactions, this.found[section]);
  }

  /** Goes on from where it was stopped, or from where decoding stood the last time. */
  async catchUp(job?: Job): Promise<void> {
    if (this.isDone) return;
    const { transactions, count } = this.source.timeline;
    const passes = this.tests.reduce((earlier, test) => (row) => earlier(row) && test(row));
    const visit = (from: number, to: number): void => {
      for (let row = from; row < to; row++) {
        if (passes(row)) this.found[transactions.status(row) === 'unanswered' ? 'unanswered' : 'answered'].push(row);
      }
      this.searched = to;
    };
    await inSlices(this.searched, count, visit, job);
  }
}
