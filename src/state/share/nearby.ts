import { range, sortBy } from 'es-toolkit';

import type { ReportSection } from '../../domain/share/report';
import { outcomeOf } from '../../domain/transactions/words';
import type { Time } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import type { ViewerContext } from '../commands/command';
import { wordsOf } from '../decoders/words';
import type { DecodedBus } from './choices';

const mostRows = 8;
const columns = ['start', 'end', 'decoder', 'type', 'address', 'data', 'status'] as const;

/** The transactions that are under way at a time, and then those nearest to it. */
export function nearbyTransactions(
  { app: { t }, trace }: ViewerContext,
  buses: DecodedBus[],
  time: Time,
): ReportSection['table'] {
  const words = wordsOf(t);
  const candidates = buses.flatMap(({ name, transactions }) => {
    const next = transactions.firstFrom(time);
    return range(Math.max(0, next - mostRows), Math.min(transactions.count, next + mostRows)).map((row) => {
      const [start, end] = [transactions.start(row), transactions.end(row)];
      const cells = [
        formatTime(start, trace.timescale),
        formatTime(end, trace.timescale),
        name,
        words[transactions.kind(row)],
        transactions.address(row) ?? '',
        [...transactions.data(row), transactions.text(row) ?? ''].join(' ').trim(),
        outcomeOf(transactions, row, words),
      ];
      const distance = Math.max(0, Number(start - time), Number(time - end));
      return { start, distance, cells, isTrouble: transactions.status(row) !== 'ok' };
    });
  });
  return {
    caption: t('share.report.nearby', { time: formatTime(time, trace.timescale) }),
    headings: columns.map((column) => t(`transactions.columns.${column}`)),
    rows: sortBy(sortBy(candidates, ['distance']).slice(0, mostRows), ['start']),
  };
}
