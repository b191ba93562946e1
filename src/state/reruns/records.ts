import * as z from 'zod';

/** What tells a trace's re-runs. It has a table of its own, so that listing the library does not read it. */
export const designRecord = z.object({
  /** The trace's. */
  id: z.string(),
  pathSketch: z.string(),
  /** The earlier run that the trace was linked to or resembles, until the user has been told. */
  untoldRun: z.string().nullable(),
});
export type DesignRecord = z.infer<typeof designRecord>;

/** A session or note that a link brought along. */
export const copyRecord = z.object({
  /** The copy's. */
  id: z.string(),
  traceId: z.string(),
  sourceId: z.string(),
  /** As it was copied. */
  fingerprint: z.string(),
});
export type CopyRecord = z.infer<typeof copyRecord>;
