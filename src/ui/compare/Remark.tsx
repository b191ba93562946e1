import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';

/** A line of a list that says what the list leaves out. */
export function Remark({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" tone="muted" style={styles.remark}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ remark: { paddingHorizontal: 16, paddingVertical: 12 } });
