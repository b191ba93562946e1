import type { NoteDraft } from './model';
import type { Timescale } from '../../trace/messages';
import { formatTime } from '../../trace/time';

export function timeText({ kind, t0, t1 }: NoteDraft, timescale: Timescale): string {
  const times = t1 === null ? [t0] : [t0, t1];
  return times.map((time) => formatTime(time, timescale)).join(kind === 'arrow' ? ' → ' : ' – ');
}
