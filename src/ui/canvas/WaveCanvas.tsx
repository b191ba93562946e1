import { loadData, Skia, type SkFont } from '@shopify/react-native-skia';
import { startTransition, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { typeface } from '../../domain/scene/painter';
import { rulerHeight, type Stage } from '../../domain/scene/scene';
import { layoutOf } from '../../state/waves/kinds';
import { useApp, useTab } from '../context';
import { NoteBubbles } from '../notes/NoteBubbles';
import { useBubbles } from '../notes/useBubbles';
import { fontFiles } from '../theme/fonts';
import { useTouch } from './gestures/useTouch';
import { useWheel } from './gestures/useWheel';
import { CarriedRows } from './names/CarriedRows';
import { NameDivider } from './names/NameDivider';
import { RowCaptions } from './names/RowCaptions';
import { SelectionBar } from './names/SelectionBar';
import { nameWidthIn, useNameResize } from './names/useNameResize';
import { useRowDrag } from './names/useRowDrag';
import { TextLabels } from './TextLabels';
import type { Camera } from './useCamera';
import { useStoredCamera } from './useStoredCamera';
import { VisibleRange } from './VisibleRange';
import { WavePicture } from './WavePicture';

interface Props {
  font: SkFont;
  /** For what moves with the waves, and lies outside the canvas. */
  cameraRef: Ref<Camera>;
}

function Surface({ stage, font, cameraRef }: Props & { stage: Stage }): ReactNode {
  const view = useRef<View>(null);
  const camera = useStoredCamera(stage);
  useImperativeHandle(cameraRef, () => camera, [camera]);
  const { frame } = camera;
  const height = useTab((tab) => layoutOf(tab).height);
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateY: -Math.round(frame.get().scrollY) }] }));
  const { gestures, hold, lifted } = useRowDrag(camera);
  const resizing = useNameResize(stage);
  const nameDrags = useMemo(() => [resizing.gesture, ...gestures], [resizing, gestures]);
  const bubbles = useBubbles(frame);
  useWheel(view, camera);
  return (
    <View ref={view} style={StyleSheet.absoluteFill} {...bubbles.touchHandlers}>
      <GestureDetector gesture={useTouch(camera, nameDrags, bubbles.press)}>
        <View collapsable={false} style={styles.fill}>
          <WavePicture frame={frame} bubbles={bubbles.placed} font={font} />
          <View style={styles.belowRuler}>
            <Animated.View style={[styles.rows, { height }, scrolled]}>
              <RowCaptions nameWidth={stage.left - 1} lifted={lifted} />
              <TextLabels frame={frame} font={font} />
            </Animated.View>
          </View>
          <NoteBubbles {...bubbles} />
          <VisibleRange left={stage.left} />
          <NameDivider stage={stage} {...resizing} />
        </View>
      </GestureDetector>
      <CarriedRows camera={camera} hold={hold} />
    </View>
  );
}

function stageIn({ width, height }: LayoutRectangle, nameWidth: number | null): Stage {
  const left = nameWidthIn(width, nameWidth);
  return { left, width: width - left, height };
}

export async function loadFont(): Promise<SkFont> {
  const face = await loadData(fontFiles.jetBrainsMono, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!face) throw new Error('Skia refused the font');
  return Skia.Font(face, typeface.size);
}

/** The active tab's ruler, names and waves. */
export function WaveCanvas({ font, cameraRef }: Props): ReactNode {
  const tabId = useTab(({ id }) => id);
  const nameWidth = useStore(useApp().settings, (settings) => settings.nameWidth);
  const [size, setSize] = useState<LayoutRectangle>();
  const stage = useMemo(() => size && stageIn(size, nameWidth), [size, nameWidth]);

  function measure(layout: LayoutRectangle): void {
    // A screen that lies under another has no size.
    if (layout.width > 0) startTransition(() => setSize(layout));
  }

  return (
    <>
      <View style={styles.fill} onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
        {stage && <Surface key={tabId} stage={stage} font={font} cameraRef={cameraRef} />}
      </View>
      <SelectionBar />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  belowRuler: { flex: 1, marginTop: rulerHeight, overflow: 'hidden' },
  rows: { position: 'absolute', left: 0, right: 0 },
});
