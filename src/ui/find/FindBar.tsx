import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findNext, findPrevious } from '../../state/commands/find';
import { askWhatToFind, finderOf, stopFinding } from '../../state/find/finder';
import { IconButton } from '../components/Button';
import { CommandIcons } from '../components/CommandButton';
import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp, useViewerAction, useWorkspace } from '../context';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

/** Steps from hit to hit with the canvas in view. Closing it also stops a search that is under way. */
export function FindBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const act = useViewerAction();
  const { typed, active, fraction, exhausted } = useStore(finderOf(useApp(), useWorkspace()));
  if (!active) return null;
  return (
    <View role="toolbar" aria-label={t('find.title')} style={styles.bar}>
      <Touchable aria-label={t('find.edit', { typed })} style={styles.condition} onPress={() => act(askWhatToFind)}>
        <Icon name="search" tone="accent" size={16} />
        <View style={styles.words}>
          <Text variant="value" numberOfLines={1}>
            {typed}
          </Text>
          {fraction !== null && <ProgressBar label={t('find.searching')} fraction={fraction} />}
          {fraction === null && exhausted && (
            <Text role="alert" variant="caption" tone="warning" numberOfLines={1}>
              {t(`find.exhausted.${exhausted}`)}
            </Text>
          )}
        </View>
      </Touchable>
      <CommandIcons commands={[findPrevious, findNext]} />
      <IconButton label={t('find.stop')} icon="x" tone="muted" onPress={() => act(stopFinding)} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', backgroundColor: translucent(theme.accent, 0.1) },
  condition: { flex: 1, paddingLeft: 14, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1, gap: 2 },
}));
