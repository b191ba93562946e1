import { cursorSpan } from '../../domain/session/view';
import type { Time } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { centreOn, zoomTo } from '../waves/view';

/** A margin keeps both flags in view, and in reach. */
export function zoomToSpan(context: ViewerContext): void {
  const span = cursorSpan(context.tab.view);
  if (!span) return;
  const margin = (span.end - span.start + 9n) / 10n;
  zoomTo(context, { start: span.start - margin, end: span.end + margin });
}

/** Puts cursor A on a time, in the middle of the view. */
export function goTo(context: ViewerContext, time: Time): void {
  context.setView({ cursorA: time });
  centreOn(context, time);
}
