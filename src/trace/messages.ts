// The data that crosses the engine's boundary. `npm run build:engine` writes this from the Rust types.

/** An absolute time, in timescale units. */
export type Time = bigint;

/** One stream of values. Several variables can share one. Valid while its trace is open. */
export type SignalId = number;

/** Scope names, then the name itself without its bit range. A list, because names hold dots. */
export type Path = string[];

/**
 * Each query's answer.
 */
export type Answers = {
  tree: Page<TreeRow>;
  search: Page<Variable>;
  variablesIn: Page<Variable>;
  resolve: Array<Variable | null>;
  resolveJoined: Array<Variable | null>;
  pathSketch: Array<number>;
  resolveLoosely: Array<Variable | null>;
  scopesNamed: Array<Array<string>>;
  pieceWidths: Array<Array<number>>;
  enumTable: Array<EnumEntry>;
  window: Array<Changes>;
  find: bigint | null;
  compare: Comparison;
  differingRanges: Array<TimeRange>;
  valuesAt: Array<string>;
  scan: Scan;
  countRises: bigint;
  findChange: bigint | null;
  listChanges: ChangePage;
  writeExcerpt: null;
  sample: SamplePage;
  derive: number;
};

export type BitRange = { left: number; right: number };

export type ChangePage = {
  /**
   * A span per change, each with its value.
   */
  changes: Changes;
  /**
   * The time of the first change that the page leaves out.
   */
  next: bigint | null;
};

/**
 * A signal over a window, as spans that each last until the next one starts. The first holds the value at `t0` and
 * starts there. When more than `maxPoints` changes follow it in the window, each column with several becomes a busy
 * span, from the first of them to the last. Neighbouring busy spans leave no gap, and with equal flags they are
 * merged, unless a reading was asked for.
 */
export type Changes = {
  exact: boolean;
  times: BigUint64Array;
  /**
   * `times`, less `t0`, for drawing.
   */
  offsets: Float64Array;
  /**
   * Bits of `SpanFlag`.
   */
  flags: Uint8Array;
  /**
   * Each span's value in UTF-8, ending at its `valueEnds`. Empty for a busy span.
   */
  values: Uint8Array;
  valueEnds: Uint32Array;
  /**
   * Least and greatest finite number of each span, or NaN if it has none. Empty without a reading.
   */
  min: Float64Array;
  max: Float64Array;
};

export type CompareQuery = {
  from: bigint;
  /**
   * Globs, as a search takes them. One without a star leaves out the other names of its signals too.
   */
  ignore: Array<string>;
  /**
   * The most entries in each list of the answer.
   */
  limit: number;
};

export type Comparison = {
  /**
   * From the first time that was compared to the last, if the runs have any in common.
   */
  span: TimeRange | null;
  /**
   * Counts signals, however many names each has.
   */
  compared: number;
  differing: number;
  /**
   * Earliest first. At one time, what holds state comes before the wires that may only pass it on.
   */
  differences: Array<Difference>;
  onlyBefore: Unmatched;
  onlyAfter: Unmatched;
};

/**
 * A `slot` is a position in the search's list of signals.
 */
export type Condition =
  | { all: Array<Condition> }
  | { not: Condition }
  | { equal: [Operand, Operand] }
  | { less: [Operand, Operand] }
  | {
      flagged: {
        slot: number;
        /**
         * Any of these bits of `SpanFlag`. An event is high for the one unit in which it occurs.
         */
        flags: number;
      };
    }
  | {
      like: {
        slot: number;
        /**
         * Full width over `01xz?`, leftmost bit first.
         */
        digits: string;
      };
    };

export type CopiedFile = {
  sizeBytes: number;
  /**
   * XXH3-128, in hex.
   */
  contentHash: string;
};

export type Difference = {
  /**
   * Rounded down, if only the earlier run can express it.
   */
  time: bigint;
  /**
   * In the earlier run, then in the later.
   */
  variables: [Variable, Variable];
  values: [string, string];
  aliasCount: number;
  /**
   * The signal's other names. All differences together list at most `limit`.
   */
  aliases: Array<Array<string>>;
};

export type Direction = 'next' | 'previous';

/**
 * How a value is spelled. `bits`: full width over `01xzuwlh-`, leftmost bit first. `real`: decimal text that `Number`
 * reads. `text`: the text. `event`: empty.
 */
export type Encoding = 'bits' | 'real' | 'text' | 'event';

/**
 * `bits` has no leading zeros, but for `0` itself.
 */
export type EnumEntry = { bits: string; label: string };

/**
 * Why the engine gave up. The app translates it, so it holds no sentences.
 */
