import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { avg } from 'react-native-redash';

import { zoomed, type Viewport } from '../../../domain/viewport/viewport';
import type { Camera } from '../useCamera';

interface Fingers {
  middle: number;
  gap: number;
}

function fingersOf({ allTouches: [one, other] }: GestureTouchEvent): Fingers | null {
  'worklet';
  if (!one || !other) return null;
  return { middle: avg([one.x, other.x]), gap: Math.max(1, Math.hypot(one.x - other.x, one.y - other.y)) };
}

/**
 * Keeps the time between two fingers between them. It reads the touches themselves: the gesture's own scale leaves out
 * the start of the movement, and in a browser its focus is not relative to the view.
 */
export function usePinch(
  { viewport, bounds, placeAt, halt, settle }: Camera,
  pinched: SharedValue<boolean>,
): PinchGesture {
  const start = useSharedValue<(Fingers & { viewport: Viewport }) | null>(null);

  return useMemo(
    () =>
      Gesture.Pinch()
        .onTouchesDown((event) => {
          const fingers = fingersOf(event);
          pinched.set(fingers !== null);
          if (fingers) halt();
          start.set(fingers && { ...fingers, viewport: viewport.get() });
        })
        .onTouchesMove((event) => {
          const from = start.get();
          const to = fingersOf(event);
          if (!from || !to) return;
          viewport.set(zoomed(from.viewport, to.gap / from.gap, placeAt(from.middle), placeAt(to.middle), bounds));
        })
        .onFinalize(() => {
          if (start.get()) settle();
          start.set(null);
        }),
    [viewport, bounds, placeAt, halt, settle, pinched, start],
  );
}
