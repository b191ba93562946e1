import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Switch } from '../components/Switch';
import { Text } from '../components/Text';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { CountedList } from './CountedList';

export function UsagePromptSheet({ preset, close }: SheetProps<'usagePrompt'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [allowed, setAllowed] = useState(preset);
  // The switch stays with the button, so that on a small screen nobody continues without seeing it.
  const actions = (
    <>
      <Switch title={t('usage.switch')} checked={allowed} onChange={setAllowed} style={styles.choice} />
      <Button kind="primary" title={t('usage.continue')} onPress={() => close(allowed)} style={styles.button} />
    </>
  );
  return (
    <Sheet title={t('usage.promptTitle')} onClose={close} actions={actions}>
      <SheetBody>
        <Text>{t('usage.promptMessage')}</Text>
        <CountedList />
      </SheetBody>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  choice: { width: '100%', paddingHorizontal: 12, borderRadius: radius.control, backgroundColor: theme.raised },
  button: { width: '100%' },
}));
