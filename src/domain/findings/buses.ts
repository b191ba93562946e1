// Errors and long-unanswered requests on detected buses.
import { median } from 'es-toolkit/math';

import type { Job } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import { decodeBus, type DetectedBus, type Reason, type Transactions } from '../decoders';
import { clockOf, signalsOf } from './busSignals';
import { type Evidence, farLonger, isHang } from './evidence';
import type { OnBus, Symptom } from './finding';

/** These end a transaction early, by nobody's fault. */
const harmless: (Reason | undefined)[] = ['reset', 'dumpOff', 'retry', 'break'];

const retiring = /rvfi|retir|commit/i;

/** Enough for a median. */
const latencySamples = 1000;

/** Of several errors with one reason, `pick` says which stands for them all. */
export async function findBusTrouble(
  evidence: Evidence,
  bus: DetectedBus,
  pick: 'first' | 'last',
  job: Job,
): Promise<Symptom[]> {
  const rows = await decodeBus(evidence.trace, bus, job);
  const count = rows.firstFrom(evidence.until + 1n);
  return [...(await hangIn(evidence, bus, rows, count)), ...errorsIn(bus, rows, count, pick)];
}

function placeOf(bus: DetectedBus, rows: Transactions, row: number): OnBus {
  const signals = signalsOf(bus, rows.kind(row));
  return {
    time: rows.start(row),
    end: rows.end(row),
    path: signals[0] ?? bus.scope,
    bus,
    label: rows.label(row),
    signals,
  };
}

function isHarmless({ roles }: DetectedBus, reason: Reason, row: number): boolean {
  // A core fetches data and padding along with its code, and never runs them.
  if (reason === 'illegal') return !retiring.test(Object.values(roles).join());
  const isCutByStart = reason === 'partialWord' && row === 0;
  return isCutByStart || harmless.includes(reason);
}

function errorsIn(bus: DetectedBus, rows: Transactions, count: number, pick: 'first' | 'last'): Symptom[] {
  const byReason = new Map<Reason, { first: number; last: number; count: number }>();
  for (
    let row = rows.find('error', 0, 'next');
    row !== null && row < count;
    row = rows.find('error', row + 1, 'next')
  ) {
    const reason = rows.reason(row);
    if (!reason || isHarmless(bus, reason, row)) continue;
    const earlier = byReason.get(reason) ?? { first: row, count: 0 };
    byReason.set(reason, { first: earlier.first, last: row, count: earlier.count + 1 });
  }
  return Array.from(byReason, ([reason, { [pick]: row, count }]) => ({
    ...placeOf(bus, rows, row),
    kind: 'error',
    reason,
    count,
  }));
}

/** Requests after the first unanswered one merely queue behind it. */
async function hangIn(evidence: Evidence, bus: DetectedBus, rows: Transactions, count: number): Promise<Symptom[]> {
  const [row] = rows.unanswered;
  if (row === undefined || row >= count) return [];
  const { usual, longest } = latenciesOf(rows);
  const clock = await clockOf(evidence, bus);
  const place = placeOf(bus, rows, row);
  // A serial transfer can be of any length, and hangs only once its lines stand still.
  const since = clock ? place.time : await lastChangeOf(evidence, place);
  const patience = farLonger * usual + longest;
  if (!(await isHang(evidence, { since, patience, clock }))) return [];
  const accepted = rows.reason(row) !== 'neverAccepted';
  return [{ ...place, kind: 'unanswered', end: evidence.until, accepted, usualLatency: usual }];
}

async function lastChangeOf({ trace, until, job }: Evidence, { signals, time }: OnBus): Promise<Time> {
  const ids = (await trace.hierarchy.resolve(signals)).flatMap((variable) => variable?.signal ?? []);
  return (await trace.findChange(ids, until + 1n, 'previous', job)) ?? time;
}

function latenciesOf(rows: Transactions): { usual: Time; longest: Time } {
  const stride = Math.ceil(rows.count / latencySamples);
  const samples: number[] = [];
  let longest = 0;
  for (let row = 0; row < rows.count; row++) {
    if (rows.status(row) === 'unanswered' || harmless.includes(rows.reason(row))) continue;
    longest = Math.max(longest, rows.latency(row));
    if (row % stride === 0) samples.push(rows.latency(row));
  }
  return { usual: BigInt(Math.round(median(samples) || 0)), longest: BigInt(longest) };
}
