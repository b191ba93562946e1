import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';

import { cursorNames } from '../../domain/scene/scene';
import { panned, shareOf } from '../../domain/viewport/viewport';
import type { Command } from '../../state/commands/command';
import { formatTime, naturalUnit } from '../../trace/time';
import type { Camera } from '../canvas/useCamera';
import { CommandIcons } from '../components/CommandButton';
import { Text } from '../components/Text';
import { useWorkspace } from '../context';
import { target } from '../theme/metrics';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { overviewLayers } from '../viewer/overviewLayers';
import { CursorMark } from './OverviewMarks';

const narrowestWindow = 8;

/** A touch beside the window centres it there. One inside takes hold of it as it is. */
function useScrubbing({ viewport, bounds, arrive, settle }: Camera, width: number): PanGesture {
  const grip = useSharedValue(0);
  return useMemo(() => {
    const follow = (x: number): void => {
      'worklet';
      const { middle, size } = shareOf(viewport.get(), bounds);
      viewport.set(panned(viewport.get(), (x / width - grip.get() - middle) / size, bounds));
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(({ x }) => {
        arrive();
        const { middle, size } = shareOf(viewport.get(), bounds);
        const offCentre = x / width - middle;
        grip.set(Math.abs(offCentre) <= size / 2 ? offCentre : 0);
        follow(x);
      })
      .onUpdate(({ x }) => follow(x))
      .onFinalize(() => settle());
  }, [viewport, bounds, width, arrive, settle, grip]);
}

function Ends(): ReactNode {
  const { startTime, endTime, timescale } = useWorkspace().trace;
  const unit = naturalUnit(endTime, timescale);
  return (
    <View style={useStyles().ends}>
      {[startTime, endTime].map((time, index) => (
        <Text key={index} variant="tiny" tone="muted">
          {formatTime(time, timescale, unit)}
        </Text>
      ))}
    </View>
  );
}

function Strip({ camera, spared }: { camera: Camera; spared: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewport, bounds, stage } = camera;
  const whole = stage.left + stage.width - spared;
  const placed = useAnimatedStyle(() => {
    const { middle, size } = shareOf(viewport.get(), bounds);
    const width = Math.max(narrowestWindow, size * whole);
    return { width, transform: [{ translateX: clamp(middle * whole - width / 2, 0, whole - width) }] };
  });
  return (
    <GestureDetector gesture={useScrubbing(camera, whole)}>
      <View accessible role="img" aria-label={t('measure.overview')} style={styles.strip}>
        <Ends />
        <View style={styles.track}>
          <Animated.View style={[styles.window, placed]} />
          {overviewLayers.map((Layer, index) => (
            <Layer key={index} />
          ))}
          {cursorNames.map((name) => (
            <CursorMark key={name} name={name} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

/** The whole trace, and the part of it that the canvas shows. It holds its place until the canvas has a camera. */
export function Overview({ camera, commands }: { camera: Camera | null; commands: Command[] }): ReactNode {
  return (
    <View style={useStyles().place}>
      {camera && <Strip camera={camera} spared={commands.length * target} />}
      <CommandIcons commands={commands} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { height: target, flexDirection: 'row', justifyContent: 'flex-end', backgroundColor: theme.surface },
  strip: { flex: 1, overflow: 'hidden', cursor: 'pointer' },
  ends: { flex: 1, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  track: { height: 24, backgroundColor: theme.raised },
  window: {
    flex: 1,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: theme.accent,
    backgroundColor: translucent(theme.accent, 0.16),
  },
}));
