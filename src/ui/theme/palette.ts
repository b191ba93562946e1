import { omit } from 'es-toolkit';

import type { Colour } from '../../domain/fields';
import type { Ink } from '../../domain/scene/painter';

/** A theme's colours, each as `#rrggbb`. */
export interface Theme {
  dark: boolean;
  canvas: string;
  /** Bars, panes and sheets. */
  surface: string;
  /** Fields, chips and group headers. */
  raised: string;
  border: string;
  /** Dims what lies behind a sheet. */
  shade: string;
  text: string;
  muted: string;
  accent: string;
  /** Text on a fill of the accent, a cursor or a marker. */
  onFill: string;
  success: string;
  warning: string;
  danger: string;
  bit: string;
  bus: string;
  analog: string;
  unknown: string;
  floating: string;
  cursorA: string;
  cursorB: string;
  marker: string;
  ruler: string;
  grid: string;
  /** The shades of the colours that users give to rows and notes. */
  named: Record<Colour, string>;
}

export type Tone = Exclude<keyof Theme, 'dark' | 'named'>;

export function inksOf(theme: Theme): Record<Ink, string> {
  return { ...omit(theme, ['dark', 'named']), ...theme.named };
}

export function translucent(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
