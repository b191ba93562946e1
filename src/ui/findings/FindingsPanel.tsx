import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { pasteLogLine } from '../../state/commands/findings';
import { listedFindings, listFindings } from '../../state/findings/scans';
import { joinPath } from '../../trace/paths';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { CommandButton } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { useViewerAction, useWorkspace } from '../context';
import { FindingLine } from './FindingLine';
import { useScans } from './useScans';

/** Says what was scanned, and leads to the other kind of scan. */
function ScanBar(): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const { timescale, variableCount } = useWorkspace().trace;
  const failure = useScans(({ beforeFailure }) => beforeFailure);
  const scanned = failure
    ? t(failure.scope.length > 0 ? 'findings.upToIn' : 'findings.upTo', {
        time: formatTime(failure.time, timescale),
        scope: joinPath(failure.scope),
      })
    : t('findings.scanned', { count: variableCount });
  return (
    <View style={styles.bar}>
      <Text variant="label" tone="muted" numberOfLines={2} style={styles.scanned}>
        {scanned}
      </Text>
      {failure ? (
        <Button kind="quiet" title={t('findings.wholeTrace')} onPress={() => act(listFindings)} />
      ) : (
        <CommandButton kind="quiet" command={pasteLogLine} />
      )}
    </View>
  );
}

export function FindingsPanel(): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const findings = useScans(listedFindings);
  if (!findings) {
    return (
      <EmptyState message={t('findings.invitation')}>
        <Button kind="primary" icon="stethoscope" title={t('findings.scan')} onPress={() => act(listFindings)} />
      </EmptyState>
    );
  }
  return (
    <>
      <ScanBar />
      <FlatList
        role="group"
        aria-label={t('findings.title')}
        data={findings}
        renderItem={({ item }) => <FindingLine finding={item} />}
        ListEmptyComponent={<EmptyState message={t('findings.none')} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 16, paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
  scanned: { flex: 1 },
  list: { flexGrow: 1 },
});
