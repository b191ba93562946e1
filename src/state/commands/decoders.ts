import { decoderFor } from '../../domain/decoders';
import type { DecoderRow } from '../../domain/session/model';
import * as edits from '../decoders/edits';
import { exportCsv } from '../decoders/exportCsv';
import { showNextError } from '../decoders/navigate';
import { hasDecoders, togglePanel } from '../panes';
import { soleSelected } from '../rows/selection';
import { receiveSample } from '../sample/receiveSample';
import { viewerCommand, type Command, type ViewerContext } from './command';

/** A command of the row menu, for the selected decoder. */
function decoderCommand(
  look: Pick<Command, 'title' | 'icon'>,
  run: (context: ViewerContext, decoder: DecoderRow) => unknown,
  applies: (context: ViewerContext, decoder: DecoderRow) => boolean,
): Command {
  function selected(context: ViewerContext): DecoderRow | null {
    const row = soleSelected(context);
    return row?.kind === 'decoder' && applies(context, row) ? row : null;
  }
  return viewerCommand({
    ...look,
    enabled: (context) => selected(context) !== null,
    run(context) {
      const decoder = selected(context);
      return decoder && run(context, decoder);
    },
  });
}

export const openSample: Command = {
  title: 'sample.open',
  shortTitle: 'sample.short',
  icon: 'activity',
  run: receiveSample,
};

export const addDecoder = viewerCommand({
  title: 'transactions.addDecoder',
  icon: 'cable',
  shortcuts: ['d'],
  run: edits.askForDecoder,
});

export const editDecoder = decoderCommand(
  { title: 'transactions.editDecoder', icon: 'cable' },
  edits.editDecoder,
  (_, { protocol }) => decoderFor(protocol) !== undefined,
);

export const showDecoderSignals = decoderCommand(
  { title: 'transactions.showSignals', icon: 'listPlus' },
  edits.showSignals,
  (context, decoder) => edits.hiddenSignals(context, decoder).length > 0,
);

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
  enabled: ({ tab }) => hasDecoders(tab),
  run: showNextError,
});

export const decoderSummary = viewerCommand({
  title: 'transactions.summary.title',
  icon: 'chartColumn',
  enabled: ({ tab }) => hasDecoders(tab),
  run: ({ app }) => app.screens.show('decoderSummary', {}),
});

export const exportTransactions = viewerCommand({
  title: 'transactions.export',
  icon: 'fileSpreadsheet',
  enabled: ({ tab }) => hasDecoders(tab),
  run: exportCsv,
});
