import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { rulerHeight, xOf } from '../../domain/scene/scene';
import type { Marker } from '../../domain/session/model';
import { placeOf } from '../../domain/viewport/viewport';
import { dropMarker, showMarkerMenu } from '../../state/measure/markers';
import type { Anchor } from '../../state/screens';
import type { Aim } from '../../state/waves/cursors';
import type { Time } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import { useCursorHand } from '../canvas/gestures/useCursorHand';
import type { Camera } from '../canvas/useCamera';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { usePressInPlace } from '../components/usePressInPlace';
import { useTab, useViewerAction, useWorkspace } from '../context';
import { slop, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { useFlagPlaces, type FlagPlaces } from './useFlagPlaces';

interface Props {
  marker: Marker;
  camera: Camera;
}

/** `carriedTo` is where the finger has the marker, until the drop is stored. */
function useCarrying({ marker, camera }: Props, carriedTo: SharedValue<Time | null>): PanGesture {
  const act = useViewerAction();
  const { aimOf } = useCursorHand(camera);
  const { frame } = camera;
  const lineFromFinger = useSharedValue(0);
  return useMemo(() => {
    const drop = (aim: Aim): void =>
      act((context) => dropMarker(context, marker, aim).finally(() => carriedTo.set(null)));
    return Gesture.Pan()
      .minDistance(slop)
      .onBegin(({ absoluteX }) => lineFromFinger.set(xOf(frame.get(), marker.time) - absoluteX))
      .onUpdate(({ absoluteX, pointerType }) => {
        carriedTo.set(aimOf({ x: absoluteX + lineFromFinger.get(), y: 0, pointerType }).time);
      })
      .onEnd(({ absoluteX, pointerType }, lifted) => {
        if (lifted) scheduleOnRN(drop, aimOf({ x: absoluteX + lineFromFinger.get(), y: 0, pointerType }));
        else carriedTo.set(null);
      });
  }, [act, aimOf, frame, marker, carriedTo, lineFromFinger]);
}

function MarkerFlag({ marker, camera, places, setWidth }: Props & FlagPlaces): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  const { viewport, stage } = camera;
  const showMenu = (anchor?: Anchor): void => act(showMarkerMenu, marker, anchor);
  const carriedTo = useSharedValue<Time | null>(null);

  const x = useDerivedValue(() => placeOf(viewport.get(), carriedTo.get() ?? marker.time) * stage.width);
  const carriedLine = useAnimatedStyle(() =>
    carriedTo.get() === null ? { opacity: 0 } : { opacity: 1, transform: [{ translateX: x.get() }] },
  );
  const placed = useAnimatedStyle(() => {
    const place = places.get()[marker.id];
    if (!place) return { display: 'none' };
    return { display: 'flex', transform: [{ translateX: place.left }, { translateY: -place.lane * target }] };
  });

  return (
    <>
      <Animated.View style={[styles.line, carriedLine]} />
      <GestureDetector gesture={useCarrying({ marker, camera }, carriedTo)}>
        <Animated.View
          style={[styles.flag, placed]}
          onLayout={(event) => setWidth(marker, event.nativeEvent.layout.width)}
        >
          <Touchable
            aria-label={t('markers.at', { label: marker.label, time: formatTime(marker.time, timescale) })}
            style={styles.target}
            onRightClick={showMenu}
            {...usePressInPlace(showMenu)}
          >
            <Text variant="caption" tone="onFill" numberOfLines={1} style={styles.label}>
              {marker.label}
            </Text>
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

/** The markers' labels, at the foot of their lines, where no cursor's flag can cover them. */
export function MarkerFlags({ camera }: { camera: Camera }): ReactNode {
  const markers = useTab(({ content }) => content.markers);
  const flagPlaces = useFlagPlaces(markers, camera);
  return (
    <View style={[useStyles().layer, { left: camera.stage.left }]}>
      {markers.map((marker) => (
        <MarkerFlag key={marker.id} marker={marker} camera={camera} {...flagPlaces} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  layer: { position: 'absolute', top: rulerHeight, right: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: theme.marker, pointerEvents: 'none' },
  flag: { position: 'absolute', left: 0, bottom: 0 },
  target: {
    minWidth: target,
    height: target,
    paddingBottom: 4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'transparent',
  },
  label: {
    maxWidth: 140,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: theme.marker,
  },
}));
