import type { SkFont } from '@shopify/react-native-skia';
import { groupBy } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { clamp } from 'react-native-redash';

import type { Drawing, Label } from '../../domain/scene/drawing';
import { typeface } from '../../domain/scene/painter';
import { placementOf, type Frame, type Scene } from '../../domain/scene/scene';
import type { RowContext } from '../../state/waves/kinds/kind';
import { sceneOf } from '../../state/waves/waves';
import { Text } from '../components/Text';
import { hasGlyphs } from './skiaScene';
import { useWaves } from './useWaves';

type PlacedLabel = Label & Pick<Drawing, 'origin' | 'unitsPerPixel'> & { key: string; top: number; height: number };

/** One wide character and an ellipsis. */
const narrowest = 26;

/** The scene changes far more often than its drawings do. */
const lackingByDrawing = new WeakMap<Drawing, Label[]>();

function labelsWithoutGlyphs({ rows }: Scene, font: SkFont): PlacedLabel[] {
  return rows.flatMap(({ top, height, drawing }) => {
    if (!drawing) return [];
    const { origin, unitsPerPixel, labels } = drawing;
    const lacking =
      lackingByDrawing.get(drawing) ??
      labels.filter(({ from, to, text }) => to - from >= narrowest && !hasGlyphs(font, text));
    lackingByDrawing.set(drawing, lacking);
    // Keyed by text, so that new data moves the labels on screen instead of mounting others.
    return Object.values(groupBy(lacking, ({ text }) => text)).flatMap((alike) =>
      alike.map((label, nth) => ({ ...label, key: [top, nth, label.text].join(), origin, unitsPerPixel, top, height })),
    );
  });
}

function TextLabel({ label, frame }: { label: PlacedLabel; frame: DerivedValue<Frame> }): ReactNode {
  const visiblePart = useAnimatedStyle(() => {
    const { left, width } = frame.get();
    const { x, stretch } = placementOf(frame.get(), label, label.top);
    const from = clamp(x + label.from * stretch, left, left + width);
    const to = clamp(x + label.to * stretch, left, left + width);
    return { left: from, width: to - from, opacity: to - from < narrowest ? 0 : 1 };
  });
  return (
    <Animated.View style={[styles.label, { top: label.top + (label.dy ?? 0), height: label.height }, visiblePart]}>
      <Text variant="value" numberOfLines={1} style={styles.text}>
        {label.text}
      </Text>
    </Animated.View>
  );
}

/** The labels that the canvas's font cannot draw, such as Chinese, set in the system's fonts. */
export function TextLabels({ frame, font }: { frame: DerivedValue<Frame>; font: SkFont }): ReactNode {
  const labels = useWaves(useCallback((context: RowContext) => labelsWithoutGlyphs(sceneOf(context), font), [font]));
  return labels.map((label) => <TextLabel key={label.key} label={label} frame={frame} />);
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center' },
  text: { paddingHorizontal: 3, fontSize: typeface.size, textAlign: 'center' },
});
