import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PanelName } from '../../state/panes';
import { IconButton } from '../components/Button';
import { Sheet, type SheetProps } from '../components/Sheet';
import { TabButton } from '../components/TabButton';
import { useApp } from '../context';
import { themedStyles } from '../theme/useTheme';
import { panels, type Panel } from './panels';

const listed = Object.entries(panels) as [PanelName, Panel][];

const useNoCount = (): undefined => undefined;

function useFrontPanel(): Panel | undefined {
  const front = useStore(useApp().panes, ({ panel }) => panel);
  return listed.find(([name]) => name === front)?.[1];
}

function PanelTab({ name, title, useCount = useNoCount }: Panel & { name: PanelName }): ReactNode {
  const { t } = useTranslation();
  const { panes } = useApp();
  const number = useCount();
  return (
    <TabButton
      title={number ? `${t(title)} ${t('common.number', { number })}` : t(title)}
      selected={useStore(panes, ({ panel }) => panel === name)}
      onPress={() => panes.setState({ panel: name })}
    />
  );
}

function PanelTabs(): ReactNode {
  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
      {listed.map(([name, panel]) => (
        <PanelTab key={name} name={name} {...panel} />
      ))}
    </ScrollView>
  );
}

function FrontPanel(): ReactNode {
  const panel = useFrontPanel();
  return (
    <View role="tabpanel" style={useStyles().content}>
      {panel && <panel.Content />}
    </View>
  );
}

export function PanelPane(): ReactNode {
  const { t } = useTranslation();
  const { panes } = useApp();
  return (
    <>
      <View style={useStyles().header}>
        <PanelTabs />
        <IconButton
          label={t('viewer.closePane')}
          icon="chevronDown"
          tone="muted"
          onPress={() => panes.setState({ bottom: false })}
        />
      </View>
      <FrontPanel />
    </>
  );
}

export function PanelSheet({ close }: SheetProps<'panels'>): ReactNode {
  const { t } = useTranslation();
  const panel = useFrontPanel();
  if (!panel) return null;
  return (
    <Sheet tall title={t(panel.title)} heading={<PanelTabs />} onClose={close}>
      <FrontPanel />
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { paddingHorizontal: 2, flexDirection: 'row' },
  content: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
}));
