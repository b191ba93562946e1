import { union } from 'es-toolkit';
import * as z from 'zod';

import type { Tables } from '../storage/storage';

/** What a trace's share files have carried, in or out. */
export const exchangeRecord = z.object({
  /** The trace's. */
  id: z.string(),
  /** As in a manifest. */
  cutFrom: z.array(z.string()),
  /** Of notes. */
  revisions: z.array(z.string()),
});
export type Exchange = z.infer<typeof exchangeRecord>;

export async function exchangeOf({ exchanges }: Tables, id: string): Promise<Exchange> {
  const [known] = await exchanges.all({ id });
  return known ?? { id, cutFrom: [], revisions: [] };
}

export async function addToExchange(tables: Tables, { id, cutFrom, revisions }: Exchange): Promise<void> {
  const known = await exchangeOf(tables, id);
  await tables.exchanges.put({
    id,
    cutFrom: union(known.cutFrom, cutFrom),
    revisions: union(known.revisions, revisions),
  });
}
