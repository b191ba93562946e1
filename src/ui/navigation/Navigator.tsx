import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { IconName } from '../../state/commands/command';
import { attempt } from '../../state/errors';
import { closeWorkspace } from '../../state/workspace/open';
import { Icon } from '../components/Icon';
import { textVariants } from '../components/Text';
import { useApp, WorkspaceContext } from '../context';
import { LibraryScreen } from '../library/LibraryScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { Theme } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { ViewerScreen } from '../viewer/ViewerScreen';
import { stepsBack } from './back';
import { Layer } from './Layer';
import { isViewerShown, navigation, openSheets, settleClosedSheets, type HomeTabs, type Routes } from './screens';
import { Stack } from './Stack';

const Tabs = createBottomTabNavigator<HomeTabs>();

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} size={22} /> };
}

function Home(): ReactNode {
  const { t } = useTranslation();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: useTheme().muted,
    tabBarLabelStyle: textVariants.caption,
    tabBarStyle: { height: 58 + useSafeAreaInsets().bottom },
  };
  return (
    <Tabs.Navigator screenOptions={options}>
      <Tabs.Screen name="Library" component={LibraryScreen} options={tab(t('library.title'), 'library')} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={tab(t('settings.title'), 'settings')} />
    </Tabs.Navigator>
  );
}

function Viewer(): ReactNode {
  const workspace = useStore(useApp().workspace);
  // React renders a deferred screen in slices. That of a closed trace has to go at once.
  const isDue = useDeferredValue(workspace, null) === workspace;
  return (
    <WorkspaceContext value={workspace}>{workspace && isDue && <ViewerScreen key={workspace.key} />}</WorkspaceContext>
  );
}

/** A sheet keeps what it was opened with, even if that trace has closed. */
function SheetRoute({ route }: NativeStackScreenProps<Routes, 'Sheet'>): ReactNode {
  const [workspace] = useState(useApp().workspace.getState);
  const [sheet] = useState(openSheets.get(route.params.id));
  return <WorkspaceContext value={workspace}>{sheet && <sheet.Content />}</WorkspaceContext>;
}

function navigationTheme({ dark, accent, canvas, surface, text, border, danger }: Theme): NavigationTheme {
  const colors = { primary: accent, background: canvas, card: surface, text, border, notification: danger };
  return { ...DefaultTheme, dark, colors };
}

export function Navigator({ onReady }: { onReady: () => void }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  function followScreens(): void {
    app.services.backButton?.expect(stepsBack());
    settleClosedSheets();
    // By its turn, an import can have brought the Viewer back.
    if (!isViewerShown()) void attempt(app, () => app.inTurn(async () => isViewerShown() || closeWorkspace(app)));
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(useTheme())}
      documentTitle={{ formatter: () => app.workspace.getState()?.entry.fileName ?? t('common.appName') }}
      onReady={onReady}
      onStateChange={followScreens}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Layer>{children}</Layer>}
      >
        <Stack.Screen name="Home" component={Home} />
        {/* A swipe to the right pans the waveform; it must not leave the trace. */}
        <Stack.Screen name="Viewer" component={Viewer} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Sheet" component={SheetRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
