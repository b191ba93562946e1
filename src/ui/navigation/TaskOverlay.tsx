import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Task } from '../../state/tasks';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { useApp } from '../context';
import { radius } from '../theme/metrics';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

/** Work that is over sooner would only flash. */
const showAfterMs = 80;

export function TaskOverlay(): ReactNode {
  const task = useStore(useApp().task);
  return task && <Progress {...task} />;
}

function Progress({ title, fraction, cancel }: Task): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { desk } = useApp().services;
  const cancelButton = useRef<View>(null);
  const [shown, setShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setShown(true), showAfterMs);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => (shown ? desk?.holdFocus(cancelButton.current) : undefined), [desk, shown]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      cancel();
      return true;
    }).remove;
  }, [cancel]);

  if (!shown) return <View style={StyleSheet.absoluteFill} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.shade]}>
      <View role="dialog" aria-modal aria-label={title} style={styles.card}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <ProgressBar label={title} fraction={fraction} />
        <View style={styles.footer}>
          <Text variant="value" tone="muted">
            {t('common.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
          <Button ref={cancelButton} title={t('common.cancel')} onPress={cancel} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  shade: {
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: translucent(theme.shade, 0.55),
  },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: 20,
    gap: 16,
    borderRadius: radius.sheet,
    backgroundColor: theme.surface,
  },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
