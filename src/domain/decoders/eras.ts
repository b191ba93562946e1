// BigInt is slow without a JIT, and a float is exact only up to 2^53. So decoders keep a time as two plain numbers.
import type { Time } from '../../trace/messages';

/** As in the engine's `SamplePage`. */
const ERA_BITS = 48n;

export const ERA_LENGTH = Number(1n << ERA_BITS);

export const eraOf = (time: Time): number => Number(time >> ERA_BITS);

export const offsetOf = (time: Time): number => Number(time & ((1n << ERA_BITS) - 1n));

export const timeOf = (era: number, offset: number): Time => (BigInt(era) << ERA_BITS) + BigInt(offset);
