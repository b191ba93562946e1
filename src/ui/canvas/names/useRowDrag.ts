import { useMemo } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { rulerHeight, type Frame } from '../../../domain/scene/scene';
import { runCommand } from '../../../state/commands/command';
import { rowActions } from '../../../state/commands/editing';
import { dropSelected, liftRowAt } from '../../../state/rows/drag';
import type { Anchor } from '../../../state/screens';
import { useViewerAction } from '../../context';
import { slop } from '../../theme/metrics';
import { startingWhere } from '../gestures/startingWhere';
import { beforeSlop } from '../gestures/useDrag';
import type { Camera } from '../useCamera';

export const holdMs = 350;

/** A pointer that holds the selected rows. `y` is on the stage. */
export interface Hold {
  y: number;
  hasMoved: boolean;
}

export interface RowDrag {
  gestures: PanGesture[];
  hold: SharedValue<Hold | null>;
  /** Stays true after the hold, until the next touch. */
  lifted: SharedValue<boolean>;
}

/** From a y on the stage to one from the first row's top. */
export function amongRows({ scrollY }: Frame, y: number): number {
  'worklet';
  return y - rulerHeight + scrollY;
}

/** A long press lifts a name: moving it then reorders, and letting go opens its menu. A mouse need not wait to drag. */
export function useRowDrag({ stage, frame, halt, settle }: Camera): RowDrag {
  const act = useViewerAction();
  const hold = useSharedValue<Hold | null>(null);
  const lifted = useSharedValue(false);
  const startY = useSharedValue(0);

  return useMemo(() => {
    const lift = (y: number): void => act(liftRowAt, y);
    const drop = (y: number): void => act(dropSelected, y);
    const showMenu = (anchor: Anchor): void => act(({ app }) => runCommand(app, rowActions, anchor));

    const carrying = (only?: PointerType): PanGesture =>
      Gesture.Pan()
        .maxPointers(1)
        .onTouchesDown(
          startingWhere(({ x, y }, pointerType) => {
            'worklet';
            return x < stage.left && y > rulerHeight && pointerType === (only ?? pointerType);
          }),
        )
        .onBegin(({ y }) => {
          startY.set(y);
          lifted.set(false);
        })
        .onStart(({ y }) => {
          halt();
          lifted.set(true);
          hold.set({ y, hasMoved: only === PointerType.MOUSE });
          scheduleOnRN(lift, amongRows(frame.get(), startY.get()));
        })
        .onUpdate(({ y }) => {
          hold.set({ y, hasMoved: hold.get()?.hasMoved === true || Math.abs(y - startY.get()) > slop });
        })
        .onEnd(({ y, absoluteX, absoluteY }, done) => {
          settle();
          if (done && hold.get()?.hasMoved) scheduleOnRN(drop, amongRows(frame.get(), y));
          else if (done) scheduleOnRN(showMenu, { x: absoluteX, y: absoluteY });
          hold.set(null);
        });

    const byMouse = carrying(PointerType.MOUSE).activeOffsetY(beforeSlop);
    return { gestures: [byMouse, carrying().activateAfterLongPress(holdMs)], hold, lifted };
  }, [act, stage, frame, halt, settle, hold, lifted, startY]);
}
