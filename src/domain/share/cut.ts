// What a cut has to hold for the receiver to see what the sender does.
import { uniqBy } from 'es-toolkit';

import type { Path, Time, TimeRange } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import type { Transactions } from '../decoders';
import type { Note } from '../notes/model';
import { rowOfNote } from '../notes/rows';
import { busOf, decoderRows } from '../session/decoderRows';
import type { Session } from '../session/model';
import { rowsOfSession, signalRows, sourcePaths } from '../session/rows';
import { within } from '../viewport/viewport';

export function pathsToKeep(session: Session, notes: Note[]): Path[] {
  const rows = [...rowsOfSession(session), ...notes.map((note) => rowOfNote(note, 'bin'))];
  const shown = signalRows(rows).flatMap(sourcePaths);
  const decoded = decoderRows(rows).flatMap((row) => Object.values(busOf(row).roles));
  const clocks = session.tabs.flatMap(({ view }) => (view.clock ? [view.clock] : []));
  return uniqBy([...shown, ...decoded, ...clocks], pathKey);
}

/** The shortest range that holds all the times. */
export function spanning(first: Time, others: Time[]): TimeRange {
  return {
    start: others.reduce((least, time) => (time < least ? time : least), first),
    end: others.reduce((most, time) => (time > most ? time : most), first),
  };
}

/** Gives a function that lists the moments just before and after each transaction under way at a time. */
function surroundings(transactions: Transactions): (time: Time) => Time[] {
  // One that hangs lasts to the trace's end, and would make every search go back that far.
  const unanswered = new Set(transactions.unanswered);
  let longest = 0;
  for (let row = 0; row < transactions.count; row++) {
    if (!unanswered.has(row)) longest = Math.max(longest, transactions.latency(row));
  }
  return (time) => {
    const underWay = transactions.unanswered.slice(0, 1).filter((row) => transactions.start(row) <= time);
    let row = transactions.firstFrom(time + 1n);
    while (--row >= 0 && Number(time - transactions.start(row)) <= longest) {
      if (transactions.end(row) >= time) underWay.push(row);
    }
    return underWay.flatMap((each) => [transactions.start(each) - 1n, transactions.end(each) + 1n]);
  };
}

/** Widens a range over every note, and then until no bus is busy at either end. */
export function widenedRange(wanted: TimeRange, extent: TimeRange, notes: Note[], buses: Transactions[]): TimeRange {
  const including = ({ start, end }: TimeRange, times: Time[]): TimeRange => {
    const inside = [end, ...times].map((time) => within(time, extent));
    return spanning(within(start, extent), inside);
  };
  const lookUps = buses.map(surroundings);
  const around = (time: Time): Time[] =>
    time > extent.start && time < extent.end ? lookUps.flatMap((lookUp) => lookUp(time)) : [];
  const noted = notes.flatMap(({ t0, t1 }) => [t0, t1 ?? t0]);
  for (let range = including(wanted, noted); ;) {
    const wider = including(range, [range.start, range.end].flatMap(around));
    if (wider.start === range.start && wider.end === range.end) return range;
    range = wider;
  }
}
