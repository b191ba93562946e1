import { type Failure, findFaults } from '../../src/domain/findings';
import { scopeAmong } from '../../src/domain/findings/failure';
import type { Symptom } from '../../src/domain/findings/finding';
import { readMoment } from '../../src/domain/time/readLog';
import { detailOf, titleOf } from '../../src/state/findings/explain';
import { describeTimeProblem } from '../../src/state/measure/timeProblem';
import type { Trace } from '../../src/trace/engine';
import { joinPath } from '../../src/trace/paths';
import type { Context } from '../verb';
import { Refusal, t } from '../words';

export async function findings({ openTrace }: Context, file: string, { at }: { at?: string }): Promise<object> {
  const trace = await openTrace(file);
  const failure = at === undefined ? null : await readFailure(trace, at);
  const found = await findFaults(trace, failure);
  return {
    ...(failure && { at: { time: String(failure.time), scope: joinPath(failure.scope) } }),
    findings: found.map((finding) => ({
      ...spell(finding),
      text: `${titleOf(t, finding)} (${detailOf(t, finding, trace.timescale)})`,
      effects: finding.effects.map(spell),
    })),
  };
}

async function readFailure(trace: Trace, text: string): Promise<Failure> {
  const reading = readMoment(text, trace);
  if ('problem' in reading) throw new Refusal(describeTimeProblem(t, reading.problem, trace));
  return { time: reading.time, scope: await scopeAmong(trace.hierarchy, reading.log?.paths ?? []) };
}

const spell = ({ kind, time, path }: Symptom): object => ({ kind, time: String(time), path: joinPath(path) });
