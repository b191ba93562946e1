import { useMemo } from 'react';
import { PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { rulerHeight, type CursorName } from '../../../domain/scene/scene';
import { roundTimeAt } from '../../../domain/viewport/viewport';
import { pickOnCanvas } from '../../../state/decoders/navigate';
import { placeCursor, type Aim } from '../../../state/waves/cursors';
import { useViewerAction } from '../../context';
import type { Camera } from '../useCamera';

interface Pointer {
  x: number;
  y: number;
  pointerType: PointerType;
}

/** Worklets that put a cursor where a pointer is. */
export interface CursorHand {
  aimOf(pointer: Pointer): Aim;
  carry(name: CursorName, pointer: Pointer): void;
  drop(name: CursorName, pointer: Pointer): void;
}

const reach = { finger: 16, mouse: 6 };

/** A carried cursor is stored this often, so that the readouts follow it without a render in every frame. */
const storeEveryMs = 120;

export function useCursorHand({ frame, bounds, held, placeAt }: Camera): CursorHand {
  const act = useViewerAction();
  const storedAt = useSharedValue(0);

  return useMemo(() => {
    const store = (name: CursorName, aim: Aim): void => act(placeCursor, name, aim);
    const storeAndLetGo = (name: CursorName, aim: Aim): void =>
      act(async (context) => {
        await placeCursor(context, name, aim).finally(() => held.set({}));
        if (name === 'cursorA' && aim.y !== null) pickOnCanvas(context, aim.y);
      });

    const aimOf = ({ x, y, pointerType }: Pointer): Aim => {
      'worklet';
      const { viewport, scrollY, width } = frame.get();
      return {
        time: roundTimeAt(viewport, placeAt(x), bounds),
        reach: ((pointerType === PointerType.MOUSE ? reach.mouse : reach.finger) * viewport.span) / width,
        y: y < rulerHeight ? null : y - rulerHeight + scrollY,
      };
    };

    return {
      aimOf,
      carry: (name, pointer) => {
        'worklet';
        const aim = aimOf(pointer);
        held.set({ [name]: aim.time });
        if (Date.now() - storedAt.get() < storeEveryMs) return;
        storedAt.set(Date.now());
        scheduleOnRN(store, name, aim);
      },
      drop: (name, pointer) => {
        'worklet';
        scheduleOnRN(storeAndLetGo, name, aimOf(pointer));
      },
    };
  }, [act, frame, bounds, held, placeAt, storedAt]);
}
