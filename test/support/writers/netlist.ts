// A short run of a gate-level netlist: very many variables, nearly all with different names.
import { range } from 'es-toolkit';

import { seededRandom } from './random';
import type { TraceWriter } from './writer';

const netsPerUnit = 100;
const unitsPerTile = 100;
const period = 10_000;
const stems = ['req', 'ack', 'sum', 'carry', 'enable', 'select', 'hit', 'miss', 'parity', 'data'];

const nameOf = (net: number) => `${stems[net % stems.length]}_n${net}`;
const widthOf = (net: number) => (stems[net % stems.length] === 'data' ? 8 : 1);

/** Twenty paths for a first picture, and one to add to it. */
export const netlistPaths = {
  shown: ['chip.clk', ...range(19).map((unit) => `chip.tile0.unit${unit}.${nameOf(unit * netsPerUnit + unit)}`)],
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
    writer.advanceTo((cycle + 0.5) * period);
    writer.set(clock, 1);
    for (let net = random(64); net < nets.length; net += 1 + random(64)) writer.set(nets[net]!, random());
    writer.advanceTo((cycle + 1) * period);
  }
  writer.close();
}

function declareTile(writer: TraceWriter, tile: number) {
  return range(unitsPerTile).flatMap((unit) => {
    const first = (tile * unitsPerTile + unit) * netsPerUnit;
    const nets = range(first, first + netsPerUnit);
    return writer.scope(`unit${unit}`, () => nets.map((net) => writer.variable(nameOf(net), widthOf(net))));
  });
}
