// The grammar of a condition. Names and values are both just words here, since only the trace can tell `beef` apart.
import jsep from 'jsep';

import { asMeant } from '../typing';
import { BadCondition } from './problem';

export const longestCondition = 2000;

export type Relation = '==' | '!=' | '<' | '<=' | '>' | '>=';

export type Syntax =
  | { kind: 'word'; word: string }
  | { kind: 'not'; inner: Syntax }
  | { kind: '&&' | '||'; sides: [Syntax, Syntax] }
  | { kind: 'comparison'; left: string; relation: Relation; right: string };

/** With VHDL's spellings, and Verilog's case equality. */
const relations: Record<string, Relation> = {
  '==': '==',
  '===': '==',
  '=': '==',
  '!=': '!=',
  '!==': '!=',
  '/=': '!=',
  '<': '<',
  '<=': '<=',
  '>': '>',
  '>=': '>=',
};

/** Text in quotes, a name in backquotes, or anything up to a space or an operator. */
export const wordPattern = /"[^"]*"|`[^`]*`|(?:(?!\/=)[^\s()&|!=<>~"`])+/;
const leadingWord = new RegExp(`^(?:${wordPattern.source})`);

const equalityPrecedence = 6;
jsep.addBinaryOp('=', equalityPrecedence);
jsep.addBinaryOp('/=', equalityPrecedence);
jsep.hooks.add('gobble-token', function (token) {
  const [name] = leadingWord.exec(this.expr.slice(this.index)) ?? [];
  if (!name) return;
  this.index += name.length;
  token.node = { type: 'Identifier', name };
});

export const isWord = (text: string): boolean => leadingWord.exec(text)?.[0] === text;

export const nameIn = (word: string): string => word.replace(/^`(.*)`$/, '$1');

/** Phones curl quotes. What stands between them is taken as it is. */
function plain(text: string): string {
  const straight = text.replace(/[“”]/g, '"');
  return straight.replace(/("[^"]*")|[^"]+/g, (part, quoted) => quoted ?? asMeant(part));
}

export function parseCondition(typed: string): Syntax {
  if (typed.length > longestCondition) throw new BadCondition({ code: 'tooLong' });
  return syntaxOf(treeOf(plain(typed)));
}

function treeOf(text: string): jsep.Expression {
  try {
    return jsep(text);
  } catch (error) {
    const [word] = /\S+/.exec(text.slice((error as { index: number }).index)) ?? [];
    throw new BadCondition(word ? { code: 'unexpected', word } : { code: 'unfinished' });
  }
}

function syntaxOf(expression: jsep.Expression): Syntax {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'UnaryExpression') return { kind: 'not', inner: syntaxOf(node.argument) };
  if (node.type !== 'BinaryExpression') return { kind: 'word', word: wordOf(node) };
  const { operator, left, right } = node;
  if (operator === '&&' || operator === '||') return { kind: operator, sides: [syntaxOf(left), syntaxOf(right)] };
  const relation = relations[operator];
  if (!relation) throw new BadCondition({ code: 'unexpected', word: operator });
  return { kind: 'comparison', left: wordOf(left), relation, right: wordOf(right) };
}

function wordOf(expression: jsep.Expression): string {
  const word = culpritIn(expression);
  if (word && expression.type === 'Identifier') return word;
  throw new BadCondition(word ? { code: 'unexpected', word } : { code: 'unfinished' });
}

/** What to point at when an expression stands where it cannot. Of two in a row, that is the second. */
function culpritIn(expression: jsep.Expression): string | undefined {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Compound') return firstWordOf(node.body[1]);
  if (node.type === 'SequenceExpression') return firstWordOf(node.expressions[1]);
  return node.type === 'BinaryExpression' ? node.operator : firstWordOf(node);
}

function firstWordOf(expression?: jsep.Expression): string | undefined {
  const node = expression as jsep.CoreExpression | undefined;
  if (node?.type === 'BinaryExpression') return firstWordOf(node.left);
  if (node?.type === 'UnaryExpression') return node.operator;
  return node?.type === 'Identifier' ? node.name : node && '(';
}
