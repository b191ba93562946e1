import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import type { Carried, TransactionDifference } from '../../domain/compare/transactions';
import type { ComparedBus } from '../../state/compare/buses';
import { showTransaction } from '../../state/compare/navigate';
import type { NamedBus } from '../../state/decoders/edits';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { useViewerAction, useWorkspace } from '../context';
import { themedStyles } from '../theme/useTheme';
import { DifferenceLine } from './DifferenceLine';
import { Remark } from './Remark';
import { useComparedBuses } from './useCompared';

function TransactionLine({ bus, difference }: { bus: NamedBus; difference: TransactionDifference }): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  const { aspect, kind, number, before, after } = difference;
  function spell(carried: Carried | null): string {
    if (!carried) return '';
    return carried.status === 'ok' ? carried.label : `${carried.label} (${t(`transactions.codes.${carried.status}`)})`;
  }
  return (
    <DifferenceLine
      title={upperFirst(t(`compare.aspects.${aspect}`, { kind: t(`transactions.codes.${kind}`), number }))}
      time={after ? formatTime(after.start, timescale) : ''}
      before={spell(before)}
      after={spell(after)}
      onPress={() => act(showTransaction, bus, difference)}
    />
  );
}

function BusHeading({ bus, comparison }: ComparedBus): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="label" numberOfLines={1} style={styles.grows}>
        {bus.name}
      </Text>
      <Text variant="caption" tone="muted">
        {comparison ? t('compare.tally', { replace: comparison }) : t('compare.notDecoded')}
      </Text>
    </View>
  );
}

function Progress(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, fraction, stop } = useComparedBuses((state) => state);
  if (status !== 'running') return status === 'stopped' && <Remark text={t('compare.stopped')} />;
  return (
    <View style={styles.progress}>
      <View style={styles.grows}>
        <ProgressBar label={t('compare.decoding')} fraction={fraction} />
      </View>
      <Button kind="quiet" title={t('common.cancel')} onPress={stop} />
    </View>
  );
}

export function BusDifferences(): ReactNode {
  const { t } = useTranslation();
  const buses = useComparedBuses((state) => state.buses);
  const isDone = useComparedBuses(({ status }) => status === 'done');
  if (isDone && buses.length === 0) return <EmptyState message={t('compare.noBuses')} />;
  return (
    <>
      <Progress />
      <SectionList
        role="group"
        aria-label={t('compare.sections.transactions')}
        sections={buses.map((each) => ({ ...each, data: each.comparison?.differences ?? [] }))}
        renderSectionHeader={({ section }) => <BusHeading bus={section.bus} comparison={section.comparison} />}
        renderItem={({ item, section }) => <TransactionLine bus={section.bus} difference={item} />}
      />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: {
    paddingHorizontal: 16,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: theme.raised,
  },
  progress: { paddingLeft: 16, flexDirection: 'row', alignItems: 'center' },
  grows: { flex: 1 },
}));
