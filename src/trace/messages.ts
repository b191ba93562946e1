// The data that crosses the engine's boundary.

/** An absolute time, in timescale units. */
export type Time = bigint;

/** One stream of values. Several variables can share one. Valid while its trace is open. */
export type SignalId = number;

/** Scope names, then the name itself without its bit range. A list, because names hold dots. */
export type Path = string[];

export type Format = 'vcd' | 'fst' | 'ghw' | 'lxt' | 'lxt2';

/** One time unit lasts `factor` × 10^`exponent` seconds. */
export type Timescale = { factor: number; exponent: number };

export type TimeRange = { start: Time; end: Time };

export type Warning = { code: 'noTimescale' } | { code: 'cutOff'; at: Time };

export type Limit = 'fileSize' | 'unpackedSize' | 'variables' | 'width' | 'nesting';

/** Why the engine gave up. The app translates it, so it holds no sentences. */
export type Fault =
  | { code: 'empty' }
  | { code: 'unknownFormat' }
  | { code: 'noSignals' }
  | { code: 'damaged'; part: 'header' | 'hierarchy' | 'values' | 'packing' }
  | { code: 'badLine'; line: number; found: string }
  | { code: 'unfinished' }
  | { code: 'pastLimit'; limit: Limit; most: number }
  | { code: 'diskFull' }
  | { code: 'staleCache' }
  | { code: 'storage'; detail: string }
  | { code: 'internal'; detail: string };

export type TraceInfo = {
  format: Format;
  timescale: Timescale;
  startTime: Time;
  endTime: Time;
  variableCount: number;
  /** Stretches in which dumping was off. */
  gaps: TimeRange[];
  warnings: Warning[];
};

/**
 * How a value is spelled. `bits`: full width over `01xzuwlh-`, leftmost bit first. `real`: decimal text that `Number`
 * reads. `text`: the text. `event`: empty.
 */
export type Encoding = 'bits' | 'real' | 'text' | 'event';

/** The tree's five filters, and `other` for what fits none of them. */
export type VariableKind = 'wire' | 'reg' | 'integer' | 'real' | 'parameter' | 'other';

export type BitRange = { left: number; right: number };

export type Variable = {
  path: Path;
  signal: SignalId;
  kind: VariableKind;
  encoding: Encoding;
  /** 0 unless the encoding is `bits`. */
  width: number;
  range: BitRange | null;
  enumTable: number | null;
};

export type Scope = { path: Path; ownVariables: number; allVariables: number };

export type TreeRow = { scope: Scope; open: boolean } | { variable: Variable };

export type Page<Item> = { total: number; items: Item[] };

/** An empty `kinds` lets every kind through, here and below. */
export type TreeQuery = { open: Path[]; kinds: VariableKind[]; start: number; count: number };

export type SearchQuery = { text: string; kinds: VariableKind[]; start: number; count: number };

export type ScopeQuery = { scope: Path; descend: boolean; kinds: VariableKind[]; start: number; count: number };

/** `bits` has no leading zeros, but for `0` itself. */
export type EnumEntry = { bits: string; label: string };

/** How bits become a number. A real is itself under any reading. */
export type Reading = 'unsigned' | 'signed' | 'float';

export type WindowRow = { signal: SignalId; reading: Reading | null };

export type WindowQuery = {
  rows: WindowRow[];
  /** Both ends are included. */
  t0: Time;
  t1: Time;
  /** The number of columns. Each lasts ceil((t1 − t0 + 1) / maxPoints) units. */
  maxPoints: number;
  /** Spans narrower than this many columns come without their value, since no label fits them. */
  labelColumns: number;
};

/**
 * A signal over a window, as spans that each last until the next one starts. The first holds the value at `t0` and
 * starts there. When more than `maxPoints` changes fall in the window, each column with several becomes a busy span.
 * Neighbouring busy spans with equal flags are merged, unless a reading was asked for.
 */
export type Changes = {
  exact: boolean;
  times: BigUint64Array;
  /** `times`, less `t0`, for drawing. */
  offsets: Float64Array;
  /** Bits of `SpanFlag`. */
  flags: Uint8Array;
  /** Each span's value in UTF-8, ending at its `valueEnds`. Empty for a busy span. */
  values: Uint8Array;
  valueEnds: Uint32Array;
  /** Least and greatest finite number of each span, or NaN if it has none. Empty without a reading. */
  min: Float64Array;
  max: Float64Array;
};

export type Direction = 'next' | 'previous';

export type Slice = { signal: SignalId; offset: number; width: number; inverted: boolean };

export type CopiedFile = { sizeBytes: number; contentHash: string };

export type Id = number;

export type Query =
  | { tree: { query: TreeQuery } }
  | { search: { query: SearchQuery } }
  | { variablesIn: { query: ScopeQuery } }
  | { resolve: { paths: Path[] } }
  | { resolveJoined: { names: string[] } }
  | { enumTable: { id: number } }
  | { window: { query: WindowQuery } }
  | { valuesAt: { signals: SignalId[]; time: Time } }
  | { findChange: { signals: SignalId[]; from: Time; direction: Direction } }
  | { derive: { slices: Slice[] } };

export type Answers = {
  tree: Page<TreeRow>;
  search: Page<Variable>;
  variablesIn: Page<Variable>;
  resolve: (Variable | null)[];
  resolveJoined: (Variable | null)[];
  enumTable: EnumEntry[];
  window: Changes[];
  valuesAt: string[];
  findChange: Time | null;
  derive: SignalId;
};

export type Request =
  | { import: { job: Id; path: string } }
  | { open: { job: Id; trace: Id; path: string; cacheStem: string } }
  | { ask: { job: Id; trace: Id; query: Query } }
  | { step: { job: Id } }
  | { drop: { job: Id } }
  | { close: { trace: Id } };

export type Reply<Answer> = { done: Answer } | { working: number } | { fault: Fault } | 'gone';

export const CACHE_SUFFIXES = ['.index', '.unpacked', '.spill'];
