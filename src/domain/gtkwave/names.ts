// How GTKWave spells a variable, and what a spelling of its can mean.
import { declaredRange, indexOfBit } from '../../trace/bits';
import type { BitRange, Format, Path, Variable } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import type { Member } from './saveFile';

/** What a name stands for: a variable, or one bit of it, counted from the right. */
export interface Found {
  variable: Variable;
  bit: number | null;
}

const ghwRoot = 'top.';

/** Parts a name from a final `[7:0]` or `[3]`. */
export function splitSelect(name: string): { stem: string; range?: BitRange; index?: number } {
  const [select, left, right] = /\[(-?\d{1,10})(?::(-?\d{1,10}))?\]$/.exec(name) ?? [];
  if (!select) return { stem: name };
  const stem = name.slice(0, -select.length);
  return right ? { stem, range: { left: Number(left), right: Number(right) } } : { stem, index: Number(left) };
}

/** With and without the root that GTKWave gives a GHW, since the session may be from another format. Best first. */
export function withEitherRoot(name: string, format: Format): string[] {
  if (!name.startsWith(ghwRoot)) return [name, ghwRoot + name];
  const rootless = name.slice(ghwRoot.length);
  return format === 'ghw' ? [rootless, name] : [name, rootless, ghwRoot + name];
}

function bitOf(variable: Variable, bit: number): Found | null {
  return bit >= 0 && bit < variable.width ? { variable, bit: variable.width > 1 ? bit : null } : null;
}

function bitAtIndex(variable: Variable, index: number): Found | null {
  const { left, right } = declaredRange(variable);
  return bitOf(variable, left < right ? right - index : index - right);
}

/** What a name means, given the variable that its stem names. A range need not be the variable's own any more. */
export function foundByStem(name: string, variable: Variable): Found | null {
  const { index } = splitSelect(name);
  return index === undefined ? { variable, bit: null } : bitAtIndex(variable, index);
}

/** Applies a member's `(k)`. It goes by the range as written, so it stays the same bit after a bus has grown. */
export function selected({ name, place }: Member, found: Found): Found | null {
  if (place === null || found.bit !== null) return found;
  const { variable } = found;
  const { left, right } = splitSelect(name).range ?? declaredRange(variable);
  const width = Math.abs(left - right) + 1;
  if (place >= width) return null;
  if (width === variable.width) return bitOf(variable, width - 1 - place);
  return bitAtIndex(variable, left < right ? left + place : left - place);
}

export function spellPath(path: Path, format: Format): string {
  return format === 'ghw' ? ghwRoot + joinPath(path.map((name) => name.replace(/\((.*)\)$/, '[$1]'))) : joinPath(path);
}

function withRange(variable: Variable, format: Format): string {
  const { left, right } = declaredRange(variable);
  const [name, select] = [spellPath(variable.path, format), left === right ? `[${left}]` : `[${left}:${right}]`];
  // A part of a bus has its range in its name already.
  return left !== right && name.endsWith(select) ? name : name + select;
}

export function spellVariable(variable: Variable, format: Format): string {
  const { kind, width, range, path } = variable;
  const isNumber = kind === 'integer' || (kind === 'parameter' && !format.startsWith('lxt'));
  const isVector = width > 1 || (width === 1 && range !== null);
  return isVector && !isNumber ? withRange(variable, format) : spellPath(path, format);
}

/** An `integer` has no range in its name. A `time` has one, as has a VCD's `int`, and the engine calls all integers. */
export function possibleSpellings(variable: Variable, format: Format): string[] {
  const { kind, width } = variable;
  const isInDoubt = kind === 'integer' && width > 1 && format !== 'ghw' && (width !== 32 || format === 'vcd');
  return [spellVariable(variable, format), ...(isInDoubt ? [withRange(variable, format)] : [])];
}

/** GTKWave knows a GHW's vectors only bit by bit. */
export function isKnownByBits({ kind, width }: Variable, format: Format): boolean {
  return format === 'ghw' && width > 1 && kind !== 'integer';
}

/** A bit as the file declares it: in one of the pieces of these widths, or with none in the variable itself. */
export function inItsPiece(variable: Variable, bit: number, widths: number[]): [Variable, number] {
  let lowest = variable.width;
  for (const width of widths) {
    lowest -= width;
    if (bit < lowest) continue;
    const range = { left: indexOfBit(variable, lowest + width - 1), right: indexOfBit(variable, lowest) };
    return [{ ...variable, width, range }, bit - lowest];
  }
  return [variable, bit];
}

export function spellBit(variable: Variable, bit: number, format: Format): string {
  if (isKnownByBits(variable, format)) return `${spellPath(variable.path, format)}[${indexOfBit(variable, bit)}]`;
  return (variable.width > 1 ? `(${variable.width - 1 - bit})` : '') + spellVariable(variable, format);
}
