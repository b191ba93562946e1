export type Signal = number;

/** A number of bits, or a real. */
export type Width = number | 'real';

/** A real, a whole number of which the lowest 32 bits count, or full-width bits over `01xz`. */
export type Value = number | string;

/** Streams a trace to a file: first all declarations, then changes in order of time. Times are picoseconds. */
export interface TraceWriter {
  scope<Result>(name: string, declare: () => Result): Result;
  variable(name: string, width: Width): Signal;
  advanceTo(time: number): void;
  set(signal: Signal, value: Value): void;
  close(): void;
}

export function kindOf(width: Width) {
  if (width === 'real') return 'real';
  return width === 1 ? 'wire' : 'reg';
}

export function withRange(name: string, width: Width) {
  return width === 'real' || width === 1 ? name : `${name} [${width - 1}:0]`;
}

export function lowBits(value: number, width: number) {
  return width < 32 ? value & ((1 << width) - 1) : value >>> 0;
}
