import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { sliderProps } from '../components/slider';
import { useApp } from '../context';
import { target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

/** `outwards` grows as a pointer moves the way that the pane does. `spared` is what the window keeps for the rest. */
const edges = {
  side: { setting: 'sideWidth', extent: 'width', least: 200, spared: 360, outwards: (at: Pointer) => at.absoluteX },
  bottom: {
    setting: 'bottomHeight',
    extent: 'height',
    least: 140,
    spared: 300,
    outwards: (at: Pointer) => -at.absoluteY,
  },
} as const;

const gutter = 12;

/** A pane at one edge of the canvas, with a divider that drags. */
export function ResizablePane({ edge, children }: { edge: keyof typeof edges; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { panes } = useApp();
  const { setting, extent, least, spared, outwards } = edges[edge];
  const most = Math.max(least, useWindowDimensions()[extent] - spared);
  const size = useStore(panes, (sizes) => clamp(sizes[setting], least, most));
  const resize = (to: number): void => panes.setState({ [setting]: Math.round(clamp(to, least, most)) });

  const [grip, setGrip] = useState<number | null>(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((pointer) => setGrip(size - outwards(pointer)))
    .onUpdate((pointer) => grip !== null && resize(grip + outwards(pointer)))
    .onFinalize(() => setGrip(null));

  return (
    <View style={[styles.pane, styles[edge], { [extent]: size }]}>
      <View style={styles.content}>{children}</View>
      <GestureDetector gesture={drag}>
        <View style={[styles.divider, { [extent]: gutter }]}>
          <View
            {...sliderProps({
              label: t(`viewer.resize.${edge}`),
              now: size,
              least,
              most,
              onStep: (step) => resize(size + step * target),
            })}
            style={styles.handle}
          >
            <View style={[styles.pill, { [extent]: 4 }, grip !== null && styles.held]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // Above the canvas, which the handle overlaps.
  pane: { zIndex: 1, borderColor: theme.border, backgroundColor: theme.surface },
  side: { flexDirection: 'row', borderRightWidth: StyleSheet.hairlineWidth },
  bottom: { flexDirection: 'column-reverse', borderTopWidth: StyleSheet.hairlineWidth },
  content: { flex: 1, overflow: 'hidden' },
  divider: { alignItems: 'center', justifyContent: 'center', cursor: 'pointer' },
  handle: { width: target, height: target, alignItems: 'center', justifyContent: 'center' },
  pill: { width: 32, height: 32, borderRadius: 2, opacity: 0.5, backgroundColor: theme.muted },
  held: { opacity: 1, backgroundColor: theme.accent },
}));
