import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openSample } from '../../state/commands/decoders';
import { openFile } from '../../state/commands/general';
import { importGtkwave } from '../../state/commands/gtkwave';
import { CommandButton, CommandTile } from '../components/CommandButton';
import { readingWidth } from '../theme/metrics';

/** Welcome's three ways in, kept under the thumb however long the library grows. */
export function OpenBar(): ReactNode {
  return (
    <View style={styles.bar}>
      <CommandTile command={openSample} />
      <CommandTile command={importGtkwave} />
      <CommandButton command={openFile} kind="primary" style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: readingWidth,
    paddingHorizontal: 16,
    paddingVertical: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 8,
  },
  main: { flexGrow: 4, flexShrink: 1 },
});
