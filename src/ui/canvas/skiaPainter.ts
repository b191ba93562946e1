// Skia is handed in, so that tests and benchmarks can paint without a screen.
import type { Skia, SkCanvas, SkColor, SkFont, SkPaint, SkPath, SkPicture } from '@shopify/react-native-skia';
import { mapValues } from 'es-toolkit';

import type { Bubble } from '../../domain/notes/placement';
import { paintScene } from '../../domain/scene/paint';
import { strokeWidth, typeface, type Ink, type Painter, type Pen } from '../../domain/scene/painter';
import type { Frame, Scene } from '../../domain/scene/scene';
import { inksOf, type Theme } from '../theme/palette';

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
  return { skia, font, colours: mapValues(inksOf(theme), (colour) => skia.Color(colour)) };
}

/** Gives the paint in a colour. Most calls ask for the one that it already has. */
function dipper(paint: SkPaint, colours: Kit['colours']): (ink: Ink, opacity?: number) => SkPaint {
  'worklet';
  let lastInk: Ink | undefined;
  let lastOpacity = 1;
  return (ink, opacity = 1) => {
    if (ink === lastInk && opacity === lastOpacity) return paint;
    paint.setColor(colours[ink]);
    if (opacity < 1) paint.setAlphaf(opacity);
    lastInk = ink;
    lastOpacity = opacity;
    return paint;
  };
}

function skiaPainter({ skia, font, colours }: Kit, canvas: SkCanvas): Painter<SkPath> & { dispose(): void } {
  'worklet';
  const builder = skia.PathBuilder.Make();
  const fillPaint = skia.Paint();
  const strokePaint = skia.Paint();
  strokePaint.setStyle(strokeStyle);
  strokePaint.setStrokeWidth(strokeWidth);
  const filling = dipper(fillPaint, colours);
  const stroking = dipper(strokePaint, colours);

  const draw = (path: SkPath, { ink, fill, stroke }: Pen): void => {
    if (fill > 0) canvas.drawPath(path, filling(ink, fill));
    if (stroke > 0) canvas.drawPath(path, stroking(ink, stroke));
  };

  return {
    rect: (box, ink, opacity) => canvas.drawRect(box, filling(ink, opacity)),
    roundedRect: (rect, radius, ink) => canvas.drawRRect({ rect, rx: radius, ry: radius }, filling(ink)),
    line: (fromX, fromY, toX, toY, ink) => canvas.drawLine(fromX, fromY, toX, toY, stroking(ink)),
    shape: (shape, { x, y, stretch }, pen) => {
      const matrix = [stretch, 0, x, 0, 1, y, 0, 0, 1];
      // Moving the canvas is cheaper than moving every point, but it would stretch a stroke.
      if (pen.stroke === 0 || Math.abs(stretch - 1) < 1e-6) {
        canvas.save();
        canvas.concat(matrix);
        draw(shape, pen);
        canvas.restore();
      } else {
        const path = builder.addPath(shape, skia.Matrix(matrix)).detach();
        draw(path, pen);
        path.dispose();
      }
    },
    // A call into Skia costs more than placing dozens of glyphs, so a whole line goes in one.
    text: (runs, middle, ink) => {
      let line = '';
      const positions = [];
      const { advance, middleToBaseline } = typeface;
      for (const { x, dy = 0, text } of runs) {
        line += text;
        for (let index = 0; index < text.length; index++)
          positions.push({ x: x + index * advance, y: dy + middleToBaseline });
      }
      if (line) canvas.drawGlyphs(font.getGlyphIDs(line), positions, 0, middle, font, filling(ink));
    },
    dispose: () => [builder, fillPaint, strokePaint].forEach((each) => each.dispose()),
  };
}

/** The caller disposes of the picture. */
export function recordFrame(kit: Kit, scene: Scene<SkPath>, frame: Frame, bubbles?: Bubble[]): SkPicture {
  'worklet';
  const recorder = kit.skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, width: frame.left + frame.width, height: frame.height });
  const painter = skiaPainter(kit, canvas);
  paintScene(painter, scene, frame, bubbles);
  const picture = recorder.finishRecordingAsPicture();
  painter.dispose();
  recorder.dispose();
  return picture;
}
