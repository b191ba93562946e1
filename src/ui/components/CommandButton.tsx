import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { runCommand, showCommandMenu, type Command, type IconName } from '../../state/commands/command';
import { useApp, useEnabled } from '../context';
import { radius, target } from '../theme/metrics';
import { Button, IconButton, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useShortcutKeys } from './useShortcutKeys';

interface Props {
  command: Command;
}

function usePress(command: Command): Pick<TouchableProps, 'disabled' | 'onPress'> {
  const app = useApp();
  return { disabled: !useEnabled(command), onPress: (anchor) => void runCommand(app, command, anchor) };
}

export function CommandButton({ command, ...look }: Props & Pick<ButtonProps, 'kind' | 'style'>): ReactNode {
  const { t } = useTranslation();
  return <Button title={t(command.title)} icon={command.icon} {...look} {...usePress(command)} />;
}

export function CommandIcon({ command }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t(command.title);
  const keys = useShortcutKeys(command).join('+');
  const tooltip = keys ? t('common.withShortcut', { label, keys }) : label;
  return <IconButton label={label} tooltip={tooltip} icon={command.icon} {...usePress(command)} />;
}

export function CommandIcons({ commands }: { commands: Command[] }): ReactNode {
  return commands.map((command) => <CommandIcon key={command.title} command={command} />);
}

export function CommandMenu({
  title,
  icon,
  commands,
}: {
  title: string;
  icon: IconName;
  commands: Command[];
}): ReactNode {
  const app = useApp();
  return <IconButton label={title} icon={icon} onPress={(anchor) => showCommandMenu(app, title, commands, anchor)} />;
}

/** The first stands out as the main one. */
export function CommandButtons({ commands, style }: { commands: Command[] } & Pick<ButtonProps, 'style'>): ReactNode {
  return commands.map((command, index) => (
    <CommandButton key={command.title} command={command} kind={index === 0 ? 'primary' : 'secondary'} style={style} />
  ));
}

/** An icon over a word, for the toolbar under the thumb. */
export function CommandTile({ command }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t(command.title)} style={styles.tile} {...usePress(command)}>
      <Icon name={command.icon} />
      <Text variant="tiny" tone="muted" numberOfLines={1}>
        {t(command.shortTitle ?? command.title)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: target,
    minHeight: target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
