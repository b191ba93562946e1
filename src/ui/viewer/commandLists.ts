// Which commands the Viewer shows where. Whatever a window has no room for moves into the overflow menu.
import type { Command } from '../../state/commands/command';
import { addDecoder, transactions } from '../../state/commands/decoders';
import { signalTree } from '../../state/commands/general';
import { fitAll, nextEdge, previousEdge } from '../../state/commands/navigation';

/** At the end of the header, in any window. */
export const headerCommands: Command[] = [
  // Undo, Redo, Command Palette
];

/** Under the thumb, on a phone. */
export const thumbCommands: Command[] = [
  signalTree,
  // Moving about
  previousEdge,
  nextEdge,
  transactions,
];

/** In the header, on a tablet or desktop. */
export const toolbarCommands: Command[] = [
  signalTree,
  // Moving about
  previousEdge,
  nextEdge,
  fitAll,
  transactions,
];

/** At the end of the tab strip, on an upright phone. */
export const tabStripCommands: Command[] = [fitAll];

/** Always in the overflow menu. */
export const menuCommands: Command[] = [
  // The most used first
  addDecoder,
];

/** Offered by a view with no rows. */
export const emptyViewCommands: Command[] = [
  // The first is the main one
  signalTree,
  addDecoder,
];
