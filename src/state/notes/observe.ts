import type { NoteSignal } from '../../domain/notes/model';
import type { Observation, Spot } from '../../domain/notes/staleness';
import { rowOfNote } from '../../domain/notes/rows';
import { EngineError, type Trace } from '../../trace/engine';
import type { Variable } from '../../trace/messages';
import { findVariable } from '../workspace/variables';

export function findSource(trace: Trace, signal: NoteSignal): Promise<Variable | null> {
  return findVariable(trace, rowOfNote(signal, 'bin'));
}

async function read(trace: Trace, spot: Spot): Promise<Observation> {
  const { t0 } = spot;
  const source = await findSource(trace, spot);
  if (!source) return 'missingSignal';
  if (t0 < trace.startTime || t0 > trace.endTime) return 'missingTime';
  const { signal, encoding, enumTable } = source;
  if (encoding === 'event') {
    const { changes } = await trace.listChanges(signal, t0, 1);
    return { value: changes.times[0] === t0 ? '1' : '0', encoding, enumEntries: [] };
  }
  const [value = ''] = await trace.valuesAt([signal], t0);
  return { value, encoding, enumEntries: enumTable === null ? [] : await trace.hierarchy.enumTable(enumTable) };
}

/** Reads the trace where a note points, whether or not a row shows that signal. */
export async function observe(trace: Trace, spot: Spot): Promise<Observation> {
  try {
    return await read(trace, spot);
  } catch (error) {
    if (error instanceof EngineError) return 'unreadable';
    throw error;
  }
}
