// Gestures call these on the UI thread, hence the worklets. A worklet must stand below those that it calls.
import type { Time, TimeRange } from '../../trace/messages';

/** The stretch of time on screen. Its left edge is at `start + fraction`, which stays exact past 2^53. */
export interface Viewport {
  start: Time;
  fraction: number;
  /** In time units. */
  span: number;
}

/** What limits a viewport: the trace's extent, and the pixels that show it. */
export interface Bounds extends TimeRange {
  width: number;
}

const mostPixelsPerUnit = 100;

/** How far `time` lies from the left edge, in widths of the view. */
export function placeOf({ start, fraction, span }: Viewport, time: Time): number {
  'worklet';
  return (Number(time - start) - fraction) / span;
}

export function shows(viewport: Viewport, time: Time): boolean {
  'worklet';
  const place = placeOf(viewport, time);
  return place >= 0 && place <= 1;
}

export function within(time: Time, { start, end }: TimeRange): Time {
  'worklet';
  if (time < start) return start;
  return time > end ? end : time;
}

/** The time in the trace that is nearest to a place. */
export function timeAt({ start, fraction, span }: Viewport, place: number, extent: TimeRange): Time {
  'worklet';
  return within(start + BigInt(Math.round(fraction + place * span)), extent);
}

/** As `timeAt`, without the digits that are finer than a pixel, which nobody can have aimed at. */
export function roundTimeAt(viewport: Viewport, place: number, bounds: Bounds): Time {
  'worklet';
  const step = BigInt(Math.pow(10, Math.max(0, Math.floor(Math.log10(viewport.span / bounds.width)))));
  return within(((timeAt(viewport, place, bounds) + step / 2n) / step) * step, bounds);
}

function shifted({ start, fraction }: Viewport, units: number, span: number): Viewport {
  'worklet';
  const whole = Math.floor(fraction + units);
  return { start: start + BigInt(whole), fraction: fraction + units - whole, span };
}

function wholeSpan({ start, end }: TimeRange): number {
  'worklet';
  return Math.max(1, Number(end - start));
}

/** Where the view's middle is and how much it shows, both as parts of the whole trace. */
export function shareOf({ start, fraction, span }: Viewport, extent: TimeRange): { middle: number; size: number } {
  'worklet';
  const whole = wholeSpan(extent);
  return { middle: (Number(start - extent.start) + fraction + span / 2) / whole, size: span / whole };
}

/** Where the two zoom limits conflict, the whole trace wins. */
function allowedSpan(span: number, bounds: Bounds): number {
  'worklet';
  return Math.min(Math.max(span, bounds.width / mostPixelsPerUnit), wholeSpan(bounds));
}

function keptInside(viewport: Viewport, extent: TimeRange): Viewport {
  'worklet';
  const { span } = viewport;
  if (viewport.start < extent.start || span >= wholeSpan(extent)) return { start: extent.start, fraction: 0, span };
  return placeOf(viewport, extent.end) < 1 ? shifted({ start: extent.end, fraction: 0, span }, -span, span) : viewport;
}

/** Moves later by `widths` of the view. */
export function panned(viewport: Viewport, widths: number, extent: TimeRange): Viewport {
  'worklet';
  return keptInside(shifted(viewport, widths * viewport.span, viewport.span), extent);
}

/** Magnifies by `factor`, and carries the time at the place `from` to the place `to`. */
export function zoomed(viewport: Viewport, factor: number, from: number, to: number, bounds: Bounds): Viewport {
  'worklet';
  const span = allowedSpan(viewport.span / factor, bounds);
  return keptInside(shifted(viewport, from * viewport.span - to * span, span), bounds);
}

/** The allowed viewport that is nearest to a range. */
export function viewportOf({ start, end }: TimeRange, bounds: Bounds): Viewport {
  return zoomed({ start, fraction: 0, span: Number(end - start) }, 1, 0.5, 0.5, bounds);
}

/** In whole units, as a session stores it. */
export function rangeOf(viewport: Viewport, extent: TimeRange): TimeRange {
  const end = placeOf(viewport, extent.end) <= 1 ? extent.end : timeAt(viewport, 1, extent);
  return { start: timeAt(viewport, 0, extent), end };
}

/** Part of the way between two viewports. The zoom is even, and about the one time that keeps its place. */
export function between(from: Viewport, to: Viewport, progress: number): Viewport {
  'worklet';
  const ratio = from.span / to.span;
  const growth = Math.pow(ratio, 1 - progress);
  const remaining = Math.abs(ratio - 1) < 1e-6 ? 1 - progress : (growth - 1) / (ratio - 1);
  return shifted(to, remaining * (Number(from.start - to.start) + from.fraction - to.fraction), to.span * growth);
}
