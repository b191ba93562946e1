import { partition } from 'es-toolkit';
import { go as fuzzySearch } from 'fuzzysort';

import { asMeant } from '../../domain/typing';
import type { App } from '../app';
import { commands } from '.';
import { isEnabled, type Command } from './command';
import { commandPalette } from './general';

export interface FoundCommand {
  command: Command;
  title: string;
  enabled: boolean;
}

/** Best first, and those that cannot run now last. English titles match in any language. */
export function searchCommands(app: App, query: string): FoundCommand[] {
  const all = commands
    .filter((command) => command !== commandPalette)
    .map((command) => ({ command, title: app.t(command.title), enabled: isEnabled(app, command) }));
  const shown = ({ title }: FoundCommand): string => asMeant(title);
  const english = ({ command }: FoundCommand): string => asMeant(app.t(command.title, { lng: 'en' }));
  const text = asMeant(query);
  const found = text
    ? fuzzySearch(text, all, { keys: [shown, english], limit: 0, threshold: 0 }).map(({ obj }) => obj)
    : all.sort((one, other) => one.title.localeCompare(other.title));
  return partition(found, ({ enabled }) => enabled).flat();
}
