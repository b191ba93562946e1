import { xorshift128plus } from 'pure-rand/generator/xorshift128plus';

/** Gives a whole number below `bound`, or any of 32 bits. */
export type Random = (bound?: number) => number;

export function seededRandom(seed: number): Random {
  const generator = xorshift128plus(seed);
  // The first numbers from a small seed are hardly mixed.
  generator.jump();
  return (bound) => (bound === undefined ? generator.next() : (generator.next() >>> 1) % bound);
}
