import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { findFaults } from '../../src/domain/findings';
import { Cancelled } from '../../src/trace/engine';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { faultsIn } from './support';

/** 200 cycles of 10 ns with a reset until 20 ns. `events` are more changes, by time. */
function run(events, [valid, ready] = ['valid', 'ready']) {
  const variables = ['wire 1 c clk', 'wire 1 n rst_n', `wire 1 v ${valid}`, `wire 1 r ${ready}`];
  const usual = { 0: '0n 0v 0r b0 d b0 q', 20: '1n' };
  const body = range(0, 2001, 5).map((time) => `#${time} ${time % 2}c ${usual[time] ?? ''} ${events[time] ?? ''}`);
  return openVcd(vcdOf([...variables, 'wire 4 d data', 'reg 4 q count'], body.join('\n')));
}

const off = '$dumpoff xn xv xr bx d bx q $end';

test.each([
  ['a register that turns X', { 500: 'b1x q' }, 'unknown top.count'],
  ['an X in the last cycle', { 1990: 'bx q' }, 'unknown top.count'],
  ['an X after one in a reset', { 300: '0n bx q', 320: '1n b0 q', 900: 'bx q' }, 'unknown top.count'],
  ['X data that is called valid', { 500: 'bx d', 600: '1v 1r', 610: '0v' }, 'unknown top.data'],
  ['an X and its knock-on effect', { 500: 'bx q', 510: 'xv' }, 'unknown top.count'],
  ['a stall', { 100: '1v', 150: '1r', 160: '0r' }, 'stall top.valid'],
  ['a first request that stalls', { 100: '1v' }, 'stall top.valid'],
  ['a long stall before dumping ends', { 100: '1v', 1900: off }, 'stall top.valid'],
])('%s is one finding', async (_, events, finding) => {
  expect(await faultsIn(run(events))).toEqual([finding]);
});

test.each([
  ['X before reset', { 0: '1n', 5: 'bx q', 10: '0n' }],
  ['X from a later reset', { 900: '0n', 910: 'bx q', 950: '1n' }],
  ['X as the trace ends', { 2000: 'bx q' }],
  ['X that passes', { 500: 'bx q', 900: 'b1 q' }],
  [
    'X that comes and goes',
    { 100: 'bx q', 110: 'b1 q', 120: 'bx q', 130: 'b1 q', 140: 'bx q', 150: 'b1 q', 160: 'bx q' },
  ],
  ['X on an idle bus', { 100: '1v 1r b1 d', 110: '0v bx d' }],
  ['Z and VHDL’s don’t-care', { 500: 'bz d b---- q' }],
  ['back-pressure as long as before', { 100: '1v', 900: '1r', 1200: '0r' }],
  ['an end in mid-transfer', { 1900: '1v' }],
  ['a port that is tied off', { 0: '1v' }],
  ['a stall in a last reset', { 100: '1v 1r', 1200: '0n 0r' }],
  ['a gap to the end', { 400: '1v', 500: off }],
  ['a wait across a gap', { 400: '1v', 500: off, 1900: '$dumpon 1n 1v 0r b0 d b0 q $end' }],
])('%s is no finding', async (_, events) => {
  expect(await faultsIn(run(events))).toEqual([]);
});

test.each([
  ['m_axis_tvalid', 'm_axis_tready'],
  ['io_enq_valid', 'io_enq_ready'],
  ['req_valid_i', 'req_ready_o'],
  ['o_vld', 'i_rdy'],
  ['ReqValid', 'ReqReady'],
  ['valid_in', 'ready_out'],
])('%s pairs with %s', async (valid, ready) => {
  expect(await faultsIn(run({ 100: '1v' }, [valid, ready]))).toEqual([`stall top.${valid}`]);
});

test('the signals of two channels make no pair', async () => {
  expect(await faultsIn(run({ 100: '1v' }, ['tx_valid', 'rx_ready']))).toEqual([]);
});

test('a bus that is declared bit by bit is named once', async () => {
  const vcd = vcdOf(['wire 1 a count [1]', 'wire 1 b count [0]'], '#0 0a 0b #10 xa xb #20');
  expect(await findFaults(await openVcd(vcd), null)).toMatchObject([{ path: ['top', 'count'], effects: [] }]);
});

test('the first of 40,000 signals that turn X is found, in a bounded reply and with progress and Cancel', async () => {
  const ids = range(40_000);
  const all = (value) => ids.map((id) => `${value}s${id}`).join('\n');
  const variables = ids.map((id) => `wire 1 s${id} net${id}`);
  const trace = await openVcd(vcdOf(variables, `#0 ${all(0)} #9 xs39000 #10 ${all('x')} #20`));
  const progress = [];
  const [finding, ...others] = await findFaults(trace, null, { onProgress: (fraction) => progress.push(fraction) });
  expect([finding.path, finding.effects.length, others]).toEqual([['top', 'net39000'], 255, []]);
  expect(new Set(progress).size).toBeGreaterThan(5);
  expect(progress).toEqual(progress.toSorted((one, other) => one - other));

  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(findFaults(trace, null, job)).rejects.toThrow(Cancelled);
});

/** Twenty pipelined reads are issued at once, and one is answered every 8 cycles until `lastAnswer`. */
function queuedReads(lastAnswer) {
  const lines = ['c clk', 'y wb_cyc', 's wb_stb', 'w wb_we', 'k wb_ack', 'l wb_stall'].map((line) => `wire 1 ${line}`);
  const words = ['a wb_adr', 'o wb_dat_w', 'i wb_dat_r'].map((word) => `wire 8 ${word}`);
  const events = { 0: '0y 0s 0w 0l b0 a b0 o b0 i', 20: '1y 1s', 220: '0s' };
  const ack = (time) => Number(time >= 80 && time < lastAnswer + 10 && time % 80 < 10);
  const body = range(0, 1501, 5).map((time) => `#${time} ${time % 2}c ${ack(time)}k ${events[time] ?? ''}`);
  return openVcd(vcdOf([...lines, ...words], body.join('\n')));
}

test('a deep queue is no finding while it moves, and is one soon after it stops', async () => {
  expect(await faultsIn(queuedReads(1440))).toEqual([]);
  expect(await faultsIn(queuedReads(960))).toEqual(['unanswered top.wb_cyc']);
});
