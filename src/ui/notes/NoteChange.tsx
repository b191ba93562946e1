import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Note } from '../../domain/notes/model';
import { changeOf } from '../../domain/notes/staleness';
import { viewerContext } from '../../state/commands/command';
import { describeChange } from '../../state/notes/changes';
import { acceptChanges } from '../../state/notes/edits';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useApp, useViewerAction, useWorkspace, useWorkspaceState } from '../context';

/** A stale note's badge and reason. */
export function NoteChange({ note, lines }: { note: Note; lines?: number }): ReactNode {
  const app = useApp();
  const workspace = useWorkspace();
  const reason = useWorkspaceState(() => describeChange(viewerContext(app, workspace), note));
  if (!reason) return null;
  return (
    <View style={styles.change}>
      <Icon name="triangleAlert" tone="warning" size={14} />
      <Text variant="caption" tone="warning" numberOfLines={lines} style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

/** It shows only while there is a new value to accept. */
export function AcceptButton({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const hasNewValue = useWorkspaceState(({ observations }) => typeof changeOf(note, observations) === 'object');
  return hasNewValue && <Button kind="quiet" title={t('notes.accept')} onPress={() => act(acceptChanges, [note])} />;
}

const styles = StyleSheet.create({
  change: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  reason: { flexShrink: 1 },
});
