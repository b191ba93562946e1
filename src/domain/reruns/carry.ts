// Copies of sessions and notes for another run of the same design.
import { cloneDeepWith } from 'es-toolkit';

import type { Time, TimeRange } from '../../trace/messages';
import { latestTime } from '../../trace/time';
import { newId } from '../fields';
import { copyOfNote, type Note } from '../notes/model';
import type { Session, TabView } from '../session/model';

export interface Run {
  id: string;
  fileName: string;
  /** A decimal, which can have a fraction. */
  timescaleFs: string;
}

function asFraction(decimal: string): [bigint, bigint] {
  const [whole = '', fraction = ''] = decimal.split('.');
  return [BigInt(whole + fraction), 10n ** BigInt(fraction.length)];
}

export type Scaled = Pick<Run, 'timescaleFs'>;

/** One unit of a run in another's units, as a fraction. */
export function unitRatio(from: Scaled, to: Scaled): [above: bigint, below: bigint] {
  const [fromAbove, fromBelow] = asFraction(from.timescaleFs);
  const [toAbove, toBelow] = asFraction(to.timescaleFs);
  return [fromAbove * toBelow, fromBelow * toAbove];
}

/** The same moment in another run's units. It rounds down, to the time whose value still holds at that moment. */
export function convertTime(time: Time, from: Scaled, to: Scaled): Time {
  const [above, below] = unitRatio(from, to);
  const converted = (time * above) / below;
  return converted > latestTime ? latestTime : converted;
}

/** Every bigint in a record is a time. */
function withTimesConverted<Item>(record: Item, from: Run, to: Run): Item {
  return cloneDeepWith(record, (value) => (typeof value === 'bigint' ? convertTime(value, from, to) : undefined));
}

/** The view keeps its length where the trace has room. A cursor outside the trace has nothing to point at. */
function keptInside(view: TabView, { start, end }: TimeRange): TabView {
  const span = view.zoomEnd - view.zoomStart || 1n;
  const notPastEnd = view.zoomStart + span > end ? end - span : view.zoomStart;
  const zoomStart = notPastEnd < start ? start : notPastEnd;
  const zoomEnd = zoomStart + span > end ? end : zoomStart + span;
  const ifInside = (time: Time | null): Time | null => (time !== null && time >= start && time <= end ? time : null);
  return { ...view, zoomStart, zoomEnd, cursorA: ifInside(view.cursorA), cursorB: ifInside(view.cursorB) };
}

export function carrySession(session: Session, from: Run, to: Run, extent: TimeRange): Session {
  const copy = withTimesConverted(session, from, to);
  for (const tab of copy.tabs) tab.view = keptInside(tab.view, extent);
  return { ...copy, id: newId(), traceId: to.id, name: session.name === from.fileName ? to.fileName : session.name };
}

/** Its times are not kept inside the trace: a note that points past the end says so. */
export function carryNote(note: Note, from: Run, to: Run): Note {
  return copyOfNote(withTimesConverted(note, from, to), to.id);
}
