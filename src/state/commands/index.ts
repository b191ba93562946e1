import type { Command } from './command';
import * as general from './general';

/** Every action in the app. Each module here exports commands and nothing else. */
export const commands: Command[] = [general].flatMap((module) => Object.values(module));
