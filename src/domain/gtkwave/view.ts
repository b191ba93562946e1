// Zoom, cursor and markers, between GTKWave's units and the trace's.
import type { Time, TimeRange, Timescale, TraceInfo } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import { newId } from '../fields';
import type { Marker, TabView, ViewTab } from '../session/model';
import { within } from '../viewport/viewport';
import type { SavedView, Skipped } from './saveFile';

export const markerLetters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** What the window's borders take from the waves, in pixels. */
const borders = 24;

/** The zoom is minus the binary logarithm of the time across this many pixels. */
const framePixels = 200;

export function defaultView(): SavedView {
  const widths = { windowWidth: 1000, treeWidth: 276, namesWidth: 200 };
  return { start: 0n, zoom: null, cursor: null, markers: [], markerNames: new Map(), ...widths };
}

/** At a timescale of 10 ps, tick 123 is written 1230. */
function unitsPerTick({ factor, exponent }: Timescale): bigint {
  return BigInt(factor) * 10n ** BigInt(exponent - 3 * Math.floor(exponent / 3));
}

function toTicks(units: bigint, timescale: Timescale): Time {
  const perTick = unitsPerTick(timescale);
  return (units + perTick / 2n) / perTick;
}

function visibleRange(view: SavedView, { startTime, endTime, timescale }: TraceInfo): TimeRange {
  if (view.zoom === null) return { start: startTime, end: endTime };
  const pixels = Math.max(1, view.windowWidth - view.treeWidth - view.namesWidth - borders);
  const perFrame = Math.max(1, Math.floor(2 ** Math.min(-view.zoom, 80)));
  const ticks = toTicks(BigInt(Math.round((pixels * perFrame) / framePixels)), timescale);
  const span = within(ticks || 1n, { start: 0n, end: endTime - startTime });
  const start = within(toTicks(view.start, timescale), { start: startTime, end: endTime - span });
  return { start, end: start + span };
}

export interface ImportedView extends Pick<TabView, 'zoomStart' | 'zoomEnd' | 'cursorA'> {
  markers: Marker[];
  /** The session may come from a longer run. */
  outside: Skipped[];
}

export function importView(view: SavedView, trace: TraceInfo): ImportedView {
  const { startTime, endTime, timescale } = trace;
  const outside: Skipped[] = [];
  const place = (units: bigint | null, label = ''): Time | null => {
    const time = units === null ? null : toTicks(units, timescale);
    if (time === null || (time >= startTime && time <= endTime)) return time;
    outside.push({ reason: 'outsideTrace', subject: `${formatTime(time, timescale)} ${label}`.trim() });
    return null;
  };
  const cursorA = place(view.cursor);
  const markers = markerLetters.flatMap((letter, index) => {
    const label = view.markerNames.get(letter) || letter;
    const time = place(view.markers[index] ?? null, label);
    return time === null ? [] : { id: newId(), label, time };
  });
  const { start, end } = visibleRange(view, trace);
  return { zoomStart: start, zoomEnd: end, cursorA, markers, outside };
}

export function viewLines({ view, content }: ViewTab, timescale: Timescale): string[] {
  const perTick = unitsPerTick(timescale);
  const [treeWidth, namesWidth, usualPixels] = [280, 296, 1000];
  const span = Math.max(1, Number((view.zoomEnd - view.zoomStart) * perTick));
  // A frame lasts a whole number of units, so the window's width makes up the difference.
  const perFrame = Math.ceil((span * framePixels) / usualPixels);
  const pixels = Math.round((span * framePixels) / perFrame);
  const markers = content.markers.slice(0, markerLetters.length);
  const times = [view.cursorA, ...markers.map(({ time }) => time)].map((time) => (time === null ? -1 : time * perTick));
  return [
    `[timestart] ${view.zoomStart * perTick}`,
    `[size] ${treeWidth + namesWidth + borders + pixels} 900`,
    // GTKWave rounds down, so the half keeps a rounding error from costing a whole unit.
    `*${(-Math.log2(perFrame + 0.5)).toFixed(6)} ${times.join(' ')}`,
    ...markers.map(({ label }, index) => `[markername] ${markerLetters[index]}${label}`),
    `[sst_width] ${treeWidth}`,
    `[signals_width] ${namesWidth}`,
  ];
}
