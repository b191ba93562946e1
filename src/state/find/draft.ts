// What the Find sheet says about a condition while it is being written.
import type { TFunction } from 'i18next';

import { compileSearch, type Search } from '../../domain/find/compile';
import { openName } from '../../domain/find/compose';
import { BadCondition, type FindProblem } from '../../domain/find/problem';
import { longestCondition, nameIn } from '../../domain/find/syntax';
import type { Subject } from '../../domain/find/valueTest';
import { withoutLeadingZeros } from '../../domain/formats/bases';
import { formatValue } from '../../domain/formats/value';
import type { BaseFormat } from '../../domain/session/model';
import type { Job } from '../../trace/engine';
import type { ViewerContext } from '../commands/command';
import { subjectsOf } from './subjects';

export type Verdict = { search: Search; problem?: undefined } | { problem: FindProblem; search?: undefined };

export interface Suggestions {
  /** The value at cursor A, as it would be typed. */
  atCursor?: string;
  labels: string[];
}

const prefixes: Partial<Record<BaseFormat, string>> = { hex: '0x', bin: '0b', oct: '0o', ascii: '0x' };

function problemOf(error: unknown): FindProblem {
  if (error instanceof BadCondition) return error.problem;
  throw error;
}

export function judgeCondition(context: ViewerContext, typed: string): Promise<Verdict> {
  return compileSearch(typed, subjectsOf(context)).then(
    (search) => ({ search }),
    (error: unknown) => ({ problem: problemOf(error) }),
  );
}

export function describeProblem(t: TFunction, problem: FindProblem): string {
  return t(`find.problems.${problem.code}`, { replace: { ...problem, most: longestCondition } });
}

function asTyped(raw: string, { variable: { encoding, width }, format, number, labels }: Subject): string {
  const labelled = labels.find(({ value }) => value === `'b${withoutLeadingZeros(raw)}`);
  if (labelled) return labelled.label;
  if (encoding === 'text') return `"${raw}"`;
  // ASCII shows a dot for many different bytes.
  const text = formatValue(raw, { encoding, format: format === 'ascii' ? 'hex' : format, number });
  return width > 1 && !number && !/^[xz]$/.test(text) ? (prefixes[format] ?? '') + text : text;
}

/** Values for the signal that the text has just named. */
export async function suggestValues(context: ViewerContext, typed: string, job?: Job): Promise<Suggestions> {
  const { cursorA } = context.tab.view;
  const word = openName(typed);
  const subject = word && (await subjectsOf(context).named(nameIn(word)).catch(problemOf));
  if (!subject || 'code' in subject) return { labels: [] };
  const [raw] = cursorA === null ? [] : await context.trace.valuesAt([subject.variable.signal], cursorA, job);
  return { atCursor: raw ? asTyped(raw, subject) : undefined, labels: subject.labels.map(({ label }) => label) };
}
