import type { Row } from '../../domain/session/model';
import { isEnabled, menuItem, viewerContext, type Command, type ViewerContext } from '../commands/command';
import { editDecoder, showDecoderSignals } from '../commands/decoders';
import { findInRow } from '../commands/find';
import { addNote } from '../commands/notes';
import * as rows from '../commands/rows';
import type { Anchor, MenuItem } from '../screens';
import { selectionTitle } from './arrange';
import { ensureSelected } from './selection';

/** The row menu, from top to bottom. It lists the commands that are enabled for the selection. */
const actions: Command[] = [
  rows.format,
  rows.analog,
  rows.colour,
  addNote,
  rows.showRowValue,
  findInRow,
  rows.expandIntoBits,
  editDecoder,
  showDecoderSignals,
  rows.rename,
  rows.group,
  rows.ungroup,
  rows.selectSeveral,
];

const removals: Command[] = [rows.remove, rows.removeGroup];

export async function showSelectionMenu(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { app } = context;
  const itemsOf = (commands: Command[]): MenuItem[] =>
    commands.filter((command) => isEnabled(app, command)).map((command) => menuItem(app, command, anchor));
  const items = [...itemsOf(actions), ...itemsOf(removals).map((item) => ({ ...item, destructive: true }))];
  await app.screens.show('menu', { title: selectionTitle(context), items, anchor });
}

export function showRowMenu(context: ViewerContext, row: Row, anchor?: Anchor): Promise<void> {
  ensureSelected(context, row);
  return showSelectionMenu(viewerContext(context.app, context), anchor);
}
