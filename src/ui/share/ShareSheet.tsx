import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { shareLimits } from '../../domain/share/limits';
import { shareChoices } from '../../state/share/choices';
import type { Packed } from '../../state/share/pack';
import { formatRange } from '../../trace/time';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ProgressBar } from '../components/ProgressBar';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { radius } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

function Contents({ packed, tabCount, noteCount, timescale }: SheetProps<'share'> & { packed: Packed }): ReactNode {
  const { t } = useTranslation();
  const { file, bytes, signalCount, range } = packed;
  const counts = [
    t('share.signalCount', { count: signalCount }),
    t('share.tabCount', { count: tabCount }),
    t('library.noteCount', { count: noteCount }),
  ];
  return (
    <>
      <Text variant="strong">{t('share.file', { name: file.name, bytes })}</Text>
      <Text variant="label">{counts.join(' · ')}</Text>
      <Text variant="label">{formatRange(range, timescale)}</Text>
      {bytes > shareLimits.mail && (
        <Text variant="label" tone="warning">
          {t('share.tooLargeForMail', { most: shareLimits.mail })}
        </Text>
      )}
    </>
  );
}

export function ShareSheet(props: SheetProps<'share'>): ReactNode {
  const { kind, draft, choices, close } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useStore(draft.store);
  const file = state.status === 'ready' ? state.packed.file : undefined;
  const actions = (
    <>
      <Button title={t('common.cancel')} onPress={() => close()} />
      <Button kind="primary" icon="share2" title={t('share.action')} disabled={!file} onPress={() => close(file)} />
    </>
  );

  return (
    <Sheet title={t(`share.titles.${kind}`)} onClose={close} actions={actions}>
      <SheetBody>
        <View role="status" style={styles.summary}>
          {state.status === 'ready' && <Contents {...props} packed={state.packed} />}
          {state.status === 'refused' && <Text tone="danger">{state.reason}</Text>}
          {state.status === 'packing' && (
            <>
              <Text tone="muted">{t('share.preparing')}</Text>
              <ProgressBar label={t('share.preparing')} fraction={state.fraction} />
            </>
          )}
        </View>
        <View role="radiogroup" aria-label={t('share.howMuch')}>
          {shareChoices.map((choice) => {
            const checked = choice === state.choice;
            return (
              <ListRow
                key={choice}
                role="radio"
                aria-checked={checked}
                picture={<Icon name={checked ? 'circleCheck' : 'circle'} tone={checked ? 'accent' : 'muted'} />}
                title={t(`share.choices.${choice}.title`)}
                subtitle={t(`share.choices.${choice}.hint`)}
                disabled={!choices.includes(choice)}
                onPress={() => draft.choose(choice)}
                style={styles.choice}
              />
            );
          })}
        </View>
        <Text variant="caption" tone="muted">
          {t(`share.opensWith.${kind}`)}
        </Text>
      </SheetBody>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  // It keeps its height while a file is made, so that the choices stay under the finger.
  summary: {
    minHeight: 96,
    justifyContent: 'center',
    gap: 4,
    padding: 12,
    borderRadius: radius.control,
    backgroundColor: theme.raised,
  },
  choice: { paddingHorizontal: 4, borderRadius: radius.control },
}));
