// Measures the speed of an asynchronous serial line.
import { sum, sumBy } from 'es-toolkit/math';

import type { Timescale } from '../../trace/messages';
import type { Sample } from './decoder';

const standardBauds = [
  300, 600, 1200, 2400, 4800, 9600, 14400, 19200, 28800, 31250, 38400, 57600, 74880, 115200, 230400, 250000, 460800,
  500000, 921600, 1e6, 1.5e6, 2e6, 3e6, 4e6,
];

/** A clock divider misses a standard baud by about this much. */
const baudTolerance = 0.02;

/** In bits. */
const pulseTolerance = 0.25;
const longestSpace = 11;

/** The rest may be glitches and breaks. */
const fittingShare = 0.85;

/** In timescale units, with its fraction. */
export function bitTimeOf(baud: number, { factor, exponent }: Timescale): number {
  return 10 ** -exponent / (factor * baud);
}

export function baudOf(bitTime: number, timescale: Timescale): number {
  const measured = bitTimeOf(1, timescale) / bitTime;
  return standardBauds.find((baud) => Math.abs(measured / baud - 1) < baudTolerance) ?? Number(measured.toPrecision(4));
}

/**
 * The longest time of which the spaces last whole multiples, and below which no mark falls. Marks can be of any greater
 * length, since a line idles at mark. Null if the lines have no such time.
 */
export function inferBitTime(samples: Sample[], lines: number[], inverted: boolean): number | null {
  const spaces = lines.flatMap((line) => pulses(samples, line, inverted));
  const marks = lines.flatMap((line) => pulses(samples, line, !inverted));
  const sorted = [...spaces, ...marks].sort((a, b) => a - b);
  if (spaces.length < 2) return null;

  for (const guess of [0.3, 0.1, 0].map((share) => sorted[Math.floor(share * sorted.length)]!)) {
    const bitsIn = (pulse: number): number => Math.min(Math.max(Math.round(pulse / guess), 1), longestSpace);
    const isWhole = (pulse: number): boolean => Math.abs(pulse / guess - bitsIn(pulse)) <= pulseTolerance;
    const whole = spaces.filter(isWhole);
    const longEnough = marks.filter((mark) => mark / guess >= 1 - pulseTolerance);
    const fits = whole.length >= fittingShare * spaces.length && longEnough.length >= fittingShare * marks.length;
    // Lone pulses, as of a strobe, have no marks between the bits of a frame.
    if (fits && marks.some(isWhole)) return sum(whole) / sumBy(whole, bitsIn);
  }
  return null;
}

function pulses(samples: Sample[], line: number, areHigh: boolean): number[] {
  const edges = samples.filter(({ changed }) => changed & line);
  return edges.flatMap(({ time, high }, index) => {
    const next = edges[index + 1];
    return next && Boolean(high & line) === areHigh ? next.time - time : [];
  });
}
