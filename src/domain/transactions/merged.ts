import { sumBy } from 'es-toolkit';

import type { Time } from '../../trace/messages';
import { countEarlier, startAt, type Subset } from './subset';
import type { Timeline } from './timeline';

/** A decoder's row, and what it has found. */
export interface Source {
  id: string;
  name: string;
  timeline: Timeline;
}

/** One transaction of one decoder. */
export interface Entry {
  source: Source;
  row: number;
}

export interface Part {
  source: Source;
  subset: Subset;
}

const pageSize = 64;

/** Several decoders' transactions as one list, in order of start. Only the stretch that is asked for is ever merged. */
export class Merged {
  readonly count: number;
  readonly parts: Part[];
  private page = { first: -1, entries: [] as Entry[] };

  constructor(parts: Part[]) {
    this.parts = parts.filter(({ subset }) => subset.count > 0);
    this.count = sumBy(parts, ({ subset }) => subset.count);
  }

  at(index: number): Entry | undefined {
    const first = index - (index % pageSize);
    if (this.page.first !== first) this.page = { first, entries: this.slice(first, first + pageSize) };
    return this.page.entries[index - first];
  }

  slice(from: number, to: number): Entry[] {
    if (from >= this.count) return [];
    const time = this.startOf(from);
    const heads = this.parts.map(({ source, subset }) => ({ source, subset, place: countEarlier(subset, time) }));
    const starts = heads.map(({ subset, place }) => (place < subset.count ? startAt(subset, place) : Infinity));
    const entries = [];
    for (let index = sumBy(heads, ({ place }) => place); index < Math.min(to, this.count); index++) {
      let earliest = 0;
      for (let other = 1; other < starts.length; other++) if (starts[other]! < starts[earliest]!) earliest = other;
      const head = heads[earliest]!;
      if (index >= from) entries.push({ source: head.source, row: head.subset.rowAt(head.place) });
      starts[earliest] = ++head.place < head.subset.count ? startAt(head.subset, head.place) : Infinity;
    }
    return entries;
  }

  /** Gives -1 for an entry that is not in the list. */
  indexOf(entry: Entry): number {
    const start = entry.source.timeline.transactions.start(entry.row);
    const first = this.countEarlier(start);
    const among = this.slice(first, this.countEarlier(start + 1n)).findIndex((other) => isSameEntry(entry, other));
    return among < 0 ? -1 : first + among;
  }

  countEarlier(time: Time): number {
    return sumBy(this.parts, ({ subset }) => countEarlier(subset, time));
  }

  /** The latest time before which no more than `index` entries start, found a bit at a time. */
  private startOf(index: number): Time {
    const bits = Math.max(...this.parts.map(({ subset }) => startAt(subset, subset.count - 1).toString(2).length));
    let time = 0n;
    for (let bit = 1n << BigInt(bits - 1); bit > 0n; bit >>= 1n) {
      if (this.countEarlier(time + bit) <= index) time += bit;
    }
    return time;
  }
}

export function isSameEntry(one: Entry, other: Entry | null): boolean {
  return one.row === other?.row && one.source.id === other.source.id && one.source.timeline === other.source.timeline;
}
