// A bus shows in every module that it passes through. Only its fullest and outermost appearance is kept.
import { isSubset, sortBy, uniq } from 'es-toolkit/array';

import type { Job, Trace } from '../../../trace/engine';
import type { SignalId, Variable } from '../../../trace/messages';
import { isInScope, pathKey } from '../../../trace/paths';
import type { Proposal } from './proposals';

/** Signals are taken for one net if this many changes, and their last, are the same. */
const comparedChanges = 256;

export async function foldAliases(trace: Trace, proposals: Proposal[], job: Job): Promise<Proposal[]> {
  const ranked = sortBy(proposals, [
    (proposal) => -Object.keys(proposal.mapped).length,
    (proposal) => proposal.scope.length,
    (proposal) => proposal.stem.length,
  ]);
  const distinct = withoutRepeats(
    ranked,
    ({ signal }) => signal,
    () => true,
  );

  // Many simulators dump each port as a signal of its own, and then only the values show that two are connected.
  const nested = nestedAmong(distinct);
  const signals = uniq(nested.flatMap((each) => [...keysOf(each), ...selectOf(each)]).map(({ signal }) => signal));
  const prints = await fingerprints(trace, signals, job);
  return withoutRepeats(distinct, ({ signal }) => prints.get(signal) ?? signal, areNested);
}

const keysOf = ({ decoder, mapped }: Proposal): Variable[] =>
  decoder.detection.keys.flatMap((key) => mapped[key] ?? []);

const selectOf = ({ select }: Proposal): Variable[] => (select ? [select] : []);

/** A repeat may have only some of the keys, as a UART's transmitter has. */
function withoutRepeats(
  proposals: Proposal[],
  netOf: (variable: Variable) => unknown,
  mayConnect: (one: Proposal, other: Proposal) => boolean,
): Proposal[] {
  const keptByNet = new Map<unknown, Proposal[]>();
  const selectNet = ({ select }: Proposal): unknown => select && netOf(select);
  return proposals.filter((proposal) => {
    const nets = keysOf(proposal).map(netOf);
    const isOriginal = (kept: Proposal): boolean =>
      selectNet(kept) === selectNet(proposal) && isSubset(keysOf(kept).map(netOf), nets) && mayConnect(kept, proposal);
    if (keptByNet.get(nets[0])?.some(isOriginal)) return false;
    for (const net of nets) keptByNet.set(net, [...(keptByNet.get(net) ?? []), proposal]);
    return true;
  });
}

const enclosingScopes = ({ scope }: Proposal): string[] => scope.map((_, depth) => pathKey(scope.slice(0, depth)));

function areNested(one: Proposal, other: Proposal): boolean {
  return isInScope(one.scope, other.scope) || isInScope(other.scope, one.scope);
}

function nestedAmong(proposals: Proposal[]): Proposal[] {
  const holding = new Set(proposals.map(({ scope }) => pathKey(scope)));
  const enclosing = new Set(proposals.flatMap(enclosingScopes));
  return proposals.filter(
    (each) => enclosing.has(pathKey(each.scope)) || enclosingScopes(each).some((scope) => holding.has(scope)),
  );
}

/** A signal that hardly changes has none, since it equals many others by chance. */
async function fingerprints(trace: Trace, signals: SignalId[], job: Job): Promise<Map<SignalId, string>> {
  // Loads them all in one pass.
  await trace.valuesAt(signals, trace.startTime, job);
  const prints = new Map<SignalId, string>();
  for (const signal of signals) {
    const { changes } = await trace.listChanges(signal, trace.startTime + 1n, comparedChanges, job);
    const last = await trace.findChange([signal], trace.endTime, 'previous', job);
    if (changes.times.length > 1) prints.set(signal, `${changes.offsets.join()} ${changes.flags.join('')} ${last}`);
  }
  return prints;
}
