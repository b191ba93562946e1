import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Theme, Tone } from '../theme/palette';

const value = (left: number, right: number): string => `M${left} 44l2-6H${right - 2}l2 6l-2 6H${left + 2}z`;
const flag = (x: number): string => `M${x} 56V8h-3V3h6v5h-3`;

const strokes: { tone: Tone; path: string; fill: number }[] = [
  { tone: 'ruler', path: `M0 12${'h10v-3v3'.repeat(11)}`, fill: 0 },
  { tone: 'bit', path: `M-4 31${'v-11h10v11h10'.repeat(6)}`, fill: 0.12 },
  { tone: 'bus', path: value(-4, 36) + value(36, 66) + value(66, 104), fill: 0 },
  { tone: 'cursorA', path: flag(21), fill: 1 },
  { tone: 'cursorB', path: flag(51), fill: 1 },
  { tone: 'marker', path: flag(81), fill: 1 },
];

/** A few waves in a theme's own colours. It fills its parent. */
export function ThemePreview({ theme }: { theme: Theme }): ReactNode {
  return (
    <Svg viewBox="0 0 100 56" width="100%" height="100%" preserveAspectRatio="none">
      <Rect width={100} height={56} fill={theme.canvas} />
      {strokes.map(({ tone, path, fill }) => (
        <Path key={tone} d={path} stroke={theme[tone]} fill={theme[tone]} fillOpacity={fill} />
      ))}
    </Svg>
  );
}
