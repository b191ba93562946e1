import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { createEngine } from '../modules/trace-engine/src/client';
import { nodeTransport } from '../modules/trace-engine/wasm/node';
import type { IncomingFile, Sandbox } from '../src/services';
import type { TraceEngine } from '../src/trace/engine';

export interface NodeEngine {
  /** It also opens absolute paths, and writes nothing beside them. */
  engine: TraceEngine;
  sandbox: Sandbox;
  incomingFile(path: string): IncomingFile;
}

/** `root` is an existing folder, which becomes the sandbox. */
export function createNodeEngine(root: string): NodeEngine {
  const engine = createEngine(nodeTransport(root));
  return {
    engine,
    sandbox: {
      list: () => readdir(root),
      read: (path) => readFile(join(root, path)),
      async write(path, bytes) {
        await mkdir(dirname(join(root, path)), { recursive: true });
        await writeFile(join(root, path), bytes);
      },
      remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    },
    incomingFile: (source) => ({ name: basename(source), copyTo: (path, job) => engine.importFile(source, path, job) }),
  };
}
