import type { App } from './app';

/** Gives `undefined` if the user backs out. */
export function askName({ screens, t }: App, title: string, initial: string): Promise<string | undefined> {
  return screens.show('prompt', { title, initial, label: t('viewer.name'), action: t('viewer.save') });
}
