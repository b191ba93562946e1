import type { Job, Trace } from '../../../trace/engine';
import type { Path } from '../../../trace/messages';
import type { Bus } from '../decoder';
import { protocols } from '../protocols';
import { validateBus } from '../validation';

export interface DetectedBus extends Bus {
  /** The scope that holds it. */
  scope: Path;
  /** Tells it from its neighbours, such as `m_axil` or `uart0`. */
  name: string;
}

/** Finds buses whose signals are named as their roles. */
export async function detectBuses({ hierarchy }: Trace, _job: Job = {}): Promise<DetectedBus[]> {
  const buses: DetectedBus[] = [];
  for (const { protocol, roles, detection } of protocols) {
    const { items } = await hierarchy.search({ text: `*.${detection.anchors[0]}`, kinds: [], start: 0, count: 100 });
    for (const scope of items.map(({ path }) => path.slice(0, -1))) {
      const found = await hierarchy.resolve(Object.keys(roles).map((role) => [...scope, role]));
      const paths = found.flatMap((variable) => (variable ? [[variable.path.at(-1), variable.path]] : []));
      const bus = { protocol, roles: Object.fromEntries(paths), params: {}, scope, name: scope.at(-1) ?? '' };
      if ((await validateBus(hierarchy, bus)).length === 0) buses.push(bus);
    }
  }
  return buses;
}
