import { range } from 'es-toolkit';

import { signal, vcdOfSignals } from '../canvas/fixture';

export const bitsOf = (value, width) => BigInt.asUintN(width, BigInt(value)).toString(2).padStart(width, '0');

export const singleBits = (value) => bitsOf(new Uint32Array(Float32Array.of(value).buffer)[0], 32);

const sampled = (type, step, valueAt) => ({ type, changes: range(0, 10_000, step).map((at) => [at, valueAt(at)]) });

/** 10 µs of numbers. `dac` starts at 0x0180, `gain` holds singles, and `noise` is far denser than any screen. */
export const curvesVcd = vcdOfSignals(
  {
    dac: sampled('wire 16', 50, (at) =>
      at >= 7000 && at < 7800 ? 'bx' : `b${bitsOf(Math.round(0x180 * Math.cos(Math.max(0, at - 1000) / 600)), 16)}`,
    ),
    gain: sampled('wire 32', 2000, (at) => `b${singleBits([0.1, -3, Infinity, 8, NaN][at / 2000])}`),
    level: signal('real 64', { 0: 'r1.5', 3000: 'rnan', 4000: 'r-0.25', 8000: 'r1' }),
    noise: sampled('wire 8', 1, (at) => (at === 5001 ? 'bz' : `b${bitsOf((at % 2 ? 1 : -1) * (at >> 7), 8)}`)),
  },
  10_000,
);

const scope = (name, ...members) => `$scope module ${name} $end\n${members.join('\n')}\n$upscope $end`;
const wires = (...names) => names.map((name) => `$var wire 1 w ${name} $end`);

/** Six signals in and under `top.cpu`, and two beside it. */
export const scopedNames = [
  'clk',
  'cpu.valid',
  'cpu.mem_axi_wvalid',
  'cpu.mem_axi_wready',
  'cpu2.valid',
  'cpu.alu.carry',
  'cpu.alu.down',
  'cpu.alu.up',
];

export const scopedVcd = [
  '$timescale 1ns $end',
  scope(
    'top',
    ...wires('clk'),
    scope(
      'cpu',
      ...wires('valid', 'mem_axi_wvalid', 'mem_axi_wready'),
      scope('alu', ...wires('carry'), '$var wire 4 d down [7:4] $end', '$var wire 4 u up [0:3] $end'),
    ),
    scope('cpu2', ...wires('valid')),
  ),
  '$enddefinitions $end',
  '#0\n0w\nb1100 d\nb1000 u\n#40\n1w\nb10x1 d\n#100\n',
].join('\n');
