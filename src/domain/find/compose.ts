// Builds a condition key by key, and supplies the operators that go without saying.
import { isWord, wordPattern } from './syntax';

const token = new RegExp(`${wordPattern.source}|&&|\\|\\||[!=<>/]=*|\\S`, 'g');

const tokensOf = (text: string): string[] => text.match(token) ?? [];

const isRelation = (text = ''): boolean => !isWord(text) && /[=<>]$/.test(text);

function endsInOperand(text: string): boolean {
  const last = tokensOf(text).at(-1) ?? '';
  return last === ')' || isWord(last);
}

function joined(text: string, next: string): string {
  const start = text.trimEnd();
  return start === '' || /[(!]$/.test(start) || next === ')' ? start + next : `${start} ${next}`;
}

/** The name that a value would now be compared with, if any. */
export function openName(text: string): string | undefined {
  const [last = '', before] = tokensOf(text).reverse();
  if (isRelation(last)) return before;
  return isWord(last) && !isRelation(before) ? last : undefined;
}

export function withName(text: string, name: string): string {
  return joined(endsInOperand(text) ? joined(text, '&&') : text, name);
}

export function withOperator(text: string, operator: string): string {
  return operator === '!' || operator === '(' ? withName(text, operator) : joined(text, operator);
}

export function withValue(text: string, value: string): string {
  return joined(endsInOperand(text) ? joined(text, '==') : text, isWord(value) ? value : `"${value}"`);
}

export function withoutLastToken(text: string): string {
  return text.slice(0, text.lastIndexOf(tokensOf(text).at(-1) ?? '')).trimEnd();
}
