import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Source } from '../../domain/transactions/merged';
import { sourcesOf } from '../../state/decoders/table';
import { wavesOf } from '../../state/waves/waves';
import { formatTime } from '../../trace/time';
import { EmptyState } from '../components/EmptyState';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { useApp, useWorkspace } from '../context';
import { statusTones } from './cells';
import { Fact, Facts } from './Facts';

const measures = ['least', 'mean', 'most'] as const;

function DecoderSummary({ name, timeline: { count, errors, unanswered, latency } }: Source): ReactNode {
  const { t } = useTranslation();
  const { timescale } = useWorkspace().trace;
  const counted = (number: number): string => t('common.number', { number });
  return (
    <View role="group" aria-label={name} style={styles.decoder}>
      <Text variant="strong">{name}</Text>
      <Facts>
        <Fact name={t('transactions.title')} value={counted(count)} />
        <Fact
          name={t('transactions.summary.errors')}
          value={counted(errors.count)}
          tone={errors.count > 0 ? statusTones.error : undefined}
        />
        <Fact
          name={t('transactions.summary.unanswered')}
          value={counted(unanswered.count)}
          tone={unanswered.count > 0 ? statusTones.unanswered : undefined}
        />
        {latency &&
          measures.map((measure) => (
            <Fact
              key={measure}
              name={t(`transactions.summary.${measure}`)}
              value={formatTime(latency[measure], timescale)}
            />
          ))}
      </Facts>
    </View>
  );
}

export function SummarySheet({ close }: SheetProps<'decoderSummary'>): ReactNode {
  const { t } = useTranslation();
  const sources = sourcesOf(useStore(wavesOf(useApp(), useWorkspace())));
  return (
    <Sheet title={t('transactions.summary.title')} onClose={close}>
      <SheetBody>
        {sources.length === 0 && <EmptyState message={t('transactions.none')} />}
        {sources.map((source) => (
          <DecoderSummary key={source.id} {...source} />
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ decoder: { gap: 6, paddingBottom: 4 } });
