// Rows hold these as numbers: each name's place in its list.

function numbered<Name extends string>(names: readonly Name[], first: number): Record<Name, number> {
  return Object.fromEntries(names.map((name, index) => [name, first + index])) as Record<Name, number>;
}

export const kinds = ['read', 'write', 'rx', 'tx', 'word', 'insn'] as const;
export type Kind = (typeof kinds)[number];
export const KindCode = numbered(kinds, 0);

/** An open row has 0. */
export const statuses = ['ok', 'error', 'unanswered'] as const;
export type Status = (typeof statuses)[number];
export const StatusCode = numbered(statuses, 1);

/** Why a row is an error or, for `neverAccepted`, unanswered. A row with no reason has 0. */
export const reasons = [
  'neverAccepted',
  'reset',
  'dumpOff',
  'slverr',
  'decerr',
  'errorResponse',
  'retry',
  'abandoned',
  'parity',
  'framing',
  'break',
  'partialWord',
  'addressNack',
  'dataNack',
  'illegal',
] as const;
export type Reason = (typeof reasons)[number];
export const ReasonCode = numbered(reasons, 1);
