import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Vector } from 'react-native-redash';

import { flagsOf } from '../../../domain/scene/layers/cursors';
import type { CursorName, Frame } from '../../../domain/scene/scene';
import { slop, target } from '../../theme/metrics';
import type { Camera } from '../useCamera';
import type { CursorHand } from './useCursorHand';

/** What a drag moves. It is chosen once, as the drag starts. */
type Grip = 'x' | 'y' | CursorName;

/** What the touch in progress has done so far. */
interface Touch {
  pinched: SharedValue<boolean>;
  /** It stopped a fling. */
  braked: SharedValue<boolean>;
}

interface Drag extends Touch {
  last: SharedValue<Vector>;
  movedAt: SharedValue<number>;
  grip: SharedValue<Grip>;
}

/** Offsets at which another drag takes the pointer just before this one would. */
export const beforeSlop: [number, number] = [1 - slop, slop - 1];

/** A pointer that has stood still for this long is not flinging, though in a browser it keeps its last velocity. */
const restMs = 200;

function gripOf(frame: Frame, from: Vector, to: Vector): Grip {
  'worklet';
  if (Math.abs(to.y - from.y) > Math.abs(to.x - from.x)) return 'y';
  const [nearest] = flagsOf(frame)
    .map(({ name, box }) => ({ name, distance: Math.abs(box.x + box.width / 2 - from.x) }))
    .sort((one, other) => one.distance - other.distance);
  return nearest && nearest.distance <= target / 2 && from.y <= target ? nearest.name : 'x';
}

function dragGesture(camera: Camera, { carry, drop }: CursorHand, drag: Drag): PanGesture {
  const { frame, moveBy, coast, halt, brake, settle } = camera;
  const { pinched, braked, last, movedAt, grip } = drag;
  return Gesture.Pan()
    .minDistance(slop)
    .onBegin(({ x, y }) => {
      last.set({ x, y });
      braked.set(brake());
    })
    .onStart((pointer) => {
      halt();
      grip.set(pinched.get() ? 'x' : gripOf(frame.get(), last.get(), pointer));
    })
    .onUpdate(({ x, y, pointerType }) => {
      if (pinched.get() || (x === last.get().x && y === last.get().y)) return;
      movedAt.set(Date.now());
      const gripped = grip.get();
      if (gripped === 'x') moveBy(last.get().x - x, 0);
      else if (gripped === 'y') moveBy(0, last.get().y - y);
      else carry(gripped, { x, y: 0, pointerType });
      last.set({ x, y });
    })
    .onEnd(({ velocityX, velocityY, pointerType }) => {
      const gripped = grip.get();
      const velocity = gripped === 'x' ? velocityX : velocityY;
      if (gripped !== 'x' && gripped !== 'y') {
        drop(gripped, { x: last.get().x, y: 0, pointerType });
        settle();
      } else if (!pinched.get()) {
        coast(gripped, Date.now() - movedAt.get() < restMs ? -velocity : 0);
      }
    });
}

/** One pointer pans, scrolls or carries a flag. It does nothing once the touch has become a pinch. */
export function useDrag(camera: Camera, hand: CursorHand, { pinched, braked }: Touch): PanGesture {
  const last = useSharedValue<Vector>({ x: 0, y: 0 });
  const movedAt = useSharedValue(0);
  const grip = useSharedValue<Grip>('x');
  return useMemo(
    () => dragGesture(camera, hand, { pinched, braked, last, movedAt, grip }),
    [camera, hand, pinched, braked, last, movedAt, grip],
  );
}
