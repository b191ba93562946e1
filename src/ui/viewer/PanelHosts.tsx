import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { closeBottom, type PanelName } from '../../state/panes';
import { IconButton } from '../components/Button';
import { Sheet, type SheetProps } from '../components/Sheet';
import { Tab, TabList } from '../components/Tabs';
import { Tile, TileBar } from '../components/Tile';
import { useApp } from '../context';
import { themedStyles } from '../theme/useTheme';
import { windowSize } from '../theme/windowSize';
import { postureOf } from './arrangement';
import { panels, type Panel } from './panels';

const names = Object.keys(panels) as PanelName[];

const useNoCount = (): undefined => undefined;

function useFrontName(): PanelName {
  return useStore(useApp().panes, ({ panel }) => panel);
}

function PanelTab({ name }: { name: PanelName }): ReactNode {
  const { t } = useTranslation();
  const { panes } = useApp();
  const { title, useCount = useNoCount }: Panel = panels[name];
  const number = useCount();
  return (
    <Tab
      title={number ? `${t(title)} ${t('common.number', { number })}` : t(title)}
      selected={useFrontName() === name}
      onPress={() => panes.setState({ panel: name })}
    />
  );
}

/** Tabs would scroll out of an upright phone's sight. */
function PanelTiles(): ReactNode {
  const { t } = useTranslation();
  const { panes } = useApp();
  const front = useFrontName();
  return (
    <TileBar role="tablist" aria-label={t('viewer.panels')}>
      {names.map((name) => (
        <Tile
          key={name}
          role="tab"
          aria-selected={name === front}
          title={t(panels[name].title)}
          icon={panels[name].icon}
          tone={name === front ? 'accent' : undefined}
          onPress={() => panes.setState({ panel: name })}
        />
      ))}
    </TileBar>
  );
}

function PanelTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().tabs}>
      <TabList
        label={t('viewer.panels')}
        ids={names}
        selected={useFrontName()}
        tabOf={(name) => <PanelTab name={name} />}
      />
    </View>
  );
}

function FrontPanel(): ReactNode {
  const { Content }: Panel = panels[useFrontName()];
  return (
    <View role="tabpanel" style={useStyles().content}>
      <Content />
    </View>
  );
}

export function PanelPane(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  return (
    <>
      <View style={useStyles().header}>
        <PanelTabs />
        <IconButton label={t('viewer.closePane')} icon="chevronDown" tone="muted" onPress={() => closeBottom(app)} />
      </View>
      <FrontPanel />
    </>
  );
}

export function PanelSheet({ close }: SheetProps<'panels'>): ReactNode {
  const { t } = useTranslation();
  const { title }: Panel = panels[useFrontName()];
  const isUpright = useStore(windowSize, postureOf) === 'upright';
  const switcher = isUpright ? { footer: <PanelTiles /> } : { heading: <PanelTabs /> };
  return (
    <Sheet tall title={t(title)} {...switcher} onClose={close}>
      <FrontPanel />
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { paddingHorizontal: 2, flexDirection: 'row' },
  tabs: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
}));
