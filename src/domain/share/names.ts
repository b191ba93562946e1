export const shareType = { extension: 'wavezip', mimeType: 'application/x-wavezip' };

export const stemOf = (fileName: string): string => fileName.replace(/(\.cut)?\.\w+(\.gz|\.bz2|\.zip)?$/i, '');

export const nameOfCut = (fileName: string): string => `${stemOf(fileName)}.cut.fst`;

/** Zip tools disagree about any other characters. */
export const asciiName = (name: string): string => name.replace(/[^ -~]/g, '_');

/** Whether unzipping it would write outside the folder, on any system. */
export const escapesFolder = (entryName: string): boolean => /^[\\/]|^[a-z]:|(^|[\\/])\.\.([\\/]|$)/i.test(entryName);
