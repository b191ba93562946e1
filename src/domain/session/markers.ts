import type { Draft } from 'immer';

import type { Direction, Time } from '../../trace/messages';
import type { Marker, TabContent } from './model';

export function inTimeOrder(markers: Marker[]): Marker[] {
  return [...markers].sort((one, other) => Number(one.time - other.time));
}

/** The nearest marker strictly after or before a time. */
export function markerBeyond(markers: Marker[], from: Time, direction: Direction): Marker | undefined {
  const ordered = inTimeOrder(markers);
  return direction === 'next'
    ? ordered.find(({ time }) => time > from)
    : ordered.reverse().find(({ time }) => time < from);
}

export function changeMarker(content: Draft<TabContent>, id: string, change: Partial<Marker>): void {
  const marker = content.markers.find((each) => each.id === id);
  if (marker) Object.assign(marker, change);
}

export function removeMarker(content: Draft<TabContent>, id: string): void {
  content.markers = content.markers.filter((marker) => marker.id !== id);
}
