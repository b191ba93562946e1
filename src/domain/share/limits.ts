/** In bytes, but for the nesting. */
export const shareLimits = {
  file: 200_000_000,
  /** Mail servers commonly take 25 MB, and encoding an attachment adds a third. */
  mail: 18_000_000,
  unpackedTrace: 4_000_000_000,
  sideFile: 200_000_000,
  manifest: 16_000_000,
  /** Of the manifest's lists and objects. A group of rows takes two levels. */
  nesting: 300,
};
