import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Compared } from '../../state/compare/comparison';
import { scopeOf } from '../../trace/paths';
import { EmptyState } from '../components/EmptyState';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { VirtualList } from '../components/VirtualList';
import { Remark } from './Remark';

export function UnmatchedSignals({ compared }: { compared: Compared }): ReactNode {
  const { t } = useTranslation();
  const { onlyAfter, onlyBefore } = compared.signals;
  const paths = [...onlyAfter.paths, ...onlyBefore.paths];
  const unlisted = onlyAfter.total + onlyBefore.total - paths.length;
  if (paths.length === 0) return <EmptyState message={t('compare.allMatched')} />;

  function lineAt(index: number): ReactNode {
    const path = paths[index];
    if (!path) return <Remark text={t('compare.more', { number: unlisted })} />;
    return (
      <View style={styles.line}>
        <View style={styles.words}>
          <Text numberOfLines={1}>{path.at(-1)}</Text>
          <PathText path={scopeOf(path)} />
        </View>
        <Text variant="caption" tone="muted">
          {t(index < onlyAfter.paths.length ? 'compare.onlyHere' : 'compare.onlyThere')}
        </Text>
      </View>
    );
  }
  return (
    <VirtualList label={t('compare.sections.unmatched')} count={paths.length + Number(unlisted > 0)} rowAt={lineAt} />
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
