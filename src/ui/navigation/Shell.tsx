import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { App } from '../../state/app';
import { hasUnsavedWork, receiveAfterDrafts } from '../../state/drafts';
import { attempt } from '../../state/errors';
import { expireNotices } from '../../state/notices';
import { askAboutUsage } from '../../state/usage/consent';
import { saveNow } from '../../state/workspace/autosave';
import { loadCanvas } from '../canvas/LazyCanvas';
import { AppContext } from '../context';
import { themes } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';
import { goBack } from './back';
import { handleKey } from './keyboard';
import { Navigator } from './Navigator';
import { TaskOverlay } from './TaskOverlay';

/** The running app: its screens, what floats over them, and the input that reaches it from outside. */
export function Shell({ app }: { app: App }): ReactNode {
  const theme = themes[useStore(app.settings, (settings) => settings.theme)];
  const promptShown = useStore(app.settings, (settings) => settings.promptShown);
  const [navigable, setNavigable] = useState(false);

  useEffect(() => {
    if (!navigable) return;
    return app.services.onIncomingFiles((files) => void attempt(app, () => receiveAfterDrafts(app, files)));
  }, [app, navigable]);

  // A hidden page or an app in the background can be ended without a word. Coming back retries a save that failed.
  useEffect(() => AppState.addEventListener('change', () => void saveNow(app)).remove, [app]);

  useEffect(() => app.services.guardLeaving?.(() => hasUnsavedWork(app)), [app]);

  useEffect(() => {
    if (navigable) return app.services.desk?.onKey((press) => handleKey(app, press));
  }, [app, navigable]);

  useEffect(() => {
    if (navigable) return app.services.backButton?.onPress(() => goBack(app));
  }, [app, navigable]);

  useEffect(() => {
    if (navigable) void attempt(app, () => loadCanvas(app.services));
  }, [app, navigable]);

  useEffect(() => {
    if (navigable && !promptShown) void attempt(app, () => askAboutUsage(app));
  }, [app, navigable, promptShown]);

  useEffect(() => expireNotices(app), [app]);

  return (
    <AppContext value={app}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <Navigator onReady={() => setNavigable(true)} />
        <TaskOverlay />
      </ThemeContext>
    </AppContext>
  );
}
