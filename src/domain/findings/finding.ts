import type { Path, Time } from '../../trace/messages';
import type { DetectedBus, Reason } from '../decoders';

interface Common {
  time: Time;
  /** Until when it lasts. */
  end: Time;
  /** The signal that shows it. */
  path: Path;
}

export interface OnBus extends Common {
  bus: DetectedBus;
  /** The transaction's, such as `R 4010`. */
  label: string;
  /** Those of the bus's that take part in it. */
  signals: Path[];
}

export type Symptom =
  | (Common & { kind: 'unknown' | 'stopped' | 'changed' })
  | (Common & { kind: 'stall'; ready: Path; longestWait: Time })
  | (OnBus & { kind: 'unanswered'; accepted: boolean; usualLatency: Time })
  | (OnBus & { kind: 'error'; reason: Reason; count: number });

/** A symptom, and the others of its moment that are folded into it. */
export type Finding = Symptom & { effects: Symptom[] };

/** Where a log says that a run failed. The empty scope is the whole design. */
export interface Failure {
  time: Time;
  scope: Path;
}

export const nameOf = (path: Path): string => path.at(-1) ?? '';
