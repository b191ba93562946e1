import type { Bus } from '../../domain/decoders';
import { busOf, newDecoderRow, signalRowsForBus } from '../../domain/session/decoderRows';
import type { DecoderRow, SignalRow } from '../../domain/session/model';
import { replaceRows, shownPaths } from '../../domain/session/rows';
import { pathKey } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { count } from '../usage/count';
import { revealRow } from '../waves/view';

/** A bus, and what its row is called. */
export interface NamedBus extends Bus {
  name: string;
}

export function addDecoder(context: ViewerContext, bus: NamedBus): void {
  const row = newDecoderRow(bus, bus.name);
  context.edit(context.app.t('transactions.added', { name: bus.name }), ({ rows }) => rows.push(row));
  context.setView({ selectedRows: [row.id] });
  revealRow(context, row.id);
  context.app.panes.setState({ panel: 'transactions' });
  void count(context.app, { event: 'decoder_added', protocol: bus.protocol });
}

export async function askForDecoder(context: ViewerContext): Promise<void> {
  const bus = await context.app.screens.show('decoder', {});
  if (bus) addDecoder(context, bus);
}

export async function editDecoder({ app, edit }: ViewerContext, decoder: DecoderRow): Promise<void> {
  const bus = await app.screens.show('decoder', { editing: { ...busOf(decoder), name: decoder.name } });
  if (!bus) return;
  edit(app.t('transactions.edited', { name: bus.name }), (content) =>
    replaceRows(content, (row) => (row.id === decoder.id ? { ...newDecoderRow(bus, bus.name), id: row.id } : row)),
  );
}

/** Rows for those of a decoder's signals that the tab does not show. */
export function hiddenSignals({ app, tab }: ViewerContext, decoder: DecoderRow): SignalRow[] {
  const shown = shownPaths(tab.content.rows);
  const rows = signalRowsForBus(busOf(decoder), app.settings.getState().defaultFormat);
  return rows.filter(({ path }) => !shown.has(pathKey(path)));
}

export function showSignals(context: ViewerContext, decoder: DecoderRow): void {
  const added = hiddenSignals(context, decoder);
  context.edit(context.app.t('tree.added', { count: added.length }), (content) =>
    replaceRows(content, (row) => (row.id === decoder.id ? [row, ...added] : row)),
  );
}
