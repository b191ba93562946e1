// Names, times and values here are those of the failing run of the design in sample/.
import type { TFunction } from 'i18next';

import { newNote, type Note, type NoteDraft } from '../../domain/notes/model';
import { pathOf } from './sampleSession';

/** The write that goes wrong starts here. */
export const troubleStart = 1_226_000n;

/** Both turn stale in the fixed run. */
export function sampleNotes(t: TFunction, traceId: string): Note[] {
  function callout(name: string, value: string, draft: Pick<NoteDraft, 't0' | 'text' | 'colour'>): Note {
    return newNote(traceId, { ...draft, kind: 'callout', signalPath: pathOf(name), derivation: null, t1: null }, value);
  }
  return [
    callout('soc.bresp', '10', { t0: 1_240_000n, text: t('compare.sample.refused'), colour: 'orange' }),
    callout('soc.bridge.phase', '100', { t0: 1_242_000n, text: t('compare.sample.locked'), colour: 'red' }),
  ];
}
