// BigInt is slow without a JIT, and a float is exact only up to 2^53. So decoders keep a time as two plain numbers.
import type { Time } from '../../trace/messages';

/** As in the engine's `SamplePage`. */
const eraBits = 48n;

export const eraLength = Number(1n << eraBits);

export const eraOf = (time: Time): number => Number(time >> eraBits);

export const offsetOf = (time: Time): number => Number(time & ((1n << eraBits) - 1n));

export const timeOf = (era: number, offset: number): Time => (BigInt(era) << eraBits) + BigInt(offset);
