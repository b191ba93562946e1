import { omit } from 'es-toolkit/object';

import type { Job, Trace } from '../../../trace/engine';
import type { Proposal } from './proposals';

/**
 * Names can lie about polarity, and a reset that is read the wrong way round hides all traffic. So one that seems to
 * hold its bus in reset both halfway through the trace and at its end is left out.
 */
export async function withoutStuckResets(trace: Trace, proposals: Proposal[], job: Job): Promise<Proposal[]> {
  const resets = proposals.flatMap((proposal) =>
    Object.entries(proposal.decoder.roles).flatMap(([name, role]) => {
      const signal = proposal.mapped[name]?.signal;
      return role.use === 'reset' && signal !== undefined ? { proposal, name, signal, role } : [];
    }),
  );
  const signals = resets.map(({ signal }) => signal);
  const halfway = await trace.valuesAt(signals, (trace.startTime + trace.endTime) / 2n, job);
  const atEnd = await trace.valuesAt(signals, trace.endTime, job);
  const stuck = resets.filter(({ role }, at) => !(role.activeHigh ? /[0l]/ : /[1h]/).test(halfway[at]! + atEnd[at]!));
  const stuckRoles = new Map(stuck.map(({ proposal, name }) => [proposal, [name]]));
  return proposals.map((proposal) => ({ ...proposal, mapped: omit(proposal.mapped, stuckRoles.get(proposal) ?? []) }));
}
