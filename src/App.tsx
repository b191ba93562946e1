import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services';
import { startApp, type App as RunningApp } from './state/app';
import { describeError } from './state/errors';
import { EmptyState } from './ui/components/EmptyState';
import { createTranslator } from './ui/languages';
import { screens } from './ui/navigation/screens';
import { Shell } from './ui/navigation/Shell';
import { fontFiles } from './ui/theme/fonts';
import { useTheme } from './ui/theme/useTheme';

export function App({ services }: { services: Services }): ReactNode {
  const [translator] = useState(() => createTranslator(services.locale.language));
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [app, setApp] = useState<RunningApp>();
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    startApp(services, screens, translator).then(setApp, (error) => setFailure(describeError(translator.t, error)));
  }, [services, translator]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useTheme().canvas }}>
      <SafeAreaProvider>
        <I18nextProvider i18n={translator}>
          {failure && <EmptyState message={failure} />}
          {app && (fontsLoaded || fontError) && <Shell app={app} />}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
