import * as fc from 'fast-check';

import { vcdOf } from '../support/vcd';

export const widths = { bit: 1, nibble: 4, wide: 70 };
export const names = Object.keys(widths);

/** Few enough that values often repeat, and some of them differ only past 64 bits. */
export const valuesOf = (width) => [
  ...['0', '1', '1'.repeat(width), '1'.padEnd(width, '0')].map((bits) => bits.padStart(width, '0')),
  'x'.padStart(width, '1'),
  'z'.repeat(width),
];

export const change = (lastTime) =>
  fc
    .constantFrom(...names)
    .chain((name) =>
      fc.record({ name: fc.constant(name), time: fc.nat(lastTime), bits: fc.constantFrom(...valuesOf(widths[name])) }),
    );

const inOrder = (changes) => changes.toSorted((one, other) => one.time - other.time);

/** Times are nanoseconds, and are written in steps of `1 / perNs`. */
export function vcdOfRun({ changes, end, gap = null, perNs = 1 }) {
  const lines = changes.map(({ name, time, bits }) => ({ time, text: `b${bits} ${name}` }));
  if (gap) lines.unshift({ time: gap[0], text: '$dumpoff $end' }, { time: gap[1], text: '$dumpon $end' });
  const body = inOrder([{ time: 0, text: '' }, ...lines, { time: end, text: '' }]).filter(({ time }) => time <= end);
  return vcdOf(
    names.map((name) => `reg ${widths[name]} ${name} ${name}`),
    body.map(({ time, text }) => `#${time * perNs}\n${text}`).join('\n'),
    `${1000 / perNs}ps`,
  );
}

export function valueAt(changes, name, time) {
  return inOrder(changes).findLast((each) => each.name === name && each.time <= time)?.bits ?? 'x'.repeat(widths[name]);
}
