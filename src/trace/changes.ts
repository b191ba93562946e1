import type { Changes } from './messages';

/** What a span holds. A busy span has the flags of every value in it. */
export const SpanFlag = {
  /** Some bit is 1. For an event: it occurs at the span's start. */
  high: 1,
  /** Some bit is x, u, w or -, or the value reads as NaN or infinity. */
  unknown: 2,
  floating: 4,
  /** Several changes, too close together to tell apart. */
  busy: 8,
} as const;

const utf8 = new TextDecoder();

export function spanValue({ values, valueEnds }: Changes, span: number): string {
  return utf8.decode(values.subarray(valueEnds[span - 1] ?? 0, valueEnds[span]));
}
