// One signal against one value.
import { SpanFlag } from '../../trace/changes';
import type { Condition, Operand, Reading, Variable } from '../../trace/messages';
import { exactDecimal } from '../../trace/time';
import type { NumberStyle } from '../formats/analog';
import type { BaseFormat } from '../session/model';
import { fitToWidth, readLiteral, type Literal } from './literal';
import { related, wholeOperand } from './logic';
import { BadCondition } from './problem';
import type { Relation } from './syntax';

/** A signal, and how its row shows it. */
export interface Subject {
  name: string;
  variable: Variable;
  format: BaseFormat;
  number: NumberStyle | null;
  /** Each enum label, with a literal for its value. */
  labels: { label: string; value: string }[];
}

export interface Test {
  subject: Subject;
  slot: number;
  relation: Relation;
  word: string;
}

/** With the value spelled so that it leaves no doubt. */
export interface Understood {
  condition: Condition;
  text: string;
}

export function readingOf({ number, format, variable }: Subject): Reading {
  return number?.reading ?? (format === 'sdec' && variable.width > 1 ? 'signed' : 'unsigned');
}

const unquoted = (word: string): string => word.replace(/^"(.*)"$/s, '$1');

function valueLabelled({ labels }: Subject, text: string): string | undefined {
  return labels.find(({ label }) => label.toLowerCase() === text.toLowerCase())?.value;
}

/** Such a word is a value even if a row has it for a name. */
export function isNamedValue(subject: Subject, word: string): boolean {
  return /^(?:[xz]$|")/i.test(word) || valueLabelled(subject, word) !== undefined;
}

export function valueTest(test: Test): Understood {
  const { subject, slot, word } = test;
  const { name, variable, number, format } = subject;
  const text = unquoted(word);
  if (variable.encoding === 'event') throw new BadCondition({ code: 'eventCompared', word: name });
  if (variable.encoding === 'text') return { condition: against(test, 'unsigned', { text }), text: `"${text}"` };
  if (/^'?[xz]$/i.test(word)) {
    const flags = /x/i.test(word) ? SpanFlag.unknown : SpanFlag.floating;
    return { condition: matched(test, { flagged: { slot, flags } }), text: word.slice(-1).toUpperCase() };
  }

  const labelled = valueLabelled(subject, text);
  const showsDecimals = !labelled && (number !== null || variable.encoding === 'real');
  const literal = readLiteral(labelled ?? word, showsDecimals ? 'sdec' : format) ?? characters(test);
  const understood = literal.kind === 'bits' ? bitsTest(test, literal.digits) : decimalTest(test, literal);
  return labelled ? { ...understood, text } : understood;
}

function characters({ subject: { name, format, variable }, word }: Test): Literal {
  const isText = variable.encoding === 'bits' && (format === 'ascii' || word.startsWith('"'));
  if (!isText) throw new BadCondition({ code: 'notAValue', word, name });
  const bytes = new TextEncoder().encode(unquoted(word));
  return { kind: 'bits', digits: Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('') || '0' };
}

function against({ slot, relation }: Test, reading: Reading, constant: Operand): Condition {
  return related({ signal: { slot, reading } }, relation, constant);
}

const isEquality = ({ relation }: Test): boolean => relation === '==' || relation === '!=';

function matched(test: Test, match: Condition): Condition {
  if (!isEquality(test)) throw new BadCondition({ code: 'unordered', word: test.word, name: test.subject.name });
  return test.relation === '==' ? match : { not: match };
}

function tooWide({ word, subject: { name, variable } }: Test): never {
  throw new BadCondition({ code: 'tooWide', word, name, width: variable.width });
}

/** Bits are taken as they stand, whatever sign or point the row reads into them. */
function bitsTest(test: Test, written: string): Understood {
  const { slot, word, subject } = test;
  const { encoding, width } = subject.variable;
  if (encoding === 'real') throw new BadCondition({ code: 'notAValue', word, name: subject.name });
  const digits = fitToWidth(written, width) ?? (isEquality(test) ? tooWide(test) : written);
  if (/[xz?]/.test(digits)) return { condition: matched(test, { like: { slot, digits } }), text: `'b${digits}` };
  const value = BigInt(`0b${digits}`);
  const text = value < 10n ? String(value) : `0x${value.toString(16)} (${value})`;
  return { condition: against(test, 'unsigned', wholeOperand(value)), text };
}

function decimalTest(test: Test, { digits, exponent }: Extract<Literal, { kind: 'decimal' }>): Understood {
  const { variable, number } = test.subject;
  const text = exactDecimal(digits, exponent);
  const shown = readingOf(test.subject);
  if (variable.encoding === 'real' || shown === 'float') {
    const real = variable.width === 32 ? Math.fround(Number(text)) : Number(text);
    return { condition: against(test, 'float', { real }), text };
  }

  const above = (digits * 10n ** BigInt(Math.max(exponent, 0))) << BigInt(number?.fracBits ?? 0);
  const below = 10n ** BigInt(Math.max(-exponent, 0));
  const reading = digits < 0n ? 'signed' : shown;
  const whole = above / below;
  const wrapped = reading === 'signed' ? BigInt.asIntN(variable.width, whole) : BigInt.asUintN(variable.width, whole);
  if (isEquality(test) && wrapped * below !== above) tooWide(test);
  const constant = whole * below === above ? wholeOperand(whole) : { real: Number(above) / Number(below) };
  return { condition: against(test, reading, constant), text };
}
