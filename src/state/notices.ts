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
