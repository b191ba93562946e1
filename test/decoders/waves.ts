// Writes small traces from lists of changes, and decodes them.
import { decodeBus, decoderFor, type Params, type Transactions } from '../../src/domain/decoders';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';

/** A number, or bits such as `x`. */
export type Levels = Record<string, number | bigint | string | undefined>;
export type Change = [time: number | bigint, levels: Levels];

export function bodyOf(changes: Change[]) {
  const inOrder = [...changes].sort(([a], [b]) => Number(BigInt(a) - BigInt(b)));
  const lines = (levels: Levels) => Object.entries(levels).map(([name, value]) => `b${value!.toString(2)} ${name}`);
  return inOrder.flatMap(([time, levels]) => [`#${time}`, ...lines(levels)]).join('\n');
}

/** Cycle n is sampled at time 10 n + 10, and driven on the edge before, as a flop would. */
export function cycles(clock: string, list: Levels[]): Change[] {
  return [...list, {}].flatMap((levels, cycle): Change[] => [
    [10 * cycle, { [clock]: 1, ...levels }],
    [10 * cycle + 5, { [clock]: 0 }],
  ]);
}

/** A level every `step`, from text such as `0 1100 1`. */
export function serial(line: string, from: number, step: number, bits: string): Change[] {
  return [...bits.replaceAll(' ', '')].map((bit, index) => [Math.round(from + index * step), { [line]: bit }]);
}

/** Maps the required roles, which start at 0, and those that `changes` name. */
export async function busOf(
  protocol: string,
  changes: Change[],
  params: Params = {},
  widths: Record<string, number> = {},
) {
  const named = new Set(changes.flatMap(([, levels]) => Object.keys(levels)));
  const roles = Object.entries(decoderFor(protocol)!.roles).filter(([name, role]) => role.required || named.has(name));
  const variables = roles.map(([name, { minWidth, use }]) => {
    return `wire ${widths[name] ?? (use === 'address' || use === 'data' ? 32 : minWidth)} ${name} ${name}`;
  });
  const start: Change = [changes[0]![0], Object.fromEntries(roles.map(([name]) => [name, 0]))];
  const trace = await openVcd(vcdOf(variables, bodyOf([start, ...changes])));
  return { trace, bus: { protocol, params, roles: Object.fromEntries(roles.map(([name]) => [name, ['top', name]])) } };
}

export async function transactionsOf(...args: Parameters<typeof busOf>) {
  const { trace, bus } = await busOf(...args);
  return decodeBus(trace, bus);
}

/** Such as `10-30 R 40 → 2a error slverr`. */
export function linesOf(rows: Transactions) {
  return Array.from({ length: rows.count }, (_, row) => {
    const parts = [`${rows.start(row)}-${rows.end(row)}`, rows.label(row), rows.status(row), rows.reason(row)];
    return parts.filter(Boolean).join(' ');
  });
}

export async function decoded(...args: Parameters<typeof busOf>) {
  return linesOf(await transactionsOf(...args));
}

/** 30 units for each START (S), STOP (P) and bit. A released line is z. */
export function i2cChanges(script: string): Change[] {
  const phases = [...script.replaceAll(' ', '')].flatMap((symbol) => {
    const [before, after] = { S: 'z0', P: '0z', 0: '00', 1: 'zz' }[symbol]!;
    return [{ scl: 0, sda: before }, { scl: 'z' }, { sda: after }];
  });
  return [{ scl: 'z', sda: 'z' }, ...phases].map((levels, index) => [10 * index, levels]);
}

/** Chip select falls at 10, and a bit takes 20 units. `miso` is the inverse of `mosi`. */
export function spiChanges(frames: string[], cpol = 0, cpha = 0): Change[] {
  const phases = frames.flatMap((frame) => [
    { cs_n: 0 },
    ...[...frame].flatMap((bit) => [
      { sclk: cpol ^ cpha, mosi: bit, miso: 1 - Number(bit) },
      { sclk: 1 ^ cpol ^ cpha },
    ]),
    { sclk: cpol },
    { cs_n: 1 },
  ]);
  return [{ cs_n: 1, sclk: cpol, mosi: 0, miso: 0 }, ...phases].map((levels, index) => [10 * index, levels]);
}
