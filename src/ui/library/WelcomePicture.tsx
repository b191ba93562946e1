import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles, useTheme } from '../theme/useTheme';

const value = (left: number, right: number): string => `M${left} 118l4-11H${right - 4}l4 11l-4 11H${left + 4}z`;
const cursor = (x: number): string => `M${x} 150V12l-6-6V0h12v6l-6 6`;

const strokes: { tone: Tone; path: string; fill: number }[] = [
  { tone: 'bit', path: `M-8 49${'v-22h16v22h16'.repeat(12)}`, fill: 0.12 },
  { tone: 'bit', path: 'M0 89H56v-22h64v22H216v-22H362v22', fill: 0.12 },
  { tone: 'bus', path: value(-8, 56) + value(56, 152) + value(152, 216) + value(280, 368), fill: 0 },
  { tone: 'unknown', path: value(216, 280), fill: 0.25 },
  { tone: 'cursorA', path: cursor(120), fill: 1 },
  { tone: 'cursorB', path: cursor(216), fill: 1 },
];

export function WelcomePicture(): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={useStyles().frame}>
      <Svg viewBox="0 0 360 150" width="100%" height="100%">
        {strokes.map(({ tone, path, fill }) => (
          <Path key={path} d={path} stroke={theme[tone]} strokeWidth={1.5} fill={theme[tone]} fillOpacity={fill} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { aspectRatio: 360 / 150, borderRadius: radius.sheet, backgroundColor: theme.surface, overflow: 'hidden' },
}));
