import type { App } from '../app';
import type { StagedFile } from './importTrace';

/**
 * Opens the files of a delivery that it knows by their content, and gives back the others, with any that it has
 * unpacked. It runs inside the delivery's turn, so it gets more files with `stageFiles` and opens traces with
 * `importTrace` or `openEntry`: `receiveFiles` and `openFromLibrary` would wait for ever.
 */
export type Opener = (app: App, files: StagedFile[]) => Promise<StagedFile[]>;
