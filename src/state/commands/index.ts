import type { Command } from './command';
import * as compare from './compare';
import * as decoders from './decoders';
import * as editing from './editing';
import * as find from './find';
import * as findings from './findings';
import * as general from './general';
import * as gtkwave from './gtkwave';
import * as measuring from './measuring';
import * as navigation from './navigation';
import * as notes from './notes';
import * as rows from './rows';
import * as sharing from './sharing';
import * as tabs from './tabs';

/** Every action in the app. Each module here exports commands and nothing else. */
export const commands: Command[] = [
  compare,
  decoders,
  editing,
  find,
  findings,
  general,
  gtkwave,
  measuring,
  navigation,
  notes,
  rows,
  sharing,
  tabs,
].flatMap((module) => Object.values(module));
