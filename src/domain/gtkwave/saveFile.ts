// What a `.gtkw` says, before it meets a trace. GTKWave calls it a save file.
import type { Colour } from '../fields';
import type { Caveat } from '../session/model';
import type { Flags } from './flags';

export const limits = { rows: 20_000, names: 250_000, nesting: 64, patterns: 32 };

export class PastLimit extends Error {
  constructor(readonly limit: keyof typeof limits) {
    super(limit);
  }
}

export function checkLimit(limit: keyof typeof limits, count: number): void {
  if (count > limits[limit]) throw new PastLimit(limit);
}

/** Something that the import left out, or shows otherwise than GTKWave does. */
export interface Skipped {
  reason:
    | Caveat
    | 'unmatchedSignal'
    | 'unknownDirective'
    | 'unreadableLine'
    | 'unsupportedPattern'
    | 'savedSearch'
    | 'outsideTrace'
    | 'notUtf8';
  subject: string;
}

export interface Member {
  name: string;
  /** Selects one bit, counting from the left. */
  place: number | null;
  inverted: boolean;
}

export interface SignalLine {
  kind: 'signal';
  flags: Flags;
  members: Member[];
  /** Only a concatenation has one. */
  title: string | null;
  alias: string | null;
  colour: Colour | null;
  fracBits: number;
  shifted: boolean;
  /** The base name of its translate filter. */
  filter: string | null;
}

/** A comment, a blank, the edge of a group or more height for a curve, as its flags say. */
export interface TextLine {
  kind: 'text';
  flags: Flags;
  text: string;
}

/** Times count the timescale's bare unit. Widths are in pixels. */
export interface SavedView {
  start: bigint;
  zoom: number | null;
  cursor: bigint | null;
  /** From A to Z. */
  markers: (bigint | null)[];
  /** By letter. */
  markerNames: Map<string, string>;
  windowWidth: number;
  treeWidth: number;
  namesWidth: number;
}

export interface SaveFile {
  /** The base name of its trace. */
  dump: string | null;
  view: SavedView;
  openScopes: string[];
  lines: (SignalLine | TextLine)[];
  skipped: Skipped[];
}

export function signalLines({ lines }: SaveFile): SignalLine[] {
  return lines.filter((line) => line.kind === 'signal');
}

export function filterNames(file: SaveFile): string[] {
  return [...new Set(signalLines(file).flatMap(({ filter }) => filter ?? []))];
}
