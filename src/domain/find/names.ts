// What a tab's rows are called in a condition.
import { joinPath } from '../../trace/paths';
import type { SignalRow } from '../session/model';
import { isWord } from './syntax';

/** Shortest first: its alias, its name, and then more and more of its path. */
function namesOf({ alias, path }: SignalRow): string[] {
  const ends = path.map((_, depth) => joinPath(path.slice(-1 - depth)));
  return alias ? [alias, ...ends] : ends;
}

export class RowNames {
  /** By name in lower case, and then by path: of rows that show the same signal, the first stands for all. */
  private readonly rows = new Map<string, Map<string, SignalRow>>();

  constructor(rows: SignalRow[]) {
    for (const row of rows) {
      const path = joinPath(row.path);
      for (const name of namesOf(row)) {
        const namesakes = this.rows.get(name.toLowerCase()) ?? new Map<string, SignalRow>();
        if (!namesakes.has(path)) this.rows.set(name.toLowerCase(), namesakes.set(path, row));
      }
    }
  }

  /** Case counts only where it tells rows apart, and a whole path wins over the end of a longer one. */
  rowsCalled(name: string): SignalRow[] {
    const loose = [...(this.rows.get(name.toLowerCase())?.values() ?? [])];
    const whole = loose.filter(({ path }) => joinPath(path) === name);
    const exact = loose.filter((row) => namesOf(row).includes(name));
    return [whole, exact].find((rows) => rows.length > 0) ?? loose;
  }

  /** As it has to be typed. */
  shortestName(row: SignalRow): string {
    const name = namesOf(row).find((each) => this.rows.get(each.toLowerCase())?.size === 1) ?? joinPath(row.path);
    return isWord(name) ? name : `\`${name}\``;
  }
}
