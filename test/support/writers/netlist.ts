// A short run of a gate-level netlist: very many variables, nearly all with different names.
import { range } from 'es-toolkit';

import { seededRandom } from './random';
import type { TraceWriter } from './writer';

const NETS_PER_UNIT = 100;
const UNITS_PER_TILE = 100;
const PERIOD = 10_000;
const STEMS = ['req', 'ack', 'sum', 'carry', 'enable', 'select', 'hit', 'miss', 'parity', 'data'];

const nameOf = (net: number) => `${STEMS[net % STEMS.length]}_n${net}`;
const widthOf = (net: number) => (STEMS[net % STEMS.length] === 'data' ? 8 : 1);

/** Twenty paths for a first picture, and one to add to it. */
export const NETLIST_PATHS = {
  shown: ['chip.clk', ...range(19).map((unit) => `chip.tile0.unit${unit}.${nameOf(unit * NETS_PER_UNIT + unit)}`)],
  extra: `chip.tile0.unit0.${nameOf(99)}`,
};

type NetlistOptions = { tiles: number; cycles?: number; seed?: number };

/** Writes the whole trace and closes it. It has a clock, and 10,000 variables in each tile. */
export function writeNetlist(writer: TraceWriter, { tiles, cycles = 100, seed = 1 }: NetlistOptions) {
  const random = seededRandom(seed);
  const { clock, nets } = writer.scope('chip', () => ({
    clock: writer.variable('clk', 1),
    nets: range(tiles).flatMap((tile) => writer.scope(`tile${tile}`, () => declareTile(writer, tile))),
  }));
  writer.advanceTo(0);
  nets.forEach((signal, net) => writer.set(signal, 'x'.repeat(widthOf(net))));
  for (let cycle = 0; cycle < cycles; cycle++) {
    writer.set(clock, 0);
    writer.advanceTo((cycle + 0.5) * PERIOD);
    writer.set(clock, 1);
    for (let net = random(64); net < nets.length; net += 1 + random(64)) writer.set(nets[net]!, random());
    writer.advanceTo((cycle + 1) * PERIOD);
  }
  writer.close();
}

function declareTile(writer: TraceWriter, tile: number) {
  return range(UNITS_PER_TILE).flatMap((unit) => {
    const first = (tile * UNITS_PER_TILE + unit) * NETS_PER_UNIT;
    const nets = range(first, first + NETS_PER_UNIT);
    return writer.scope(`unit${unit}`, () => nets.map((net) => writer.variable(nameOf(net), widthOf(net))));
  });
}
