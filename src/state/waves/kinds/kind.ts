import type { Drawing } from '../../../domain/scene/drawing';
import type { Distinction } from '../../../domain/session/rowNames';
import type { ViewerContext } from '../../commands/command';
import type { WavesState } from '../model';

/** A row's words. They are set as real text, so that any script shows and a screen reader finds them. */
export interface Caption extends Partial<Distinction> {
  name: string;
  /** Signs before the name, which are never cut. */
  marks?: string;
  /** Follows the name, such as a bus's width. */
  detail?: string;
  /** At cursor A. */
  value?: string;
  isUnknown?: boolean;
  /** The values at the top and bottom of a curve. */
  most?: string;
  least?: string;
  /** Why the drawing is not what was asked for. */
  warning?: string;
  /** Why there is no drawing. It greys the row. */
  problem?: string;
  /** How much of it has loaded, while that lasts. */
  progress?: number;
}

export type RowContext = ViewerContext & WavesState;

/** How the canvas shows one kind of row. */
export interface RowKind<Row> {
  height(row: Row): number;
  caption(row: Row, context: RowContext): Caption;
  /** Must give the same object until its content changes, since each new one is prepared for painting. */
  drawing(row: Row, context: RowContext): Drawing | null;
  /** Without it, the row cannot be renamed. */
  renamed?(row: Row, name: string): Row;
}
