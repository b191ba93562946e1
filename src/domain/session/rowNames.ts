// What tells rows apart when the name column is too narrow for their paths.
import { countBy, memoize, uniqBy } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';

import type { Path } from '../../trace/messages';
import { joinPath, pathKey } from '../../trace/paths';
import type { SignalRow } from './model';

export interface Distinction {
  /** The scopes in which a row differs from others of its name. Empty if it has no namesake. */
  scope: string;
  /** How many characters at the start of its name another row's has too. They are the first to be cut. */
  sharedLength: number;
}

/** The end of a shared start that stays with the rest of the name, so that a short word is not split. */
const stem = /[^_.]{0,6}$/u;

export const nameOf = ({ alias, path }: SignalRow): string => alias ?? path.at(-1) ?? '';

function commonLength(one: ArrayLike<string>, other: ArrayLike<string> = []): number {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length++;
  return length;
}

/** By `pathKey`: the nearest scopes that are each path's own, leaving out those that all the paths end in. */
function ownScopes(paths: Path[]): Map<string, string> {
  const scopes = new Map<string, string>();
  let open = uniqBy(paths, pathKey).map((path) => ({ key: pathKey(path), outwards: [...path].reverse() }));
  const first = open[0]?.outwards ?? [];
  const common = open.reduce((least, { outwards }) => Math.min(least, commonLength(first, outwards)), Infinity);
  for (let end = common + 1; open.length > 0; end++) {
    const tailOf = ({ outwards }: { outwards: Path }): string => JSON.stringify(outwards.slice(0, end));
    const counts = countBy(open, tailOf);
    for (const { key, outwards } of open) scopes.set(key, joinPath(outwards.slice(common, end).reverse()));
    open = open.filter((each) => counts[tailOf(each)] !== 1);
  }
  return scopes;
}

/** In sorted order, the names that start most like one are its neighbours. */
function sharedLengthOf(name: string, sorted: string[]): number {
  const index = sortedIndex(sorted, name);
  const common = Math.max(commonLength(name, sorted[index - 1]), commonLength(name, sorted[index + 1]));
  return name.slice(0, Math.min(common, name.length - 1)).replace(stem, '').length;
}

/** Works a name out only when it is asked for, since few of a tab's rows are ever in view. */
export function distinguisher(rows: SignalRow[]): (row: SignalRow) => Distinction {
  const namesakes = new Map<string, Path[]>();
  for (const row of rows) {
    const paths = namesakes.get(nameOf(row));
    if (paths) paths.push(row.path);
    else namesakes.set(nameOf(row), [row.path]);
  }
  const sorted = [...namesakes.keys()].sort();
  const study = memoize((name: string) => ({
    scopes: ownScopes(namesakes.get(name) ?? []),
    sharedLength: sharedLengthOf(name, sorted),
  }));
  return (row) => {
    const { scopes, sharedLength } = study(nameOf(row));
    return { scope: scopes.get(pathKey(row.path)) ?? '', sharedLength };
  };
}
