import { createStore } from 'zustand/vanilla';

import { type Failure, findFaults, type Finding } from '../../domain/findings';
import { scopeAmong } from '../../domain/findings/failure';
import type { Path, Time } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { goTo } from '../measure/span';
import { showPanel } from '../panes';
import { runTask } from '../tasks';
import { count } from '../usage/count';
import { perWorkspace } from '../workspace/perWorkspace';

export interface Scans {
  /** The whole trace's findings, once it has been scanned. */
  whole: Finding[] | null;
  /** Listed in their place until the user goes back. */
  beforeFailure: (Failure & { findings: Finding[] }) | null;
}

export const scansOf = perWorkspace(() => createStore<Scans>(() => ({ whole: null, beforeFailure: null })));

export const listedFindings = ({ whole, beforeFailure }: Scans): Finding[] | null => beforeFailure?.findings ?? whole;

function scan({ app, trace }: ViewerContext, failure: Failure | null): Promise<Finding[]> {
  return runTask(app, app.t('findings.scanning'), (job) => findFaults(trace, failure, job));
}

function list(context: ViewerContext, scans: Partial<Scans>): void {
  scansOf(context.app, context).setState(scans);
  showPanel(context.app, 'findings');
  void count(context.app, { event: 'findings_opened' });
}

/** A trace never changes, so it is scanned once. */
export async function listFindings(context: ViewerContext): Promise<void> {
  const whole = scansOf(context.app, context).getState().whole ?? (await scan(context, null));
  list(context, { whole, beforeFailure: null });
}

/** Goes to a failure, and lists what led up to it in the scope that its message's `paths` name. */
export async function listSuspects(context: ViewerContext, time: Time, paths: Path[]): Promise<void> {
  goTo(context, time);
  const failure = { time, scope: await scopeAmong(context.trace.hierarchy, paths) };
  list(context, { beforeFailure: { ...failure, findings: await scan(context, failure) } });
}
