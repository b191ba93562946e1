// In a browser Skia is most of the download, and only the canvas needs it. So it loads once the first screen is up.
import type { SkFont } from '@shopify/react-native-skia';
import type { ReactNode, Ref } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services';
import type { Camera } from './useCamera';
import type { WaveCanvas } from './WaveCanvas';

const loaded = createStore<{ WaveCanvas: typeof WaveCanvas; font: SkFont } | null>(() => null);

export async function loadCanvas({ loadSkia }: Services): Promise<void> {
  // Skia reads CanvasKit as it is imported.
  await loadSkia?.();
  const { WaveCanvas, loadFont } = await import('./WaveCanvas');
  loaded.setState({ WaveCanvas, font: await loadFont() }, true);
}

export function LazyCanvas({ cameraRef }: { cameraRef: Ref<Camera> }): ReactNode {
  const parts = useStore(loaded);
  return parts && <parts.WaveCanvas font={parts.font} cameraRef={cameraRef} />;
}
