import { attempt } from 'es-toolkit';

import { SpanFlag } from '../../trace/changes';
import type { FindQuery, Operand, SignalId } from '../../trace/messages';
import { anyOf, related, wholeOperand } from './logic';
import { BadCondition } from './problem';
import { nameIn, parseCondition, type Relation, type Syntax } from './syntax';
import { isNamedValue, readingOf, valueTest, type Subject, type Understood } from './valueTest';

export interface Subjects {
  named(name: string): Promise<Subject | null>;
  /** Those in which a value with no name is looked for. */
  implied(): Promise<Subject[]>;
}

export interface Search {
  /** A hit of any of them is a hit. */
  targets: Pick<FindQuery, 'signals' | 'condition'>[];
  /** The condition as it was understood. */
  text: string;
}

const mirrored: Record<Relation, Relation> = { '==': '==', '!=': '!=', '<': '>', '<=': '>=', '>': '<', '>=': '<=' };

/** It rejects with `BadCondition`. */
export async function compileSearch(typed: string, subjects: Subjects): Promise<Search> {
  const compiler = new Compiler(subjects);
  const syntax = parseCondition(typed);
  if (syntax.kind === 'word' && !(await compiler.subject(syntax.word)))
    return loneValue(syntax.word, await subjects.implied());
  const { condition, text } = await compiler.compile(syntax);
  return { targets: [{ condition, signals: compiler.signals }], text };
}

/** Each row that can hold the value is searched by itself, so that one that has it throughout hides no other. */
function loneValue(word: string, subjects: Subject[]): Search {
  const tests = subjects.flatMap((subject) => {
    const [, understood] = attempt(() => valueTest({ subject, slot: 0, relation: '==', word }));
    return understood ? { ...understood, subject } : [];
  });
  if (tests.length === 0) throw new BadCondition({ code: 'unknownName', word });
  return {
    targets: tests.map(({ condition, subject }) => ({ condition, signals: [subject.variable.signal] })),
    text: tests.map(({ subject, text }) => `${subject.name} == ${text}`).join(', '),
  };
}

class Compiler {
  readonly signals: SignalId[] = [];

  constructor(private readonly subjects: Subjects) {}

  async compile(syntax: Syntax): Promise<Understood> {
    switch (syntax.kind) {
      case 'word':
        return this.nonZero(syntax.word);
      case 'comparison':
        return this.comparison(syntax.left, syntax.relation, syntax.right);
      case 'not': {
        const { condition, text } = await this.compile(syntax.inner);
        return { condition: { not: condition }, text: syntax.inner.kind === 'word' ? `!${text}` : `!(${text})` };
      }
      default: {
        const { kind, sides } = syntax;
        const parts = await Promise.all(sides.map((side) => this.compile(side)));
        const conditions = parts.map(({ condition }) => condition);
        const texts = parts.map(({ text }, at) => (kind === '&&' && sides[at]?.kind === '||' ? `(${text})` : text));
        return { condition: kind === '&&' ? { all: conditions } : anyOf(conditions), text: texts.join(` ${kind} `) };
      }
    }
  }

  subject(word: string): Promise<Subject | null> {
    return this.subjects.named(nameIn(word));
  }

  private async nonZero(word: string): Promise<Understood> {
    const subject = await this.subject(word);
    if (!subject) throw new BadCondition({ code: 'unknownName', word });
    const { encoding } = subject.variable;
    const condition =
      encoding === 'event'
        ? { flagged: { slot: this.slotOf(subject), flags: SpanFlag.high } }
        : related(this.operand(subject), '!=', encoding === 'text' ? { text: '' } : wholeOperand(0n));
    return { condition, text: subject.name };
  }

  private async comparison(leftWord: string, relation: Relation, rightWord: string): Promise<Understood> {
    const left = await this.subject(leftWord);
    const right = left && isNamedValue(left, rightWord) ? null : await this.subject(rightWord);
    if (left && right) {
      const condition = related(this.operand(left), relation, this.operand(right));
      return { condition, text: `${left.name} ${relation} ${right.name}` };
    }
    if (left) return this.test(left, relation, rightWord);
    if (right) return this.test(right, mirrored[relation], leftWord);
    throw new BadCondition({ code: 'unknownName', word: leftWord });
  }

  private test(subject: Subject, relation: Relation, word: string): Understood {
    const { condition, text } = valueTest({ subject, slot: this.slotOf(subject), relation, word });
    return { condition, text: `${subject.name} ${relation} ${text}` };
  }

  private operand(subject: Subject): Operand {
    if (subject.variable.encoding === 'event') throw new BadCondition({ code: 'eventCompared', word: subject.name });
    return { signal: { slot: this.slotOf(subject), reading: readingOf(subject) } };
  }

  private slotOf({ variable: { signal } }: Subject): number {
    if (!this.signals.includes(signal)) this.signals.push(signal);
    return this.signals.indexOf(signal);
  }
}
