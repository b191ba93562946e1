import { vcdOf } from '../support/vcd';

const words = ['awaddr', 'wdata', 'araddr', 'rdata'];
const lines = ['aw', 'w', 'b', 'ar', 'r'].flatMap((channel) => [`${channel}valid`, `${channel}ready`]);
const driven = [...words, ...lines, 'bresp', 'rresp'];
const widthOf = (name) => (words.includes(name) ? 32 : name.endsWith('resp') ? 2 : 1);

export const axiBus = {
  protocol: 'axi4lite',
  name: 'cpu',
  roles: Object.fromEntries(['aclk', ...driven].map((name) => [name, ['top', name]])),
  params: {},
};

export const read = (araddr) => ({ araddr, arvalid: 1, arready: 1 });
export const readData = (rdata, rresp = 0) => ({ rdata, rresp, rvalid: 1, rready: 1 });
export const write = (awaddr, wdata) => ({ awaddr, wdata, awvalid: 1, awready: 1, wvalid: 1, wready: 1 });
export const writeResponse = (bresp = 0) => ({ bresp, bvalid: 1, bready: 1 });
const slverr = 2;

/** Each cycle names the signals that are not 0 in it. The n-th, counted from 1, is sampled at 10n ns. */
export function axiVcd(cycles) {
  let before = {};
  const body = [...cycles, {}].map((cycle, index) => {
    const changed = driven.filter((name) => index === 0 || (cycle[name] ?? 0) !== (before[name] ?? 0));
    const changes = changed.map((name) => `b${(cycle[name] ?? 0).toString(2)} ${name}\n`).join('');
    before = cycle;
    return `#${index && 10 * index + 5}\n0aclk\n${changes}#${10 * index + 10}\n1aclk`;
  });
  return vcdOf(
    ['aclk', ...driven].map((name) => `wire ${widthOf(name)} ${name} ${name}`),
    body.join('\n'),
  );
}

/** Three reads, of which the last is never answered, and between them a write that fails. */
export const hangVcd = axiVcd([
  ...[read(0x4000_0010), {}, readData(0x2a), {}],
  ...[read(0x4000_0014), {}, readData(0x1e05), {}],
  ...[write(0x4000_0ffc, 1), {}, writeResponse(slverr), {}],
  ...[read(0x4000_0024), {}, {}],
]);

/** The n-th read, counted from 0, is of address 4n and starts at 20n + 10 ns. */
export function manyReadsVcd(count, { failing = -1, thenHang = false } = {}) {
  const reads = Array.from({ length: count }, (_, n) => [read(4 * n), readData(n % 7, n === failing ? slverr : 0)]);
  return axiVcd([...reads.flat(), thenHang ? read(0xdead) : {}]);
}
