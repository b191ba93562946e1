import { createEngine } from '../../modules/trace-engine/src/client';
import type { HostFile } from '../../modules/trace-engine/wasm/instance';
import { disk, nodeTransport } from '../../modules/trace-engine/wasm/node';
import { tempFolder } from '../support/engine';

/** The real engine on a disk that a test can watch and break. */
export function watchedEngine() {
  const root = tempFolder();
  const openFiles = new Set<HostFile>();
  const trap = new WebAssembly.RuntimeError('unreachable');
  const next: { read?: Error; write?: Error } = {};

  function failOnce(operation: keyof typeof next) {
    const error = next[operation];
    delete next[operation];
    if (error) throw error;
  }

  const transport = nodeTransport(root, {
    open(path, writable) {
      const file = disk.open(path, writable);
      if (!file) return null;
      openFiles.add(file);
      return {
        ...file,
        read: (into, offset) => (failOnce('read'), file.read(into, offset)),
        write: (bytes, offset) => (failOnce('write'), file.write(bytes, offset)),
        close: () => (openFiles.delete(file), file.close()),
      };
    },
    isDiskFull(error) {
      // Thrown from here it is not caught, and tears through the engine's stack as a trap does.
      if (error === trap) throw trap;
      return disk.isDiskFull(error);
    },
  });
  return {
    root,
    transport,
    engine: createEngine(transport),
    openFiles,
    trapAtNextRead: () => (next.read = trap),
    failNextWrite: (code: string) => (next.write = Object.assign(new Error(code), { code })),
  };
}

/** A job that is cancelled at its first report. */
export function cancelledMidway() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
