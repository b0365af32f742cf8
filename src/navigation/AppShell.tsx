import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DialogProvider } from '../context/DialogContext';
import { OverlayHost } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { SnackbarProvider } from '../context/SnackbarContext';
import { useCalendarRefresh } from '../hooks/useCalendarRefresh';
import { useAppSelector } from '../store/hooks';
import { selectPreferences, selectSettings } from '../store/selectors';
import { darkTheme, lightTheme, type AppTheme } from '../styles/theme';
import { ReminderLinkHandler } from './ReminderLinkHandler';
import { RootStack } from './RootStack';

function useSelectedTheme(): AppTheme {
  const { setNativeThemeMode } = useServices();
  const systemScheme = useColorScheme();
  const themeMode = useAppSelector((state) => selectPreferences(state).themeMode);
  useEffect(() => setNativeThemeMode(themeMode), [setNativeThemeMode, themeMode]);

  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

/** Applies the theme and the language, and hosts navigation, sheets, dialogs and the snackbar. */
export function AppShell(): ReactNode {
  const { i18n } = useTranslation();
  const theme = useSelectedTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const language = useAppSelector((state) => selectSettings(state).language);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useCalendarRefresh();

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <NavigationContainer theme={navigationTheme} onReady={() => setIsNavigationReady(true)}>
        <DialogProvider>
          <SnackbarProvider>
            <OverlayHost>
              <RootStack />
            </OverlayHost>
          </SnackbarProvider>
        </DialogProvider>
        {isNavigationReady && <ReminderLinkHandler />}
      </NavigationContainer>
    </PaperProvider>
  );
}
