import { expose } from 'comlink';

import type { NamedFile, Zip } from '../../src/services';
import type { Job } from '../../src/trace/engine';
import { openBlob, writeStream } from '../worker/opfs';
import { streamingZip } from './streamingZip';

const job = new AbortController();

const zipIn = (root: string): Zip =>
  streamingZip({
    openBlob: (path) => openBlob(`${root}/${path}`),
    writeStream: (path, fill) => writeStream(`${root}/${path}`, fill),
  });

const worker = {
  pack: (root: string, files: NamedFile[], target: string, onProgress: Job['onProgress']) =>
    zipIn(root).pack(files, target, { signal: job.signal, onProgress }),
  list: (root: string, path: string) => zipIn(root).list(path),
  cancel: () => job.abort(),
};

export type ZipWorker = typeof worker;

expose(worker);
