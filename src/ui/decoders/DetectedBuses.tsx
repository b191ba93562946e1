import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { decoderFor, type DetectedBus } from '../../domain/decoders';
import { busKey, busOf, busTitle, decoderRows } from '../../domain/session/decoderRows';
import type { NamedBus } from '../../state/decoders/edits';
import { choiceTitle, paramTitle } from '../../state/decoders/words';
import { describeError } from '../../state/errors';
import { joinPath } from '../../trace/paths';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Page';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { SearchField } from '../components/TextField';
import { useTab } from '../context';
import { useDetection } from './useDetection';

const mostWithoutFilter = 8;
const mostListed = 40;

function matches(bus: DetectedBus, filter: string): boolean {
  const text = `${busTitle(bus)} ${joinPath(bus.scope)}`.toLowerCase();
  return filter.split(/\s+/).every((word) => text.includes(word.toLowerCase()));
}

/** Its scope, and the parameters that differ from the usual. */
function describe(t: TFunction, { protocol, scope, params }: DetectedBus): string {
  const usual = decoderFor(protocol)?.params.parse({});
  const unusual = Object.entries(params).filter(([name, value]) => value !== usual?.[name]);
  const settings = unusual.map(([name, value]) => `${paramTitle(t, name)}: ${choiceTitle(t, value)}`);
  return [joinPath(scope), ...settings].join(' · ');
}

export function DetectedBuses({ onChoose }: { onChoose: (bus: NamedBus) => void }): ReactNode {
  const { t } = useTranslation();
  const { status, fraction, buses, error } = useDetection((detection) => detection);
  const rows = useTab(({ content }) => content.rows);
  const shown = useMemo(() => new Set(decoderRows(rows).map((row) => busKey(busOf(row)))), [rows]);
  const [filter, setFilter] = useState('');

  if (status === 'failed') return <Text tone="danger">{describeError(t, error)}</Text>;
  if (status !== 'done') {
    return (
      <>
        <Text tone="muted">{t('transactions.form.detecting')}</Text>
        <ProgressBar label={t('transactions.form.detecting')} fraction={fraction} />
      </>
    );
  }
  if (buses.length === 0) return <Text tone="muted">{t('transactions.form.noneDetected')}</Text>;

  const found = buses.filter((bus) => matches(bus, filter));
  return (
    <>
      {buses.length > mostWithoutFilter && (
        <SearchField
          label={t('transactions.form.filterBuses', { number: buses.length })}
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <Section title={t('transactions.form.detected')}>
        {found.slice(0, mostListed).map((bus) => (
          <ListRow
            key={busKey(bus)}
            title={busTitle(bus)}
            subtitle={describe(t, bus)}
            endIcon={shown.has(busKey(bus)) ? 'check' : 'plus'}
            onPress={() => onChoose({ ...bus, name: busTitle(bus) })}
          />
        ))}
      </Section>
      {found.length > mostListed && (
        <Text variant="caption" tone="muted">
          {t('transactions.form.moreBuses', { number: found.length - mostListed })}
        </Text>
      )}
    </>
  );
}
