import { useMemo } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stage } from '../../../domain/scene/scene';
import { attempt } from '../../../state/errors';
import { changeSettings } from '../../../state/settings';
import { useApp } from '../../context';
import { target } from '../../theme/metrics';
import { startingWhere } from '../gestures/startingWhere';
import { beforeSlop } from '../gestures/useDrag';

export const narrowestNames = 64;
export const narrowestWaves = 120;
export const mouseReach = 4;

export interface NameResize {
  gesture: PanGesture;
  /** Where the divider is held. The canvas is laid out once, when it is let go. */
  dragged: SharedValue<number | null>;
  resize(nameWidth: number): void;
}

/** The width that the user chose, as far as this canvas has room for it. */
export function nameWidthIn(canvasWidth: number, chosen: number | null): number {
  'worklet';
  return Math.round(clamp(chosen ?? clamp(canvasWidth * 0.2, 112, 220), narrowestNames, canvasWidth - narrowestWaves));
}

/** A mouse drags the divider anywhere. A finger takes it only by its handle, or a pan would often catch it. */
export function useNameResize({ left, width, height }: Stage): NameResize {
  const app = useApp();
  const dragged = useSharedValue<number | null>(null);
  return useMemo(() => {
    const resize = (nameWidth: number): void => void attempt(app, () => changeSettings(app, { nameWidth }));
    const onDivider = startingWhere(({ x, y }, pointerType) => {
      'worklet';
      if (pointerType === PointerType.MOUSE) return Math.abs(x - left) <= mouseReach;
      return Math.abs(x - left) <= target / 2 && Math.abs(y - height / 2) <= target / 2;
    });
    const gesture = Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX(beforeSlop)
      .onTouchesDown(onDivider)
      .onUpdate(({ x }) => dragged.set(nameWidthIn(left + width, x)))
      .onEnd(({ x }, done) => {
        if (done) scheduleOnRN(resize, nameWidthIn(left + width, x));
        dragged.set(null);
      });
    return { gesture, dragged, resize };
  }, [app, left, width, height, dragged]);
}
