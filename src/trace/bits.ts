import type { BitRange, Variable } from './messages';

/** Without one in the file, the bits count down to 0. */
export const declaredRange = ({ range, width }: Variable): BitRange => range ?? { left: width - 1, right: 0 };

/** The declared index of a bit. */
export function indexOfBit(variable: Variable, bit: number): number {
  const { left, right } = declaredRange(variable);
  return left < right ? right - bit : right + bit;
}
