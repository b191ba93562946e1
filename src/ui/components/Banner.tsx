import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../state/commands/command';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  /** With one, it is news and not a warning. */
  icon?: IconName;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Something about the open trace that stays until it is dismissed. */
export function Banner({ message, icon, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" style={[styles.banner, icon && styles.news]}>
      <Icon name={icon ?? 'triangleAlert'} tone={icon ? 'accent' : 'warning'} size={16} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {children}
      <IconButton label={t('common.dismiss')} icon="x" tone="muted" onPress={onDismiss} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    backgroundColor: translucent(theme.warning, 0.1),
  },
  news: { backgroundColor: translucent(theme.accent, 0.1) },
  message: { flex: 1, paddingLeft: 10, paddingVertical: 6 },
}));
