// SVG neither wraps nor shortens text, and the reader's fonts are unknown, so both go by estimated widths.
import { sumBy, takeWhile } from 'es-toolkit';

import { typeface } from '../scene/painter';

type Advance = (character: string) => number;

export const monospaced: Advance = (character) => (character >= '\u2e80' ? typeface.size : typeface.advance);

export const widthOf = (text: string, advance: Advance): number => sumBy([...text], advance);

function fittingStart(text: string, room: number, advance: Advance): string {
  return takeWhile([...text], (character) => (room -= advance(character)) >= 0).join('');
}

export function shortened(text: string, room: number, advance: Advance): string {
  return widthOf(text, advance) <= room ? text : `${fittingStart(text, room - advance('…'), advance)}…`;
}

/** Breaks at a space, unless that would leave most of a line empty. */
export function wrapped(text: string, room: number, mostLines: number, advance: Advance): string[] {
  const start = fittingStart(text, room, advance);
  if (mostLines === 1 || start === text) return [shortened(text, room, advance)];
  const space = start.lastIndexOf(' ');
  const end = space > start.length / 2 ? space : start.length;
  return [text.slice(0, end), ...wrapped(text.slice(end).trim(), room, mostLines - 1, advance)];
}
