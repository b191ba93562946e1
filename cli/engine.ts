import { openAsBlob } from 'node:fs';
import { copyFile, mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { createEngine } from '../modules/trace-engine/src/client';
import { nodeTransport } from '../modules/trace-engine/wasm/node';
import type { IncomingFile, Sandbox, Zip } from '../src/services';
import type { TraceEngine } from '../src/trace/engine';
import type { StreamedFiles } from '../web/zip/streamingZip';

export interface NodeEngine {
  /** It also opens absolute paths, and writes nothing beside them. */
  engine: TraceEngine;
  sandbox: Sandbox;
  zip: Zip;
  incomingFile(path: string): IncomingFile;
  /** Copies a sandbox file to a place that the user named. */
  copyOut(path: string, target: string): Promise<void>;
}

const streamedFiles = (root: string): StreamedFiles => ({
  openBlob: (path) => openAsBlob(join(root, path)),
  async writeStream(path, fill) {
    await mkdir(dirname(join(root, path)), { recursive: true });
    const file = await open(join(root, path), 'w');
    await fill(new WritableStream({ write: (bytes: Uint8Array) => file.appendFile(bytes) })).finally(() =>
      file.close(),
    );
  },
});

/** Few verbs need the library, which takes longer to load than the rest of the command. */
function lazyZip(files: StreamedFiles): Zip {
  const load = async (): Promise<Zip> => (await import('../web/zip/streamingZip')).streamingZip(files);
  return { pack: async (...args) => (await load()).pack(...args), list: async (path) => (await load()).list(path) };
}

async function withFolder(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** `root` is an existing folder, which becomes the sandbox. */
export function createNodeEngine(root: string): NodeEngine {
  const engine = createEngine(nodeTransport(root));
  const files = streamedFiles(root);
  return {
    engine,
    zip: lazyZip(files),
    sandbox: {
      list: () => readdir(root),
      read: async (path, limit) => new Uint8Array(await (await files.openBlob(path)).slice(0, limit).arrayBuffer()),
      write: async (path, bytes) => writeFile(await withFolder(join(root, path)), bytes),
      copy: async (from, to) => copyFile(join(root, from), await withFolder(join(root, to))),
      remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    },
    copyOut: (path, target) => copyFile(join(root, path), target),
    incomingFile: (source) => ({ name: basename(source), copyTo: (path, job) => engine.importFile(source, path, job) }),
  };
}