export type Fault =
  | { code: 'empty' }
  | { code: 'unknownFormat' }
  | { code: 'noSignals' }
  | { code: 'damaged'; part: Part }
  | { code: 'badLine'; line: number; found: string }
  | { code: 'unfinished' }
  | { code: 'noSideFile' }
  | { code: 'wrongSideFile' }
  | { code: 'noTraceInZip' }
  | { code: 'severalTraces'; first: string; second: string }
  | { code: 'lockedZip' }
  | { code: 'pastLimit'; limit: Limit; most: number }
  | { code: 'bloated'; most: number }
  | { code: 'diskFull' }
  | { code: 'staleCache' }
  | { code: 'storage'; detail: string }
  | { code: 'internal'; detail: string };

export type FindQuery = {
  signals: Array<number>;
  condition: Condition;
  /**
   * Where the search starts. This time itself is included.
   */
  from: bigint;
  direction: Direction;
};

export type Format = 'vcd' | 'fst' | 'ghw' | 'lxt' | 'lxt2';

export type History = {
  /**
   * The first value counts as one.
   */
  changes: bigint;
  lastChange: bigint;
  /**
   * Between two changes.
   */
  longestPause: bigint;
  /**
   * Set while it is unknown after having been known.
   */
  unknownSince: bigint | null;
  /**
   * How many such spells have ended.
   */
  recoveries: number;
  longestUnknown: bigint;
};

export type Limit =
  'fileSize' | 'unpackedSize' | 'variables' | 'width' | 'nesting' | 'gaps' | 'wrappers' | 'zipMembers';

export type Operand =
  | { signal: { slot: number; reading: Reading } }
  | {
      whole: {
        /**
         * Two's complement, lowest first.
         */
        words: Array<bigint>;
      };
    }
  | { real: number }
  | { text: string };

export type Page<Item> = { total: number; items: Array<Item> };

export type Part = 'header' | 'hierarchy' | 'values' | 'packing';

/**
 * Each query's arguments.
 */
export type Query =
  | { tree: { query: TreeQuery } }
  | { search: { query: SearchQuery } }
  | { variablesIn: { query: ScopeQuery } }
  | { resolve: { paths: Array<Array<string>> } }
  | { resolveJoined: { names: Array<string> } }
  | { pathSketch: { size: number } }
  | { resolveLoosely: { names: Array<string> } }
  | { scopesNamed: { names: Array<string> } }
  | { pieceWidths: { signals: Array<number> } }
  | { enumTable: { id: number } }
  | { window: { query: WindowQuery } }
  | { find: { query: FindQuery } }
  | { compare: { query: CompareQuery } }
  | { differingRanges: { query: ShadingQuery } }
  | { valuesAt: { signals: Array<number>; time: bigint } }
  | { scan: { query: ScanQuery } }
  | { countRises: { clock: number; from: bigint; to: bigint } }
  | { findChange: { signals: Array<number>; from: bigint; direction: Direction } }
  | { listChanges: { signal: number; from: bigint; limit: number } }
  | { writeExcerpt: { paths: Array<Array<string>>; range: TimeRange; target: string } }
  | { sample: { query: SampleQuery } }
  | { derive: { slices: Array<Slice> } };

/**
 * How bits become a number. A real is itself under any reading.
 */
export type Reading = 'unsigned' | 'signed' | 'float';

/**
 * `gone`: the engine does not know the job or trace, which was closed or lost in a restart.
 */
export type Reply<Answer> = { done: Answer } | { working: number } | { fault: Fault } | 'gone';

/**
 * A request that starts a job also runs its first step. `other` is a second trace, for the queries that compare.
 */
export type Request =
  | { import: { job: number; path: string } }
  | { unzip: { job: number; zip: string; name: string; target: string; mostBytes: bigint } }
  | { open: { job: number; trace: number; path: string; cacheStem: string } }
  | { ask: { job: number; trace: number; other: number | null; query: Query } }
  | { step: { job: number } }
  | { drop: { job: number } }
  | { close: { trace: number } };

/**
 * Runs of equal samples that are evenly spaced in time. Each column has an entry per run.
 */
export type SamplePage = {
  /**
   * A run starts at `era` × 2^48 + its offset, so that floats hold any time exactly.
   */
  era: number;
  offsets: Float64Array;
  /**
   * The time from each of a run's samples to the next.
   */
  periods: Float64Array;
  counts: Uint32Array;
  /**
   * The bits of the lines that are 1 or h.
   */
  high: Uint32Array;
  /**
   * The bits of the lines that are neither high nor low.
   */
  unknown: Uint32Array;
  /**
   * Of each run, each word in turn: 1 if all its bits are known and 2 if not, then its lanes, lowest first.
   */
  words: Uint32Array;
  /**
   * Where the next page starts.
   */
  next: bigint | null;
};

export type SampleQuery = {
  /**
   * With a clock, a sample holds what stood before a rising edge. Without one, it holds what stands at `from`, or
   * after a later change of any of the signals.
   */
  clock: number | null;
  lines: Array<SampledLine>;
  words: Array<SampledWord>;
  from: bigint;
  /**
   * The most runs in the page. It can hold fewer, or none: follow its `next`.
   */
  limit: number;
};

