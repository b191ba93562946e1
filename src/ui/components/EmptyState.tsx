import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** Says why nothing is here. Its children are what to do next. */
export function EmptyState({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.centre}>
      <Text tone="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 12 },
  message: { textAlign: 'center', maxWidth: 420 },
});
