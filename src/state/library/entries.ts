import * as z from 'zod';

import { timeField } from '../../domain/fields';
import { sessionSchema } from '../../domain/session/model';

export const traceEntry = z.object({
  id: z.string(),
  fileName: z.string(),
  format: z.enum(['vcd', 'fst', 'ghw', 'lxt', 'lxt2']),
  /** In a sandbox folder of its own, with its caches. */
  localPath: z.string(),
  sizeBytes: z.int(),
  contentHash: z.string(),
  timescaleFs: z.string(),
  endTime: timeField,
  isSample: z.boolean(),
  /** The id of the earlier run of the same design. */
  rerunOf: z.string().nullable(),
  importedAt: z.int(),
  openedAt: z.int(),
});
export type TraceEntry = z.infer<typeof traceEntry>;

export const traceFile = traceEntry.pick({ id: true, localPath: true, contentHash: true });
export type TraceFile = z.infer<typeof traceFile>;

export const folderOf = ({ localPath }: TraceFile): string => localPath.replace(/\/.*/, '');

export const sessionEntry = sessionSchema.pick({ id: true, traceId: true, name: true, updatedAt: true });
export type SessionEntry = z.infer<typeof sessionEntry>;
