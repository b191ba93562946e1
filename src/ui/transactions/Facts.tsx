import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import type { Tone } from '../theme/palette';

interface Props {
  name: string;
  /** Without one, the fact is left out. */
  value?: string;
  tone?: Tone;
  /** Takes a line of its own. */
  long?: boolean;
}

export function Fact({ name, value, tone, long }: Props): ReactNode {
  if (!value) return null;
  return (
    <View style={long ? styles.long : styles.short}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text selectable variant="value" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.facts}>{children}</View>;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  short: { minWidth: '33%', paddingRight: 4, gap: 2 },
  long: { width: '100%', gap: 2 },
});
