// GTKWave's translate filter files.
import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { firstWord, linesOf } from '../lines';

export const filterSchema = z.object({
  id: z.string(),
  /** The name of the file that it was read from. */
  name: z.string(),
  /** Keys with their labels. A label keeps its `?colour?`. */
  entries: z.array(z.tuple([z.string(), z.string()])),
});
export type TranslateFilter = z.infer<typeof filterSchema>;
export type FilterEntry = TranslateFilter['entries'][number];

export const filterName = filterSchema.pick({ id: true, name: true });
export type FilterName = z.infer<typeof filterName>;

function pairsOf(text: string): FilterEntry[] {
  return linesOf(text)
    .filter((line) => !line.startsWith('#'))
    .map(firstWord);
}

/** Of equal keys, the first wins. */
export function parseFilter(text: string): FilterEntry[] {
  const labelled = pairsOf(text).filter(([, label]) => label);
  return uniqBy(labelled, ([key]) => key.toLowerCase());
}

export function writeFilter(entries: FilterEntry[]): string {
  return entries.map(([key, label]) => `${key} ${label}\n`).join('');
}

/** Any prose parses as a filter, so this asks for several keys, all of them numbers. */
export function looksLikeFilter(head: string): boolean {
  const keys = parseFilter(head).map(([key]) => key);
  const isNumber = (key: string): boolean => /^(?:[\da-fxz]+|-?\d+(?:\.\d+)?)$/i.test(key);
  return keys.length > 1 && keys.every(isNumber) && keys.some((key) => /\d/.test(key));
}
