import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { setUsageStats } from '../../state/usage/consent';
import { Section } from '../components/Page';
import { Switch } from '../components/Switch';
import { useApp } from '../context';
import { CountedList } from './CountedList';

export function PrivacySection(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <Section title={t('settings.privacy')}>
      <Switch
        title={t('usage.switch')}
        checked={useStore(app.settings, ({ usageStats }) => usageStats)}
        onChange={(allowed) => void attempt(app, () => setUsageStats(app, allowed))}
        style={styles.line}
      />
      <View style={styles.details}>
        <CountedList />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 16 }, details: { padding: 16 } });
