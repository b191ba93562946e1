import { vcdOf } from '../support/vcd';

/** `valid` is high from 20 to 60 ns, and `data` takes its one value at 20 ns. */
export function runVcd({ data = '101010', unit = 'ns', endNs = 100, spares = 'abcdefgh' } = {}) {
  const at = (ns) => `#${unit === 'ps' ? ns * 1000 : ns}`;
  const variables = ['wire 1 v valid', 'wire 8 w data', ...[...spares].map((name) => `wire 1 ${name} ${name}`)];
  return vcdOf(variables, `#0\n0v\nb0 w\n${at(20)}\n1v\nb${data} w\n${at(60)}\n0v\n${at(endNs)}`, `1${unit}`);
}
