import type { TFunction } from 'i18next';

import { kinds, reasons, statuses } from '../../domain/decoders';
import type { Words } from '../../domain/transactions/words';

export function wordsOf(t: TFunction): Words {
  const codes = [...kinds, ...statuses, ...reasons];
  return Object.fromEntries(codes.map((code) => [code, t(`transactions.codes.${code}`)])) as Words;
}

/** A parameter that no language knows yet goes by its own name, so a new protocol needs no more than its file. */
export function paramTitle(t: TFunction, name: string): string {
  return t(`transactions.params.${name}`, { defaultValue: name });
}

export function choiceTitle(t: TFunction, choice: unknown): string {
  return t(`transactions.choices.${choice}`, { defaultValue: String(choice) });
}
