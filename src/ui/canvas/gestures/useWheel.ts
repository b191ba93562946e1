import { debounce } from 'es-toolkit';
import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { clamp } from 'react-native-redash';
import { scheduleOnUI } from 'react-native-worklets';

import type { WheelTurn } from '../../../services';
import { zoomed } from '../../../domain/viewport/viewport';
import { useApp } from '../../context';
import type { Camera } from '../useCamera';

const restMs = 150;

/** A trackpad's pinch sends a few pixels at a time and a wheel's notch a hundred, so the latter is capped. */
const zoom = { perPixel: 0.01, mostPixels: 40 };

export function useWheel(
  view: RefObject<View | null>,
  { viewport, bounds, placeAt, moveBy, halt, settle }: Camera,
): void {
  const { desk } = useApp().services;

  useEffect(() => {
    const turn = ({ x, deltaX, deltaY, zoom: zooms }: WheelTurn): void => {
      'worklet';
      halt();
      if (zooms) {
        const factor = Math.exp(-clamp(deltaY, -zoom.mostPixels, zoom.mostPixels) * zoom.perPixel);
        viewport.set(zoomed(viewport.get(), factor, placeAt(x), placeAt(x), bounds));
      } else if (Math.abs(deltaX) > Math.abs(deltaY)) moveBy(deltaX, 0);
      else moveBy(0, deltaY);
    };
    const settleSoon = debounce(() => scheduleOnUI(settle), restMs);
    const stop = desk?.onWheel(view.current, (wheel) => {
      scheduleOnUI(turn, wheel);
      settleSoon();
    });
    return () => {
      stop?.();
      settleSoon.cancel();
    };
  }, [desk, view, viewport, bounds, placeAt, moveBy, halt, settle]);
}
