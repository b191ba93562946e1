import { range } from 'es-toolkit/math';

import { decodeBus, type Transactions } from '../../src/domain/decoders';
import { type BusOptions, readBus } from '../busOptions';
import { StreamedArray } from '../json';
import type { Context } from '../verb';

const RUN_ROWS = 4096;

export async function decode(
  { openTrace }: Context,
  file: string,
  protocol: string,
  options: BusOptions,
): Promise<object> {
  const trace = await openTrace(file);
  const transactions = await decodeBus(trace, await readBus(trace.hierarchy, protocol, options));
  return { transactions: new StreamedArray(rowsJson(transactions)) };
}

const prefixed = (word: string): string => (word === 'x' ? word : `0x${word}`);

async function* rowsJson(rows: Transactions): AsyncGenerator<string> {
  for (let first = 0; first < rows.count; first += RUN_ROWS) {
    const run = range(first, Math.min(first + RUN_ROWS, rows.count)).map((row) => {
      const address = rows.address(row);
      return {
        start: String(rows.start(row)),
        end: String(rows.end(row)),
        kind: rows.kind(row),
        address: address && prefixed(address),
        data: rows.data(row).map(prefixed).join(' '),
        status: rows.status(row),
        reason: rows.reason(row),
        text: rows.text(row),
      };
    });
    yield JSON.stringify(run).slice(1, -1);
  }
}
