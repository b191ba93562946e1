import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cubicBezier,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { snapPoint } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import { slop } from '../theme/metrics';

interface SheetMotion {
  entrance?: CSSAnimationProperties;
  swipe: PanGesture;
  swiped: AnimatedStyle<ViewStyle>;
}

const rising: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
  animationDuration: 220,
  animationTimingFunction: cubicBezier(0.2, 0.8, 0.2, 1),
};

/** A swipe closes the sheet if it would come to rest nearer to this than to where it began. */
const closedAt = 200;

/** How a phone's sheet comes and goes. It always springs back, since a sheet with unsaved changes stays open. */
export function useSheetMotion(isDocked: boolean, onClose: () => void): SheetMotion {
  const isStill = useReducedMotion() || !isDocked;
  const pulled = useSharedValue(0);
  const swiped = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isDocked)
        .activeOffsetY(slop)
        .failOffsetX([-2 * slop, 2 * slop])
        .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, lifted) => {
          if (lifted && snapPoint(translationY, velocityY, [0, closedAt]) > 0) scheduleOnRN(onClose);
          pulled.set(withTiming(0));
        }),
    [isDocked, onClose, pulled],
  );
  return { entrance: isStill ? undefined : rising, swipe, swiped };
}
