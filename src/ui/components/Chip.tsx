import type { ReactNode } from 'react';
import { View } from 'react-native';

import { target } from '../theme/metrics';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  checked: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function Chip({ title, checked, role = 'checkbox', onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, checked && styles.checked]}>
        <Text variant="caption" tone={checked ? 'accent' : 'muted'}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { height: target, minWidth: target, justifyContent: 'center', backgroundColor: 'transparent' },
  chip: {
    height: 28,
    paddingHorizontal: 9,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.raised,
    backgroundColor: theme.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: theme.accent, backgroundColor: translucent(theme.accent, 0.12) },
}));
