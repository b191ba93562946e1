import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Caption } from '../../../state/waves/kinds/kind';
import { Text } from '../../components/Text';

/** A name that gives way in order: its detail, the start that it shares with others, and only then what is its own. */
export function RowName({ name, marks, sharedLength = 0, detail, problem }: Caption): ReactNode {
  const tone = problem ? 'muted' : 'text';
  return (
    <View style={styles.line}>
      {Boolean(marks) && (
        <Text variant="label" tone="accent">
          {marks}
        </Text>
      )}
      {sharedLength > 0 && (
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.shared}>
          {name.slice(0, sharedLength)}
        </Text>
      )}
      <Text variant="label" tone={tone} numberOfLines={1} style={sharedLength > 0 ? styles.own : styles.shared}>
        {name.slice(sharedLength)}
      </Text>
      {detail && (
        <View style={styles.spare}>
          <View style={styles.firstLine} />
          <Text variant="tiny" tone="muted" style={styles.detail}>{` ${detail}`}</Text>
        </View>
      )}
    </View>
  );
}

const lineHeight = 18;

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  shared: { flexShrink: 1 },
  own: { flexShrink: 0, maxWidth: '76%' },
  // A detail that does not fit wraps out of sight, where cutting it would leave half a number.
  spare: { flex: 1, height: lineHeight, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  firstLine: { width: 1, height: lineHeight },
  detail: { paddingTop: 3 },
});
