import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole line is one control. React Native's own switch is too small a target, and would be a second one. */
export function Switch({ title, checked, onChange, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={checked} onPress={() => onChange(!checked)} style={[styles.line, style]}>
      <Text style={styles.title}>{title}</Text>
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.thumb, checked && styles.thumbOn]}>
          {checked && <Icon name="check" tone="accent" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { minHeight: target, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: theme.muted },
  trackOn: { alignItems: 'flex-end', borderColor: theme.accent, backgroundColor: theme.accent },
  thumb: { width: 20, height: 20, padding: 3, borderRadius: 10, backgroundColor: theme.muted },
  thumbOn: { backgroundColor: theme.onFill },
}));
