import type { Path } from './messages';

/** A path as a map key. Joining with dots would confuse `a.b` with a name that holds a dot. */
export function pathKey(path: Path): string {
  return path.join('\0');
}

/** A path as people and other tools write it. */
export function joinPath(path: Path): string {
  return path.join('.');
}

export function isInScope(path: Path, scope: Path): boolean {
  return path.length > scope.length && scope.every((name, depth) => name === path[depth]);
}

export const scopeOf = (path: Path): Path => path.slice(0, -1);
