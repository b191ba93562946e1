import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';

/** The button can appear under the finger that asked for it, where the second tap of a double tap would press it. */
const armAfterMs = 400;

export function ConfirmSheet({ title, message, action, destructive, close }: SheetProps<'confirm'>): ReactNode {
  const { t } = useTranslation();
  const [isArmed, setArmed] = useState(!destructive);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), armAfterMs);
    return () => clearTimeout(timer);
  }, []);

  const actions = (
    <>
      <Button title={t('common.cancel')} onPress={() => close()} />
      <Button
        kind={destructive ? 'destructive' : 'primary'}
        title={action}
        disabled={!isArmed}
        onPress={() => close(true)}
      />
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
