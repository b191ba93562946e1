import type * as ExpoFiles from 'expo-file-system';

import type { Sandbox } from '../src/services';

export type FileSystem = Pick<typeof ExpoFiles, 'Directory' | 'File' | 'Paths'>;

export const fileUri = (absolutePath: string): string => encodeURI(`file://${absolutePath}`);

/** A sandbox in the folder `name`, which it creates under the absolute path `parentPath`. */
export function createSandbox({ Directory, File }: FileSystem, parentPath: string, name: string): Sandbox {
  // In Android's no-backup folder, expo-file-system refuses to write to a path that does not exist yet,
  // so every entry is created through its parent.
  const enter = (parent: ExpoFiles.Directory, child: string) => {
    const folder = new Directory(parent, child);
    return folder.exists ? folder : parent.createDirectory(child);
  };
  const root = enter(new Directory(fileUri(parentPath)), name);

  function created(path: string): ExpoFiles.File {
    const file = new File(root, path);
    const folder = path.split('/').slice(0, -1).reduce(enter, root);
    if (!file.exists) folder.createFile(file.name, null);
    return file;
  }

  return {
    list: async () => root.list().map((entry) => entry.name),
    async read(path, limit) {
      const file = new File(root, path);
      if (limit === undefined || file.size <= limit) return file.bytes();
      const handle = file.open();
      try {
        return handle.readBytes(limit);
      } finally {
        handle.close();
      }
    },
    write: async (path, bytes) => created(path).write(bytes),
    copy: async (from, to) => new File(root, from).copy(created(to), { overwrite: true }),
    async remove(path) {
      [new File(root, path), new Directory(root, path)].find((entry) => entry.exists)?.delete();
    },
  };
}
