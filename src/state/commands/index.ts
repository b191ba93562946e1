import type { Command } from './command';
import * as decoders from './decoders';
import * as editing from './editing';
import * as general from './general';
import * as navigation from './navigation';

/** Every action in the app. Each module here exports commands and nothing else. */
export const commands: Command[] = [decoders, editing, general, navigation].flatMap((module) => Object.values(module));
