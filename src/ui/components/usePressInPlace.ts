import { useRef } from 'react';

import type { Anchor } from '../../state/screens';
import { slop } from '../theme/metrics';
import type { TouchableProps } from './Touchable';

/** For a control that moves with a drag. A mouse then lets go on it, which a browser reports as a press. */
export function usePressInPlace(onPress: (anchor?: Anchor) => void): Pick<TouchableProps, 'onPressIn' | 'onPress'> {
  const startX = useRef<number>(undefined);
  return {
    onPressIn: ({ nativeEvent }) => (startX.current = nativeEvent.pageX),
    onPress(anchor) {
      const travelled = anchor && startX.current ? Math.abs(anchor.x - startX.current) : 0;
      startX.current = undefined;
      if (travelled <= slop) onPress(anchor);
    },
  };
}
