import { expect, test } from 'vitest';

import { tempFile } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { runTrace } from './command';

test("prints each name's first difference in the later run's units, from a start time and without what is ignored", async () => {
  const variables = ['reg 2 d data', 'wire 2 d port', 'reg 1 s seed'];
  const before = tempFile(vcdOf([...variables, 'wire 1 o old'], '#0 bx d 0s #1 b0 d #9'));
  const after = tempFile(vcdOf(variables, '#0 b0 d 1s #4500 b10 d #9000', '1ps'));
  const { stdout } = await runTrace(['compare', before, after, '--from', '2ns', '--ignore', 'se*']);
  const difference = { time: '4500', before: '00', after: '10' };
  expect(JSON.parse(stdout)).toMatchObject({
    differences: ['top.data', 'top.port'].map((path) => ({ path, ...difference })),
    onlyBefore: ['top.old'],
    differing: 1,
  });
});
