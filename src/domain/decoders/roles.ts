// What a decoder can ask of a signal. Each function takes the role's usual names besides its own, likeliest first.

interface Common {
  required: boolean;
  minWidth: number;
  maxWidth: number;
  /** In lower case, without the prefix or suffix that a bus gives all its signals. Underscores do not count. */
  names: string[];
}

export interface LineRole extends Common {
  use: 'line';
  /** What it reads as while no signal is mapped. */
  highIfUnmapped?: boolean;
  /** Reads z as 1. */
  pulledUp?: boolean;
  /** Picks one of the devices that share the other signals, so detection proposes the bus once for each. */
  selects?: boolean;
}

export interface ResetRole extends Common {
  use: 'reset';
  activeHigh: boolean;
}

export type Role = LineRole | ResetRole | (Common & { use: 'clock' | 'address' | 'data' | 'unread' });

const widestBus = 1024;

const oneBit = (names: string[]): Common => ({ required: true, minWidth: 1, maxWidth: 1, names });

const anyWidth = (names: string[]): Common => ({ ...oneBit(names), maxWidth: widestBus });

export const clock = (...names: string[]): Role => ({ use: 'clock', ...oneBit([...names, 'clk', 'clock']) });

export const bit = (...names: string[]): LineRole => ({ use: 'line', ...oneBit(names) });

/** Holds a transfer up while it is low, and never if it is left out. */
export const gate = (...names: string[]): LineRole => ({ ...optional(bit(...names)), highIfUnmapped: true });

export const address = (...names: string[]): Role => ({ use: 'address', ...anyWidth(names) });

export const data = (...names: string[]): Role => ({ use: 'data', ...anyWidth(names) });

/** Belongs to the bus, and changes no transaction. */
export const unread = (...names: string[]): Role => optional({ use: 'unread', ...anyWidth(names) });

const resetNames = ['rst', 'reset', 'areset', 'arst', 'srst', 'hreset', 'preset'];

export const activeHighReset = (): Role => optional({ use: 'reset', activeHigh: true, ...oneBit(resetNames) });

export const activeLowReset = (): Role =>
  optional({ use: 'reset', activeHigh: false, ...oneBit(activeLowNames(resetNames)) });

export function activeLowNames(names: string[]): string[] {
  return names.flatMap((name) => [...['n', 'ni', 'no', 'b', 'l'].map((mark) => `${name}_${mark}`), `n_${name}`]);
}

export function optional<Kind extends Role>(role: Kind): Kind {
  return { ...role, required: false };
}

export function selecting(role: LineRole): LineRole {
  return { ...role, selects: true };
}

export function sized<Kind extends Role>(role: Kind, minWidth: number, maxWidth = minWidth): Kind {
  return { ...role, minWidth, maxWidth };
}

export function fitsRole({ minWidth, maxWidth }: Role, width: number): boolean {
  return width >= minWidth && width <= maxWidth;
}
