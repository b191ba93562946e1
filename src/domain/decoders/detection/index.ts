import { countBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { Job, Trace } from '../../../trace/engine';
import type { Path } from '../../../trace/messages';
import type { Bus, Decoder } from '../decoder';
import { protocols } from '../protocols';
import { foldAliases } from './aliases';
import { candidateOf } from './candidate';
import { isNumber, spellStem } from './names';
import { type Proposal, proposalsIn } from './proposals';
import { withoutStuckResets } from './resets';
import { Survey } from './survey';

export interface DetectedBus extends Bus {
  /** The scope that holds it. */
  scope: Path;
  /** Tells it from the other buses of its protocol, such as `m_axil` or `uart0`. */
  name: string;
}

/** Finds buses by their signals' names, and their parameters from their first traffic. Each is ready to decode. */
export async function detectBuses(trace: Trace, { onProgress, ...job }: Job = {}): Promise<DetectedBus[]> {
  const buses: DetectedBus[][] = [];
  for (const decoder of protocols) {
    buses.push(await detect(trace, decoder, job));
    onProgress?.(buses.length / protocols.length);
  }
  return buses.flat();
}

async function detect(trace: Trace, decoder: Decoder, job: Job): Promise<DetectedBus[]> {
  const { protocol, detection } = decoder;
  const proposals = await withoutStuckResets(trace, await propose(trace, decoder, job), job);
  const found: { bus: Bus; proposal: Proposal }[] = [];
  for (const proposal of proposals) {
    const bus = { protocol, roles: mapValues(proposal.mapped, ({ path }) => path), params: {} };
    const params = detection.infer ? await detection.infer(candidateOf(trace, proposal, bus, job)) : {};
    if (params) found.push({ bus: { ...bus, params: decoder.params.parse(params) }, proposal });
  }
  const names = shortNames(found.map(({ proposal }) => fullName(proposal)));
  return found.map(({ bus, proposal }, index) => ({ ...bus, scope: proposal.scope, name: names[index] || protocol }));
}

async function propose(trace: Trace, decoder: Decoder, job: Job): Promise<Proposal[]> {
  const survey = new Survey(trace.hierarchy, decoder, job.signal);
  const proposals: Proposal[] = [];
  for (const scope of await survey.anchoredScopes()) proposals.push(...(await proposalsIn(survey, scope)));
  const isComplete = ({ mapped }: Proposal): boolean =>
    Object.entries(decoder.roles).every(([name, { required }]) => !required || mapped[name]);
  return foldAliases(trace, proposals.filter(isComplete), job);
}

function fullName({ scope, stem }: Proposal): Path {
  // A bare number, as of `psel2`, says nothing without its scope.
  if (stem.every(isNumber)) return [...scope.slice(0, -1), [...scope.slice(-1), ...stem].join(' ')];
  return [...scope, spellStem(stem)];
}

/** The shortest ending of each path that no other has. */
function shortNames(paths: Path[]): string[] {
  const names: string[] = [];
  let open = paths.map((path, index) => ({ path, index }));
  for (let length = 1; open.length > 0; length++) {
    for (const { path, index } of open) names[index] = path.slice(-length).join('.');
    const uses = countBy(open, ({ index }) => ` ${names[index]}`);
    open = open.filter(({ path, index }) => path.length > length && uses[` ${names[index]}`]! > 1);
  }
  return names;
}
