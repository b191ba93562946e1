import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Bubbles } from '../../notes/useBubbles';
import { slop } from '../../theme/metrics';
import type { Camera } from '../useCamera';
import { startingWhere } from './startingWhere';
import { useCursorHand } from './useCursorHand';
import { useDrag } from './useDrag';
import { usePinch } from './usePinch';

const longPressMs = 450;

/** All that fingers and a mouse's button do on the canvas. */
export function useTouch(camera: Camera, nameDrags: PanGesture[], pressNote: Bubbles['press']): ComposedGesture {
  const { stage } = camera;
  const pinched = useSharedValue(false);
  const braked = useSharedValue(false);
  const hand = useCursorHand(camera);
  const drag = useDrag(camera, hand, { pinched, braked });
  const pinch = usePinch(camera, pinched);
  const { drop } = hand;

  return useMemo(() => {
    // The names take their own presses.
    const wavesOnly = startingWhere(({ x }) => {
      'worklet';
      return x >= stage.left;
    });
    const tap = Gesture.Tap()
      .onTouchesDown(wavesOnly)
      .maxDistance(slop)
      .onEnd((pointer, done) => {
        // A tap that stops a fling means only that.
        if (done && !braked.get() && !pinched.get() && !pressNote(pointer)) drop('cursorA', pointer);
      });
    const longPress = Gesture.LongPress()
      .onTouchesDown(wavesOnly)
      .maxDistance(slop)
      .minDuration(longPressMs)
      .onStart((pointer) => {
        if (!pinched.get()) drop('cursorB', pointer);
      });
    return Gesture.Simultaneous(pinch, Gesture.Race(...nameDrags, drag, longPress, tap));
  }, [stage, drop, nameDrags, drag, pinch, braked, pinched, pressNote]);
}
