import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { scopeAmong } from '../../src/domain/findings/failure';
import { readMoment } from '../../src/domain/time/readLog';
import { openVcd } from '../support/engine';

const timeline = { timescale: { factor: 1, exponent: -12 }, startTime: 0n, endTime: 9_000_000_000n };

function design(...scopes) {
  const nested = scopes.map((name) => `$scope module ${name} $end $var wire 1 ! a $end`).join('\n');
  return openVcd(
    `$timescale 1ps $end ${nested} ${'$upscope $end '.repeat(scopes.length)} $enddefinitions $end #0 0!\n`,
  );
}

async function scopeIn(trace, text) {
  const scope = await scopeAmong(trace.hierarchy, readMoment(text, timeline).log.paths);
  return scope.join('.');
}

/** Each is about 12,500 ps. */
const messages = [
  ['UVM_ERROR /work/tb/dut/scb.sv(120) @ 12500: uvm_test_top.env.scb [SCB] got 0x1f after 20 ns', ''],
  ['UVM_FATAL tb/env.svh(88) @ 12.5 ns: uvm_test_top.env.sqr@@seq [HANG] tb.dut.fifo is full', 'tb.dut.fifo'],
  ['UVM_ERROR @ 12500ps: reporter [mem] read @ 4000: 77', ''],
  ['    12.50ns ERROR    cocotb.tb.dut       test_dut.py:300  in check   Timeout (2000 ns)', 'tb.dut'],
  ['[12500] %Error: tb.sv:2: Assertion failed in TOP.tb.dut.check: bad 55', 'tb.dut'],
  ['ERROR: tb.sv:2: bad 55\n       Time: 12500 Scope: tb.dut', 'tb.dut'],
  ['FATAL: a.sv:31: \n       Time: 12500 Scope: tb', 'tb'],
  ['tb.sv:25: $finish called at 12500 (1ps)', ''],
  ['tb.vhd:1:85:@12500ps:(assertion error): bad 55 at 3 ns', ''],
  [
    'tb.vhd:1:85:@12500ps:(assertion failure): bad\nghdl:error: assertion failed\nin process .tb(a).dut@core(rtl).p',
    'tb.dut',
  ],
  ['# ** Error: waited 500 ns\n#    Time: 12500 ps  Iteration: 1  Instance: /TB/Dut', 'tb.dut'],
  ['# ** Fatal: bad\n#    Time: 12500 ps  Iteration: 0  Process: /tb/dut/fifo/line__42 File: /tb/a.vhd', 'tb.dut.fifo'],
  ['# ** Error: Assertion error.\n#    Time: 12500 ps Started: 5 ns  Scope: tb.dut.a_ok File: a.sv Line: 9', 'tb.dut'],
  ['mismatch in tb.dut at time 12500: got 31, not 32', 'tb.dut'],
  [
    'UVM_INFO @ 10: reporter [A] tb.dut.fifo ok\nUVM_ERROR @ 12500: reporter [B] tb.dut\nUVM_ERROR @ 13000: r',
    'tb.dut',
  ],
  ['1.00ns INFO cocotb.tb.dut ok\n12.50ns ERROR cocotb.tb bad\n13.00ns INFO cocotb.regression done', 'tb'],
];

const dressings = [
  (text) => text,
  (text) => text.replace(/\S+/g, '\x1b[1;31m$&\x1b[0m'),
  (text) => text.replace(/\S+/g, '[31m$&[0m'),
  (text) => text.replace(/^/gm, '[2026-03-04T12:30:45.123Z] 12:30:45 job 17 | '),
  (text) => `> ${text.replace(/ +/g, '\r\n> ')}`,
  (text) => `\ufeff${text.replaceAll(' ', '\u00a0')}\u200b\n`,
];

test.each(messages)('reads %j, however it is dressed', async (message, scope) => {
  const trace = await design('tb', 'dut', 'fifo');
  for (const text of dressings.map((dress) => dress(message))) {
    expect(readMoment(text, timeline), text).toMatchObject({ time: 12500n });
    expect(await scopeIn(trace, text), text).toBe(scope);
  }
});

test('a scope is found under TOP, whether or not the message names that', async () => {
  const trace = await design('TOP', 'tb', 'dut');
  expect(await scopeIn(trace, 'Time: 5 Scope: tb.dut')).toBe('TOP.tb.dut');
  expect(await scopeIn(trace, '[5] %Error: a.sv:2: Assertion failed in TOP.tb.dut: bad')).toBe('TOP.tb.dut');
  expect(await scopeIn(trace, 'UVM_ERROR @ 5: uvm_test_top.env [A] bad')).toBe('');
});

test.each([
  '%Error: tb.sv:120: Verilog $stop',
  "** Error: scb.sv(77): read @ 0x4000: got 32'h12, expected 18",
  'mem[12] is 40 at address 300',
  '# End time: 12:30:45 on Mar 04,2026, Elapsed time: 0:00:02',
])('%j holds no time', (text) => {
  expect(readMoment(text, timeline)).toEqual({ problem: 'notATime' });
});

test('a time from another run is shown as it was read, and refused', () => {
  expect(readMoment('UVM_ERROR @ 50 ms: a', timeline)).toMatchObject({ problem: 'afterEnd', log: { stamp: '50 ms' } });
});

test('any mix of the words of logs gives a time within the trace, or a problem', () => {
  const words = fc.constantFrom(...messages.flatMap(([message]) => message.split(/\b/)));
  fc.assert(
    fc.property(fc.array(words, { size: 'medium' }), (parts) => {
      const { time, problem } = readMoment(parts.join(''), timeline);
      expect(problem !== undefined || (time >= 0n && time <= timeline.endTime)).toBe(true);
    }),
  );
});
