import { memoize } from 'es-toolkit/function';

import type { Job, Trace } from '../../trace/engine';
import type { Path, Variable } from '../../trace/messages';
import { pathKey, scopeOf } from '../../trace/paths';
import { isClock } from './names';

/** A flat netlist can have a million in one scope. */
const mostNeighbours = 4096;

/** An open trace, for work that looks around its signals. */
export interface Design {
  trace: Trace;
  /** It stops the work, and follows none of it. */
  job: Job;
  variablesIn(scope: Path): Promise<Variable[]>;
}

export function designOf(trace: Trace, { signal }: Job = {}): Design {
  async function variablesIn(scope: Path): Promise<Variable[]> {
    const page = await trace.hierarchy.variablesIn({
      scope,
      descend: false,
      kinds: ['wire', 'reg', 'integer', 'other'],
      start: 0,
      count: mostNeighbours,
    });
    return page.items;
  }
  return { trace, job: { signal }, variablesIn: memoize(variablesIn, { getCacheKey: pathKey }) };
}

/** The first clock in a signal's scope, or else in the nearest scope around it. */
export async function clockNear(design: Design, path: Path): Promise<Variable | undefined> {
  if (path.length === 0) return undefined;
  const neighbours = await design.variablesIn(scopeOf(path));
  return neighbours.find(isClock) ?? clockNear(design, scopeOf(path));
}
