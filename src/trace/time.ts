import type { Time, TimeRange, Timescale, TraceInfo } from './messages';

/** Each unit as a power of ten of a second, finest first. */
export const unitExponents = { fs: -15, ps: -12, ns: -9, µs: -6, ms: -3, s: 0 } as const;

export type TimeUnit = keyof typeof unitExponents;

export const timeUnits = Object.keys(unitExponents) as TimeUnit[];

/** The engine counts time in 64 bits. */
export const latestTime = 2n ** 64n - 1n;

const frequencyUnits = ['Hz', 'kHz', 'MHz', 'GHz', 'THz', 'PHz'];

/** `digits` × 10^`exponent`, in full. */
export function exactDecimal(digits: bigint, exponent: number): string {
  'worklet';
  if (digits < 0n) return `-${exactDecimal(-digits, exponent)}`;
  if (exponent >= 0) return String(digits * 10n ** BigInt(exponent));
  const text = String(digits).padStart(1 - exponent, '0');
  const fraction = text.slice(exponent).replace(/0+$/, '');
  return text.slice(0, exponent) + (fraction && `.${fraction}`);
}

/** The coarsest unit in which the time is at least 1. */
export function naturalUnit(time: Time, { factor, exponent }: Timescale): TimeUnit {
  'worklet';
  const magnitude = String((time || 1n) * BigInt(factor)).length - 1 + exponent;
  return timeUnits.filter((unit) => unitExponents[unit] <= magnitude).at(-1) ?? 'fs';
}

/** Never rounds: a readout has to tell neighbouring edges apart. */
export function formatTime(time: Time, timescale: Timescale, chosenUnit?: TimeUnit): string {
  'worklet';
  const unit = chosenUnit ?? naturalUnit(time, timescale);
  return `${exactDecimal(time * BigInt(timescale.factor), timescale.exponent - unitExponents[unit])} ${unit}`;
}

export function formatRange({ start, end }: TimeRange, timescale: Timescale): string {
  return `${formatTime(start, timescale)} – ${formatTime(end, timescale)}`;
}

export const extentOf = ({ startTime, endTime }: TraceInfo): TimeRange => ({ start: startTime, end: endTime });

/** One over a period above 0, to five digits. */
export function formatFrequency(period: Time, { factor, exponent }: Timescale): string {
  const rounded = (value: number): number => Number(value.toPrecision(5));
  const hertz = rounded(10 ** -exponent / (Number(period) * factor));
  const step = Math.min(Math.max(Math.floor(Math.log10(hertz) / 3), 0), frequencyUnits.length - 1);
  return `${rounded(hertz / 1000 ** step)} ${frequencyUnits[step]}`;
}

export function timescaleFs({ factor, exponent }: Timescale): string {
  return exactDecimal(BigInt(factor), exponent - unitExponents.fs);
}
