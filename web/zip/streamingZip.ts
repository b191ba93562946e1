// Zips on web streams, which a browser and Node both have.
import { BlobReader, configure, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit/math';

import type { Zip } from '../../src/services';
import { Cancelled } from '../../src/trace/engine';

export interface StreamedFiles {
  openBlob(path: string): Promise<Blob>;
  /** Replaces the file with what `fill` writes, creating the folder if need be. */
  writeStream(path: string, fill: (sink: WritableStream) => Promise<unknown>): Promise<void>;
}

// In a browser this already runs in a Worker.
configure({ useWebWorkers: false });

export function streamingZip({ openBlob, writeStream }: StreamedFiles): Zip {
  return {
    async pack(files, target, { signal, onProgress } = {}) {
      const entries = await Promise.all(files.map(async ({ name, path }) => ({ name, blob: await openBlob(path) })));
      const total = sumBy(entries, ({ blob }) => blob.size);
      let packed = 0;
      const onprogress = (bytes: number): undefined => void onProgress?.((packed + bytes) / total);
      try {
        await writeStream(target, async (sink) => {
          const writer = new ZipWriter(sink, { signal });
          for (const { name, blob } of entries) {
            await writer.add(name, new BlobReader(blob), { onprogress });
            packed += blob.size;
          }
          await writer.close();
        });
      } catch (error) {
        throw signal?.aborted ? new Cancelled() : error;
      }
      return (await openBlob(target)).size;
    },
    async list(path) {
      const reader = new ZipReader(new BlobReader(await openBlob(path)));
      const names = [];
      for await (const { filename } of reader.getEntriesGenerator({ filenameValidation: 'tolerant' }))
        names.push(filename);
      return names;
    },
  };
}
