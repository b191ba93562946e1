/** A name that is all extension keeps it. */
export const withoutExtension = (fileName: string): string => fileName.replace(/(.)\.\w+$/, '$1');

/** Paths are those of the author's machine, which may have run Windows. */
export function baseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export const safeFileName = (name: string): string => name.replace(/[\x00-\x1f"*/:<>?\\|]|^\./g, '_');
