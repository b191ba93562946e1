import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Services } from '../src/services';
import { describeError } from '../src/state/errors';
import { createTranslator } from '../src/ui/languages';
import './page.css';

/** The database and the traces can be open in one tab only. The lock is held until this one closes. */
async function waitForOtherTabs(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, 500);
  await new Promise<void>((granted) => void navigator.locks.request('library', () => new Promise(() => granted())));
  clearTimeout(timer);
}

function say(message: string): void {
  document.getElementById('starting')?.replaceChildren(message);
}

export async function start(createServices: () => Promise<Services>): Promise<void> {
  const { t } = createTranslator(navigator.language);
  if (!window.isSecureContext) return say(t('common.needsHttps'));
  try {
    const [{ App }, services] = await Promise.all([
      // The Workers start while the app's code arrives and runs.
      import('../src/App'),
      waitForOtherTabs(() => say(t('common.otherTab'))).then(createServices),
    ]);
    registerRootComponent(() => createElement(App, { services }));
  } catch (error) {
    // A Worker that was busy outlives its page by a moment, with the database's files. SQLite can start only once a page.
    if (/NoModificationAllowed/.test(String(error))) return void setTimeout(() => location.reload(), 1000);
    say(describeError(t, error));
    throw error;
  }
}