/**
 * A control signal. All the lines of a sample share 32 bits.
 */
export type SampledLine = {
  signal: number;
  /**
   * Where its rightmost bit goes.
   */
  shift: number;
  /**
   * Reads z as 1.
   */
  pulledUp: boolean;
};

/**
 * An address or data bus.
 */
export type SampledWord = {
  signal: number;
  /**
   * It is padded to this many times 32 bits.
   */
  lanes: number;
};

/**
 * Each list holds at most a few hundred, and names a signal once however many aliases it has.
 */
export type Scan = {
  /**
   * Once known and now unknown. Those that never were so before come first, and then the earliest.
   */
  unknown: Array<Scanned>;
  /**
   * Once busy and now silent for far longer than ever before, latest first.
   */
  stopped: Array<Scanned>;
  /**
   * Latest first, and then those that change least often.
   */
  changed: Array<Scanned>;
  /**
   * Valid and not ready, earliest first.
   */
  stalls: Array<Stall>;
  /**
   * The single bit that changes most, which is probably a clock.
   */
  busiest: Scanned | null;
};

export type ScanQuery = {
  /**
   * With its sub-scopes. The empty path stands for the whole design.
   */
  scope: Array<string>;
  /**
   * Later changes do not count.
   */
  until: bigint;
  /**
   * Turning unknown within one of these, ends included, is to be expected.
   */
  resets: Array<TimeRange>;
};

export type Scanned = { variable: Variable; history: History };

export type Scope = { path: Array<string>; ownVariables: number; allVariables: number };

export type ScopeQuery = {
  scope: Array<string>;
  descend: boolean;
  kinds: Array<VariableKind>;
  start: number;
  count: number;
};

export type SearchQuery = { text: string; kinds: Array<VariableKind>; start: number; count: number };

export type ShadingQuery = {
  /**
   * In the earlier run, then in the later.
   */
  signals: [number, number];
  /**
   * Both ends are included.
   */
  t0: bigint;
  t1: bigint;
  /**
   * The number of columns, as in a window.
   */
  maxPoints: number;
};

/**
 * Some bits of a signal. A list of slices, leftmost first, makes a derived signal.
 */
export type Slice = {
  signal: number;
  /**
   * The rightmost bit taken, counted from the signal's rightmost.
   */
  offset: number;
  width: number;
  inverted: boolean;
};

export type Stall = { valid: Variable; ready: Variable; since: bigint; earlier: Waits };

export type TimeRange = { start: bigint; end: bigint };

/**
 * One time unit lasts `factor` × 10^`exponent` seconds.
 */
export type Timescale = { factor: number; exponent: number };

export type TraceInfo = {
  format: Format;
  timescale: Timescale;
  startTime: bigint;
  endTime: bigint;
  variableCount: number;
  /**
   * Stretches in which dumping was off.
   */
  gaps: Array<TimeRange>;
  warnings: Array<Warning>;
};

/**
 * An empty `kinds` lets every kind through, here and in the other queries.
 */
export type TreeQuery = { open: Array<Array<string>>; kinds: Array<VariableKind>; start: number; count: number };

export type TreeRow = { scope: Scope; open: boolean } | { variable: Variable };

export type Unmatched = { total: number; paths: Array<Array<string>> };

export type Variable = {
  path: Array<string>;
  signal: number;
  kind: VariableKind;
  encoding: Encoding;
  /**
   * 0 unless the encoding is `bits`.
   */
  width: number;
  range: BitRange | null;
  enumTable: number | null;
};

/**
 * The tree's five filters, and `other` for what fits none of them.
 */
export type VariableKind = 'wire' | 'reg' | 'integer' | 'real' | 'parameter' | 'other';

export type Waits = {
  longest: bigint;
  /**
   * Whether valid and ready have ever been high together.
   */
  transferred: boolean;
};

export type Warning =
  | { code: 'noTimescale' }
  | { code: 'cutOff'; at: bigint }
  | { code: 'timeGoesBack'; at: bigint }
  | { code: 'roundedTimes' }
  | { code: 'valueTooWide'; at: bigint }
  | { code: 'undeclaredCode'; found: string }
  | { code: 'unknownSection'; found: string };

export type WindowQuery = {
  rows: Array<WindowRow>;
  /**
   * Both ends are included.
   */
  t0: bigint;
  t1: bigint;
  /**
   * The number of columns. Each lasts ceil((t1 − t0 + 1) / maxPoints) units.
   */
  maxPoints: number;
  /**
   * Spans narrower than this many columns come without their value, since no label fits them.
   */
  labelColumns: number;
};

export type WindowRow = { signal: number; reading: Reading | null };

export const CACHE_SUFFIXES = ['.index', '.unpacked', '.spill'];
