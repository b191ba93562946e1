import { typeface, type Box, type TextRun } from '../painter';
import { rulerHeight, type Stage } from '../scene';
import { flagsOf } from './cursors';
import type { Easel } from './easel';

const textMiddle = 12;
const margin = 4;

/** Nudges each label off what is `taken` and off the label before it, or drops it if its tick is covered. */
export function keptClear(labels: TextRun[], taken: Pick<Box, 'x' | 'width'>[], stage: Stage): TextRun[] {
  'worklet';
  const right = stage.left + stage.width;
  const kept = [];
  let filled = 0;
  for (const { x, text } of labels) {
    const width = text.length * typeface.advance;
    const tick = Math.round(x + width / 2);
    const from = Math.max(filled, ...taken.filter((box) => box.x <= tick).map((box) => box.x + box.width)) + margin;
    const to = Math.min(right, ...taken.filter((box) => box.x > tick).map((box) => box.x)) - margin;
    if (tick < Math.max(stage.left, from - margin) || to - from < width) continue;
    const nudged = Math.min(Math.max(x, from), to - width);
    kept.push({ x: nudged, text });
    filled = nudged + width + typeface.advance;
  }
  return kept;
}

/** Also blanks the names' side, which the layers below may have run into. */
export function paintRuler<Shape>({ painter, frame, ticks }: Easel<Shape>): void {
  'worklet';
  const right = frame.left + frame.width;
  painter.rect({ x: frame.left, y: 0, width: frame.width, height: rulerHeight }, 'surface');
  for (const x of ticks.major) painter.rect({ x: Math.floor(x), y: rulerHeight - 8, width: 1, height: 8 }, 'ruler');
  for (const x of ticks.minor)
    painter.rect({ x: Math.floor(x), y: rulerHeight - 4, width: 1, height: 4 }, 'ruler', 0.6);
  painter.rect({ x: 0, y: 0, width: frame.left, height: frame.height }, 'surface');
  painter.rect({ x: frame.left - 1, y: rulerHeight, width: 1, height: frame.height }, 'border');
  painter.rect({ x: 0, y: rulerHeight - 1, width: right, height: 1 }, 'border');

  const base = ticks.base === null ? [] : [{ x: margin, text: ticks.base }];
  const taken = [
    ...flagsOf(frame).map(({ box }) => box),
    ...base.map(({ x, text }) => ({ x, width: text.length * typeface.advance })),
  ];
  painter.text(base, textMiddle, 'text');
  painter.text(keptClear(ticks.labels, taken, frame), textMiddle, 'ruler');
}
