import { decoderRows } from '../../domain/session/decoderRows';
import { askForDecoder } from '../decoders/edits';
import { exportCsv } from '../decoders/exportCsv';
import { showNextError } from '../decoders/navigate';
import { togglePanel } from '../panes';
import { receiveSample } from '../sample/receiveSample';
import { viewerCommand, type Command, type ViewerContext } from './command';

const hasDecoders = ({ tab }: ViewerContext): boolean => decoderRows(tab.content.rows).length > 0;

export const openSample: Command = {
  title: 'sample.open',
  icon: 'activity',
  run: receiveSample,
};

export const addDecoder = viewerCommand({
  title: 'transactions.addDecoder',
  icon: 'cable',
  shortcuts: ['d'],
  run: askForDecoder,
});

export const transactions = viewerCommand({
  title: 'transactions.title',
  icon: 'table',
  shortcuts: ['t'],
  run: ({ app }) => togglePanel(app, 'transactions'),
});

export const nextError = viewerCommand({
  title: 'transactions.nextError',
  icon: 'octagonAlert',
  shortcuts: ['e'],
  enabled: hasDecoders,
  run: showNextError,
});

export const decoderSummary = viewerCommand({
  title: 'transactions.summary.title',
  icon: 'chartColumn',
  enabled: hasDecoders,
  run: ({ app }) => app.screens.show('decoderSummary', {}),
});

export const exportTransactions = viewerCommand({
  title: 'transactions.export',
  icon: 'fileSpreadsheet',
  enabled: hasDecoders,
  run: exportCsv,
});
