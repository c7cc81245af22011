import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Services } from '../createServices';
import { ToastHost } from './components/ToastHost';
import { SessionGate } from './navigation/SessionGate';
import { UpdateGate } from './navigation/UpdateGate';
import { CrashScreen } from './screens/CrashScreen';
import { ServicesContext } from './stores/useServices';
import { TodayContext, useRollingToday } from './stores/useToday';
import { palette } from './styles/palette';
import { SchemeContext } from './styles/theme';

/** The entry point wraps this in a provider of safe-area insets. */
export const App = ({ services }: { services: Services }): ReactNode => {
  const theme = useStore(services.preferences, (preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const today = useRollingToday();

  useEffect(() => services.ports.device.applyTheme(theme), [services, theme]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <SchemeContext value={scheme}>
          <TodayContext value={today}>
            <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette[scheme].background }}>
              <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <UpdateGate>
                  <SessionGate />
                </UpdateGate>
                <ToastHost />
              </ErrorBoundary>
            </GestureHandlerRootView>
          </TodayContext>
        </SchemeContext>
      </I18nextProvider>
    </ServicesContext>
  );
};
