import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';
import { scheduleOnRN } from 'react-native-worklets';

import { dropAt } from '../../../domain/scene/places';
import { rulerHeight, yOf } from '../../../domain/scene/scene';
import { selectionTitle } from '../../../state/rows/arrange';
import { layoutOf } from '../../../state/waves/kinds';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTab } from '../../context';
import { radius, target } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import type { Camera } from '../useCamera';
import { useWaves } from '../useWaves';
import { amongRows, type RowDrag } from './useRowDrag';

interface Props {
  camera: Camera;
  hold: RowDrag['hold'];
}

/** Within `reach` of an end the rows scroll, faster the nearer, up to `mostSpeed` pixels a millisecond. */
const autoScroll = { reach: 56, mostSpeed: 1.2 };

/** The drop place can change only this often on the way down a row. */
const stride = target / 4;

const tagHeight = 32;

/** Wider than the names' own indent, so that it shows beside a finger. */
const linePerDepth = 24;

function useAutoScroll({ camera: { stage, moveBy }, hold }: Props): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = hold.get();
    if (!held?.hasMoved) return;
    const { reach, mostSpeed } = autoScroll;
    const beyond = held.y - clamp(held.y, rulerHeight + reach, stage.height - reach);
    const push = clamp(beyond / reach, -1, 1);
    if (push !== 0) moveBy(0, push * Math.abs(push) * mostSpeed * (timeSincePreviousFrame ?? 0));
  });
}

function DropLine({ camera: { frame }, hold }: Props): ReactNode {
  const styles = useStyles();
  const layout = useTab(layoutOf);
  const [strides, setStrides] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const held = hold.get();
      return held?.hasMoved ? Math.floor(amongRows(frame.get(), held.y) / stride) : null;
    },
    (now, before) => now !== before && scheduleOnRN(setStrides, now),
  );
  const drop = strides === null ? undefined : dropAt(layout, strides * stride);
  const y = drop?.y ?? 0;
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: yOf(frame.get(), y) }] }));
  return drop && <Animated.View style={[styles.line, { left: drop.depth * linePerDepth }, placed]} />;
}

function Carried(props: Props): ReactNode {
  const { camera, hold } = props;
  const styles = useStyles();
  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: hold.get()?.y ?? -tagHeight }] }));
  useAutoScroll(props);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <DropLine {...props} />
      <Animated.View style={[styles.tag, { left: camera.stage.left + 8 }, placed]}>
        <Icon name="gripVertical" tone="accent" size={16} />
        <Text variant="label" numberOfLines={1}>
          {useWaves(selectionTitle)}
        </Text>
      </Animated.View>
    </View>
  );
}

/** While rows are held: a tag beside the finger, and a line where they would land. */
export function CarriedRows(props: Props): ReactNode {
  const { hold } = props;
  const [isHeld, setHeld] = useState(false);
  const hasSelection = useTab(({ view }) => view.selectedRows.length > 0);
  useAnimatedReaction(
    () => hold.get() !== null,
    (now, before) => now !== before && scheduleOnRN(setHeld, now),
  );
  return isHeld && hasSelection && <Carried {...props} />;
}

const useStyles = themedStyles((theme) => ({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  line: { position: 'absolute', top: -2, right: 0, height: 3, borderRadius: 1.5, backgroundColor: theme.accent },
  tag: {
    position: 'absolute',
    top: -tagHeight / 2,
    height: tagHeight,
    paddingLeft: 6,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.accent,
    backgroundColor: theme.raised,
  },
}));
