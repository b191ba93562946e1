import type { Time, TraceInfo } from '../../trace/messages';
import { naturalUnit, timeUnits, unitExponents, type TimeUnit } from '../../trace/time';
import { asMeant } from '../typing';

export type TimeProblem = 'notATime' | 'unknownUnit' | 'ambiguousComma' | 'severalPoints' | 'beforeStart' | 'afterEnd';

export interface ReadTime {
  time: Time;
  /** The unit that was written, or else the trace's own. */
  unit: TimeUnit;
  /** The text lay between two steps of the timescale, and `time` is the nearer. */
  rounded: boolean;
}

export type TimeReading = ReadTime | { problem: TimeProblem };

export type Timeline = Pick<TraceInfo, 'timescale' | 'startTime' | 'endTime'>;

const unitSpellings: Record<TimeUnit, RegExp> = {
  fs: /^(fs(ec)?|femtoseconds?|飞秒|フェムト秒|펨토초)$/,
  ps: /^(ps(ec)?|picoseconds?|皮秒|ピコ秒|피코초)$/,
  ns: /^(ns(ec)?|nanoseconds?|纳秒|ナノ秒|나노초)$/,
  // Normalising has turned the micro sign into a Greek mu.
  µs: /^([u\u03bc]s(ec)?|microseconds?|微秒|マイクロ秒|마이크로초)$/,
  ms: /^(ms(ec)?|milliseconds?|毫秒|ミリ秒|밀리초)$/,
  s: /^(s(ec)?|seconds?|秒|초)$/,
};

const longestText = 200;
/** With so few digits, any greater power of ten gives the same answer as this one. */
const greatestPower = 2 * longestText;

const timePattern = /^([@#]?) ?([+-]?)([.,]?\d[\d.,'_ ]*)(?:e([+-]?\d+))? ?([^\d\s.,]*)$/;
const wholePattern = /^([\d_]*|[1-9]\d{0,2}([,' ])\d{3}(\2\d{3})*)$/;
const fractionPattern = /^([\d_]*|(\d{3} )+\d{1,3})$/;

/** Without the punctuation of the sentence that it was copied from. */
const plain = (text: string): string =>
  asMeant(text)
    .toLowerCase()
    .replace(/[.,:;]$/, '');

/** `digits` × 10^`power`. A comma only ever groups thousands. */
function readDecimal(text: string): { digits: bigint; power: number } | { problem: TimeProblem } {
  const [whole = '', fraction = '', ...more] = text.trim().split('.');
  if (more.length > 0) return { problem: 'severalPoints' };
  if (!wholePattern.test(whole) || !fractionPattern.test(fraction)) {
    return { problem: text.includes(',') ? 'ambiguousComma' : 'notATime' };
  }
  const digitsOf = (part: string): string => part.replace(/\D/g, '');
  return { digits: BigInt(digitsOf(text)), power: -digitsOf(fraction).length };
}

/** Reads a time as people type it, exactly. After `#`, as in a VCD, a bare number counts steps of the timescale. */
export function readTime(text: string, { timescale, startTime, endTime }: Timeline): TimeReading {
  const match = text.length <= longestText && timePattern.exec(plain(text));
  if (!match) return { problem: 'notATime' };
  const [, prefix, sign, number = '', exponent = '0', spelling = ''] = match;

  const decimal = readDecimal(number);
  if ('problem' in decimal) return decimal;
  const unit = spelling ? timeUnits.find((each) => unitSpellings[each].test(spelling)) : naturalUnit(1n, timescale);
  if (!unit) return { problem: 'unknownUnit' };

  const inSteps = prefix === '#' && !spelling;
  const power = decimal.power + Number(exponent) + (inSteps ? 0 : unitExponents[unit] - timescale.exponent);
  const scale = 10n ** BigInt(Math.min(Math.abs(power), greatestPower));
  const dividend = decimal.digits * (power > 0 ? scale : 1n);
  const divisor = BigInt(inSteps ? 1 : timescale.factor) * (power < 0 ? scale : 1n);
  const time = (2n * dividend + divisor) / (2n * divisor);

  if (time < startTime || (sign === '-' && dividend > 0n)) return { problem: 'beforeStart' };
  if (time > endTime) return { problem: 'afterEnd' };
  return { time, unit, rounded: dividend % divisor !== 0n };
}
