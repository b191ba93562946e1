import { withoutExtension } from '../../domain/fileNames';
import { csvColumns, toCsv } from '../../domain/transactions/csv';
import { Merged } from '../../domain/transactions/merged';
import type { ViewerContext } from '../commands/command';
import { shareContent } from '../outgoing';
import { runTask, until } from '../tasks';
import { count } from '../usage/count';
import { tableOf } from './table';
import { wordsOf } from './words';

/** Shares every row that passes the table's filter, the unanswered ones in their place in time. */
export async function exportCsv(viewer: ViewerContext): Promise<void> {
  const { app, entry, trace } = viewer;
  const headings = csvColumns.map((column) => app.t(`transactions.columns.${column}`));
  const style = { headings, words: wordsOf(app.t), timescale: trace.timescale };
  const csv = await runTask(app, app.t('transactions.exporting'), async (job) => {
    const { answered, unanswered } = await until(tableOf(app, viewer), ({ isBusy }) => !isBusy, job);
    return toCsv(new Merged([...answered.parts, ...unanswered.parts]), style, job);
  });
  await shareContent(app, `${withoutExtension(entry.fileName)}.csv`, 'text/csv', csv);
  void count(app, { event: 'shared', kind: 'transactions' });
}
