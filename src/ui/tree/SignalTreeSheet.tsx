import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Sheet, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { useTab } from '../context';
import { SignalTree } from './SignalTree';

/** More than fit on the line. */
const mostNamed = 20;

/** The signals that the view has gained since the sheet opened, the latest first. */
function useAddedNames(): string[] {
  const rows = useTab(({ content }) => content.rows);
  const [before] = useState(() => new Set(rows.map(({ id }) => id)));
  return rows.flatMap((row) => (row.kind === 'signal' && !before.has(row.id) ? row.path.slice(-1) : [])).reverse();
}

/** It hides the canvas, so its foot says what has gone there. */
export function SignalTreeSheet({ close }: SheetProps<'signalTree'>): ReactNode {
  const { t } = useTranslation();
  const added = useAddedNames();
  const hasAdded = added.length > 0;
  const foot = (
    <>
      <View aria-live="polite" style={styles.words}>
        {hasAdded && <Text variant="label">{t('tree.added', { count: added.length })}</Text>}
        <Text variant="caption" tone="muted" numberOfLines={hasAdded ? 1 : 2}>
          {hasAdded ? added.slice(0, mostNamed).join(', ') : t('tree.hint')}
        </Text>
      </View>
      <Button kind={hasAdded ? 'primary' : 'secondary'} title={t('tree.showWaveform')} onPress={() => close()} />
    </>
  );
  return (
    <Sheet tall title={t('tree.title')} actions={foot} onClose={close}>
      <SignalTree />
    </Sheet>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, justifyContent: 'center' } });
