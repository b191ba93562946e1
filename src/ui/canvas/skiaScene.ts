import type { SkFont, SkPath } from '@shopify/react-native-skia';

import type { Drawing } from '../../domain/scene/drawing';
import type { Polyline } from '../../domain/scene/painter';
import type { Scene } from '../../domain/scene/scene';
import type { SkiaApi } from './skiaPainter';

/** Skia's `PathVerb`. */
const verb = { move: 0, line: 1, close: 5 };

/** Skia sees no system fonts in a browser, so other labels have to be set as `Text`. */
export function hasGlyphs(font: SkFont, text: string): boolean {
  if (/^[ -~]*$/.test(text)) return true;
  const glyphs = font.getGlyphIDs(text);
  return glyphs.length === text.length && !glyphs.includes(0);
}

function pathOf(skia: SkiaApi, lines: Polyline[]): SkPath {
  const commands = [];
  for (const points of lines) {
    for (let at = 0; at < points.length; at += 2) {
      commands.push([at === 0 ? verb.move : verb.line, points[at] ?? 0, points[at + 1] ?? 0]);
    }
    if (points[0] === points.at(-2) && points[1] === points.at(-1)) commands.push([verb.close]);
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error('Skia refused a path');
  return path;
}

/** Turns each drawing into Skia's paths once, however many scenes it is part of. */
export class SkiaScenes {
  private prepared = new Map<Drawing, Drawing<SkPath>>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly font: SkFont,
  ) {}

  /** The caller disposes of `unused`, the paths that only the scene before had, once that is off the screen. */
  next(scene: Scene): { scene: Scene<SkPath>; unused: SkPath[] } {
    const before = this.prepared;
    this.prepared = new Map();
    const rows = scene.rows.map(({ drawing, ...row }) => {
      if (!drawing) return { ...row, drawing };
      const prepared = before.get(drawing) ?? this.prepare(drawing);
      before.delete(drawing);
      this.prepared.set(drawing, prepared);
      return { ...row, drawing: prepared };
    });
    const unused = [...before.values()].flatMap(({ figures }) => figures.map(({ shape }) => shape));
    return { scene: { ...scene, rows }, unused };
  }

  private prepare({ figures, labels, ...scale }: Drawing): Drawing<SkPath> {
    return {
      ...scale,
      figures: figures.map(({ shape, pen }) => ({ shape: pathOf(this.skia, shape), pen })),
      labels: labels.filter(({ text }) => hasGlyphs(this.font, text)),
    };
  }
}
