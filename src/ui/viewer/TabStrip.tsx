import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { showCommandMenu } from '../../state/commands/command';
import { addTab, closeTab, duplicateTab, renameTab, reopenTab } from '../../state/commands/tabs';
import type { Anchor } from '../../state/screens';
import { switchToTab } from '../../state/workspace/tabs';
import { CommandIcon } from '../components/CommandButton';
import { Icon } from '../components/Icon';
import { Tab, TabList } from '../components/Tabs';
import { useApp, useTab, useViewerAction, useWorkspaceState } from '../context';

const tabCommands = [renameTab, duplicateTab, closeTab, reopenTab];

/** A press on the tab in front opens its menu, as a long press on any does. */
function ViewTab({ id, selected }: { id: string; selected: boolean }): ReactNode {
  const app = useApp();
  const act = useViewerAction();
  const title = useWorkspaceState(({ session }) => session.tabs.find((tab) => tab.id === id)?.title ?? '');
  const select = (): void => act(switchToTab, id);
  function showMenu(anchor?: Anchor): void {
    select();
    void showCommandMenu(app, title, tabCommands, anchor);
  }
  return (
    <Tab title={title} selected={selected} onPress={selected ? showMenu : select} onLongPress={showMenu}>
      {selected && <Icon name="chevronDown" tone="muted" size={14} />}
    </Tab>
  );
}

export function TabStrip({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const ids = useWorkspaceState(useShallow(({ session }) => session.tabs.map(({ id }) => id)));
  const active = useTab(({ id }) => id);
  return (
    <View style={[styles.strip, style]}>
      <TabList
        label={t('tabs.title')}
        ids={ids}
        selected={active}
        tabOf={(id) => <ViewTab id={id} selected={id === active} />}
      />
      <CommandIcon command={addTab} />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });
