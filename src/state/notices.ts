import { debounce } from 'es-toolkit';

import type { Unsubscribe } from '../services';
import type { App } from './app';

/** A short message that goes away by itself. */
export interface Notice {
  message: string;
  action?: { title: string; run(): unknown };
}

export function notify({ notice }: Pick<App, 'notice'>, message: string, action?: Notice['action']): void {
  notice.setState({ message, action }, true);
}

export function clearNotice({ notice }: App): void {
  notice.setState(null, true);
}

const shownMs = 6000;

export function expireNotices(app: App): Unsubscribe {
  const clearSoon = debounce(() => clearNotice(app), shownMs);
  clearSoon();
  return app.notice.subscribe(clearSoon);
}
