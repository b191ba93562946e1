// Finds a save file's names in a trace, in a few batches however many there are.
import { difference, uniq } from 'es-toolkit';

import { type Found, foundByStem, spellPath, splitSelect, withEitherRoot } from '../../domain/gtkwave/names';
import { globFor } from '../../domain/gtkwave/pattern';
import { checkLimit, limits } from '../../domain/gtkwave/saveFile';
import type { Trace } from '../../trace/engine';
import type { Path, Variable } from '../../trace/messages';

/** Any dot may part two names, so a look-up costs the square of the length. */
const longestName = 2000;

/** Exact matches first. Only what has none is tried loosely. */
export async function lookUpSignals({ hierarchy, format }: Trace, names: string[]): Promise<Map<string, Found>> {
  const found = new Map<string, Found>();
  for (const resolve of [hierarchy.resolveJoined, hierarchy.resolveLoosely]) {
    const missing = names.filter((name) => !found.has(name) && name.length <= longestName);
    if (missing.length === 0) break;
    const tries = missing.flatMap((name) =>
      withEitherRoot(name, format).map((spelling) => ({ name, spelling, stem: splitSelect(spelling).stem.trimEnd() })),
    );
    const asked = uniq(tries.flatMap(({ spelling, stem }) => [spelling, stem]));
    const answers = await resolve(asked);
    const variables = new Map(asked.map((name, index) => [name, answers[index]]));
    for (const { name, spelling, stem } of tries) {
      const [variable, ofStem] = [variables.get(spelling), variables.get(stem)];
      const meaning = variable ? { variable, bit: null } : ofStem && foundByStem(name, ofStem);
      if (meaning && !found.has(name)) found.set(name, meaning);
    }
  }
  return found;
}

/** `null` for a pattern that cannot be searched for. */
export async function lookUpPatterns(
  { hierarchy, format }: Trace,
  patterns: string[],
): Promise<Map<string, Variable[] | null>> {
  checkLimit('patterns', patterns.length);
  const found = new Map<string, Variable[] | null>();
  let total = 0;
  for (const pattern of patterns) {
    const text = pattern.length <= longestName && globFor(pattern, format);
    const page = text ? await hierarchy.search({ text, kinds: [], start: 0, count: limits.rows }) : null;
    total += page?.total ?? 0;
    checkLimit('rows', total);
    found.set(pattern, page?.items ?? null);
  }
  return found;
}

/** In a GHW, GTKWave opens arrays too. The tree here always lists their elements, so they are kept for an export. */
export async function lookUpScopes({ hierarchy, format }: Trace, names: string[]): Promise<Path[]> {
  const scopes = await hierarchy.scopesNamed(names.flatMap((name) => withEitherRoot(name, format)));
  if (format !== 'ghw') return scopes;
  const known = scopes.map((scope) => spellPath(scope, format));
  for (const name of difference(names, known).slice(0, limits.patterns)) {
    const [, ...path] = name.split('.');
    const { total } = await hierarchy.search({ text: `${path.join('.')}[*`, kinds: [], start: 0, count: 0 });
    if (total > 0) scopes.push(path);
  }
  return scopes;
}
