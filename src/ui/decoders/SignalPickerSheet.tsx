import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { asMeant } from '../../domain/typing';
import type { Variable } from '../../trace/messages';
import { scopeOf } from '../../trace/paths';
import { EmptyState } from '../components/EmptyState';
import { PathText } from '../components/PathText';
import { Sheet, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { SearchField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { usePagedRows, type PageSource } from '../components/usePagedRows';
import { VirtualList } from '../components/VirtualList';
import { useWorkspace } from '../context';

/** Until the user types, it lists the neighbours of `near`, else the signals named like the role, else all. */
export function SignalPickerSheet({ role, near, close }: SheetProps<'signalPicker'>): ReactNode {
  const { t } = useTranslation();
  const { hierarchy } = useWorkspace().trace;
  const [typed, setTyped] = useState('');
  const text = asMeant(typed);

  const source = useCallback<PageSource<Variable>>(
    async (range) => {
      const query = { kinds: [], ...range };
      if (text) return hierarchy.search({ text, ...query });
      const likely = await (near
        ? hierarchy.variablesIn({ scope: scopeOf(near), descend: false, ...query })
        : hierarchy.search({ text: role, ...query }));
      return likely.total > 0 ? likely : hierarchy.search({ text: '*', ...query });
    },
    [hierarchy, role, near, text],
  );
  const { total, itemAt, onTopRow } = usePagedRows(source);

  function rowAt(index: number): ReactNode {
    const variable = itemAt(index);
    if (!variable) return null;
    const { path, width } = variable;
    return (
      <Touchable style={styles.line} onPress={() => close(path)}>
        <View style={styles.name}>
          <Text numberOfLines={1}>{path.at(-1)}</Text>
          <PathText path={scopeOf(path)} />
        </View>
        {width > 1 && <Text variant="caption" tone="muted">{`[${width}]`}</Text>}
      </Touchable>
    );
  }

  return (
    <Sheet tall title={t('transactions.form.signalFor', { role })} onClose={close}>
      <View style={styles.search}>
        <SearchField label={t('tree.search')} value={typed} onChangeText={setTyped} />
      </View>
      {total === 0 ? (
        <EmptyState message={t('tree.noMatches')} />
      ) : (
        <VirtualList
          key={text}
          label={t('transactions.form.signals')}
          count={total ?? 0}
          rowAt={rowAt}
          onTopRow={onTopRow}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingBottom: 6 },
  line: { flex: 1, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
