import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/useTheme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: theme.border, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: theme.accent },
}));
