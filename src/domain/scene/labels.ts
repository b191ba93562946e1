import type { Label } from './drawing';
import { typeface, type Placement, type TextRun } from './painter';
import type { Stage } from './scene';

const padding = 5;

/** Centres each label in the visible part of its stretch, and shortens it to fit there. */
export function fitLabels(labels: Label[], { x, stretch }: Omit<Placement, 'y'>, { left, width }: Stage): TextRun[] {
  'worklet';
  const { advance } = typeface;
  const right = left + width;
  const runs = [];
  for (const label of labels) {
    const end = x + label.to * stretch;
    if (end <= left) continue;
    const start = x + label.from * stretch;
    if (start >= right) break;
    const from = start < left ? left : start;
    const to = end > right ? right : end;
    const room = (to - from - padding) / advance;
    const fits = label.text.length <= room;
    if (!fits && room < 2) continue;
    const text = fits ? label.text : `${label.text.slice(0, room - 1)}…`;
    runs.push({ x: (from + to - text.length * advance) / 2, dy: label.dy, text });
  }
  return runs;
}
