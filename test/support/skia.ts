// Real Skia in Node, as the browser runs it.
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';

import { typeface } from '../../src/domain/scene/painter';

export async function loadSkia() {
  const skia = JsiSkApi(await loadCanvasKit());
  const file = readFileSync(
    require.resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
  );
  return { skia, font: skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file)), typeface.size) };
}
