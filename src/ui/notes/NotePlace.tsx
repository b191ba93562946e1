import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NoteDraft } from '../../domain/notes/model';
import { pickSignal } from '../../state/notes/editor';
import { joinPath, scopeOf } from '../../trace/paths';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp, useTab, useWorkspace } from '../context';
import { radius, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { timeText } from '../../domain/notes/timeText';

interface Props {
  draft: NoteDraft;
  /** The note as it is stored, unless it is new. */
  stored?: NoteDraft;
  onChange: (changes: Partial<NoteDraft>) => void;
}

/** The signal and time that a note points at, and what stood in for a missing cursor. */
export function NotePlace({ draft, stored, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const { timescale } = useWorkspace().trace;
  const { cursorA, cursorB } = useTab(({ view }) => view);
  const { signalPath, t0, t1 } = draft;
  const hasEnd = cursorB !== null && cursorB !== cursorA;
  const isOffCursors = t0 !== cursorA || (t1 !== null && hasEnd && t1 !== cursorB);
  const hints = [
    !stored && cursorA === null && t('notes.noCursorA'),
    t1 !== null && t1 !== stored?.t1 && !hasEnd && t('notes.noCursorB'),
  ].filter(Boolean);

  return (
    <View style={styles.place}>
      <Touchable
        aria-label={t('notes.signal', {
          name: signalPath.at(-1),
          scope: joinPath(scopeOf(signalPath)),
          time: timeText(draft, timescale),
        })}
        style={styles.signal}
        onPress={() => void pickSignal(app, signalPath).then((signal) => signal && onChange(signal))}
      >
        <View style={styles.name}>
          <Text numberOfLines={1}>{signalPath.at(-1)}</Text>
          <PathText path={scopeOf(signalPath)} />
        </View>
        <Text variant="value" style={styles.time}>
          {timeText(draft, timescale)}
        </Text>
        <Icon name="chevronRight" tone="muted" size={18} />
      </Touchable>
      {hints.length > 0 && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {hints.join('\n')}
        </Text>
      )}
      {cursorA !== null && isOffCursors && (
        <Button
          kind="quiet"
          title={t(t1 !== null && hasEnd ? 'notes.moveToCursors' : 'notes.moveToCursor')}
          onPress={() => onChange({ t0: cursorA, t1: null })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { gap: 6 },
  signal: {
    minHeight: target,
    paddingHorizontal: 10,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radius.control,
    backgroundColor: theme.raised,
  },
  name: { flex: 1 },
  time: { maxWidth: '55%', textAlign: 'right' },
}));
