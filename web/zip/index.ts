import { proxy, type Remote, wrap } from 'comlink';

import type { Zip } from '../../src/services';
import { Cancelled, type Job } from '../../src/trace/engine';
import type { ZipWorker } from './worker';

/** `root` is the sandbox's folder in the origin's private file system. */
export function createWebZip(root: string): Zip {
  return {
    pack: (files, target, job) => inWorker((worker, onProgress) => worker.pack(root, files, target, onProgress), job),
    list: (path) => inWorker((worker) => worker.list(root, path)),
  };
}

/** Each job has a Worker of its own, so the zip library loads only when it is needed. */
async function inWorker<Result>(
  work: (worker: Remote<ZipWorker>, onProgress: Job['onProgress']) => Promise<Result>,
  { signal, onProgress }: Job = {},
): Promise<Result> {
  if (signal?.aborted) throw new Cancelled();
  const worker = new Worker(new URL('./worker', window.location.href));
  const remote = wrap<ZipWorker>(worker);
  const failure = new Promise<never>((_, reject) => (worker.onerror = () => reject(new Error('the Worker ended'))));
  signal?.addEventListener('abort', () => void remote.cancel());
  const report = proxy((fraction: number) => onProgress?.(fraction));
  try {
    return await Promise.race([work(remote, report), failure]);
  } catch (error) {
    // An error loses its class between threads.
    throw signal?.aborted ? new Cancelled() : error;
  } finally {
    // Progress has a channel of its own, and can arrive after the result.
    onProgress = undefined;
    worker.terminate();
  }
}
