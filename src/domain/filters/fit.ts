import { maxBy } from 'es-toolkit';

import type { BaseFormat } from '../session/model';
import type { FilterEntry } from './filter';

const padded = (digits: RegExp, digitBits: number) => (key: string, width: number) =>
  key.length === Math.ceil(width / digitBits) && digits.test(key);

/** Whether a format ever prints the key for a bus of this width. */
const canPrint: Record<BaseFormat, (key: string, width: number) => boolean> = {
  bin: padded(/^[01]+$/, 1),
  hex: padded(/^[\da-f]+$/i, 4),
  udec: (key, width) => /^(?:0|[1-9]\d*)$/.test(key) && Number(key) < 2 ** width,
  sdec: (key, width) => /^(?:0|-?[1-9]\d*)$/.test(key) && Math.abs(Number(key)) <= 2 ** (width - 1),
  oct: padded(/^[0-7]+$/, 3),
  ascii: (key, width) => key.length <= Math.ceil(width / 8) && !/^(?:0x)?[\da-f]+$/i.test(key),
};

/** A filter has no radix of its own. This is the format that suits most keys: the row's own in a tie, or none at all. */
export function fittingFormat(entries: FilterEntry[], width: number, own: BaseFormat): BaseFormat | undefined {
  const suited = (format: BaseFormat): number => entries.filter(([key]) => canPrint[format](key, width)).length;
  const best = maxBy([own, ...(Object.keys(canPrint) as BaseFormat[])], suited);
  return suited(best) > 0 ? best : undefined;
}
