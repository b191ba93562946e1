import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';

export function ConfirmSheet({ title, message, action, destructive, close }: SheetProps<'confirm'>): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button title={t('common.cancel')} onPress={() => close()} />
      <Button kind={destructive ? 'destructive' : 'primary'} title={action} onPress={() => close(true)} />
    </>
  );
  return (
    <Sheet role="alertdialog" title={title} onClose={close} actions={actions}>
      <SheetBody>
        <Text>{message}</Text>
      </SheetBody>
    </Sheet>
  );
}
