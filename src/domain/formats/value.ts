import type { Encoding, EnumEntry } from '../../trace/messages';
import type { Translated, Translation } from '../filters/translation';
import type { BaseFormat } from '../session/model';
import { numberText, type NumberStyle } from './analog';
import { bases, withoutLeadingZeros } from './bases';

/** Names some of a signal's values. `bits` is over `01xz`. */
export type LabelSource = (bits: string, format: BaseFormat) => string | undefined;

export interface ValueStyle {
  encoding: Encoding;
  format: BaseFormat;
  labels?: LabelSource;
  translation?: Translation;
  /** A curve's. It takes the place of the format and the labels. */
  number?: NumberStyle | null;
}

const fourStates: Record<string, string> = { u: 'x', w: 'x', '-': 'x', l: '0', h: '1' };

function toFourStates(bits: string): string {
  return bits.replace(/[uwlh-]/g, (state) => fourStates[state] ?? state);
}

/** Ungrouped and at full width, which is how the keys of a translate filter spell it. `bits` is over `01xz`. */
export function paddedText(bits: string, format: BaseFormat): string {
  if (bits.includes('x')) return 'x';
  if (bits.includes('z')) return 'z';
  return bits.length > 1 ? bases[format].print(bits) : bits;
}

export function enumLabels(entries: EnumEntry[]): LabelSource {
  const labels = new Map(entries.map(({ bits, label }) => [bits, label]));
  return (bits) => labels.get(withoutLeadingZeros(bits));
}

/** What the row's translate filter makes of a value. X and Z stay as they are, whatever its keys. */
export function translate(raw: string, { encoding, format, translation, number }: ValueStyle): Translated | undefined {
  if (!translation || number) return undefined;
  if (encoding === 'real') return translation(String(Number(raw)));
  const bits = toFourStates(raw);
  return encoding === 'bits' && !/[xz]/.test(bits) ? translation(paddedText(bits, format)) : undefined;
}

/** A value from the engine, as the user reads it. */
export function formatValue(raw: string, style: ValueStyle): string {
  return translate(raw, style)?.text ?? untranslated(raw, style);
}

function untranslated(raw: string, { encoding, format, labels, number }: ValueStyle): string {
  if (encoding === 'real') return String(Number(raw));
  if (encoding !== 'bits') return raw;
  const bits = toFourStates(raw);
  if (number) return /[xz]/.test(bits) ? paddedText(bits, format) : numberText(bits, number);
  const label = labels?.(bits, format);
  if (label !== undefined) return label;
  const printed = paddedText(bits, format);
  return bases[format].tidy?.(printed) ?? printed;
}
