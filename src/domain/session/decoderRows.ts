import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { pathKey } from '../../trace/paths';
import { decoderFor, type Bus } from '../decoders';
import { newId, pathField } from '../fields';
import { newSignalRow, type BaseFormat, type DecoderRow, type Row, type SignalRow } from './model';
import { allRows } from './rows';

// What cannot be read counts as left out, so validation reports it.
const storedBus = z.object({
  protocol: z.string(),
  roles: z.record(z.string(), pathField).catch({}),
  params: z.record(z.string(), z.unknown()).catch({}),
});

export function decoderRows(rows: Row[]): DecoderRow[] {
  return allRows(rows).filter((row) => row.kind === 'decoder');
}

export function busOf({ protocol, roles, params }: DecoderRow): Bus {
  return storedBus.parse({ protocol, roles, params });
}

/** The same for two buses that decode alike, in whatever order their fields stand and whether or not defaults do. */
export function busKey({ protocol, roles, params }: Bus): string {
  const withDefaults = decoderFor(protocol)?.params.safeParse(params).data ?? params;
  return JSON.stringify([protocol, Object.entries(roles).sort(), Object.entries(withDefaults).sort()]);
}

/** Such as `APB · regs`. */
export function busTitle({ protocol, name }: { protocol: string; name?: string }): string {
  const title = decoderFor(protocol)?.name ?? protocol;
  return name && name.toLowerCase() !== protocol ? `${title} · ${name}` : title;
}

export function newDecoderRow({ protocol, roles, params }: Bus, name: string): DecoderRow {
  return { kind: 'decoder', id: newId(), name, protocol, roles, params };
}

export function signalRowsForBus({ roles }: Bus, format: BaseFormat): SignalRow[] {
  return uniqBy(Object.values(roles), pathKey).map((path) => newSignalRow(path, format));
}
