import type { Command } from '../../state/commands/command';
import { keysOf } from '../../state/commands/shortcuts';
import { useApp } from '../context';

/** The keys of a command's main shortcut. There are none without a keyboard. */
export function useShortcutKeys(command: Command): string[] {
  const { desk } = useApp().services;
  const shortcut = command.shortcuts?.[0];
  return desk && shortcut ? keysOf(shortcut, desk.commandKey) : [];
}
