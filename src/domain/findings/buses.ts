// Errors and long-unanswered requests on detected buses.
import { clamp, median } from 'es-toolkit/math';

import type { Job } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import { decodeBus, type DetectedBus, type Kind, type Reason, type Transactions } from '../decoders';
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
  const { usual, longest, lastServed } = serviceOf(rows);
  const clock = await clockOf(evidence, bus);
  const place = placeOf(bus, rows, row);
  const ahead = lastServed.get(rows.kind(row));
  const turn = ahead !== undefined && rows.end(ahead) > place.time ? rows.end(ahead) : place.time;
  // A serial transfer can be of any length, and hangs only once its lines stand still.
  const since = clock ? turn : await lastChangeOf(evidence, place);
  const patience = farLonger * usual > 2n * longest ? farLonger * usual : 2n * longest;
  if (!(await isHang(evidence, { since, patience, clock }))) return [];
  const accepted = rows.reason(row) !== 'neverAccepted';
  return [{ ...place, kind: 'unanswered', end: evidence.until, accepted, usualLatency: usual }];
}

async function lastChangeOf({ trace, until, job }: Evidence, { signals, time }: OnBus): Promise<Time> {
  const ids = (await trace.hierarchy.resolve(signals)).flatMap((variable) => variable?.signal ?? []);
  return (await trace.findChange(ids, until + 1n, 'previous', job)) ?? time;
}

/** A request is served from when the one of its kind before it ends, so a deep queue does not make a bus look slow. */
function serviceOf(rows: Transactions): { usual: Time; longest: Time; lastServed: Map<Kind, number> } {
  const stride = Math.ceil(rows.count / latencySamples);
  const samples: number[] = [];
  const lastServed = new Map<Kind, number>();
  let longest = 0;
  for (let row = 0; row < rows.count; row++) {
    if (rows.status(row) === 'unanswered' || harmless.includes(rows.reason(row))) continue;
    const ahead = lastServed.get(rows.kind(row));
    const queued = ahead === undefined ? 0 : rows.roughStart(ahead) + rows.latency(ahead) - rows.roughStart(row);
    const served = rows.latency(row) - clamp(queued, 0, rows.latency(row));
    lastServed.set(rows.kind(row), row);
    longest = Math.max(longest, served);
    if (row % stride === 0) samples.push(served);
  }
  return { usual: BigInt(Math.round(median(samples) || 0)), longest: BigInt(longest), lastServed };
}
