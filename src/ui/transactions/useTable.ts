import { useStore } from 'zustand';

import { tableOf, type Table } from '../../state/decoders/table';
import { useApp, useWorkspace } from '../context';

export function useTable<Part>(select: (table: Table) => Part): Part {
  return useStore(tableOf(useApp(), useWorkspace()), select);
}

export function useTransactionCount(): number {
  return useTable(({ answered, unanswered }) => answered.count + unanswered.count);
}
