import type { TFunction } from 'i18next';

import type { TraceEntry } from './entries';

/** A re-run usually has its earlier run's name, so it says which it is. */
export function describeEntry(t: TFunction, entry: TraceEntry, openedAt = entry.openedAt): string {
  const facts = t('library.facts', {
    format: entry.format.toUpperCase(),
    size: entry.sizeBytes,
    opened: new Date(openedAt),
  });
  return entry.rerunOf ? `${t('reruns.rerun')} · ${facts}` : facts;
}

/** Runs of one design share a name, so this is what tells them apart. */
export function describeArrival(t: TFunction, { importedAt }: TraceEntry): string {
  return t('reruns.importedAt', { when: new Date(importedAt) });
}
