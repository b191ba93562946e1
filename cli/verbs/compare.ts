import { readTime } from '../../src/domain/time/readTime';
import { describeTimeProblem } from '../../src/state/measure/timeProblem';
import type { Trace } from '../../src/trace/engine';
import type { Time } from '../../src/trace/messages';
import { joinPath } from '../../src/trace/paths';
import type { Context } from '../verb';

const mostListed = 50_000;

interface Options {
  from?: string;
  ignore?: string[];
}

async function startTimeOf(text: string, trace: Trace): Promise<Time> {
  const reading = readTime(text, trace);
  if ('time' in reading) return reading.time;
  const { Refusal, t } = await import('../words');
  throw new Refusal(describeTimeProblem(t, reading.problem, trace));
}

export async function compare(
  { openTrace }: Context,
  beforeFile: string,
  afterFile: string,
  options: Options,
): Promise<object> {
  const [before, after] = [await openTrace(beforeFile), await openTrace(afterFile)];
  const from = options.from === undefined ? 0n : await startTimeOf(options.from, after);
  const query = { from, ignore: options.ignore ?? [], limit: mostListed };
  const { differences, onlyBefore, onlyAfter, ...totals } = await after.compare(before, query);
  return {
    differences: differences.flatMap(({ variables, aliases, time, values }) =>
      [variables[1].path, ...aliases].map((path) => ({
        path: joinPath(path),
        time,
        before: values[0],
        after: values[1],
      })),
    ),
    onlyBefore: onlyBefore.paths.map(joinPath),
    onlyAfter: onlyAfter.paths.map(joinPath),
    ...totals,
  };
}
