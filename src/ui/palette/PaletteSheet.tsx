import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { runCommand } from '../../state/commands/command';
import { searchCommands, type FoundCommand } from '../../state/commands/search';
import { EmptyState } from '../components/EmptyState';
import { Sheet, type SheetProps } from '../components/Sheet';
import { SearchField } from '../components/TextField';
import { VirtualList, type VirtualListHandle } from '../components/VirtualList';
import { useApp } from '../context';
import { CommandLine } from './CommandLine';

const arrowSteps: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export function PaletteSheet({ close }: SheetProps<'palette'>): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const list = useRef<VirtualListHandle>(null);
  const [{ query, chosen }, setSearch] = useState({ query: '', chosen: 0 });
  const found = searchCommands(app, query);

  function run(line?: FoundCommand): void {
    if (!line?.enabled) return;
    close();
    void runCommand(app, line.command);
  }

  function followArrows(event: TextInputKeyPressEvent): void {
    const step = arrowSteps[event.nativeEvent.key];
    const count = found.filter(({ enabled }) => enabled).length;
    if (!step || count === 0) return;
    event.preventDefault();
    const next = (chosen + step + count) % count;
    setSearch({ query, chosen: next });
    list.current?.reveal(next);
  }

  function rowAt(index: number): ReactNode {
    const line = found[index];
    return line && <CommandLine {...line} chosen={line.enabled && index === chosen} onPress={() => run(line)} />;
  }

  const field = (
    <View style={styles.field}>
      <SearchField
        autoFocus
        after={null}
        blurOnSubmit={false}
        enterKeyHint="go"
        label={t('palette.search')}
        value={query}
        onChangeText={(text) => setSearch({ query: text, chosen: 0 })}
        onKeyPress={followArrows}
        onSubmitEditing={() => run(found[chosen])}
      />
    </View>
  );
  return (
    <Sheet tall heading={field} title={t('palette.title')} onClose={close}>
      {found.length === 0 ? (
        <EmptyState message={t('palette.none')} />
      ) : (
        <VirtualList key={query} ref={list} label={t('palette.commands')} count={found.length} rowAt={rowAt} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, padding: 8, paddingRight: 4 } });
