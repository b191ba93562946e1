// A signal's line as a row.
import { indexOfBit } from '../../trace/bits';
import type { Variable } from '../../trace/messages';
import { pathKey, scopeOf } from '../../trace/paths';
import { type BaseFormat, type Caveat, newSignalRow, rowHeights, type SignalRow } from '../session/model';
import { type Flags, formatIn, hasAny } from './flags';
import { type Found, splitSelect } from './names';
import type { Member, SignalLine } from './saveFile';

export type FoundMember = Member & Found;
export type FoundMembers = [FoundMember, ...FoundMember[]];

type Shape = Pick<Variable, 'kind' | 'encoding' | 'width' | 'range' | 'enumTable'>;

/** Most concatenations are a plain vector, which GTKWave saved by the names of its bits. */
function isWholeVariable(members: FoundMembers): boolean {
  const [{ variable }] = members;
  const isOwn = (member: FoundMember): boolean =>
    !member.inverted && pathKey(member.variable.path) === pathKey(variable.path);
  const isInPlace = ({ bit, place }: FoundMember, index: number): boolean =>
    members.length === variable.width && place === null && bit === variable.width - 1 - index;
  return members.every(isOwn) && (members.length === 1 ? members[0].bit === null : members.every(isInPlace));
}

/** GTKWave titles a vector with its full name. Any other title is the user's. */
function shortTitle(title: string, { name }: Member): string {
  const scope = name.slice(0, name.lastIndexOf('.') + 1);
  return title.startsWith(scope) ? title.slice(scope.length) : title;
}

function sourceOf({ title, alias }: SignalLine, members: FoundMembers): Pick<SignalRow, 'path' | 'parts' | 'alias'> {
  const [first] = members;
  const { path } = first.variable;
  if (isWholeVariable(members)) {
    const isRenamed = title && ![first.name, splitSelect(first.name).stem].includes(splitSelect(title).stem);
    return { path, parts: null, alias: alias ?? (isRenamed ? shortTitle(title, first) : null) };
  }
  const name = title ? shortTitle(title, first) : `${path.at(-1)}[${indexOfBit(first.variable, first.bit ?? 0)}]`;
  const parts = members.map(({ variable, bit, inverted }) => ({ path: variable.path, bit, inverted }));
  return { path: [...scopeOf(path), name], parts, alias };
}

function joinedShape(members: FoundMembers): Shape {
  const width = members.reduce((sum, { variable, bit }) => sum + (bit === null ? variable.width : 1), 0);
  return { kind: 'wire', encoding: 'bits', width, range: null, enumTable: null };
}

function baseFormat(flags: Flags, { kind, width }: Shape): BaseFormat {
  const format = formatIn(flags);
  if (format) return format === 'float' ? 'bin' : format;
  if (kind === 'integer' || kind === 'parameter') return 'sdec';
  return width > 3 ? 'hex' : 'bin';
}

/** Floats and fixed point exist only as curves here, so such a row becomes one, and keeps its values. */
function curveOf({ flags, fracBits }: SignalLine, { width }: Shape): Partial<SignalRow> {
  const format = formatIn(flags);
  const height = rowHeights.least;
  const isCurve = hasAny(flags, 'stepped', 'interpolated');
  const isFloat = isCurve ? hasAny(flags, 'float') : format === 'float';
  if (isFloat && (width === 32 || width === 64)) return { analog: 'float', height };
  const point = hasAny(flags, 'fixedPoint') ? fracBits : 0;
  const isFraction = point > 0 && width > 1 && (format === 'sdec' || format === 'udec');
  return isCurve || isFraction ? { analog: 'fixed', height, fracBits: point, unsigned: !hasAny(flags, 'sdec') } : {};
}

function changesValue(flags: Flags, { width, range }: Shape, format: BaseFormat): boolean {
  if (width <= 1) return width === 0 && hasAny(flags, 'realBits');
  const digitBits = format === 'hex' ? 4 : format === 'oct' ? 3 : 1;
  return (
    hasAny(flags, 'toGray', 'fromGray', 'countOfOnes', 'lowestOne', 'time') ||
    (hasAny(flags, 'zeroFill', 'oneFill') && range !== null && Math.min(range.left, range.right) > 0) ||
    (!hasAny(flags, 'rightJustified') && width % digitBits > 0)
  );
}

/** A row has room for one caveat, the gravest. The summary lists them all. */
export function importSignal(
  line: SignalLine,
  members: FoundMembers,
  filterIds: ReadonlyMap<string, string>,
): { row: SignalRow; caveats: Caveat[] } {
  const { flags } = line;
  const source = sourceOf(line, members);
  const shape = source.parts ? joinedShape(members) : members[0].variable;
  const format = baseFormat(flags, shape);
  const takesFilter = shape.enumTable === null && (shape.width > 1 || shape.encoding === 'real');
  const filter = takesFilter ? line.filter : null;
  const enumFilterId = (filter && filterIds.get(filter)) ?? null;
  const usesOwnTable =
    shape.enumTable !== null && (!formatIn(flags) || (hasAny(flags, 'enumTable') && format === 'bin'));
  const possible: [Caveat, boolean][] = [
    ['timeShift', line.shifted],
    ['unsupportedFormat', changesValue(flags, shape, format)],
    ['transactionFilter', hasAny(flags, 'transactionFilter')],
    ['processFilter', hasAny(flags, 'processFilter')],
    ['missingFilter', filter !== null && enumFilterId === null],
  ];
  const caveats = possible.filter(([, holds]) => holds).map(([caveat]) => caveat);
  const row: SignalRow = {
    ...newSignalRow(source.path, format),
    ...source,
    ...curveOf(line, shape),
    inverted: hasAny(flags, 'inverted'),
    reversed: hasAny(flags, 'reversed'),
    enumerated: usesOwnTable || enumFilterId !== null,
    enumFilterId,
    colour: line.colour,
    caveat: caveats[0] ?? null,
  };
  return { row, caveats };
}
