import { range } from 'es-toolkit/math';

import { decodeBus, type Transactions } from '../../src/domain/decoders';
import { prefixed } from '../../src/domain/transactions/words';
import { type BusOptions, readBus } from '../busOptions';
import { StreamedArray } from '../json';
import type { Context } from '../verb';

const runRows = 4096;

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

async function* rowsJson(rows: Transactions): AsyncGenerator<string> {
  for (let first = 0; first < rows.count; first += runRows) {
    const run = range(first, Math.min(first + runRows, rows.count)).map((row) => {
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
