// A share file's manifest.json, as docs/share-file.md describes it.
import * as z from 'zod';

import { filterSchema } from '../filters/filter';
import { noteSchema } from '../notes/model';
import { sessionSchema } from '../session/model';
import { shareLimits } from './limits';

export const manifestName = 'manifest.json';
export const manifestLabel = { format: 'wavezip', version: 1 } as const;

const label = z.object({ format: z.literal(manifestLabel.format), version: z.unknown().optional() });

const manifestSchema = label.extend({
  version: z.literal(manifestLabel.version),
  trace: z.object({
    /** In the zip. */
    file: z.string(),
    /** In the library. */
    name: z.string().min(1),
    /** The unit of the manifest's times. */
    timescaleFs: z.string().regex(/^(?=.*[1-9])\d{1,200}(\.\d{1,200})?$/),
    /** The content hashes of the traces that it was cut from, the whole one first. */
    cutFrom: z.array(z.string()).max(1000),
  }),
  session: sessionSchema.pick({ name: true, activeTabId: true, tabs: true }),
  annotations: z.array(noteSchema.omit({ id: true, traceId: true })),
  filters: z.array(filterSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export type ManifestReading =
  | { status: 'read'; manifest: Manifest }
  /** Another program's file of the same name. */
  | { status: 'foreign' }
  | { status: 'newer' | 'notJson' | 'tooDeep' }
  | { status: 'invalid'; field: string };

export function writeManifest(manifest: Manifest): string {
  return JSON.stringify(z.encode(manifestSchema, manifest));
}

/** Goes level by level, since recursion is what too deep a value would break. */
function isTooDeep(json: unknown): boolean {
  let level = [json];
  for (let depth = 0; depth <= shareLimits.nesting && level.length > 0; depth++) {
    level = level.flatMap((value) => (typeof value === 'object' && value ? Object.values(value) : []));
  }
  return level.length > 0;
}

export function readManifest(text: string): ManifestReading {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { status: 'notJson' };
  }
  const labelled = label.safeParse(json).data;
  if (!labelled) return { status: 'foreign' };
  if (typeof labelled.version === 'number' && labelled.version > manifestLabel.version) return { status: 'newer' };
  if (isTooDeep(json)) return { status: 'tooDeep' };
  const { data, error } = manifestSchema.safeParse(json);
  if (error) return { status: 'invalid', field: z.core.toDotPath(error.issues[0]?.path ?? []) };
  return { status: 'read', manifest: data };
}
