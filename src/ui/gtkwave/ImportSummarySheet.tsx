import { groupBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Skipped } from '../../domain/gtkwave/saveFile';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';

const shownAtFirst = 6;
const shownPerTap = 500;

function Reason({ reason, items }: { reason: Skipped['reason']; items: Skipped[] }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);
  const subjects = items.slice(0, shown).map(({ subject }) => subject);
  return (
    <View style={styles.reason}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} variant="strong" style={styles.title}>
          {t(`gtkwave.skipped.${reason}`)}
        </Text>
        <Text tone="muted">{t('common.number', { number: items.length })}</Text>
      </View>
      <Text selectable variant="value" tone="muted">
        {subjects.join('\n')}
      </Text>
      {items.length > shown && (
        <Button kind="quiet" title={t('gtkwave.showMore')} onPress={() => setShown(shown + shownPerTap)} />
      )}
    </View>
  );
}

export function ImportSummarySheet({ message, skipped, close }: SheetProps<'importSummary'>): ReactNode {
  const { t } = useTranslation();
  const actions = <Button kind="primary" title={t('common.ok')} onPress={() => close()} />;
  return (
    <Sheet title={t('gtkwave.summary')} onClose={close} actions={actions}>
      <SheetBody>
        <Text>{message}</Text>
        {Object.entries(groupBy(skipped, ({ reason }) => reason)).map(([reason, items]) => (
          <Reason key={reason} reason={reason as Skipped['reason']} items={items} />
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { gap: 4 },
  heading: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
});
