import { type Remote, wrap } from 'comlink';

import { createEngine } from '../modules/trace-engine/src/client';
import { Gone } from '../modules/trace-engine/src/connection';
import type { IncomingFile, OutgoingFile, Sandbox, Zip } from '../src/services';
import type { TraceEngine } from '../src/trace/engine';
import { download } from './download';
import type { EngineWorker } from './worker';
import { createWebZip } from './zip';

export interface WebEngine {
  engine: TraceEngine;
  sandbox: Sandbox;
  zip: Zip;
  incomingFile(file: File): IncomingFile;
  shareFile(file: OutgoingFile): Promise<void>;
}

/** SQLite keeps its files in the same file system. */
const root = 'sandbox';

type Ask = <Answer>(call: (worker: Remote<EngineWorker>) => Promise<Answer>) => Promise<Answer>;

export function createWebEngine(): WebEngine {
  let running: Ask | undefined;
  const worker = (): Ask => (running ??= startWorker(() => (running = undefined)));
  const ask: Ask = (call) => worker()(call);
  // It loads while the page does.
  worker();

  const engine = createEngine<File>({
    root: root,
    call: (request) => ask((remote) => remote.answer(request)),
    callWithFile: (file, request) => ask((remote) => remote.answer(request, file)),
    async reserve(files) {
      const askHolder = worker();
      await askHolder((remote) => remote.reserve(files));
      return () => askHolder((remote) => remote.release(files));
    },
  });
  return {
    engine,
    sandbox: {
      list: () => ask((remote) => remote.listFolder(root)),
      read: (path, limit) => ask((remote) => remote.readFile(`${root}/${path}`, limit)),
      write: (path, bytes) => ask((remote) => remote.writeFile(`${root}/${path}`, bytes)),
      copy: (from, to) => ask((remote) => remote.copyFile(`${root}/${from}`, `${root}/${to}`)),
      remove: (path) => ask((remote) => remote.remove(`${root}/${path}`)),
    },
    zip: createWebZip(root),
    shareFile: async ({ path, name, mimeType }) =>
      download(await ask((remote) => remote.copyToBlob(`${root}/${path}`, mimeType)), name),
    incomingFile: (file) => ({ name: file.name, copyTo: (path, job) => engine.importFile(file, path, job) }),
  };
}

/** Once the Worker has ended, every call to it rejects, also those that were waiting. */
function startWorker(onEnd: () => void): Ask {
  const worker = new Worker(new URL('./worker', window.location.href));
  const remote = wrap<EngineWorker>(worker);
  const life = new AbortController();
  const end = (): void => life.abort(new Gone());
  life.signal.addEventListener('abort', () => {
    worker.terminate();
    onEnd();
  });
  worker.addEventListener('error', end);
  // No event tells that the browser has ended a Worker, but its locks come free.
  void remote.holdLock().then((lock) => navigator.locks.request(lock, end));

  return (call) =>
    new Promise((resolve, reject) => {
      life.signal.throwIfAborted();
      const fail = (): void => reject(life.signal.reason);
      life.signal.addEventListener('abort', fail);
      void call(remote)
        .then(resolve, reject)
        .finally(() => life.signal.removeEventListener('abort', fail));
    });
}
