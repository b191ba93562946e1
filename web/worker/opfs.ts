// The origin's private file system, by path.

export const isNamed = (error: unknown, name: string): boolean => error instanceof DOMException && error.name === name;

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function entryAt(path: string, create: boolean): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  const name = names.pop() as string;
  return { folder: await folderAt(names, create), name };
}

async function fileAt(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const { folder, name } = await entryAt(path, create);
  return folder.getFileHandle(name, { create });
}

/** Until it is closed, nothing else can open or remove the file. */
export async function openFile(path: string, create: boolean): Promise<FileSystemSyncAccessHandle> {
  return (await fileAt(path, create)).createSyncAccessHandle();
}

/** In a private window, Chromium answers a full quota with an error code in place of the count, and throws nothing. */
export function writeAll(file: FileSystemSyncAccessHandle, bytes: Uint8Array, at: number): number {
  if (file.write(bytes, { at }) !== bytes.length) throw new DOMException('No space is left', 'QuotaExceededError');
  return bytes.length;
}

export async function listFolder(path: string): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await folderAt(path.split('/'), true)).keys()) names.push(name);
  return names;
}

/** It reads from the file, so it fails once that has changed or gone. */
export async function openBlob(path: string): Promise<Blob> {
  return (await fileAt(path, false)).getFile();
}

export async function readFile(path: string, limit?: number): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await openBlob(path)).slice(0, limit).arrayBuffer());
}

export async function writeStream(path: string, fill: (sink: WritableStream) => Promise<unknown>): Promise<void> {
  const file = await openFile(path, true);
  try {
    file.truncate(0);
    await fill(new WritableStream({ write: (bytes: Uint8Array) => void writeAll(file, bytes, file.getSize()) }));
  } finally {
    file.close();
  }
}

export function copyFile(from: string, to: string): Promise<void> {
  return writeStream(to, async (sink) => (await openBlob(from)).stream().pipeTo(sink));
}

export async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const file = await openFile(path, true);
  try {
    file.truncate(bytes.length);
    writeAll(file, bytes, 0);
  } finally {
    file.close();
  }
}

export async function remove(path: string): Promise<void> {
  try {
    const { folder, name } = await entryAt(path, false);
    await folder.removeEntry(name, { recursive: true });
  } catch (error) {
    if (!isNamed(error, 'NotFoundError')) throw error;
  }
}
