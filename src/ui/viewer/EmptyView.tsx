import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { signalTree } from '../../state/commands/general';
import { CommandButtons } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { useApp } from '../context';
import { useRoomForPanes } from '../theme/useTheme';
import { emptyViewCommands } from './commandLists';

export function EmptyView(): ReactNode {
  const { t } = useTranslation();
  const roomy = useRoomForPanes();
  const isBesideTree = useStore(useApp().panes, (panes) => roomy && panes.signalTree);
  // There the tree's command would hide it.
  const commands = isBesideTree ? without(emptyViewCommands, signalTree) : emptyViewCommands;
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
      <EmptyState message={t('viewer.empty')}>
        <CommandButtons commands={commands} style={styles.button} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 }, button: { minWidth: 220 } });
