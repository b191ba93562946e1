export type FindProblem =
  | { code: 'unfinished' | 'tooLong' }
  | { code: 'unexpected' | 'unknownName' | 'eventCompared'; word: string }
  | { code: 'ambiguousName'; word: string; names: string }
  | { code: 'notAValue' | 'unordered'; word: string; name: string }
  | { code: 'tooWide'; word: string; name: string; width: number };

/** What was typed is no condition on this trace. */
export class BadCondition extends Error {
  constructor(readonly problem: FindProblem) {
    super(JSON.stringify(problem));
  }
}
