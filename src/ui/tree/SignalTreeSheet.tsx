import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '../components/Sheet';
import { SignalTree } from './SignalTree';

export function SignalTreeSheet({ close }: SheetProps<'signalTree'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('tree.title')} onClose={close}>
      <SignalTree />
    </Sheet>
  );
}
