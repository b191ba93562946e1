import type { Hierarchy } from '../../trace/engine';
import type { Path, Variable } from '../../trace/messages';
import type { Bus, Decoder, Params } from './decoder';
import { decoderFor } from './protocols';
import { fitsRole, type Role } from './roles';

/** `field` is the name of a role or a parameter, or `protocol`. */
export type Problem = { field: string } & (
  | { code: 'unknownProtocol' }
  | { code: 'missingRole' }
  | { code: 'missingSignal'; path: Path }
  /** A real, a text or an event has width 0. */
  | { code: 'width'; width: number; min: number; max: number }
  /** The parameter is not what its `ParamField` allows. */
  | { code: 'range' }
);

export class InvalidBus extends Error {
  constructor(readonly problems: Problem[]) {
    super(JSON.stringify(problems));
  }
}

/** A bus that can be decoded. */
export interface ValidBus {
  decoder: Decoder;
  mapped: Partial<Record<string, Variable>>;
  params: Params;
}

/** At most one problem per field, and none if the bus can be decoded. It loads no signal. */
export async function validateBus(hierarchy: Hierarchy, bus: Bus): Promise<Problem[]> {
  const result = await resolveBus(hierarchy, bus);
  return Array.isArray(result) ? result : [];
}

export async function resolveBus(hierarchy: Hierarchy, bus: Bus): Promise<ValidBus | Problem[]> {
  const decoder = decoderFor(bus.protocol);
  if (!decoder) return [{ field: 'protocol', code: 'unknownProtocol' }];

  const roles = Object.entries(decoder.roles);
  const given = Object.entries(bus.roles).filter(([name]) => Object.hasOwn(decoder.roles, name));
  const variables = await hierarchy.resolve(given.map(([, path]) => path));
  const mapped = Object.fromEntries(given.map(([name], index) => [name, variables[index] ?? undefined]));
  // Where every role is optional, any one of them will do.
  const needsAny = given.length === 0 && !roles.some(([, role]) => role.required);
  const problems = roles.flatMap(([field, role]): Problem[] => {
    const path = bus.roles[field];
    if (path) return signalProblems(field, role, path, mapped[field]);
    return role.required || needsAny ? [{ field, code: 'missingRole' }] : [];
  });

  const { data: params, error } = decoder.params.safeParse(bus.params);
  for (const field of new Set(error?.issues.map(({ path }) => String(path[0]))))
    problems.push({ field, code: 'range' });
  return params && problems.length === 0 ? { decoder, mapped, params } : problems;
}

function signalProblems(field: string, role: Role, path: Path, variable: Variable | undefined): Problem[] {
  if (!variable) return [{ field, code: 'missingSignal', path }];
  const { width } = variable;
  return fitsRole(role, width) ? [] : [{ field, code: 'width', width, min: role.minWidth, max: role.maxWidth }];
}
