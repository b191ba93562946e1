// Skia is handed in, so that tests and benchmarks can paint without a screen.
import type { Skia, SkCanvas, SkColor, SkFont, SkPaint, SkPath, SkPicture } from '@shopify/react-native-skia';
import { mapValues, omit } from 'es-toolkit';

import { paintScene } from '../../domain/scene/paint';
import { strokeWidth, typeface, type Ink, type Painter } from '../../domain/scene/painter';
import type { Frame, Scene } from '../../domain/scene/scene';
import type { Theme } from '../theme/palette';

export type SkiaApi = typeof Skia;

/** What painting needs, and is the same in every frame. */
export interface Kit {
  skia: SkiaApi;
  font: SkFont;
  colours: Record<Ink, SkColor>;
}

/** Skia's `PaintStyle.Stroke`. */
const strokeStyle = 1;

export function createKit(skia: SkiaApi, font: SkFont, theme: Theme): Kit {
  const inks = { ...omit(theme, ['dark', 'named']), ...theme.named };
  return { skia, font, colours: mapValues(inks, (colour) => skia.Color(colour)) };
}

function skiaPainter({ skia, font, colours }: Kit, canvas: SkCanvas): Painter<SkPath> & { dispose(): void } {
  'worklet';
  const builder = skia.PathBuilder.Make();
  const filling = skia.Paint();
  const stroking = skia.Paint();
  stroking.setStyle(strokeStyle);
  stroking.setStrokeWidth(strokeWidth);

  const dipped = (paint: SkPaint, ink: Ink, opacity = 1): SkPaint => {
    paint.setColor(colours[ink]);
    if (opacity < 1) paint.setAlphaf(opacity);
    return paint;
  };

  return {
    rect: (box, ink, opacity) => canvas.drawRect(box, dipped(filling, ink, opacity)),
    roundedRect: (rect, radius, ink) => canvas.drawRRect({ rect, rx: radius, ry: radius }, dipped(filling, ink)),
    shape: (shape, { x, y, stretch }, { ink, fill, stroke }) => {
      const path = builder.addPath(shape).transform([stretch, 0, x, 0, 1, y, 0, 0, 1]).detach();
      if (fill > 0) canvas.drawPath(path, dipped(filling, ink, fill));
      if (stroke > 0) canvas.drawPath(path, dipped(stroking, ink, stroke));
      path.dispose();
    },
    // A call into Skia costs more than placing dozens of glyphs, so a whole line goes in one.
    text: (runs, middle, ink) => {
      let line = '';
      const positions = [];
      const { advance, middleToBaseline } = typeface;
      for (const { x, text } of runs) {
        line += text;
        for (let index = 0; index < text.length; index++)
          positions.push({ x: x + index * advance, y: middleToBaseline });
      }
      if (line) canvas.drawGlyphs(font.getGlyphIDs(line), positions, 0, middle, font, dipped(filling, ink));
    },
    dispose: () => [builder, filling, stroking].forEach((each) => each.dispose()),
  };
}

/** The caller disposes of the picture. */
export function recordFrame(kit: Kit, scene: Scene<SkPath>, frame: Frame): SkPicture {
  'worklet';
  const recorder = kit.skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, width: frame.left + frame.width, height: frame.height });
  const painter = skiaPainter(kit, canvas);
  paintScene(painter, scene, frame);
  const picture = recorder.finishRecordingAsPicture();
  painter.dispose();
  recorder.dispose();
  return picture;
}
