// A still of the canvas as SVG, with the words that the screen sets beside the canvas: names, markers and notes.
import type { Element } from 'hast';
import { s } from 'hastscript';

import { advanceOf, bubbleLook } from '../notes/bubbleSize';
import { placeNotes, type Bubble } from '../notes/placement';
import type { SceneNote } from '../notes/sceneNotes';
import { paintScene } from '../scene/paint';
import { typeface } from '../scene/painter';
import { rulerHeight, xOf, yOf, type Frame, type Scene } from '../scene/scene';
import { shows } from '../viewport/viewport';
import { svgPainter, type Inks } from './svgPainter';
import { monospaced, shortened, widthOf, wrapped } from './textFit';

export interface StillCaption {
  top: number;
  height: number;
  depth: number;
  name: string;
  value?: string;
  isUnknown?: boolean;
  problem?: string;
}

export interface Still {
  scene: Scene;
  frame: Frame;
  captions: StillCaption[];
  notes: SceneNote[];
}

export const fonts = {
  mono: 'Menlo, Consolas, DejaVu Sans Mono, monospace',
  words: 'Helvetica, Arial, sans-serif',
};

const padding = 10;
const indent = 10;
const lineHeight = 15;
const flag = { height: 18, widest: 160 };

function captionOf(
  { top, height, depth, name, value, isUnknown, problem }: StillCaption,
  frame: Frame,
  inks: Inks,
): Element {
  const x = padding + Math.min(depth, 5) * indent;
  const y = yOf(frame, top) + height / 2 + typeface.middleToBaseline;
  const line = (text: string, dy: number, fill: string): Element =>
    s('text', { x, y: y + dy, fill }, shortened(text, frame.left - x - padding, monospaced));
  return s('g', [
    s('rect', { x: 0, y: yOf(frame, top) + height - 1, width: frame.left, height: 1, fill: inks.grid }),
    line(name, value ? -lineHeight / 2 : 0, problem ? inks.muted : inks.text),
    value ? line(value, lineHeight / 2, isUnknown ? inks.unknown : inks.cursorA) : null,
    problem ? s('text', { x: frame.left + padding, y, fill: inks.muted }, problem) : null,
  ]);
}

/** They have a strip of their own under the rows, where they hide no wave. */
function markerFlags({ scene, frame }: Still, inks: Inks): Element[] {
  const shown = scene.markers.filter(({ time }) => shows(frame.viewport, time));
  return shown.map(({ time, label }) => {
    const text = shortened(label, flag.widest, monospaced);
    const width = widthOf(text, monospaced) + padding;
    const x = Math.min(xOf(frame, time) - 0.5, frame.left + frame.width - width);
    const y = frame.height + flag.height / 2 + typeface.middleToBaseline;
    return s('g', [
      s('rect', { x, y: frame.height, width, height: flag.height, rx: 3, fill: inks.marker }),
      s('text', { x: x + padding / 2, y, fill: inks.onFill }, text),
    ]);
  });
}

function bubbleOf({ pins: [{ note }], box }: Bubble, inks: Inks): Element {
  const { fontSize, lineHeight, radius } = bubbleLook;
  const text = (note.stale ? '⚠ ' : '') + note.label;
  const lines = wrapped(text, box.width - 2 * bubbleLook.padding, note.size.lines, advanceOf);
  const firstY = box.y + (box.height - (lines.length - 1) * lineHeight) / 2 + typeface.middleToBaseline;
  return s('g', { fontFamily: fonts.words, fontSize, textAnchor: 'middle' }, [
    s('rect', { ...box, rx: radius, fill: inks.surface, stroke: inks[note.colour] }),
    ...lines.map((line, at) =>
      s('text', { x: box.x + box.width / 2, y: firstY + at * lineHeight, fill: inks.text }, line),
    ),
  ]);
}

export interface Picture {
  width: number;
  height: number;
  /** One group, which fills that size. */
  content: Element;
}

export function pictureOf(still: Still, inks: Inks): Picture {
  const { scene, frame, captions, notes } = still;
  const flags = markerFlags(still, inks);
  const [width, height] = [frame.left + frame.width, frame.height + (flags.length > 0 ? flag.height : 0)];
  const bubbles = placeNotes(notes, frame);
  const waves: Element[] = [];
  paintScene(svgPainter(waves, inks, frame.left, width), scene, frame, bubbles);
  const content = s('g', { fontFamily: fonts.mono, fontSize: typeface.size }, [
    s('rect', { width, height, fill: inks.canvas }),
    s('rect', { width, height: rulerHeight, fill: inks.surface }),
    ...waves,
    s('rect', { y: rulerHeight, width: frame.left, height: height - rulerHeight, fill: inks.surface }),
    s('rect', { y: rulerHeight - 1, width: frame.left, height: 1, fill: inks.border }),
    ...captions.map((caption) => captionOf(caption, frame, inks)),
    ...flags,
    ...bubbles.filter(({ folded }) => !folded).map((bubble) => bubbleOf(bubble, inks)),
  ]);
  return { width, height, content };
}
