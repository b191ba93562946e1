import type { Kind, Reason, Status, Transactions } from '../decoders';

/** What a transaction's codes are called in the user's language. */
export type Words = Record<Kind | Status | Reason, string>;

/** How a transaction ended, as exactly as is known. */
export function outcomeOf(transactions: Transactions, row: number, words: Words): string {
  return words[transactions.reason(row) ?? transactions.status(row)];
}

/** For other programs. A spreadsheet would read a bare `0010` as ten, and `1e05` as a hundred thousand. */
export const prefixed = (hex: string): string => (hex === 'x' ? hex : `0x${hex}`);
