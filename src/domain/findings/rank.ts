import { partition, sortBy } from 'es-toolkit/array';

import type { Time } from '../../trace/messages';
import type { Finding, Symptom } from './finding';

/** X moves on by a register each cycle, whereas a stall first has to fill the queues on its way. */
const spreadingCycles = { unknown: 8n, hang: 64n };

/** What the design never got over, earliest first, and then the errors that it went on from. */
export function rank(symptoms: Symptom[], cycle: Time): Finding[] {
  const [errors, lasting] = partition(symptoms, ({ kind }) => kind === 'error');
  const [unknowns, hangs] = partition(lasting, ({ kind }) => kind === 'unknown');
  const faults = [
    ...fold(unknowns, ({ time }) => time + spreadingCycles.unknown * cycle),
    ...fold(hangs, ({ time }) => time + spreadingCycles.hang * cycle),
  ];
  return [...sortBy(faults, ['time']), ...fold(errors, ({ end }) => end)];
}

/** A symptom that starts within the reach of the one before counts as a knock-on effect. */
function fold(symptoms: Symptom[], reachOf: (symptom: Symptom) => Time): Finding[] {
  const findings: Finding[] = [];
  for (const symptom of sortBy(symptoms, ['time'])) {
    const last = findings.at(-1);
    if (last && symptom.time <= reachOf(last.effects.at(-1) ?? last)) last.effects.push(symptom);
    else findings.push({ ...symptom, effects: [] });
  }
  return findings;
}
