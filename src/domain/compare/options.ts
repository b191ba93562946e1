import { uniq } from 'es-toolkit';
import * as z from 'zod';

import { timeField } from '../fields';
import { linesOf } from '../lines';
import { asMeant } from '../typing';

/** Each costs a pass over all names. */
export const mostPatterns = 200;

/** What a trace's comparisons leave out. */
export const compareOptions = z.object({
  /** The trace's. */
  id: z.string(),
  startTime: timeField,
  ignored: z.array(z.string()),
});
export type CompareOptions = z.infer<typeof compareOptions>;

/** One to a line. */
export function readPatterns(text: string): string[] {
  return uniq(linesOf(text).map(asMeant).filter(Boolean));
}
