// Signals that turn X and stay so, without those whose X means "don't care".
import { sortBy } from 'es-toolkit/array';

import type { Scanned, Time, Variable } from '../../trace/messages';
import { scopeOf } from '../../trace/paths';
import { type Evidence, farLonger } from './evidence';
import type { Symptom } from './finding';
import { isActiveLow, isPayload, isStrobe, likeness, servesBothWays, vouchesFor } from './names';

/** A signal that has come back from X this often goes there by design. */
const habitualRecoveries = 3;
const mostStrobes = 8;

export function turnedUnknown({ until }: Evidence, { variable, history }: Scanned): Symptom {
  return { kind: 'unknown', time: history.unknownSince ?? until, end: until, path: variable.path };
}

/** Of signals that turn X together, registers come first, since they drive the nets. */
export async function findUnknowns(evidence: Evidence): Promise<Symptom[]> {
  const symptoms: Symptom[] = [];
  for (const scanned of sortBy(evidence.scan.unknown, [({ variable }) => variable.kind !== 'reg'])) {
    const symptom = turnedUnknown(evidence, scanned);
    const time = await harmfulFrom(evidence, scanned, symptom.time);
    if (time !== null) symptoms.push({ ...symptom, time });
  }
  return symptoms;
}

/** When an X starts to matter, if ever. */
async function harmfulFrom(evidence: Evidence, { variable, history }: Scanned, since: Time): Promise<Time | null> {
  if (evidence.until - since <= farLonger * history.longestUnknown) return null;
  const strobes = isPayload(variable) ? await strobesOf(evidence, variable) : [];
  const valid = strobes.find((strobe) => vouchesFor(strobe, variable));
  if (valid) return firstActive(evidence, valid, since);
  if (history.recoveries >= habitualRecoveries || strobes.some((strobe) => servesBothWays(strobe, variable)))
    return null;
  const actives = await Promise.all(strobes.map((strobe) => firstActive(evidence, strobe, since)));
  return actives.includes(null) ? null : since;
}

/** Those of its scope whose names start most like its own. */
async function strobesOf({ variablesIn }: Evidence, payload: Variable): Promise<Variable[]> {
  const strobes = (await variablesIn(scopeOf(payload.path))).filter(isStrobe);
  const best = Math.max(...strobes.map(({ path }) => likeness(path, payload.path)));
  return strobes.filter(({ path }) => likeness(path, payload.path) === best).slice(0, mostStrobes);
}

async function firstActive(
  { trace, job, until, cycle }: Evidence,
  strobe: Variable,
  since: Time,
): Promise<Time | null> {
  const signals = [strobe.signal];
  const idle = isActiveLow(strobe) ? /^[1h]+$/ : /^[0l]+$/;
  const isInGap = (time: Time): boolean => trace.gaps.some(({ start, end }) => start <= time && time < end);
  for (let time: Time | null = since; time !== null && time <= until;) {
    const [value = ''] = await trace.valuesAt(signals, time, job);
    const next: Time | null = await trace.findChange(signals, time, 'next', job);
    // A driver can let go of the two at different points of one cycle.
    const isEnding = next !== null && next < since + cycle;
    if (!idle.test(value) && !isEnding && !isInGap(time)) return time;
    time = next;
  }
  return null;
}
