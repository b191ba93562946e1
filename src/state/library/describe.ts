import type { TFunction } from 'i18next';

import type { TraceEntry } from './entries';

export function describeEntry(t: TFunction, entry: TraceEntry, openedAt = entry.openedAt): string {
  return t('library.facts', { format: entry.format.toUpperCase(), size: entry.sizeBytes, opened: new Date(openedAt) });
}

/** Runs of one design share a name, so this is what tells them apart. */
export function describeArrival(t: TFunction, { importedAt }: TraceEntry): string {
  return t('reruns.importedAt', { when: new Date(importedAt) });
}
