import { useState } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';

import { lanesOf } from '../../domain/scene/lanes';
import type { Marker } from '../../domain/session/model';
import { placeOf, shows } from '../../domain/viewport/viewport';
import type { Camera } from '../canvas/useCamera';
import { target } from '../theme/metrics';

/** By the marker's id. One that is out of view, or crowded out, has none. */
type Places = Record<string, { left: number; lane: number }>;

export interface FlagPlaces {
  places: DerivedValue<Places>;
  setWidth(marker: Marker, width: number): void;
}

/** More would hide the waves. */
const laneCount = 3;

export function useFlagPlaces(markers: Marker[], { viewport, stage }: Camera): FlagPlaces {
  const [widths, setWidths] = useState<Record<string, number>>({});
  const places = useDerivedValue((): Places => {
    const flags = markers
      .filter(({ time }) => shows(viewport.get(), time))
      .map(({ id, time }) => {
        const width = widths[id] ?? target;
        return {
          id,
          width,
          left: clamp(placeOf(viewport.get(), time) * stage.width - width / 2, 0, stage.width - width),
        };
      });
    const lanes = lanesOf(flags, laneCount);
    const placed = flags.map((flag, index) => ({ ...flag, lane: lanes[index] ?? -1 })).filter(({ lane }) => lane >= 0);
    return Object.fromEntries(placed.map((flag) => [flag.id, flag]));
  });

  function setWidth({ id }: Marker, width: number): void {
    // A hidden flag measures nothing.
    if (width > 0) setWidths((known) => (known[id] === width ? known : { ...known, [id]: width }));
  }
  return { places, setWidth };
}
