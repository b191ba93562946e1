import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';

export function AlertSheet({ title, message, close }: SheetProps<'alert'>): ReactNode {
  const { t } = useTranslation();
  const actions = <Button kind="primary" title={t('common.ok')} onPress={() => close()} />;
  return (
    <Sheet role="alertdialog" title={title} onClose={close} actions={actions}>
      <SheetBody>
        <Text selectable>{message}</Text>
      </SheetBody>
    </Sheet>
  );
}
