import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** One screen or sheet of the stack. While another lies on top, gestures, focus and screen readers pass it by. */
export function Layer({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  // Only browsers know `inert`, so React Native's types lack it.
  return (
    <View
      aria-hidden={covered}
      {...{ inert: covered }}
      collapsable={false}
      style={[styles.fill, covered && styles.untouchable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On Android a gesture reaches through any view with no background, such as a popover's backdrop.
  untouchable: { pointerEvents: 'none' },
});
