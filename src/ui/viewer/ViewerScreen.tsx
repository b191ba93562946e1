import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { signalTree } from '../../state/commands/general';
import { clearCursors } from '../../state/commands/navigation';
import { WaveCanvas } from '../canvas/WaveCanvas';
import { CommandButton } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { useApp, useEnabled, useTab } from '../context';
import { themedStyles, useRoomForPanes } from '../theme/useTheme';
import { SignalTree } from '../tree/SignalTree';
import { Readout } from './Readout';
import { Header, ThumbBar } from './Toolbars';
import { TraceWarnings } from './TraceWarnings';

function ActiveView(): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useTab(({ content }) => content.rows.length === 0);
  const hasCursors = useEnabled(clearCursors);
  return (
    <>
      {(hasCursors || !isEmpty) && <Readout />}
      {isEmpty ? (
        <EmptyState message={t('viewer.empty')}>
          <CommandButton command={signalTree} kind="primary" />
        </EmptyState>
      ) : (
        <WaveCanvas />
      )}
    </>
  );
}

export function ViewerScreen(): ReactNode {
  const styles = useStyles();
  const roomy = useRoomForPanes();
  const panes = useStore(useApp().panes);
  return (
    <SafeAreaView style={styles.screen}>
      <Header />
      <TraceWarnings />
      <View style={styles.panes}>
        {roomy && panes.signalTree && (
          <View style={styles.side}>
            <SignalTree />
          </View>
        )}
        <View style={styles.main}>
          <ActiveView />
        </View>
      </View>
      <ThumbBar />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.surface },
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 290, borderRightWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
  main: { flex: 1, backgroundColor: theme.canvas },
}));
