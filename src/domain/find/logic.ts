// The engine knows only "all", "not", "equal" and "less". These spell the rest with them.
import type { Condition, Operand } from '../../trace/messages';
import type { Relation } from './syntax';

export function anyOf(conditions: Condition[]): Condition {
  return { not: { all: conditions.map((condition) => ({ not: condition })) } };
}

export function related(left: Operand, relation: Relation, right: Operand): Condition {
  const spellings: Record<Relation, Condition> = {
    '==': { equal: [left, right] },
    '!=': { not: { equal: [left, right] } },
    '<': { less: [left, right] },
    '>=': { not: { less: [left, right] } },
    '>': { less: [right, left] },
    '<=': { not: { less: [right, left] } },
  };
  return spellings[relation];
}

export function wholeOperand(value: bigint): Operand {
  const length = Math.floor(value.toString(2).length / 64) + 1;
  return { whole: { words: Array.from({ length }, (_, word) => BigInt.asUintN(64, value >> BigInt(64 * word))) } };
}
