import { range } from 'es-toolkit';

type Signals = Record<string, { type: string; changes: [number | string, string][] }>;

/** A VCD with one scope, `top`. A value is written as in the file, without the signal's code. */
export function vcdOfSignals(signals: Signals, end: number | bigint, timescale = '1ns') {
  const entries = Object.entries(signals);
  const declarations = entries.map(([name, { type }], code) => `$var ${type} c${code} ${name} $end`);
  const changes = entries
    .flatMap(([, signal], code) =>
      signal.changes.map(([time, value]) => ({ time, line: `${value}${value.length > 1 ? ' ' : ''}c${code}` })),
    )
    .sort((one, other) => Number(BigInt(one.time) - BigInt(other.time)))
    .map(({ time, line }) => `#${time}\n${line}`);
  const header = [`$timescale ${timescale} $end`, '$scope module top $end', ...declarations, '$upscope $end'];
  return [...header, '$enddefinitions $end', ...changes, `#${end}\n`].join('\n');
}

export const signal = (type, changes) => ({ type, changes: Object.entries(changes) });

export const clock = (halfPeriod, end) => ({
  type: 'wire 1',
  changes: range(0, end, halfPeriod).map((time, index) => [time, String(index % 2)]),
});

/** 100 ns with one of everything. The second state ends in a character that the canvas's font lacks. */
export const gallery = {
  clk: clock(5, 100),
  valid: signal('wire 1', { 0: '0', 10: '1', 30: '0' }),
  sda: signal('wire 1', { 0: 'x', 15: '0', 25: 'z', 45: '1', 55: 'l', 75: 'h' }),
  data: signal('wire 32', {
    0: 'b0',
    10: 'bx',
    30: `b${(0x4000000c).toString(2)}`,
    60: `b${'1'.repeat(32)}`,
    72: 'bz',
  }),
  level: signal('real 64', { 0: 'r1.5', 40: 'rnan', 60: 'r-0.25' }),
  state: signal('string 1', { 0: 'sIDLE', 30: 'sWAIT\\201', 70: 'sDONE' }),
  tick: signal('event 1', { 20: '1', 50: '1', 80: '1' }),
};

export const galleryVcd = vcdOfSignals(gallery, 100);

export const manySignalsVcd = (count) =>
  vcdOfSignals(
    Object.fromEntries(range(count).map((index) => [`s${index}`, signal('wire 1', { 0: '0', 50: '1' })])),
    100,
  );
