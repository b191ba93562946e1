// A long run of a small chip, in which a few signals are busy and most are nearly idle.
import { range } from 'es-toolkit';

import { seededRandom, type Random } from './random';
import type { Signal, TraceWriter } from './writer';

const cores = 16;
const registersPerCore = 300;
const period = 10_000;
const resetCycles = 4;
const floatingWord = 'z'.repeat(32);

/** Twenty paths for a first picture, and a busy one to add to it. */
export const socPaths = {
  shown: [
    ...['clk', 'rst_n', 'voltage', 'bus_data', 'core0.registers.r7'].map((name) => `soc.${name}`),
    ...range(3).flatMap((core) => ['valid', 'state', 'pc', 'instr', 'result'].map((name) => `soc.core${core}.${name}`)),
  ],
  extra: 'soc.cycle',
};

export type SocOptions = {
  /** A cycle takes about 1,700 bytes of VCD, or 180 of FST. */
  cycles: number;
  seed?: number;
  /** As from an event-driven simulator: X until reset ends, Z on the idle bus, and gate delays between the edges. */
  fourState?: boolean;
};

type Run = { writer: TraceWriter; random: Random; fourState: boolean };
type Core = ReturnType<typeof declareCore>;

/** Writes the whole trace and closes it. */
export function writeSoc(writer: TraceWriter, { cycles, seed = 1, fourState = false }: SocOptions) {
  const run = { writer, random: seededRandom(seed), fourState };
  const soc = writer.scope('soc', () => declareSoc(writer));
  writer.advanceTo(0);
  for (const [signal, width] of soc.widths) writer.set(signal, fourState ? 'x'.repeat(width) : 0);
  for (let cycle = 0; cycle < cycles; cycle++) {
    const risingEdge = cycle * period + period / 2;
    writer.advanceTo(risingEdge);
    writer.set(soc.clock, 1);
    writer.set(soc.cycle, cycle);
    if (cycle <= resetCycles) writer.set(soc.notReset, Number(cycle === resetCycles));
    else stepLogic(run, soc, cycle, risingEdge);
    writer.advanceTo(risingEdge + period / 2);
    writer.set(soc.clock, 0);
  }
  writer.close();
}

function declareSoc(writer: TraceWriter) {
  const widths = new Map<Signal, number>();
  const bits = (name: string, width: number) => {
    const signal = writer.variable(name, width);
    widths.set(signal, width);
    return signal;
  };
  return {
    widths,
    clock: bits('clk', 1),
    notReset: bits('rst_n', 1),
    cycle: bits('cycle', 32),
    busData: bits('bus_data', 32),
    voltage: writer.variable('voltage', 'real'),
    cores: range(cores).map((core) => writer.scope(`core${core}`, () => declareCore(writer, bits))),
  };
}

function declareCore(writer: TraceWriter, bits: (name: string, width: number) => Signal) {
  return {
    valid: bits('valid', 1),
    state: bits('state', 3),
    pc: bits('pc', 32),
    instruction: bits('instr', 32),
    operand: bits('operand', 32),
    result: bits('result', 32),
    registers: writer.scope('registers', () => range(registersPerCore).map((register) => bits(`r${register}`, 16))),
    isRunning: false,
    address: 0,
  };
}

function stepLogic(run: Run, soc: ReturnType<typeof declareSoc>, cycle: number, time: number) {
  const { writer, random, fourState } = run;
  if (cycle % 4 === 0) writer.set(soc.voltage, 0.9 + Math.sin(cycle / 400) / 20);
  if (random(3) === 0) writer.set(soc.busData, fourState && random(2) === 0 ? floatingWord : random());
  for (const core of soc.cores) {
    if (fourState && random(4) === 0) {
      time += 1 + random(Math.floor(period / 2 / cores) - 1);
      writer.advanceTo(time);
    }
    stepCore(run, core);
  }
}

function stepCore({ writer, random }: Run, core: Core) {
  if (random(core.isRunning ? 16 : 8) === 0) {
    core.isRunning = !core.isRunning;
    writer.set(core.valid, Number(core.isRunning));
    writer.set(core.state, random(6));
  }
  if (!core.isRunning) return;
  core.address = random(8) === 0 ? 4 * random(1 << 16) : core.address + 4;
  writer.set(core.pc, core.address);
  writer.set(core.instruction, random());
  writer.set(core.operand, random());
  writer.set(core.result, random() >> random(32));
  if (random(8) === 0) writer.set(core.registers[random(registersPerCore)]!, random());
}
