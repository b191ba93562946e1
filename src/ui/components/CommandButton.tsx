import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runCommand, showCommandMenu, type Command, type IconName } from '../../state/commands/command';
import { useApp, useEnabled } from '../context';
import { Button, IconButton, type ButtonProps } from './Button';
import { Tile } from './Tile';
import type { TouchableProps } from './Touchable';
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

export function CommandTile({ command }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, shortTitle = title, icon } = command;
  return <Tile aria-label={t(title)} title={t(shortTitle)} icon={icon} {...usePress(command)} />;
}
