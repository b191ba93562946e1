import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { App } from '../../state/app';
import { attempt } from '../../state/errors';
import { receiveFiles } from '../../state/library/receiveFiles';
import { askAboutUsage } from '../../state/usage/consent';
import { AppContext } from '../context';
import { themes } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';
import { goBack } from './back';
import { expireNotices } from './expireNotices';
import { handleKey } from './keyboard';
import { Navigator } from './Navigator';
import { TaskOverlay } from './TaskOverlay';

/** The running app: its screens, what floats over them, and the input that reaches it from outside. */
export function Shell({ app }: { app: App }): ReactNode {
  const theme = themes[useStore(app.settings, (settings) => settings.theme)];
  const promptShown = useStore(app.settings, (settings) => settings.promptShown);
  const [navigable, setNavigable] = useState(false);

  useEffect(() => {
    if (navigable) return app.services.onIncomingFiles((files) => void attempt(app, () => receiveFiles(app, files)));
  }, [app, navigable]);

  useEffect(() => {
    if (navigable) return app.services.desk?.onKey((press) => handleKey(app, press));
  }, [app, navigable]);

  useEffect(() => {
    if (navigable) return app.services.backButton?.onPress(() => goBack(app));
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
