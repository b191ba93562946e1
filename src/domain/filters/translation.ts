import { memoize } from 'es-toolkit';

import type { FilterEntry } from './filter';
import { type Tint, tintOf } from './tints';

export interface Translated {
  text: string;
  tint?: Tint;
}

/** Takes a value as the row's format prints it, at full width. */
export type Translation = (printed: string) => Translated | undefined;

function readLabel(label: string): Translated {
  const [, colour, text = label] = /^\?([^?]+)\?(.*)$/.exec(label) ?? [];
  return { text, tint: colour ? tintOf(colour) : undefined };
}

export function translationOf(entries: FilterEntry[]): Translation {
  const labels = new Map(entries.map(([key, label]) => [key.toLowerCase(), label]));
  const read = memoize(readLabel);
  return (printed) => {
    const label = labels.get(printed.toLowerCase());
    return label === undefined ? undefined : read(label);
  };
}
