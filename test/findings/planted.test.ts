import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { scopeAmong } from '../../src/domain/findings/failure';
import { readMoment } from '../../src/domain/time/readLog';
import { openFile, tempFolder } from '../support/engine';
import { randomFault, simulate } from './pipelines';
import { faultsIn } from './support';

const seeds = (count) => range(count).map((index) => 100 * Number(process.env.SEED ?? 1) + index);

describe.each(seeds(6))('the model with seed %i', (seed) => {
  const run = (...faults) => faultsIn(openFile(simulate(join(tempFolder(), 'run.vcd'), seed, ...faults)));

  test('has no findings while healthy', async () => {
    expect(await run()).toEqual([]);
  });

  test('has its planted hang as the one finding', async () => {
    const hang = randomFault('hang', seed);
    expect(await run(hang)).toEqual([`stall ${hang.scope}.in_valid`]);
  });

  test('has its planted X first', async () => {
    const x = randomFault('x', seed);
    expect((await run(x))[0]).toBe(`unknown ${x.scope}.key`);
  });
});

describe.skipIf(spawnSync('iverilog', ['-V']).error).each(seeds(3))('Icarus with seed %i', (seed) => {
  const { stage, cycle } = randomFault('any', seed);

  async function run(...plusargs) {
    const options = { cwd: tempFolder(), encoding: 'utf8' };
    execFileSync('iverilog', ['-g2012', join(__dirname, 'pipeline.sv')], options);
    const log = execFileSync('vvp', ['a.out', `+seed=${seed}`, `+at=${cycle}`, ...plusargs], options);
    return { log, trace: await openFile(join(options.cwd, 'run.vcd')) };
  }

  test('has no findings while healthy', async () => {
    expect(await faultsIn((await run()).trace)).toEqual([]);
  });

  test('has its planted hang as the one finding', async () => {
    const { trace } = await run(`+hang=${stage}`);
    expect(await faultsIn(trace)).toEqual([`stall tb.stages[${stage}].u.in_valid`]);
  });

  test('has its planted X first, also from its log', async () => {
    const { trace, log } = await run(`+x=${stage}`);
    const cause = `unknown tb.stages[${stage}].u.key`;
    expect((await faultsIn(trace))[0]).toBe(cause);

    const reading = readMoment(log, trace);
    const scope = await scopeAmong(trace.hierarchy, reading.log.paths);
    expect(scope).toEqual(['tb', `stages[${stage}]`, 'u']);
    expect((await faultsIn(trace, { time: reading.time, scope }))[0]).toBe(cause);
  });
});
