import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import type { Vector } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import { bubbleNear, placeNotes, type Bubble } from '../../domain/notes/placement';
import type { SceneNote } from '../../domain/notes/sceneNotes';
import { rulerHeight, type Frame } from '../../domain/scene/scene';
import { pressNotes } from '../../state/notes/editor';
import { shownNotes } from '../../state/notes/scene';
import { useWaves } from '../canvas/useWaves';
import { useViewerAction } from '../context';

export interface Bubbles {
  notes: SceneNote[];
  placed: DerivedValue<Bubble[]>;
  /** A worklet that opens the bubble under a tap, and says whether there is one. */
  press: (point: Vector) => boolean;
  /** For the canvas's view. After a tap, a browser would click the sheet that the tap opened, and so close it. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'>;
}

/** It makes a full target of the smallest bubble. */
const reach = 11;

export function useBubbles(frame: DerivedValue<Frame>): Bubbles {
  const act = useViewerAction();
  const notes = useWaves(shownNotes);
  const placed = useDerivedValue(() => placeNotes(notes, frame.get()));
  const pressed = useSharedValue(false);

  const press = useMemo(() => {
    const open = (ids: string[]): void => act(pressNotes, ids);
    return (point: Vector): boolean => {
      'worklet';
      const bubble = point.y < rulerHeight ? undefined : bubbleNear(placed.get(), point, reach);
      const ids = bubble?.pins.map(({ note }) => note.id);
      pressed.set(ids !== undefined);
      if (ids) scheduleOnRN(open, ids);
      return pressed.get();
    };
  }, [act, placed, pressed]);

  const touchHandlers: Bubbles['touchHandlers'] = {
    onTouchStart: () => pressed.set(false),
    onTouchEnd: (event) => pressed.get() && event.cancelable && event.preventDefault(),
  };
  return { notes, placed, press, touchHandlers };
}
