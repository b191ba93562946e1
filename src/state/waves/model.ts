import type { StoreApi } from 'zustand/vanilla';

import type { LabelSource } from '../../domain/formats/value';
import type { PlacedRow } from '../../domain/scene/layout';
import type { DecoderRow } from '../../domain/session/model';
import type { Viewport } from '../../domain/viewport/viewport';
import type { DataWindow } from '../../domain/viewport/window';
import type { Changes, Reading, Variable, WindowRow } from '../../trace/messages';
import type { OtherLoad } from '../compare/otherWave';
import type { Decoding } from '../decoders/scheduler';

/** What the canvas is looking at. During a gesture this runs ahead of the tab's view. */
export interface Sight {
  viewport: Viewport;
  scrollY: number;
  /** Of the waves alone, without names and ruler. */
  width: number;
  height: number;
}

export interface Loaded {
  status: 'loaded';
  /** What was asked for, which an edit to the row can change. */
  source: WindowRow;
  window: DataWindow;
  changes: Changes;
  /** The trace's own names for its values. */
  labels?: LabelSource;
}

export type Load = Loaded | { status: 'loading'; fraction: number } | { status: 'failed' };

/** A row that needs data from the engine. */
export interface Wanted {
  id: string;
  variable: Variable;
  /** A curve's. */
  reading: Reading | null;
}

/** It holds only the rows in and near the view, so its size does not depend on the tab's. */
export interface WavesState {
  sight: Sight | null;
  rows: PlacedRow[];
  /** By row id. A row is absent until the engine first answers for it. */
  loads: ReadonlyMap<string, Load>;
  /** The raw values at cursor A, by row id. */
  values: ReadonlyMap<string, string>;
  /** All of the tab's decoders, from top to bottom, since the table lists those out of view too. */
  decodings: ReadonlyMap<DecoderRow, Decoding>;
  /** Of the rows that show another run, by row id. */
  otherLoads: ReadonlyMap<string, OtherLoad>;
}

export type WavesStore = StoreApi<WavesState>;
