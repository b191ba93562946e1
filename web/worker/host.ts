// The engine opens files in the middle of a call, and a browser opens them asynchronously. So they are opened ahead.
import type { FileUse } from '../../modules/trace-engine/src/transport';
import type { Host, HostFile } from '../../modules/trace-engine/wasm/instance';
import { isNamed, openFile, writeAll } from './opfs';

/** A failure is kept until the engine asks for that file, which it may never do. Null while it is opening. */
const reserved = new Map<string, PromiseSettledResult<FileSystemSyncAccessHandle> | null>();

export async function reserve({ read, write }: FileUse): Promise<void> {
  const paths = [...read, ...write];
  const taken = paths.find((path) => reserved.has(path));
  if (taken) throw new Error(`${taken} is in use`);
  await Promise.all(
    paths.map(async (path) => {
      reserved.set(path, null);
      const [outcome] = await Promise.allSettled([openFile(path, write.includes(path))]);
      reserved.set(path, outcome);
    }),
  );
}

export function release({ read, write }: FileUse): void {
  for (const path of [...read, ...write]) {
    const outcome = reserved.get(path);
    if (outcome?.status === 'fulfilled') outcome.value.close();
    reserved.delete(path);
  }
}

export const host: Host = {
  open(path) {
    const outcome = reserved.get(path);
    if (!outcome) throw new Error(`${path} was not reserved`);
    if (outcome.status === 'fulfilled') return reservedFile(outcome.value);
    if (isNamed(outcome.reason, 'NotFoundError')) return null;
    throw outcome.reason;
  },
  isDiskFull: (error) => isNamed(error, 'QuotaExceededError'),
};

function reservedFile(handle: FileSystemSyncAccessHandle): HostFile {
  return {
    size: () => handle.getSize(),
    read: (into, at) => handle.read(into, { at }),
    write: (bytes, at) => writeAll(handle, bytes, at),
    truncate: (size) => handle.truncate(size),
    close() {},
  };
}

export function pickedFile(file: File): HostFile {
  const readOnly = (): never => {
    throw new Error('a picked file is read-only');
  };
  return {
    size: () => file.size,
    read(into, offset) {
      const bytes = new FileReaderSync().readAsArrayBuffer(file.slice(offset, offset + into.length));
      into.set(new Uint8Array(bytes));
      return bytes.byteLength;
    },
    write: readOnly,
    truncate: readOnly,
    close() {},
  };
}
