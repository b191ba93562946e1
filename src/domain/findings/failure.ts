import { maxBy } from 'es-toolkit/array';

import type { Hierarchy } from '../../trace/engine';
import type { Path } from '../../trace/messages';
import { joinPath } from '../../trace/paths';

/** Verilator puts this scope around the design, in its traces or its messages or both. */
const wrapper = 'TOP';

/**
 * The deepest scope that one of a log's paths leads into, or else the whole design. A path can go on to a process, a
 * label or a class, which no trace holds.
 */
export async function scopeAmong(hierarchy: Hierarchy, paths: Path[]): Promise<Path> {
  const spellings = paths.flatMap((path) => [path, path[0] === wrapper ? path.slice(1) : [wrapper, ...path]]);
  const names = spellings.flatMap((path) => path.map((_, depth) => joinPath(path.slice(0, depth + 1))));
  const scopes = await hierarchy.scopesNamed(names.filter((name) => name !== wrapper));
  return maxBy(scopes, ({ length }) => length) ?? [];
}
