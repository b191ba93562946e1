// Real Skia in Node, as the browser runs it.
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';

import { typeface } from '../../src/domain/scene/painter';
import type { SkiaApi } from '../../src/ui/canvas/skiaPainter';

export async function loadSkia() {
  // The package declares its types once for each of its builds.
  const skia = JsiSkApi(await loadCanvasKit()) as unknown as SkiaApi;
  const file = readFileSync(
    require.resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
  );
  const face = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file));
  if (!face) throw new Error('Skia cannot read the font');
  return { skia, font: skia.Font(face, typeface.size) };
}
