import { Canvas, createPicture, Picture, Skia, type SkFont, type SkPath } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Bubble } from '../../domain/notes/placement';
import type { Frame, Scene } from '../../domain/scene/scene';
import { rowContext, sceneOf } from '../../state/waves/waves';
import { useApp, useWorkspace } from '../context';
import { useTheme } from '../theme/useTheme';
import { createKit, recordFrame } from './skiaPainter';
import { SkiaScenes } from './skiaScene';
import { watchWaves } from './useWaves';

/** The scene goes from the stores to the UI thread without a render. */
function useScene(font: SkFont): SharedValue<Scene<SkPath> | null> {
  const app = useApp();
  const workspace = useWorkspace();
  const shown = useSharedValue<Scene<SkPath> | null>(null);

  useEffect(() => {
    const scenes = new SkiaScenes(Skia, font);
    function show(next: Scene): void {
      const { scene, unused } = scenes.next(next);
      // In one step, so that no frame meets a disposed path.
      scheduleOnUI(() => {
        'worklet';
        shown.set(scene);
        unused.forEach((path) => path.dispose());
      });
    }
    const stop = watchWaves(app, workspace, sceneOf, show);
    return () => {
      stop();
      show(sceneOf({ ...rowContext(app, workspace), rows: [] }));
    };
  }, [app, workspace, font, shown]);

  return shown;
}

/** A phone's garbage collector frees them, and there another thread can still be reading the one before. */
const disposesPictures = Platform.OS === 'web';

interface Props {
  frame: DerivedValue<Frame>;
  bubbles: DerivedValue<Bubble[]>;
  font: SkFont;
}

export const WavePicture = memo(function WavePicture({ frame, bubbles, font }: Props): ReactNode {
  const theme = useTheme();
  const kit = useMemo(() => createKit(Skia, font, theme), [font, theme]);
  const scene = useScene(font);
  const picture = useSharedValue(useMemo(() => createPicture(noop), []));
  // In a browser, Skia keeps the last picture of every canvas that there has been.
  useEffect(() => () => picture.set(createPicture(noop)), [picture]);

  useAnimatedReaction(
    () => ({ scene: scene.get(), frame: frame.get(), bubbles: bubbles.get() }),
    (now) => {
      if (!now.scene) return;
      const replaced = picture.get();
      picture.set(recordFrame(kit, now.scene, now.frame, now.bubbles));
      if (disposesPictures) replaced.dispose();
    },
  );

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
