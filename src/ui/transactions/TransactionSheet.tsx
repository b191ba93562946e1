import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { attempt } from '../../state/errors';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { useApp, useWorkspace } from '../context';
import { cellsOf, statusTones } from './cells';
import { Fact, Facts } from './Facts';

export function TransactionSheet({ entry, close }: SheetProps<'transaction'>): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { timescale } = useWorkspace().trace;
  const { source, row } = entry;
  const { transactions } = source.timeline;
  const cells = cellsOf(entry, timescale, t);
  const status = transactions.status(row);
  const isOpen = status === 'unanswered';

  async function copy(): Promise<void> {
    await app.services.copyText(Object.values(cells).filter(Boolean).join('  '));
    close();
  }

  const actions = (
    <>
      <Button title={t('canvas.copy')} onPress={() => void attempt(app, copy)} />
      <Button kind="primary" title={t('transactions.showOnCanvas')} onPress={() => close(true)} />
    </>
  );
  return (
    <Sheet title={cells.decoder} onClose={close} actions={actions}>
      <SheetBody>
        <Facts>
          <Fact name={t('transactions.columns.type')} value={cells.type} />
          <Fact name={t('transactions.columns.address')} value={cells.address} />
          <Fact name={t('transactions.columns.status')} value={cells.status} tone={statusTones[status]} />
          <Fact name={t('transactions.columns.data')} value={cells.data} long />
        </Facts>
        <Facts>
          <Fact name={t('transactions.columns.start')} value={cells.time} />
          {!isOpen && (
            <Fact name={t('transactions.columns.end')} value={formatTime(transactions.end(row), timescale)} />
          )}
          <Fact
            name={t(isOpen ? 'transactions.columns.waited' : 'transactions.columns.latency')}
            value={formatTime(transactions.end(row) - transactions.start(row), timescale)}
          />
        </Facts>
      </SheetBody>
    </Sheet>
  );
}
