import type {
  ChangePage,
  Changes,
  CompareQuery,
  Comparison,
  CopiedFile,
  Direction,
  EnumEntry,
  Fault,
  FindQuery,
  Page,
  Path,
  SamplePage,
  SampleQuery,
  Scan,
  ScanQuery,
  ScopeQuery,
  SearchQuery,
  ShadingQuery,
  SignalId,
  Slice,
  Time,
  TimeRange,
  TraceInfo,
  TreeQuery,
  TreeRow,
  Variable,
  WindowQuery,
} from './messages';

/** Lets the caller follow and stop long work. Stopped work rejects with `Cancelled`. */
export interface Job {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** It takes a step only while the engine has no other kind of job. */
  inBackground?: boolean;
}

export class Cancelled extends Error {}

export class EngineError extends Error {
  constructor(readonly fault: Fault) {
    super(JSON.stringify(fault));
  }
}

/** Where an unfinished FST has its hierarchy. */
export const sideFileOf = (path: string): string => `${path}.hier`;

/** One member of a zip, and where it goes. */
export interface Unzipping {
  zip: string;
  name: string;
  target: string;
  mostBytes: number;
}

export interface TraceEngine {
  /** `path` is relative to the folder that the engine was started in. */
  openTrace(path: string, job?: Job): Promise<Trace>;
  /** Never writes more than `mostBytes`, whatever the zip claims. After a failure, the caller removes the target. */
  unzip(member: Unzipping, job?: Job): Promise<CopiedFile>;
}

/** The design's scopes and variables. They stay in the engine and come out a page at a time. */
export interface Hierarchy {
  /** The tree as a flat list, descending into the `open` scopes. */
  tree(query: TreeQuery): Promise<Page<TreeRow>>;
  search(query: SearchQuery): Promise<Page<Variable>>;
  variablesIn(query: ScopeQuery): Promise<Page<Variable>>;
  resolve(paths: Path[]): Promise<(Variable | null)[]>;
  /** Looks up paths that are joined with dots, as other tools spell them. */
  resolveJoined(names: string[]): Promise<(Variable | null)[]>;
  /** The `size` lowest 32-bit hashes of the variables' paths, in rising order. */
  pathSketch(size: number): Promise<number[]>;
  /** Takes joined paths without a range, in any case and with `(1)` for `[1]`. One that fits several finds none. */
  resolveLoosely(names: string[]): Promise<(Variable | null)[]>;
  /** The scopes that fit any of these joined paths, as loosely. */
  scopesNamed(names: string[]): Promise<Path[]>;
  /** For a bus that the file declares in pieces, their widths, leftmost first. Any other signal has none. */
  pieceWidths(signals: SignalId[]): Promise<number[][]>;
  enumTable(id: number): Promise<EnumEntry[]>;
}

/** An open trace. Any query loads the signals that it names, which is what its `job` follows. */
export interface Trace extends TraceInfo {
  hierarchy: Hierarchy;
  getChanges(signalId: SignalId, t0: Time, t1: Time, maxPoints: number, job?: Job): Promise<Changes>;
  /** `getChanges` for many rows in one call. */
  getWindow(query: WindowQuery, job?: Job): Promise<Changes[]>;
  /** The nearest time at which a condition becomes true. */
  find(query: FindQuery, job?: Job): Promise<Time | null>;
  /** Where each signal first differs from its namesake in `before`. Times are in this trace's units. */
  compare(before: Trace, query: CompareQuery, job?: Job): Promise<Comparison>;
  /** Ranges, each without its end, that touch exactly the columns in which a signal differs from one in `before`. */
  differingRanges(before: Trace, query: ShadingQuery, job?: Job): Promise<TimeRange[]>;
  /** Settled values, spelled as `Encoding` says. */
  valuesAt(signals: SignalId[], time: Time, job?: Job): Promise<string[]>;
  /** Goes through every signal of a scope, loading none but the stalled pairs. */
  scan(query: ScanQuery, job?: Job): Promise<Scan>;
  /** How often a one-bit signal goes from 0 to 1 after `from`, up to and at `to`. */
  countRises(clock: SignalId, from: Time, to: Time, job?: Job): Promise<bigint>;
  /** The nearest change of any of the signals, strictly after or before `from`. */
  findChange(signals: SignalId[], from: Time, direction: Direction, job?: Job): Promise<Time | null>;
  /** Exact changes, from the first at or after `from`. A page can hold fewer than `limit`: follow its `next`. */
  listChanges(signal: SignalId, from: Time, limit: number, job?: Job): Promise<ChangePage>;
  /** Several signals together, at each edge of a clock or at each of their own changes. */
  sample(query: SampleQuery, job?: Job): Promise<SamplePage>;
  /** A signal made of bits of others, leftmost slice first. */
  deriveSignal(slices: Slice[]): Promise<SignalId>;
  /** Writes an FST of those variables that the trace has. A unit such as 244 ns becomes 1 ns there. */
  writeExcerpt(paths: Path[], range: TimeRange, target: string, job?: Job): Promise<unknown>;
  /** Ends its jobs, which reject with `Cancelled`, and frees its files. */
  close(): Promise<void>;
}
