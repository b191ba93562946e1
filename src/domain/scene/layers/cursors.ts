import { shows } from '../../viewport/viewport';
import { typeface, type Box } from '../painter';
import { cursorLetters, cursorNames, xOf, type CursorName, type Frame } from '../scene';
import type { Easel } from './easel';

export interface Flag {
  name: CursorName;
  /** Where its line is. */
  x: number;
  box: Box;
}

const flag = { y: 4, width: 22, height: 19 };
const lineWidth = 1.5;

/** The flags of the cursors in view. Two that would overlap stand side by side. */
export function flagsOf(frame: Frame): Flag[] {
  'worklet';
  const lines = cursorNames.flatMap((name) => {
    const time = frame.cursors[name];
    return time !== null && shows(frame.viewport, time) ? [{ name, x: xOf(frame, time) }] : [];
  });
  lines.sort((one, other) => one.x - other.x);
  const [first, second] = lines;
  const overlap = first && second ? Math.max(0, flag.width - (second.x - first.x)) : 0;
  return lines.map(({ name, x }, index) => {
    const rightmost = frame.left + frame.width - (lines.length - index) * flag.width;
    return { name, x, box: { ...flag, x: Math.min(x - flag.width / 2 + (index - 0.5) * overlap, rightmost) } };
  });
}

export function paintCursors<Shape>({ painter, frame }: Easel<Shape>): void {
  'worklet';
  for (const { name, x, box } of flagsOf(frame)) {
    const middle = box.y + box.height / 2;
    painter.rect({ x: x - lineWidth / 2, y: middle, width: lineWidth, height: frame.height - middle }, name);
    painter.roundedRect(box, 5, name);
    painter.text([{ x: box.x + (box.width - typeface.advance) / 2, text: cursorLetters[name] }], middle, 'onFill');
  }
}
