import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { compareRuns, compareWithAnother, openFixedSample } from '../../state/commands/compare';
import { editOptions, type Compared } from '../../state/compare/comparison';
import { describeArrival } from '../../state/library/describe';
import { formatRange } from '../../trace/time';
import { IconButton } from '../components/Button';
import { Chip } from '../components/Chip';
import { CommandButtons, CommandIcon } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { useEnabled, useViewerAction, useWorkspace } from '../context';
import { BusDifferences } from './BusDifferences';
import { SignalDifferences } from './SignalDifferences';
import { UnmatchedSignals } from './UnmatchedSignals';
import { useCompared, useComparedBuses } from './useCompared';

const sections = { signals: SignalDifferences, transactions: BusDifferences, unmatched: UnmatchedSignals };
type SectionName = keyof typeof sections;

/** Says what was compared with what, and what was left out. */
function Summary({ compared }: { compared: Compared }): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  const { other, options, signals } = compared;
  const { span } = signals;
  const facts = [
    t('compare.tally', { replace: signals }),
    span && formatRange(span, timescale),
    options.ignored.length > 0 && t('compare.ignoring', { count: options.ignored.length }),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {t('compare.against', {
            name: other.fileName,
            when: describeArrival(t, other),
          })}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <CommandIcon command={compareWithAnother} />
      <IconButton label={t('compare.options')} icon="slidersHorizontal" onPress={() => act(editOptions, compared)} />
    </View>
  );
}

function Results({ compared }: { compared: Compared }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<SectionName>('signals');
  const { differing, onlyAfter, onlyBefore } = compared.signals;
  const isDecoded = useComparedBuses(({ status }) => status === 'done');
  const counts: Record<SectionName, number> = {
    signals: differing,
    transactions: useComparedBuses(({ buses }) => sumBy(buses, ({ comparison }) => comparison?.differing ?? 0)),
    unmatched: onlyAfter.total + onlyBefore.total,
  };
  const countOf = (name: SectionName): string =>
    name === 'transactions' && !isDecoded ? '…' : t('common.number', { number: counts[name] });
  const Section = sections[shown];
  return (
    <>
      <View style={styles.header}>
        <Summary compared={compared} />
        <View role="radiogroup" aria-label={t('compare.title')} style={styles.chips}>
          {(Object.keys(sections) as SectionName[]).map((name) => (
            <Chip
              key={name}
              role="radio"
              title={`${t(`compare.sections.${name}`)} ${countOf(name)}`}
              checked={name === shown}
              onPress={() => setShown(name)}
            />
          ))}
        </View>
      </View>
      <Section compared={compared} />
    </>
  );
}

export function ComparePanel(): ReactNode {
  const { t } = useTranslation();
  const compared = useCompared();
  const isSample = useEnabled(openFixedSample);
  if (compared) return <Results compared={compared} />;
  return (
    <EmptyState message={t('compare.invitation')}>
      <CommandButtons commands={isSample ? [openFixedSample, compareRuns] : [compareRuns]} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap' },
  summary: { flexGrow: 1, flexBasis: 320, paddingLeft: 16, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: 6 },
  chips: { flexShrink: 1, paddingHorizontal: 14, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
