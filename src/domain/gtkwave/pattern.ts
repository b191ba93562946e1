// A signal line with a `*` is a regular expression. One from a mailed file could run for ever, so it becomes a glob
// for the engine's search, which takes linear time.
import type { Format } from '../../trace/messages';

export const isPattern = (name: string): boolean => name.includes('*');

function globPiece(token: string): string | null {
  if (token === '.*') return '*';
  if (token === '.') return '?';
  return /^(?:[^\\[*?^]|\\[.[\]\\$^])$/.test(token) ? token.slice(-1) : null;
}

/** `null` if it has a class, a group or a repetition that a glob cannot express. */
export function globFor(pattern: string, format: Format): string | null {
  // The engine's paths lack the root that GTKWave gives a GHW.
  const expression = format === 'ghw' ? pattern.replace(/^top(?:\\?\.(?!\*)|(?=\.\*))/i, '') : pattern;
  const isAnchored = /[^\\]\$$/.test(expression);
  const tokens: string[] = expression.slice(0, isAnchored ? -1 : undefined).match(/\\?.\*?/g) ?? [];
  // What follows the match is free, so a last `x*` asks for nothing.
  if (!isAnchored && /^\w\*$/.test(tokens.at(-1) ?? '')) tokens.pop();
  const pieces = tokens.map(globPiece);
  return pieces.includes(null) ? null : `*${pieces.join('')}${isAnchored ? '' : '*'}`;
}
