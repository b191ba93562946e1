import type { GestureStateManager, GestureTouchEvent, PointerType } from 'react-native-gesture-handler';
import type { Vector } from 'react-native-redash';

/**
 * For `onTouchesDown`: fails a gesture that starts elsewhere. `hitSlop` does not do for one that waits, since in a
 * browser its timer runs wherever the touch began.
 */
export function startingWhere(
  accepts: (at: Vector, pointerType: PointerType) => boolean,
): (event: GestureTouchEvent, gesture: GestureStateManager) => void {
  return ({ allTouches, pointerType }, gesture) => {
    'worklet';
    if (!allTouches.every((touch) => accepts(touch, pointerType))) gesture.fail();
  };
}
