import { isEqual } from 'es-toolkit';

import type { Trace } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import type { Wanted, WavesStore } from './model';

interface Question {
  rows: Wanted[];
  time: Time | null;
}

/** By row id. */
export async function valuesOf(trace: Trace, { rows, time }: Question): Promise<Map<string, string>> {
  if (time === null || rows.length === 0) return new Map();
  const signals = rows.map(({ variable }) => variable.signal);
  const values = await trace.valuesAt(signals, time);
  return new Map(rows.map(({ id }, index) => [id, values[index] ?? '']));
}

/** Gives a function that keeps `values` in step with its latest question, one request at a time. */
export function valueReader(
  trace: Trace,
  store: WavesStore,
  report: (error: unknown) => void,
): (question: Question) => void {
  let latest: Question = { rows: [], time: null };
  let reading = false;

  async function read(question: Question): Promise<void> {
    reading = true;
    const values = await valuesOf(trace, question).catch(report);
    store.setState({ values: values ?? new Map() });
    reading = false;
    if (question !== latest) void read(latest);
  }

  return (question) => {
    if (isEqual(question, latest)) return;
    latest = question;
    if (!reading) void read(question);
  };
}
