import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useApp } from '../context';
import { radius, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

const shownMs = 6000;
const aboveToolbar = 72;

export function Toast(): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useStore(app.notice);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => app.notice.setState(null, true), shownMs);
    return () => clearTimeout(timer);
  }, [app, notice]);

  if (!notice) return null;
  const { message, action } = notice;
  function act(): void {
    app.notice.setState(null, true);
    void attempt(app, () => action?.run());
  }
  return (
    <View style={[styles.place, { bottom: insets.bottom + aboveToolbar }]}>
      <View role="status" aria-live="polite" style={styles.toast}>
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="quiet" title={action.title} onPress={act} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    minHeight: target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.raised,
  },
  message: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 8 },
}));
