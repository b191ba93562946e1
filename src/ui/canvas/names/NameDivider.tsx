import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import { rulerHeight, type Stage } from '../../../domain/scene/scene';
import { attempt } from '../../../state/errors';
import { changeSettings } from '../../../state/settings';
import { Icon } from '../../components/Icon';
import { useApp } from '../../context';
import { target } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';

const narrowest = 64;
const leastWaveWidth = 120;
const spokenStep = 24;

/** The width that the user chose, as far as this canvas has room for it. */
export function nameWidthIn(canvasWidth: number, chosen: number | null): number {
  'worklet';
  return Math.round(clamp(chosen ?? clamp(canvasWidth * 0.2, 112, 220), narrowest, canvasWidth - leastWaveWidth));
}

/** The grip above the names. A line follows the drag, and the canvas is laid out once, at its end. */
export function NameDivider({ stage: { left, width } }: { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const dragged = useSharedValue<number | null>(null);
  const guide = useAnimatedStyle(() => ({
    opacity: dragged.get() === null ? 0 : 1,
    transform: [{ translateX: dragged.get() ?? 0 }],
  }));

  const resize = useCallback((nameWidth: number) => void attempt(app, () => changeSettings(app, { nameWidth })), [app]);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onUpdate(({ translationX }) => dragged.set(nameWidthIn(left + width, left + translationX)))
        .onEnd((_, done) => {
          const chosen = dragged.get();
          if (done && chosen !== null) scheduleOnRN(resize, chosen);
          dragged.set(null);
        }),
    [left, width, dragged, resize],
  );

  return (
    <>
      <Animated.View style={[styles.guide, guide]} />
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t('rows.nameWidth')}
          aria-valuemin={narrowest}
          aria-valuemax={left + width - leastWaveWidth}
          aria-valuenow={left}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            resize(left + (actionName === 'increment' ? spokenStep : -spokenStep))
          }
          style={[styles.grip, { left: left - target }]}
        >
          <Icon name="gripVertical" tone="muted" size={14} />
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  guide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: theme.accent,
    pointerEvents: 'none',
  },
  // Its target reaches upwards, so that it takes nothing from the first row's.
  grip: {
    position: 'absolute',
    top: rulerHeight - target,
    width: target,
    height: target,
    paddingBottom: 7,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    cursor: 'pointer',
  },
}));
