// Which of a bus's signals tell the story of one transaction.
import { sortBy } from 'es-toolkit/array';

import type { Path, Variable } from '../../trace/messages';
import { type Bus, decoderFor, type Kind, type Role } from '../decoders';
import type { Design } from './design';

/** Control lines first. The other uses change nothing from one transaction to the next. */
const tellingUses: (Role['use'] | undefined)[] = ['line', 'address', 'data'];

const handshake = /valid|ready|sel|enable|trans|cyc|stb|ack/;

/** The roles that have no part in a kind of transaction. */
const idleRoles: Partial<Record<Kind, RegExp>> = {
  read: /^(aw|w|b)(valid|ready|addr|resp)$|wdata$/,
  write: /^(ar|r)(valid|ready|addr|resp)$|rdata$/,
  rx: /^tx$/,
  tx: /^rx$/,
};

function rolesOf({ protocol, roles }: Bus): { name: string; path: Path; use?: Role['use'] }[] {
  return Object.entries(decoderFor(protocol)?.roles ?? {}).flatMap(([name, { use }]) =>
    roles[name] ? { name, use, path: roles[name] } : [],
  );
}

export function signalsOf(bus: Bus, kind: Kind): Path[] {
  const telling = rolesOf(bus).filter(({ name, use }) => tellingUses.includes(use) && !idleRoles[kind]?.test(name));
  return sortBy(telling, [({ use }) => tellingUses.indexOf(use), ({ name }) => !handshake.test(name)]).map(
    ({ path }) => path,
  );
}

export async function clockOf({ trace }: Design, bus: Bus): Promise<Variable | undefined> {
  const clocks = rolesOf(bus).filter(({ use }) => use === 'clock');
  const [clock] = await trace.hierarchy.resolve(clocks.map(({ path }) => path));
  return clock ?? undefined;
}
