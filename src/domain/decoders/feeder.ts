import type { SamplePage, Time, TimeRange } from '../../trace/messages';
import { ReasonCode } from './codes';
import type { Machine } from './decoder';
import { eraOf, offsetOf, timeOf } from './eras';
import type { Recorder } from './recorder';
import type { Sampling } from './sampling';

/** Steps a state machine through pages of samples, and handles resets and stretches with dumping off for it. */
export class Feeder {
  /** None during a reset. */
  private machine: Machine | null = null;
  private gapsPassed = 0;

  constructor(
    private readonly sampling: Sampling,
    private readonly rows: Recorder,
    private readonly gaps: TimeRange[],
    private readonly newMachine: () => Machine,
  ) {}

  /** Returns where the next page starts, which is inside this one if `budget` steps did not reach its end. */
  feed({ era, offsets, periods, counts, high, unknown, words, next }: SamplePage, budget: number): Time | null {
    const { rows } = this;
    const { stride, alwaysHigh, resets, activeLowResets } = this.sampling;
    let gapOffset = this.nextGapFrom(era);
    rows.era = era;
    rows.words = new Int32Array(words.buffer, words.byteOffset, words.length);
    for (let run = 0, runs = counts.length; run < runs; run++) {
      const levels = high[run]! | alwaysHigh;
      const unknowns = unknown[run]!;
      const offset = (rows.offset = offsets[run]!);
      if (offset >= gapOffset) {
        this.passGapsUpTo(timeOf(era, offset));
        gapOffset = this.nextGapFrom(era);
      }
      if (((levels ^ activeLowResets) | unknowns) & resets) {
        this.cutShort(ReasonCode.reset);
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
    this.passGapsUpTo(endTime);
    this.machine?.finish?.();
    this.rows.finish();
  }

  /** As an offset in that era. */
  private nextGapFrom(era: number): number {
    const gap = this.gaps[this.gapsPassed];
    return gap ? Number(gap.start - timeOf(era, 0)) : Infinity;
  }

  /** A request's answer may lie in the gap. Left open, it would take the next request's, and so on to the end. */
  private passGapsUpTo(time: Time): void {
    for (let gap; (gap = this.gaps[this.gapsPassed]) && gap.start <= time; this.gapsPassed++) {
      this.moveTo(gap.start);
      this.machine?.finish?.();
      this.cutShort(ReasonCode.dumpOff);
    }
    this.moveTo(time);
  }

  private moveTo(time: Time): void {
    this.rows.era = eraOf(time);
    this.rows.offset = offsetOf(time);
  }

  private cutShort(reason: number): void {
    if (this.machine) this.rows.closeAll(reason);
    this.machine = null;
  }
}
