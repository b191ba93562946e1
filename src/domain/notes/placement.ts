import type { Box } from '../scene/painter';
import { rulerHeight, type Frame } from '../scene/scene';
import type { Size } from './bubbleSize';
import { crowdsOf, pinsOf, type Crowd, type Pin } from './pins';
import type { SceneNote } from './sceneNotes';

export interface Bubble {
  pins: Crowd;
  box: Box;
  /** A folded bubble is a badge with the number of its notes. Any other shows the text of its one note. */
  folded: boolean;
}

type Point = Pick<Box, 'x' | 'y'>;

const badge: Size = { width: 34, height: 22 };
const gap = 4;
/** How far past its pin a bubble reaches that hangs to one side. */
const overhang = 20;
/** Under the row first, then above it, then further off. */
const tiers = [1, -1, 2, -2, 3, -3];
/** Past this part of the view, texts would hide the waves that they are about. */
const mostCovered = 0.35;

function overlaps(one: Box, other: Box): boolean {
  'worklet';
  return (
    one.y < other.y + other.height + gap &&
    other.y < one.y + one.height + gap &&
    one.x < other.x + other.width + gap &&
    other.x < one.x + one.width + gap
  );
}

function distance({ x, y }: Point, box: Box): number {
  'worklet';
  return Math.max(0, box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height);
}

/** The bubble nearest to a point, if any is within reach. */
export function bubbleNear(bubbles: Bubble[], point: Point, reach: number): Bubble | undefined {
  'worklet';
  return bubbles
    .filter(({ box }) => distance(point, box) <= reach)
    .sort((one, other) => distance(point, one.box) - distance(point, other.box))[0];
}

function freeBox(pin: Pin, size: Size, taken: Box[], frame: Frame): Box | undefined {
  'worklet';
  const { height } = size;
  const width = Math.max(badge.width, Math.min(size.width, frame.width - 2 * gap));
  const rightmost = frame.left + frame.width - gap - width;
  for (const tier of tiers) {
    const away = pin.note.height / 2 + 2 * gap + (Math.abs(tier) - 1) * (height + 4 * gap);
    const y = Math.round(tier > 0 ? pin.y + away : pin.y - away - height);
    if (y < rulerHeight || y + height > frame.height) continue;
    for (const wanted of [pin.x - overhang, pin.x + overhang - width]) {
      const box = { x: Math.round(Math.max(frame.left + gap, Math.min(wanted, rightmost))), y, width, height };
      if (!taken.some((other) => overlaps(box, other))) return box;
    }
  }
  return undefined;
}

function badgeOn({ x, y }: Point, frame: Frame): Box {
  'worklet';
  return {
    ...badge,
    x: Math.max(frame.left, Math.min(x - badge.width / 2, frame.left + frame.width - badge.width)),
    y: Math.max(rulerHeight, Math.min(y - badge.height / 2, frame.height - badge.height)),
  };
}

/** Puts a badge on the crowd. If a bubble is in the way, that takes the crowd in, and shrinks to a badge where it is. */
function fold(bubbles: Bubble[], pins: Crowd, frame: Frame): void {
  'worklet';
  const box = badgeOn(pins[0], frame);
  const host = bubbles.find((bubble) => overlaps(bubble.box, box));
  if (host) Object.assign(host, { pins: host.pins.concat(pins), box: { ...host.box, ...badge }, folded: true });
  else bubbles.push({ pins, box, folded: true });
}

/** Where the notes in view go. Each is in exactly one bubble, and no bubble covers another. */
export function placeNotes(notes: SceneNote[], frame: Frame): Bubble[] {
  'worklet';
  const crowds = crowdsOf(pinsOf(notes, frame), frame);
  const points = crowds.map(([{ x, y }]) => ({ x, y, width: 0, height: 0 }));
  const bubbles: Bubble[] = [];
  let spare = mostCovered * frame.width * frame.height;
  for (const pins of crowds) if (pins.length > 1) fold(bubbles, pins, frame);
  for (const pins of crowds) {
    if (pins.length > 1) continue;
    const taken = bubbles.map(({ box }) => box).concat(points);
    const isUnderBadge = bubbleNear(bubbles, pins[0], 0) !== undefined;
    const box = spare > 0 && !isUnderBadge ? freeBox(pins[0], pins[0].note.size, taken, frame) : undefined;
    if (box) {
      bubbles.push({ pins, box, folded: false });
      spare -= box.width * box.height;
    } else fold(bubbles, pins, frame);
  }
  return bubbles;
}
