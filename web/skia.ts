import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { Surface } from 'canvaskit-wasm';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { noop } from 'es-toolkit';

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // Without WebGL the canvas would stay blank.
  if (!document.createElement('canvas').getContext('webgl2')) CanvasKit.MakeWebGLCanvasSurface = softwareSurface;
}

let disposeOfLast = noop;

/**
 * Skia's view asks for a surface at every resize, and at most calls `delete`, which leaves the pixels allocated. Only
 * one canvas is ever on screen, so each surface frees the one before.
 */
function softwareSurface(...canvas: Parameters<typeof CanvasKit.MakeSWCanvasSurface>): Surface | null {
  const surface = CanvasKit.MakeSWCanvasSurface(...canvas);
  if (!surface) return null;
  disposeOfLast();
  disposeOfLast = () => surface.dispose();
  return Object.create(surface, { delete: { value: noop } });
}
