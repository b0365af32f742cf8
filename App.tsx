import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './src/context/ServicesContext';
import { useStartup } from './src/hooks/useStartup';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import { StartupErrorScreen } from './src/screens/StartupErrorScreen';
import type { AppServices } from './src/services/AppServices';

// The splash screen is the loading state; `useStartup` hides it.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const { startup, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <StatusBar style="light" />
              {startup.status === 'failed' && (
                <StartupErrorScreen error={startup.error} onRetry={retryStartup} />
              )}
              {startup.status === 'ready' && (
                <StoreProvider store={startup.store}>
                  <AppShell />
                </StoreProvider>
              )}
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
