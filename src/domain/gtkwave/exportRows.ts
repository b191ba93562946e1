// Rows as the lines of a save file.
import { rangeRight } from 'es-toolkit';

import { indexOfBit } from '../../trace/bits';
import type { Format, Path, Variable } from '../../trace/messages';
import { colours } from '../fields';
import { curveHeight } from '../scene/waves/look';
import type { GroupRow, Row, RowPart, SignalRow } from '../session/model';
import { type Flag, flagsOf } from './flags';
import { extensionsFor } from './heights';
import { inItsPiece, isKnownByBits, possibleSpellings, spellBit, spellPath, spellVariable } from './names';

export interface ExportContext {
  format: Format;
  collapsedGroups: string[];
  variableAt(path: Path): Variable | null | undefined;
  /** The widths of the pieces that a bus is declared in, leftmost first, or none. */
  piecesOf(variable: Variable): number[];
  /** File names, by filter id. */
  filterFiles: ReadonlyMap<string, string>;
}

const flagsText = (...flags: (Flag | false)[]): string => flagsOf(...flags).toString(16);

/** The format has no way to escape a brace. */
const braced = (label: string): string => `{${label.replaceAll('{', '(').replaceAll('}', ')')}}`;

function bitNames({ path, bit }: Omit<RowPart, 'inverted'>, { variableAt, piecesOf, format }: ExportContext): string[] {
  const variable = variableAt(path);
  if (!variable) return [spellPath(path, format)];
  return (bit === null ? rangeRight(variable.width) : [bit]).map((each) =>
    spellBit(...inItsPiece(variable, each, piecesOf(variable)), format),
  );
}

function wholeTexts(path: Path, context: ExportContext): string[] {
  const { format } = context;
  const variable = context.variableAt(path);
  if (!variable) return [spellPath(path, format)];
  // GTKWave joins the pieces of a bus only if they are single bits.
  const isLeftInPieces = context.piecesOf(variable).some((width) => width > 1);
  if (!isLeftInPieces && !isKnownByBits(variable, format)) return possibleSpellings(variable, format);
  return [`#${braced(spellVariable(variable, format))} ${bitNames({ path, bit: null }, context).join(' ')}`];
}

function isBitSelect(name: string, [part, ...others]: RowPart[], { variableAt }: ExportContext): boolean {
  const variable = part && variableAt(part.path);
  if (!variable || others.length > 0 || part.inverted || part.bit === null) return false;
  return name === `${part.path.at(-1)}[${indexOfBit(variable, part.bit)}]`;
}

function partsText(name: string, parts: RowPart[], context: ExportContext): string {
  const withFlags = parts.some(({ inverted }) => inverted);
  const members = parts.flatMap((part) =>
    bitNames(part, context).map((bit) => (withFlags ? `${bit} 0 ${flagsText(part.inverted && 'inverted')}` : bit)),
  );
  const title = isBitSelect(name, parts, context) ? [] : [(withFlags ? ':' : '#') + braced(name)];
  return [...title, ...members].join(' ');
}

/** A line for each spelling that the row may have. GTKWave passes over those that it does not know. */
function signalTexts({ path, parts, alias }: SignalRow, context: ExportContext): string[] {
  const name = path.at(-1) ?? '';
  return (parts ? [partsText(name, parts, context)] : wholeTexts(path, context)).map((text) => {
    // A name must not pass for another kind of line: one that starts `^>` would have GTKWave run a program.
    const label = alias ?? (/^\s*[-[*@>^+!?]/.test(text) ? name : null);
    return label === null ? text : `+${braced(label)} ${text}`;
  });
}

/** The colour of a name that GTKWave does not know would pass to the next row, so it is taken back. */
function coloured(text: string, { colour }: SignalRow): string[] {
  return colour ? [`[color] ${colours.indexOf(colour) + 1}`, text, '[color] 0'] : [text];
}

/** A curve's sign and kind are format flags there. */
function formatFlag({ analog, unsigned, format }: SignalRow, usesOwnTable: boolean): Flag {
  if (analog === 'float') return 'float';
  if (analog === 'fixed') return unsigned ? 'udec' : 'sdec';
  return usesOwnTable ? 'bin' : format;
}

function signalLines(row: SignalRow, context: ExportContext): string[] {
  const filter = row.enumerated && row.enumFilterId !== null && context.filterFiles.get(row.enumFilterId);
  const usesOwnTable = row.enumerated && row.enumFilterId === null;
  const isCurve = row.analog !== 'off';
  const hasPoint = row.analog === 'fixed' && row.fracBits > 0;
  const extensions = isCurve ? extensionsFor(curveHeight(row.height)) : 0;
  const flags = flagsText(
    'rightJustified',
    formatFlag(row, usesOwnTable),
    row.inverted && 'inverted',
    row.reversed && 'reversed',
    isCurve && 'stepped',
    hasPoint && 'fixedPoint',
    Boolean(filter) && 'fileFilter',
    usesOwnTable && 'enumTable',
  );
  return [
    `@${flags}`,
    ...(hasPoint ? [`[fpshift_count] ${row.fracBits}`] : []),
    ...(filter ? [`^1 ${filter}`] : []),
    ...signalTexts(row, context).flatMap((text) => coloured(text, row)),
    ...(extensions > 0 ? [`@${flagsText('extension')}`, ...Array<string>(extensions).fill('-')] : []),
  ];
}

function groupLines({ id, name, rows }: GroupRow, context: ExportContext): string[] {
  const isClosed = context.collapsedGroups.includes(id);
  return [
    `@${flagsText('comment', 'groupBegin', isClosed && 'closed')}`,
    `-${name}`,
    ...rowLines(rows, context),
    `@${flagsText('comment', 'groupEnd', isClosed && 'closed', isClosed && 'hidden')}`,
    `-${name}`,
  ];
}

/** Rows of other kinds, such as decoders, mean nothing to GTKWave. */
export function rowLines(rows: Row[], context: ExportContext): string[] {
  return rows.flatMap((row) => {
    if (row.kind === 'signal') return signalLines(row, context);
    if (row.kind === 'group') return groupLines(row, context);
    return row.kind === 'comment' ? [`@${flagsText('comment')}`, `-${row.text}`] : [];
  });
}
