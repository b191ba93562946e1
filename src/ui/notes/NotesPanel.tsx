import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Note } from '../../domain/notes/model';
import { inTimeOrder, labelOf } from '../../domain/notes/sceneNotes';
import { selectionOpacity } from '../../domain/scene/layers/rows';
import { acceptAllChanges, addNote, nextNote, previousNote } from '../../state/commands/notes';
import { editNote } from '../../state/notes/editor';
import { removeNote } from '../../state/notes/edits';
import { currentNoteOf, goToNote } from '../../state/notes/navigate';
import type { Anchor, MenuItem } from '../../state/screens';
import { IconButton } from '../components/Button';
import { CommandButtons, CommandIcon, CommandIcons } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { VirtualList, type VirtualListHandle } from '../components/VirtualList';
import { useApp, useEnabled, useViewerAction, useWorkspace, useWorkspaceState } from '../context';
import { translucent } from '../theme/palette';
import { themedStyles, useTheme } from '../theme/useTheme';
import { AcceptButton, NoteChange } from './NoteChange';
import { timeText } from '../../domain/notes/timeText';
import { useStaleCount } from './useCounts';

const lineHeight = 72;

function NoteLine({ note, current }: { note: Note; current: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  const label = labelOf(note, timescale);

  function showMenu(anchor?: Anchor): void {
    const items: MenuItem[] = [
      { title: t('notes.edit'), icon: 'pencil', run: () => act(editNote, note) },
      { title: t('notes.remove'), icon: 'trash2', destructive: true, run: () => act(removeNote, note) },
    ];
    void app.screens.show('menu', { title: label, items, anchor });
  }

  return (
    <View style={[styles.line, current && styles.current]}>
      <Touchable aria-current={current} style={styles.body} onPress={() => act(goToNote, note)} onLongPress={showMenu}>
        <View style={[styles.stripe, { backgroundColor: useTheme().named[note.colour] }]} />
        <View style={styles.words}>
          <Text numberOfLines={1}>{label}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {`${note.signalPath.at(-1)} · ${timeText(note, timescale)}`}
          </Text>
          <NoteChange note={note} lines={1} />
        </View>
      </Touchable>
      <AcceptButton note={note} />
      <IconButton label={t('notes.actionsFor', { label })} icon="ellipsisVertical" tone="muted" onPress={showMenu} />
    </View>
  );
}

export function NotesPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<VirtualListHandle>(null);
  const byId = useWorkspaceState(({ notes }) => notes);
  const notes = useMemo(() => inTimeOrder(byId), [byId]);
  const stale = useStaleCount();
  const canAccept = useEnabled(acceptAllChanges);
  const currentId = useStore(currentNoteOf(useApp(), useWorkspace()));
  const current = notes.findIndex(({ id }) => id === currentId);
  useEffect(() => {
    if (current >= 0) list.current?.reveal(current);
  }, [current]);

  if (notes.length === 0) {
    return (
      <EmptyState message={t('notes.empty')}>
        <CommandButtons commands={[addNote]} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.bar}>
        <Text variant="label" tone="muted" style={styles.words}>
          {t(stale > 0 ? 'notes.changed' : 'notes.count', { stale, count: notes.length })}
        </Text>
        {canAccept && <CommandIcon command={acceptAllChanges} />}
        <CommandIcons commands={[previousNote, nextNote, addNote]} />
      </View>
      <VirtualList
        ref={list}
        label={t('notes.title')}
        count={notes.length}
        rowHeight={lineHeight}
        rowAt={(index) => notes[index] && <NoteLine note={notes[index]} current={index === current} />}
      />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { paddingLeft: 16, paddingRight: 2, flexDirection: 'row', alignItems: 'center' },
  line: {
    flex: 1,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  },
  current: { backgroundColor: translucent(theme.accent, selectionOpacity) },
  body: { flex: 1, alignSelf: 'stretch', paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stripe: { width: 3, height: 44, borderRadius: 1.5 },
  words: { flex: 1, gap: 1 },
}));
