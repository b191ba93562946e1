import { debounce } from 'es-toolkit';

import type { Unsubscribe } from '../../services';
import type { App } from '../../state/app';

const shownMs = 6000;

export function expireNotices({ notice }: App): Unsubscribe {
  const clearSoon = debounce(() => notice.setState(null, true), shownMs);
  clearSoon();
  return notice.subscribe(clearSoon);
}
