// The Worker that runs the engine and owns the sandbox's files.
import { expose, transfer } from 'comlink';

import wasmUrl from '../../modules/trace-engine/wasm/engine.wasm';
import { type Call, runEngine } from '../../modules/trace-engine/wasm/instance';
import { host, pickedFile, release, reserve } from './host';
import { copyFile, listFolder, openBlob, readFile, remove, writeFile } from './opfs';

async function loadEngine(): Promise<Call> {
  // Not compileStreaming, which fails on a server that does not know the type of a .wasm file.
  const response = await fetch(wasmUrl);
  return runEngine(await WebAssembly.compile(await response.arrayBuffer()), host);
}

let engine = loadEngine();

const handOver = (bytes: Uint8Array<ArrayBuffer>): Uint8Array => transfer(bytes, [bytes.buffer]);

const worker = {
  async answer(request: Uint8Array, source?: File): Promise<Uint8Array> {
    // A download that failed is tried again.
    const call = await (engine = engine.catch(loadEngine));
    return handOver(call(request, source && pickedFile(source)));
  },
  reserve,
  release,
  listFolder,
  readFile: (path: string, limit?: number) => readFile(path, limit).then(handOver),
  /** A copy that outlives the file. The browser holds it, outside the page's memory. */
  copyToBlob: async (path: string, type: string) =>
    new Response((await openBlob(path)).stream(), { headers: { 'Content-Type': type } }).blob(),
  writeFile,
  copyFile,
  remove,
  /** Takes a lock for as long as this Worker lives, and gives its name. */
  holdLock(): Promise<string> {
    const name = crypto.randomUUID();
    return new Promise((resolve) => void navigator.locks.request(name, () => new Promise(() => resolve(name))));
  },
};

export type EngineWorker = typeof worker;

expose(worker);
