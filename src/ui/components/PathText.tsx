import type { ReactNode } from 'react';
import { Platform, type TextStyle } from 'react-native';

import type { Path } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import { Text } from './Text';

// A browser cuts only the end of a line, so there the line runs right to left around left-to-right text.
const cutAtStart = Platform.select<TextStyle>({ web: { writingDirection: 'rtl', textAlign: 'left' } });
const leftToRight = (text: string): string => `\u200e${text}\u200e`;

/** A path on one line. It loses its start when it is too long, since the end tells paths apart. */
export function PathText({ path }: { path: Path }): ReactNode {
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="head" style={cutAtStart}>
      {leftToRight(joinPath(path))}
    </Text>
  );
}
