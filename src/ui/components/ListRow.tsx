import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../state/commands/command';
import type { Tone } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  subtitle?: string;
  detail?: string;
  icon?: IconName;
  /** In the icon's place. */
  picture?: ReactNode;
  endIcon?: IconName;
  tone?: Tone;
}

/** A line of a menu, of the settings or of the library. */
export function ListRow({ title, subtitle, detail, icon, picture, endIcon, tone, style, ...rest }: Props): ReactNode {
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {icon ? <Icon name={icon} tone={tone ?? 'muted'} /> : picture}
      <View style={styles.words}>
        <Text tone={tone} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail ? (
        <Text variant="label" tone="muted" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {endIcon && <Icon name={endIcon} tone={endIcon === 'check' ? 'accent' : 'muted'} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1, gap: 2 },
  detail: { maxWidth: '50%' },
});
