import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '../../state/commands/command';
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
  icon: IconName;
  /** A hook that gives the number beside the title. Zero and `undefined` show none. */
  useCount?: () => number | undefined;
  /** It is given a box of a fixed size to fill. */
  Content: ComponentType;
}

/** What the bottom pane holds, in the order of its tabs. On a phone they share a sheet. */
export const panels = {
  transactions: {
    title: 'transactions.title',
    icon: 'table',
    useCount: useTransactionCount,
    Content: TransactionsPanel,
  },
  markers: markersPanel,
  notes: { title: 'notes.title', icon: 'messageSquare', useCount: useNoteCount, Content: NotesPanel },
  findings: { title: 'findings.title', icon: 'stethoscope', useCount: useFindingCount, Content: FindingsPanel },
  compare: { title: 'compare.title', icon: 'gitCompareArrows', useCount: useDifferenceCount, Content: ComparePanel },
} satisfies Record<string, Panel>;

declare global {
  interface RegisteredPanels {
    name: keyof typeof panels;
  }
}
