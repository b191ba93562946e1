import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { clearCursors } from '../../state/commands/navigation';
import { WaveCanvas } from '../canvas/WaveCanvas';
import { CommandButtons, CommandIcons } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { useApp, useEnabled, useTab } from '../context';
import { themedStyles } from '../theme/useTheme';
import { SignalTree } from '../tree/SignalTree';
import { arrange, type Arrangement } from './arrangement';
import { banners } from './banners';
import { emptyViewCommands } from './commandLists';
import { PanelPane } from './PanelHosts';
import { Readout } from './Readout';
import { Header, ThumbBar, TraceTitle } from './Toolbars';

function useArrangement(): Arrangement {
  const window = useWindowDimensions();
  const { left, right, top, bottom } = useSafeAreaInsets();
  return arrange(window, { width: window.width - left - right, height: window.height - top - bottom });
}

function ActiveView(): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useTab(({ content }) => content.rows.length === 0);
  const hasCursors = useEnabled(clearCursors);
  return (
    <>
      {(hasCursors || !isEmpty) && <Readout />}
      {isEmpty ? (
        <EmptyState message={t('viewer.empty')}>
          <CommandButtons commands={emptyViewCommands} />
        </EmptyState>
      ) : (
        <WaveCanvas />
      )}
    </>
  );
}

export function ViewerScreen(): ReactNode {
  const styles = useStyles();
  const arrangement = useArrangement();
  const { posture } = arrangement;
  const roomy = posture === 'roomy';
  const panes = useStore(useApp().panes);
  return (
    <SafeAreaView style={styles.screen}>
      <Header {...arrangement}>
        <TraceTitle />
        <CommandIcons commands={arrangement.tabStrip} />
      </Header>
      {banners.map((Banner, index) => (
        <Banner key={index} />
      ))}
      <View style={styles.panes}>
        {roomy && panes.signalTree && (
          <View style={styles.side}>
            <SignalTree />
          </View>
        )}
        <View style={styles.main}>
          <ActiveView />
          {roomy && panes.bottom && (
            <View style={[styles.bottom, { height: panes.bottomHeight }]}>
              <PanelPane />
            </View>
          )}
        </View>
        {posture === 'sideways' && <ThumbBar {...arrangement} />}
      </View>
      {posture === 'upright' && <ThumbBar {...arrangement} />}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.surface },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 290, borderRightWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border, backgroundColor: theme.surface },
  main: { flex: 1, backgroundColor: theme.canvas },
}));
