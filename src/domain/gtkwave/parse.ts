// One pass over a save file, in which each line can change how the later ones are read.
import { clamp, noop } from 'es-toolkit';

import { type Colour, colours } from '../fields';
import { baseName } from '../fileNames';
import { firstWord, isGarbled, linesOf } from '../lines';
import { mostFracBits } from '../session/model';
import { type Flags, flagsOf, hasAny } from './flags';
import { checkLimit, type SaveFile } from './saveFile';
import { readSignalText } from './signalText';
import { defaultView } from './view';

interface Reader {
  file: SaveFile;
  flags: Flags;
  /** For the next row only. */
  colour: Colour | null;
  fracBits: number;
  shifted: boolean;
  filter: string | null;
  inSavedSearch: boolean;
}

/** Throws a `SyntaxError` if the text makes no sense, as `BigInt` does. */
type Read = (reader: Reader, text: string) => unknown;

function wholeNumber(text: string): bigint {
  const [digits] = firstWord(text);
  if (!/^-?\d{1,24}$/.test(digits)) throw new SyntaxError(text);
  return BigInt(digits);
}

const count = (text: string): number => Number(wholeNumber(text));

const nameMarker: Read = ({ file }, text) => file.view.markerNames.set(text.charAt(0), text.slice(1).trim());

/** They are about GTKWave's own window and files. */
const idleDirectives = [
  ...['*', 'savefile', 'dumpfile_mtime', 'dumpfile_size', 'optimize_vcd', 'pos', 'ruler'],
  ...['sst_expanded', 'sst_vpaned_height', 'transaction_args', 'pattern_trace'],
];

const directives = new Map<string, Read>([
  ['dumpfile', ({ file }, text) => (file.dump = baseName(/"(.*)"/.exec(text)?.[1] ?? '') || null)],
  ['timestart', ({ file }, text) => (file.view.start = wholeNumber(text))],
  ['size', ({ file }, text) => (file.view.windowWidth = count(text))],
  ['sst_width', ({ file }, text) => (file.view.treeWidth = count(text))],
  ['signals_width', ({ file }, text) => (file.view.namesWidth = count(text))],
  ['treeopen', ({ file }, text) => file.openScopes.push(text.replace(/\.$/, ''))],
  ['markername', nameMarker],
  ['markername_long', nameMarker],
  ['color', (reader, text) => (reader.colour = colours[count(text) - 1] ?? null)],
  ['fpshift_count', (reader, text) => (reader.fracBits = clamp(count(text), 0, mostFracBits))],
  ...idleDirectives.map((word): [string, Read] => [word, noop]),
]);

export const isDirective = (word: string): boolean => directives.has(word.toLowerCase());

const readDirective: Read = (reader, text) => {
  const [word = ''] = text.split(']', 1);
  const read = directives.get(word.toLowerCase());
  if (read) read(reader, text.slice(word.length + 1).trim());
  else reader.file.skipped.push({ reason: 'unknownDirective', subject: `[${text}` });
};

const readZoom: Read = ({ file }, text) => {
  const [zoom, ...times] = text.split(/\s+/);
  if (!zoom || !Number.isFinite(Number(zoom))) throw new SyntaxError(text);
  const [cursor = null, ...markers] = times.map(wholeNumber).map((time) => (time < 0n ? null : time));
  Object.assign(file.view, { zoom: Number(zoom), cursor, markers });
};

const readFilter: Read = (reader, text) => {
  // These name programs. They are never run, and a row's flags tell that it had one.
  if (/^[<>]/.test(text)) return;
  const [slot, path] = firstWord(text);
  reader.filter = count(slot) === 0 ? null : baseName(path) || null;
};

const readSearchEdge: Read = (reader, text) => {
  reader.inSavedSearch = text !== '!';
  if (reader.inSavedSearch) reader.file.skipped.push({ reason: 'savedSearch', subject: `!${text}` });
};

function addRow(reader: Reader, line: SaveFile['lines'][number]): void {
  if (reader.inSavedSearch) return;
  checkLimit('rows', reader.file.lines.push(line));
  reader.colour = null;
}

const readSignal: Read = (reader, line) => {
  const { flags, colour, fracBits } = reader;
  const text = readSignalText(line);
  const filter = hasAny(flags, 'fileFilter') ? reader.filter : null;
  addRow(reader, { ...text, kind: 'signal', flags, colour, fracBits, filter, shifted: reader.shifted || text.shifted });
};

const byFirstCharacter: Partial<Record<string, Read>> = {
  '[': readDirective,
  '*': readZoom,
  '^': readFilter,
  '!': readSearchEdge,
  '@': (reader, text) => (reader.flags = BigInt.asUintN(64, BigInt(`0x${text}`))),
  '>': (reader, text) => (reader.shifted = wholeNumber(text) !== 0n),
  '-': (reader, text) => addRow(reader, { kind: 'text', flags: reader.flags, text }),
};

/** People write `# note`, which does no harm in GTKWave: it is a concatenation of nothing. */
export const isRemark = (line: string): boolean => /^#(?:[\s#]|\S*$)/.test(line);

function readLine(reader: Reader, line: string): void {
  const read = byFirstCharacter[line.charAt(0)];
  try {
    if (read) read(reader, line.slice(1).trim());
    else readSignal(reader, line);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    reader.file.skipped.push({ reason: 'unreadableLine', subject: line });
  }
  if (isGarbled(line)) reader.file.skipped.push({ reason: 'notUtf8', subject: line });
}

export function parseSaveFile(text: string): SaveFile {
  const reader: Reader = {
    file: { dump: null, view: defaultView(), openScopes: [], lines: [], skipped: [] },
    flags: flagsOf('rightJustified'),
    colour: null,
    fracBits: 0,
    shifted: false,
    filter: null,
    inSavedSearch: false,
  };
  for (const line of linesOf(text)) if (!isRemark(line)) readLine(reader, line);
  return reader.file;
}
