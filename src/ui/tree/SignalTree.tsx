import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shownPaths } from '../../domain/session/rows';
import { asMeant } from '../../domain/typing';
import type { TreeRow, VariableKind } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { Text } from '../components/Text';
import { SearchField } from '../components/TextField';
import { usePagedRows, type PageSource } from '../components/usePagedRows';
import { VirtualList } from '../components/VirtualList';
import { useTab, useWorkspace } from '../context';
import { ScopeLine, VariableLine } from './TreeLines';

const filters = ['wire', 'reg', 'integer', 'real', 'parameter'] as const;

export function SignalTree(): ReactNode {
  const { t } = useTranslation();
  const { hierarchy } = useWorkspace().trace;
  const open = useTab((tab) => tab.view.openScopes);
  const rows = useTab((tab) => tab.content.rows);
  const shown = useMemo(() => shownPaths(rows), [rows]);
  const [typed, setTyped] = useState('');
  const [kinds, setKinds] = useState<VariableKind[]>([]);
  const text = asMeant(typed);

  const source = useCallback<PageSource<TreeRow>>(
    async (range) => {
      if (!text) return hierarchy.tree({ open, kinds, ...range });
      const { total, items } = await hierarchy.search({ text, kinds, ...range });
      return { total, items: items.map((variable) => ({ variable })) };
    },
    [hierarchy, open, kinds, text],
  );
  const { total, itemAt, onTopRow } = usePagedRows(source);

  function rowAt(index: number): ReactNode {
    const row = itemAt(index);
    if (!row) return null;
    if ('scope' in row) return <ScopeLine {...row} kinds={kinds} />;
    return <VariableLine {...row} shown={shown.has(pathKey(row.variable.path))} found={text !== ''} />;
  }

  return (
    <View style={styles.tree}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField label={t('tree.search')} value={typed} onChangeText={setTyped} />
        </View>
        <View role="group" aria-label={t('tree.filters')} style={styles.filters}>
          {filters.map((kind) => (
            <Chip
              key={kind}
              title={t(`tree.kinds.${kind}`)}
              checked={kinds.includes(kind)}
              onPress={() => setKinds(xor(kinds, [kind]))}
            />
          ))}
        </View>
        {text && total ? (
          <Text variant="caption" tone="muted" aria-live="polite" style={styles.matches}>
            {t('tree.matches', { count: total })}
          </Text>
        ) : null}
      </View>
      {total === 0 ? (
        <EmptyState message={t('tree.noMatches')} />
      ) : (
        <VirtualList
          key={[text, ...kinds].join()}
          label={t('tree.list')}
          count={total ?? 0}
          rowAt={rowAt}
          onTopRow={onTopRow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tree: { flex: 1 },
  controls: { paddingHorizontal: 10, paddingVertical: 2, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  matches: { width: '100%' },
  filters: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
