// A sketch is the lowest hashes of a design's paths. Below a common ceiling, two sketches are the same sample of their
// designs, so they agree as far as the designs do. A design that fits in its sketch is compared exactly.

export const sketchSize = 1024;

/** The hashes in rising order, as hex of one width, which compares as it is stored. */
export type PathSketch = string;

const digits = 8;
const leastMatch = 0.9;

export function packSketch(hashes: number[]): PathSketch {
  return hashes.map((hash) => hash.toString(16).padStart(digits, '0')).join('');
}

/** Whether 90% of the larger design's paths are in the other. */
export function isSameDesign(one: PathSketch, other: PathSketch): boolean {
  const full = sketchSize * digits;
  const hopeless = (1 - leastMatch) * full;
  let [inOne, inOther, shared] = [0, 0, 0];
  while (inOne < one.length && inOther < other.length) {
    const [mine, theirs] = [one.slice(inOne, inOne + digits), other.slice(inOther, inOther + digits)];
    if (mine === theirs) shared += digits;
    if (mine <= theirs) inOne += digits;
    if (mine >= theirs) inOther += digits;
    if (Math.max(inOne, inOther) - shared > hopeless) return false;
  }
  const reachedCeiling = inOne === full || inOther === full;
  return shared / (reachedCeiling ? full : Math.max(one.length, other.length)) >= leastMatch;
}
