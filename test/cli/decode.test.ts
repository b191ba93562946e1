import { expect, test } from 'vitest';

import { bodyOf, i2cChanges } from '../decoders/waves';
import { tempFile } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { runTrace } from './command';

const capture = vcdOf(['wire 1 scl scl', 'wire 1 sda sda'], bodyOf(i2cChanges('S 10100000 0 00000111 1 P')));

test('decode takes what buses prints', async () => {
  const file = tempFile(capture);
  const { buses } = JSON.parse((await runTrace(['buses', file])).stdout);
  const roles = { scl: 'top.scl', sda: 'top.sda' };
  expect(buses).toEqual([{ protocol: 'i2c', roles, params: {}, scope: 'top', name: 'top' }]);

  const { stdout } = await runTrace(['decode', file, 'i2c', '--roles', JSON.stringify(roles)]);
  expect(JSON.parse(stdout).transactions).toEqual([
    { start: '30', end: '600', kind: 'write', address: '0x50', data: '0x07', status: 'error', reason: 'dataNack' },
  ]);
});

test.each([
  ['{"tx": "top.sda"}', '{"buad": 1}', '“buad” is not one of: baud, dataBits, parity, stopBits, inverted'],
  ['tx=top.sda', '{}', '--roles must be a JSON object that gives each role a path.'],
  ['{"tx": "top.txd"}', '{"dataBits": 4}', 'tx: the trace has no signal top.txd\ndataBits: the allowed values are 5…9'],
])('decode refuses the roles %s with the parameters %s', async (roles, params, message) => {
  const result = await runTrace(['decode', tempFile(capture), 'uart', '--roles', roles, '--params', params]);
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: `${message}\n` });
});
