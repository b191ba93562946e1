// A browser shows text anywhere. A phone refuses any that is not inside a Text.
import * as ts from 'typescript';

import { descendantsOf, faultAt, membersOf } from './program';

const printable = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike | ts.TypeFlags.BigIntLike;

/** A ReactNode is checked where it is made. No other child can be any iterable. */
const isNode = (checker, value) =>
  membersOf(checker.getTypeAtLocation(value)).some(({ symbol }) => symbol?.name === 'Iterable');

function canBeText(checker, type) {
  return membersOf(type).some((member) =>
    checker.isArrayType(member)
      ? canBeText(checker, member.getNumberIndexType())
      : member.flags & printable && member.value !== '',
  );
}

function isText(checker, child) {
  if (ts.isJsxText(child)) return !child.containsOnlyTriviaWhiteSpaces;
  const value = ts.isJsxExpression(child) && child.expression;
  if (!value) return false;
  return !isNode(checker, value.left ?? value) && canBeText(checker, checker.getTypeAtLocation(value));
}

export function bareTextIn(checker, file) {
  return descendantsOf(file)
    .filter((node) => ts.isJsxElement(node) && node.openingElement.tagName.getText() !== 'Text')
    .flatMap(({ children }) => children.filter((child) => isText(checker, child)))
    .map((child) => faultAt(child, `${child.getText().trim()} is outside a Text`));
}
