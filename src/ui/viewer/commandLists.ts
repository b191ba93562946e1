// Which commands the Viewer shows where. Whatever a window has no room for moves into the overflow menu.
import type { Command } from '../../state/commands/command';
import { compareRuns } from '../../state/commands/compare';
import { addDecoder, transactions } from '../../state/commands/decoders';
import { clearCanvas, redo, undo } from '../../state/commands/editing';
import { find } from '../../state/commands/find';
import { findings, pasteLogLine } from '../../state/commands/findings';
import { commandPalette, saveSession, signalTree } from '../../state/commands/general';
import { exportGtkwave } from '../../state/commands/gtkwave';
import { addMarker, goToTime, listMarkers } from '../../state/commands/measuring';
import { fitAll, nextEdge, previousEdge } from '../../state/commands/navigation';
import { addNote, showNotes } from '../../state/commands/notes';
import { shareAnnotated, shareAsPicture, shareAsWebPage } from '../../state/commands/sharing';

/** At the end of the header, in any window. */
export const headerCommands: Command[] = [undo, redo, commandPalette];

/** In the header of a phone held sideways, which has no height for the overview. */
export const sidewaysCommands: Command[] = [fitAll, goToTime, findings];

/** Under the thumb, on a phone. */
export const thumbCommands: Command[] = [
  signalTree,
  // Moving about
  previousEdge,
  nextEdge,
  // Marking and listing
  addMarker,
  addNote,
  transactions,
];

/** In the header, on a tablet or desktop. */
export const toolbarCommands: Command[] = [
  signalTree,
  // Moving about
  previousEdge,
  nextEdge,
  find,
  goToTime,
  fitAll,
  // Marking and listing
  addMarker,
  addNote,
  transactions,
  findings,
];

/** At the end of the tab strip, on an upright phone. */
export const tabStripCommands: Command[] = [findings, find];

/** At the end of the overview, on an upright phone. */
export const overviewCommands: Command[] = [goToTime, fitAll];

/** Always in the overflow menu. */
export const menuCommands: Command[] = [
  // The most used first
  clearCanvas,
  addDecoder,
  showNotes,
  listMarkers,
  compareRuns,
  shareAnnotated,
  shareAsWebPage,
  shareAsPicture,
  saveSession,
  exportGtkwave,
];

/** Offered by a view with no rows. */
export const emptyViewCommands: Command[] = [
  // The first is the main one
  signalTree,
  findings,
  pasteLogLine,
  addDecoder,
];
