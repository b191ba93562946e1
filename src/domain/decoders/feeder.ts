import type { SamplePage, Time } from '../../trace/messages';
import { ReasonCode } from './codes';
import type { Machine } from './decoder';
import { eraOf, offsetOf, timeOf } from './eras';
import type { Recorder } from './recorder';
import type { Sampling } from './sampling';

/** Steps a state machine through pages of samples, and handles resets for it. */
export class Feeder {
  /** None during a reset. */
  private machine: Machine | null = null;

  constructor(
    private readonly sampling: Sampling,
    private readonly rows: Recorder,
    private readonly newMachine: () => Machine,
  ) {}

  /** Returns where the next page starts, which is inside this one if `budget` steps did not reach its end. */
  feed({ era, offsets, periods, counts, high, unknown, words, next }: SamplePage, budget: number): Time | null {
    const { rows } = this;
    const { stride, alwaysHigh, resets, activeLowResets } = this.sampling;
    rows.era = era;
    rows.words = new Int32Array(words.buffer, words.byteOffset, words.length);
    for (let run = 0, runs = counts.length; run < runs; run++) {
      const levels = high[run]! | alwaysHigh;
      const unknowns = unknown[run]!;
      rows.offset = offsets[run]!;
      if (((levels ^ activeLowResets) | unknowns) & resets) {
        this.reset();
        continue;
      }
      rows.wordsAt = run * stride;
      const machine = (this.machine ??= this.newMachine());
      for (let left = counts[run]!; ; rows.offset += periods[run]!) {
        if (budget-- === 0) return timeOf(era, rows.offset);
        if (!machine.step(levels, unknowns) || --left === 0) break;
      }
    }
    return next;
  }

  finish(endTime: Time): void {
    this.rows.era = eraOf(endTime);
    this.rows.offset = offsetOf(endTime);
    this.machine?.finish?.();
    this.rows.finish();
  }

  private reset(): void {
    if (this.machine) this.rows.closeAll(ReasonCode.reset);
    this.machine = null;
  }
}
