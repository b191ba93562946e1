import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { clearCursors } from '../../state/commands/navigation';
import { hasDecoders, isBottomOpen } from '../../state/panes';
import { CommandIcons } from '../components/CommandButton';
import { FloatingToast } from '../components/Toast';
import { useApp, useEnabled, useTab } from '../context';
import { Readout } from '../measure/Readout';
import { themedStyles } from '../theme/useTheme';
import { windowSize } from '../theme/windowSize';
import { SignalTree } from '../tree/SignalTree';
import { ActiveView, useIsEmptyView } from './ActiveView';
import { arrange, type Arrangement } from './arrangement';
import { banners } from './banners';
import { PanelPane } from './PanelHosts';
import { ResizablePane } from './ResizablePane';
import { Header, ThumbBar, TraceTitle } from './Toolbars';
import { TabStrip } from './TabStrip';

function useArrangement(): Arrangement {
  const window = useStore(windowSize);
  const { left, right, top, bottom } = useSafeAreaInsets();
  return arrange(window, { width: window.width - left - right, height: window.height - top - bottom });
}

/** An empty view has nothing to measure, unless cursors are left in it. */
function useHasReadout(): boolean {
  const isEmpty = useIsEmptyView();
  return useEnabled(clearCursors) || !isEmpty;
}

/** The tabs and the readout: on one line where both fit, and else a line each. */
function ViewBars({ tabStrip, posture }: Arrangement): ReactNode {
  const styles = useStyles();
  const hasReadout = useHasReadout();
  return (
    <View style={styles.bars}>
      <View style={[styles.bar, styles.tabBar]}>
        <TabStrip style={styles.fill} />
        <CommandIcons commands={tabStrip} />
      </View>
      {hasReadout && (
        <View style={[styles.bar, styles.readoutBar]}>
          <Readout compact={posture !== 'roomy'} />
        </View>
      )}
    </View>
  );
}

/** A phone held sideways has both in its header, in place of the title. */
function HeaderBars(): ReactNode {
  const styles = useStyles();
  const hasReadout = useHasReadout();
  return (
    <View style={styles.across}>
      <TabStrip style={styles.tabsInHeader} />
      {hasReadout && <Readout compact />}
    </View>
  );
}

export function ViewerScreen(): ReactNode {
  const styles = useStyles();
  const { panes } = useApp();
  const arrangement = useArrangement();
  const { posture } = arrangement;
  const hasSidePane = useStore(panes, ({ signalTree }) => signalTree && posture === 'roomy');
  const withDecoders = useTab(hasDecoders);
  const hasBottomPane = useStore(panes, (state) => isBottomOpen(state, withDecoders) && posture === 'roomy');
  return (
    <SafeAreaView style={styles.screen}>
      <Header {...arrangement}>{posture === 'sideways' ? <HeaderBars /> : <TraceTitle />}</Header>
      {banners.map((Banner, index) => (
        <Banner key={index} />
      ))}
      <KeyboardAvoidingView behavior="padding" enabled={posture === 'roomy'} style={styles.across}>
        {hasSidePane && (
          <ResizablePane edge="side">
            <SignalTree />
          </ResizablePane>
        )}
        <View style={styles.main}>
          {posture !== 'sideways' && <ViewBars {...arrangement} />}
          <View style={styles.fill}>
            <ActiveView {...arrangement} />
            <FloatingToast />
          </View>
          {hasBottomPane && (
            <ResizablePane edge="bottom">
              <PanelPane />
            </ResizablePane>
          )}
        </View>
        {posture === 'sideways' && <ThumbBar {...arrangement} />}
      </KeyboardAvoidingView>
      {posture === 'upright' && <ThumbBar {...arrangement} />}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.surface },
  fill: { flex: 1 },
  across: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, backgroundColor: theme.canvas },
  bars: { flexDirection: 'row', flexWrap: 'wrap' },
  tabBar: { flexBasis: 300 },
  readoutBar: { flexBasis: 560 },
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    paddingRight: 2,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  tabsInHeader: { maxWidth: '42%', alignItems: 'center' },
}));
