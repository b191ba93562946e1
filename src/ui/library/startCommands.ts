import type { Command } from '../../state/commands/command';
import { openSample } from '../../state/commands/decoders';
import { openFile } from '../../state/commands/general';
import { importGtkwave } from '../../state/commands/gtkwave';

/** The ways in, on the Welcome screen and above the library's lists. */
export const startCommands: Command[] = [
  // The first is the main one
  openSample,
  openFile,
  importGtkwave,
];
