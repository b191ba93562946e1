// A cycle-by-cycle model of four pipelines under random back-pressure, in which one stage can be made to fail.
import { range } from 'es-toolkit';

import { seededRandom } from '../support/writers/random';
import { VcdWriter } from '../support/writers/vcd';

const laneCount = 4;
const stageCount = 6;
const cycles = 1200;
/** In picoseconds. */
export const period = 10_000;
const X = 'x'.repeat(16);

const isInReset = (cycle) => (cycle >= 2 && cycle < 6) || (cycle >= 200 && cycle < 204);

/** A `hang` stops a stage from taking words, an `x` spoils its key, and `wrong` flips a bit of that. */
export function randomFault(kind, seed) {
  const random = seededRandom(seed);
  const [lane, stage, cycle] = [random(laneCount), random(stageCount), 300 + random(500)];
  return { kind, lane, stage, cycle, scope: `tb.lane${lane}.stage${stage}` };
}

export function simulate(file, seed, ...faults) {
  const random = seededRandom(seed);
  const writer = new VcdWriter(file);
  const declare = (widths) => Object.entries(widths).map(([name, width]) => [name, writer.variable(name, width)]);
  const newStage = () => ({ signals: declare({ in_valid: 1, in_ready: 1, in_data: 16, key: 16, sum: 16, spare: 16 }) });
  const newLane = () => range(stageCount).map((stage) => writer.scope(`stage${stage}`, newStage));
  const [clock, notReset, lanes] = writer.scope('tb', () => [
    writer.variable('clk', 1),
    writer.variable('rst_n', 1),
    range(laneCount).map((lane) => writer.scope(`lane${lane}`, newLane)),
  ]);

  for (const cycle of range(cycles)) {
    writer.advanceTo(cycle * period);
    writer.set(clock, 1);
    writer.set(notReset, Number(!isInReset(cycle)));
    for (const stages of lanes) {
      if (cycle < 2 || isInReset(cycle)) stages.forEach((stage) => reset(stage, cycle, random));
      else step(stages, random);
    }
    for (const { kind, lane, stage } of faults.filter((fault) => fault.cycle === cycle)) {
      const victim = lanes[lane][stage];
      Object.assign(victim, { hang: { hung: true, in_ready: 0 }, x: { key: X }, wrong: { key: victim.key ^ 1 } }[kind]);
    }
    for (const stage of lanes.flat()) stage.signals.forEach(([name, signal]) => writer.set(signal, stage[name]));
    writer.advanceTo(cycle * period + period / 2);
    writer.set(clock, 0);
  }
  writer.close();
  return file;
}

/** `spare` loses its value in the second reset, and never gets another. */
function reset(stage, cycle, random) {
  const spare = cycle < 100 ? 0 : X;
  Object.assign(stage, { in_valid: 0, in_ready: 0, in_data: X, key: random(), sum: 0, spare, held: null });
}

function step(stages, random) {
  const mix = (one, other) => (one === X || other === X ? X : (one + other) & 0xffff);
  for (const stage of stages.filter(({ in_valid, in_ready }) => in_valid && in_ready)) {
    const held = mix(stage.in_data, stage.key);
    Object.assign(stage, { held, sum: mix(stage.sum, held), in_valid: 0, in_data: X });
  }
  stages.forEach((stage, at) => {
    const source = stages[at - 1] ?? { held: random(3) ? random(0x10000) : null };
    if (stage.in_valid || source.held === null) return;
    Object.assign(stage, { in_valid: 1, in_data: source.held });
    source.held = null;
  });
  if (random(4) === 0) stages.at(-1).held = null;
  for (const stage of stages) stage.in_ready = Number(stage.held === null && !stage.hung && random(4) > 0);
}
