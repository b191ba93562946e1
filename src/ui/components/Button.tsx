import type { ReactNode } from 'react';

import type { IconName } from '../../state/commands/command';
import { radius, target } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const tones = { primary: 'onFill', secondary: 'text', destructive: 'onFill', quiet: 'accent' } satisfies Record<
  string,
  Tone
>;

export interface ButtonProps extends TouchableProps {
  title: string;
  icon?: IconName;
  kind?: keyof typeof tones;
}

export function Button({ title, icon, kind = 'secondary', style, ...rest }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...rest}>
      {icon && <Icon name={icon} tone={tones[kind]} size={18} />}
      <Text variant="strong" tone={tones[kind]} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} tooltip={label} style={[useStyles().iconButton, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: target,
    minWidth: target,
    paddingHorizontal: 16,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.raised },
  destructive: { backgroundColor: theme.danger },
  quiet: { paddingHorizontal: 12 },
  iconButton: {
    width: target,
    height: target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
