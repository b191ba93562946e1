import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { ComparePanel } from '../compare/ComparePanel';
import { useDifferenceCount } from '../compare/useCompared';
import { FindingsPanel } from '../findings/FindingsPanel';
import { useFindingCount } from '../findings/useScans';
import { NotesPanel } from '../notes/NotesPanel';
import { useNoteCount } from '../notes/useCounts';
import { TransactionsPanel } from '../transactions/TransactionsPanel';
import { useTransactionCount } from '../transactions/useTable';
import { markersPanel } from '../measure/MarkersPanel';

export interface Panel {
  title: ParseKeys;
  /** A hook that gives the number beside the title. Zero and `undefined` show none. */
  useCount?: () => number | undefined;
  /** It is given a box of a fixed size to fill. */
  Content: ComponentType;
}

/** What the bottom pane holds, in the order of its tabs. On a phone they share a sheet. */
export const panels = {
  transactions: { title: 'transactions.title', useCount: useTransactionCount, Content: TransactionsPanel },
  markers: markersPanel,
  notes: { title: 'notes.title', useCount: useNoteCount, Content: NotesPanel },
  findings: { title: 'findings.title', useCount: useFindingCount, Content: FindingsPanel },
  compare: { title: 'compare.title', useCount: useDifferenceCount, Content: ComparePanel },
} satisfies Record<string, Panel>;

declare global {
  interface RegisteredPanels {
    name: keyof typeof panels;
  }
}
