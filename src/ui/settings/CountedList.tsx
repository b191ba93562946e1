import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { eventNames } from '../../domain/usage/events';
import { Text } from '../components/Text';
import { themedStyles } from '../theme/useTheme';

/** What usage statistics hold, and what they never do. */
export function CountedList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <Text variant="label">{t('usage.counted')}</Text>
      <View role="list" aria-label={t('usage.counted')} style={styles.list}>
        {eventNames.map((name) => (
          <View key={name} role="listitem" style={styles.item}>
            <View style={styles.bullet} />
            <Text variant="label" tone="muted" style={styles.words}>
              {t(`usage.events.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label" tone="muted">
        {t('usage.terms')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  block: { gap: 8 },
  list: { gap: 2 },
  item: { flexDirection: 'row', gap: 8 },
  bullet: { width: 4, height: 4, marginTop: 7, borderRadius: 2, backgroundColor: theme.muted },
  words: { flex: 1 },
}));
