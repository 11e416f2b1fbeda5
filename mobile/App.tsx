import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { CrashScreen, ErrorBoundary } from './src/components/ui';
import { RootProviders } from './src/context/RootProviders';
import { SessionProvider } from './src/context/SessionContext';
import { observeDeviceState } from './src/data/deviceState';
import type { Dependencies } from './src/dependencies';
import { useApplyPreferences } from './src/hooks/useApplyPreferences';
import { useBundledFonts } from './src/hooks/useBundledFonts';
import { useActiveColorScheme } from './src/hooks/useColors';
import { useLinkListener } from './src/navigation/linking';
import { RootNavigator } from './src/navigation/RootNavigator';
import { NotificationPromptSheet } from './src/notifications/NotificationPromptSheet';
import { useNotificationTapListener } from './src/notifications/taps';
import { SessionEffects } from './src/session/SessionEffects';
import { useSessionLoader } from './src/session/useSessionLoader';

export function App({ dependencies }: { dependencies: Dependencies }): React.JSX.Element | null {
  const sessionLoad = useSessionLoader(dependencies);
  const areFontsReady = useBundledFonts();
  const arePreferencesReady = useApplyPreferences();
  const colorScheme = useActiveColorScheme();
  const isReady = areFontsReady && arePreferencesReady && sessionLoad.status !== 'loading';

  useLinkListener();
  useNotificationTapListener(dependencies.notifier);
  useEffect(() => observeDeviceState(dependencies.apiUrl), [dependencies.apiUrl]);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <RootProviders dependencies={dependencies}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {sessionLoad.status === 'failed' ? (
        <CrashScreen onRetry={sessionLoad.retry} />
      ) : (
        <ErrorBoundary onError={dependencies.crashReporter.reportError}>
          <SessionProvider store={sessionLoad.store}>
            <SessionEffects />
            <BottomSheetModalProvider>
              <RootNavigator />
              <NotificationPromptSheet />
            </BottomSheetModalProvider>
          </SessionProvider>
        </ErrorBoundary>
      )}
    </RootProviders>
  );
}
