import type { KeyPress } from '../../services';
import type { App } from '../../state/app';
import { commands } from '../../state/commands';
import { isEnabled, runCommand } from '../../state/commands/command';
import { matchesShortcut } from '../../state/commands/shortcuts';
import { goBack } from './back';
import { navigation } from './screens';

/** In a field, only the shortcuts that do not edit text are the app's. */
function editsText({ typing, command, key }: KeyPress): boolean {
  return typing && (!command || key.length > 1 || 'acvxyz'.includes(key.toLowerCase()));
}

/** Returns whether the key was used. */
export function handleKey(app: App, press: KeyPress): boolean {
  if (app.task.getState() || navigation.getCurrentRoute()?.name === 'Sheet')
    return press.key === 'Escape' && goBack(app);
  if (editsText(press)) return false;
  const command = commands.find(
    (each) => each.shortcuts?.some((shortcut) => matchesShortcut(shortcut, press)) && isEnabled(app, each),
  );
  if (command) void runCommand(app, command);
  return command !== undefined;
}
