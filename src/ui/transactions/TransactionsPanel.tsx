import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decoderRows } from '../../domain/session/decoderRows';
import { addDecoder } from '../../state/commands/decoders';
import { CommandButton } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { useTab } from '../context';
import { TableTools } from './TableTools';
import { TransactionList } from './TransactionList';
import { useTable, useTransactionCount } from './useTable';

function Results(): ReactNode {
  const { t } = useTranslation();
  const tabId = useTab(({ id }) => id);
  const filter = useTable((table) => table.filter.trim());
  const isBusy = useTable((table) => table.isBusy);
  if (useTransactionCount() > 0) return <TransactionList key={tabId + filter} />;
  if (isBusy) return <EmptyState message={t('transactions.working')} />;
  return <EmptyState message={t(filter ? 'transactions.noMatches' : 'transactions.none')} />;
}

export function TransactionsPanel(): ReactNode {
  const { t } = useTranslation();
  const hasDecoders = useTab(({ content }) => decoderRows(content.rows).length > 0);
  return hasDecoders ? (
    <>
      <TableTools />
      <Results />
    </>
  ) : (
    <EmptyState message={t('transactions.noDecoders')}>
      <CommandButton kind="primary" command={addDecoder} />
    </EmptyState>
  );
}
