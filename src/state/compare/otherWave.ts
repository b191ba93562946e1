// What a row of another run needs from the engine.
import { placedIn } from '../../domain/compare/drawing';
import { numberStyleOf } from '../../domain/formats/analog';
import { enumLabels, type LabelSource } from '../../domain/formats/value';
import { convertTime } from '../../domain/reruns/carry';
import type { SignalRow } from '../../domain/session/model';
import type { DataWindow } from '../../domain/viewport/window';
import type { Job } from '../../trace/engine';
import type { Changes, Time, TimeRange, Variable } from '../../trace/messages';
import type { OpenedTrace } from '../library/importTrace';

export interface OtherWave {
  status: 'loaded';
  variable: Variable;
  labels?: LabelSource;
  /** In this run's units, and no further than the other run goes. */
  window: DataWindow;
  /** None if the other run ends before the window. */
  changes: Changes | null;
  differences: TimeRange[];
}

export type OtherLoad =
  | (OtherWave & { value?: string })
  | { status: 'loading'; fraction: number }
  | { status: 'runGone' | 'signalMissing' }
  | { status: 'failed'; error: unknown };

export interface Runs {
  own: OpenedTrace;
  other: OpenedTrace;
}

/** `row` names the signal, and says how it is shown. */
export async function fetchWave({ own, other }: Runs, row: SignalRow, whole: DataWindow, job: Job): Promise<OtherLoad> {
  const [[variable], [twin]] = await Promise.all([
    other.trace.hierarchy.resolve([row.path]),
    own.trace.hierarchy.resolve([row.path]),
  ]);
  if (!variable) return { status: 'signalMissing' };
  const { signal, enumTable } = variable;
  const labels = enumTable === null ? undefined : enumLabels(await other.trace.hierarchy.enumTable(enumTable));

  const { t0, labelColumns } = whole;
  const end = convertTime(other.trace.endTime, other.entry, own.entry);
  const t1 = end < whole.t1 ? end : whole.t1;
  const wave: OtherWave = {
    status: 'loaded',
    variable,
    labels,
    window: { ...whole, t1 },
    changes: null,
    differences: [],
  };
  if (t1 < t0) return wave;

  const maxPoints = Math.ceil((whole.maxPoints * Number(t1 - t0 + 1n)) / Number(whole.t1 - t0 + 1n));
  const rows = [{ signal, reading: numberStyleOf(row, variable)?.reading ?? null }];
  const inOther = (time: Time): Time => convertTime(time, own.entry, other.entry);
  const [changes] = await other.trace.getWindow(
    { rows, t0: inOther(t0), t1: inOther(t1), maxPoints, labelColumns },
    job,
  );
  const differences = twin
    ? await own.trace.differingRanges(other.trace, { signals: [signal, twin.signal], t0, t1, maxPoints }, job)
    : [];
  return { ...wave, differences, changes: changes ? placedIn(whole, changes, other.entry, own.entry) : null };
}

export async function fetchValue(
  { own, other }: Runs,
  { signal }: Variable,
  cursor: Time | null,
): Promise<string | undefined> {
  const time = cursor === null ? null : convertTime(cursor, own.entry, other.entry);
  return time === null || time > other.trace.endTime ? undefined : (await other.trace.valuesAt([signal], time))[0];
}
