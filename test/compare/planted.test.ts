import { execFileSync, spawnSync } from 'node:child_process';
import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { joinPath } from '../../src/trace/paths';
import { randomFault, simulate } from '../findings/pipelines';
import { tempFolder, testEngine } from '../support/engine';

const seeds = (count) => range(count).map((index) => 100 * Number(process.env.SEED ?? 1) + index);

async function differingPaths(...files) {
  const { engine } = testEngine();
  const [before, after] = await Promise.all(files.map((file) => engine.openTrace(file)));
  onTestFinished(() => Promise.all([before.close(), after.close()]));
  const { differences, compared } = await after.compare(before, { from: 0n, ignore: [], limit: 1000 });
  expect(compared).toBeGreaterThan(40);
  return differences.map(({ variables }) => joinPath(variables[1].path));
}

test.each(seeds(6))('a wrong value planted in the model with seed %i comes before all that it spoils', async (seed) => {
  const run = (...faults) => simulate(join(tempFolder(), 'run.vcd'), seed, ...faults);
  const fault = randomFault('wrong', seed);
  const [first, ...effects] = await differingPaths(run(), run(fault));
  expect(first).toBe(`${fault.scope}.key`);
  expect(effects).toContain(`${fault.scope}.sum`);
});

test.skipIf(spawnSync('iverilog', ['-V']).error).each(seeds(3))(
  'an Icarus run with seed %i is the same in four formats, and has its planted wrong value first in each',
  async (seed) => {
    const { stage, cycle } = randomFault('wrong', seed);
    const cwd = tempFolder();
    execFileSync('iverilog', ['-g2012', join(__dirname, '../findings/pipeline.sv')], { cwd });
    function run(format, ...plusargs) {
      const file = join(tempFolder(), `run.${format}`);
      execFileSync('vvp', ['a.out', `-${format}`, `+seed=${seed}`, `+at=${cycle}`, ...plusargs], { cwd });
      renameSync(join(cwd, 'run.vcd'), file);
      return file;
    }

    const [healthy, faulty] = [run('vcd'), run('vcd', `+wrong${stage}`)];
    for (const format of ['fst', 'lxt', 'lxt2']) {
      const same = run(format);
      expect(await differingPaths(healthy, same)).toEqual([]);
      expect((await differingPaths(same, faulty))[0]).toBe(`tb.stages[${stage}].u.key`);
    }
  },
);
