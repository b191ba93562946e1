// Placement runs on the UI thread and in reports, where no font can be asked, so a text's size is a generous estimate.
import { sumBy } from 'es-toolkit';

import type { Box } from '../scene/painter';

export const bubbleLook = { fontSize: 12, lineHeight: 16, padding: 8, radius: 8, iconSize: 14, iconGap: 5 };

export type Size = Pick<Box, 'width' | 'height'>;

const widestText = 224;
const bordersAndSlack = 4;
/** A line breaks between words, which leaves part of it empty. */
const wrapSlack = 36;

export function advanceOf(character: string): number {
  if (character >= '\u1100') return character.length > 1 ? 16 : 12.4;
  if (" iljtfr.,:;'!|I()[]".includes(character)) return 3.9;
  if ('mwMW@%'.includes(character)) return 11;
  return /[a-z]/.test(character) ? 7 : 8.2;
}

/** One line, or two that a longer text is cut to. */
export function bubbleSize(text: string, stale: boolean): Size & { lines: number } {
  const { lineHeight, padding, iconSize, iconGap } = bubbleLook;
  const length = sumBy([...text], advanceOf);
  const lines = length > widestText ? 2 : 1;
  const textWidth = lines === 1 ? length : Math.min(widestText, length / 2 + wrapSlack);
  const width = Math.ceil(textWidth) + 2 * padding + bordersAndSlack + (stale ? iconSize + iconGap : 0);
  return { width, height: lines * lineHeight + padding + bordersAndSlack, lines };
}
