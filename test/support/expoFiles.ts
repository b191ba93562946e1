// A stand-in for the part of expo-file-system that phone/ uses, on real files. It follows the stricter phone:
// as on Android, only a path that exists can be written and a bracket has to be encoded, and as on iOS, creating a
// path that exists fails.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  constructor(base, ...names) {
    if (/[[\]]/.test([base.uri ?? base, ...names].join())) throw new Error('Illegal character in path');
    this.path = join(base.path ?? fileURLToPath(base), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = basename(this.path);
  }
  delete = () => fs.rmSync(this.path, { recursive: true });
}

class File extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  get size() {
    return fs.statSync(this.path).size;
  }
  open = () => ({ readBytes: (count) => new Uint8Array(fs.readFileSync(this.path)).slice(0, count), close() {} });
  copy = async (target, { overwrite } = {}) =>
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  moveSync = (target) => fs.renameSync(this.path, target.path);
  write(bytes) {
    fs.accessSync(this.path);
    fs.writeFileSync(this.path, bytes);
  }
}

class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }
  list = () => fs.readdirSync(this.path).map((name) => new Entry(this, name));
  create = () => fs.mkdirSync(this.path);
  createDirectory(name) {
    fs.mkdirSync(join(this.path, name));
    return new Directory(this, name);
  }
  createFile = (name) => fs.writeFileSync(join(this.path, name), '', { flag: 'wx' });
}

export const expoFiles = (cachePath) => ({
  Directory,
  File,
  Paths: { cache: new Directory(pathToFileURL(cachePath).href), basename: (uri) => basename(fileURLToPath(uri)) },
});
