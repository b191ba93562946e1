import type { Pin } from '../../notes/pins';
import type { Bubble } from '../../notes/placement';
import { typeface, type Box, type Ink, type Painter } from '../painter';
import type { Frame } from '../scene';
import type { Easel } from './easel';

const bandOpacity = 0.2;
const dotRadius = 3.5;
const head = { length: 8, spread: 5 };
/** A leader meets its bubble clear of the rounded corners. */
const leaderInset = 14;
const mostCounted = 99;

function paintDot<Shape>(painter: Painter<Shape>, x: number, y: number, ink: Ink): void {
  'worklet';
  const size = 2 * dotRadius;
  painter.roundedRect({ x: x - dotRadius, y: y - dotRadius, width: size, height: size }, dotRadius, ink);
}

function paintMark<Shape>(painter: Painter<Shape>, pin: Pin, { left, width }: Frame): void {
  'worklet';
  const { y, note } = pin;
  // At a deep zoom an end lies further off than a painter's floats reach.
  const nearView = (x: number): number => Math.max(left - 2 * head.length, Math.min(x, left + width + 2 * head.length));
  const [from, to] = [nearView(pin.from), nearView(pin.to)];
  if (note.kind === 'band') {
    const box = { x: Math.min(from, to), y: y - note.height / 2, width: Math.abs(to - from), height: note.height };
    painter.rect(box, note.colour, bandOpacity);
  } else if (note.kind === 'arrow') {
    const back = to - Math.sign(to - from) * head.length;
    painter.line(from, y, to, y, note.colour);
    painter.line(back, y - head.spread, to, y, note.colour);
    painter.line(back, y + head.spread, to, y, note.colour);
  }
  paintDot(painter, from, y, note.colour);
}

function paintLeader<Shape>(painter: Painter<Shape>, { x, y, note }: Pin, box: Box): void {
  'worklet';
  const end = Math.max(box.x + leaderInset, Math.min(x + leaderInset, box.x + box.width - leaderInset));
  painter.line(x, y, end, box.y > y ? box.y : box.y + box.height, note.colour);
}

function paintBadge<Shape>(painter: Painter<Shape>, { pins, box }: Bubble): void {
  'worklet';
  const stale = pins.some(({ note }) => note.stale);
  const text = (stale ? '!' : '') + (pins.length > mostCounted ? `${mostCounted}+` : pins.length);
  painter.roundedRect(box, box.height / 2, stale ? 'warning' : pins[0].note.colour);
  const x = box.x + (box.width - text.length * typeface.advance) / 2;
  painter.text([{ x, text }], box.y + box.height / 2, 'onFill');
}

/** Marks and leaders. A bubble with text needs fonts for any script, so each medium sets that itself. */
export function paintNotes<Shape>({ painter, frame, bubbles }: Easel<Shape>): void {
  'worklet';
  for (const { pins, box, folded } of bubbles) {
    if (pins.length === 1) paintMark(painter, pins[0], frame);
    if (!folded) paintLeader(painter, pins[0], box);
  }
}

/** They go over the cursors, since cursor A is where notes are written. */
export function paintNoteBadges<Shape>({ painter, bubbles }: Easel<Shape>): void {
  'worklet';
  for (const bubble of bubbles) if (bubble.folded) paintBadge(painter, bubble);
}
