import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Trace } from '../src/trace/engine';
import { createNodeEngine, type NodeEngine } from './engine';
import { jsonLine } from './json';

export interface Context extends NodeEngine {
  /** Opens a file that the user named, where it lies. */
  openTrace(file: string): Promise<Trace>;
}

/** Gets the command line's arguments and options, and gives the object to print. */
export type Verb<Arguments extends unknown[]> = (context: Context, ...args: Arguments) => Promise<object>;

export function runVerb<Arguments extends unknown[]>(
  load: () => Promise<Verb<Arguments>>,
): (...args: Arguments) => Promise<void> {
  return async (...args) => {
    try {
      const verb = await load();
      const node = createNodeEngine(folderUntilExit());
      const result = await verb({ ...node, openTrace: (file) => openNamed(node, file) }, ...args);
      await pipeline(jsonLine(result), process.stdout);
    } catch (error) {
      // A reader such as `head` has seen enough.
      if ((error as NodeJS.ErrnoException).code === 'EPIPE') return;
      const { describeError, t } = await import('./words');
      console.error(describeError(t, error));
      process.exitCode = 1;
    }
  };
}

async function openNamed({ engine }: NodeEngine, file: string): Promise<Trace> {
  try {
    return await engine.openTrace(await findFile(file));
  } catch (error) {
    const { describeError, Refusal, t } = await import('./words');
    throw new Refusal(describeError(t, error, file));
  }
}

export async function findFile(file: string): Promise<string> {
  if (statSync(file, { throwIfNoEntry: false })?.isFile()) return resolve(file);
  const { Refusal, t } = await import('./words');
  throw new Refusal(t('faults.cannotRead', { reason: t('faults.noFile', { file }) }));
}

function folderUntilExit(): string {
  const folder = mkdtempSync(join(tmpdir(), 'trace-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return folder;
}
