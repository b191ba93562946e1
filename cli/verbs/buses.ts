import { mapValues } from 'es-toolkit/object';

import { detectBuses } from '../../src/domain/decoders';
import { joinPath } from '../../src/trace/paths';
import type { Context } from '../verb';

export async function buses({ openTrace }: Context, file: string): Promise<object> {
  const found = await detectBuses(await openTrace(file));
  return { buses: found.map((bus) => ({ ...bus, roles: mapValues(bus.roles, joinPath), scope: joinPath(bus.scope) })) };
}
