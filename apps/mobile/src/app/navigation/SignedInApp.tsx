import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Account } from '../../usecases/account/account';
import { OwnDeadlineSheet } from '../components/OwnDeadlineSheet';
import { BoardPickerScreen } from '../screens/BoardPickerScreen';
import { ClosingSoonScreen } from '../screens/ClosingSoonScreen';
import { DetailScreen } from '../screens/DetailScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { NewPostAlertsScreen } from '../screens/NewPostAlertsScreen';
import { NoticeScreen } from '../screens/NoticeScreen';
import { OriginalScreen } from '../screens/OriginalScreen';
import { PosterViewerScreen } from '../screens/PosterViewerScreen';
import { AccountContext } from '../stores/useAccount';
import { useServices } from '../stores/useServices';
import { useColors, useScheme } from '../styles/theme';
import { AlertHandling } from './AlertHandling';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export const SignedInApp = ({ account, isNew }: { account: Account; isNew: boolean }): ReactNode => {
  const { session } = useServices();
  const { background } = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
  const [canNavigate, setCanNavigate] = useState(false);

  useEffect(() => account.live.start(), [account]);

  const handleReady = (): void => {
    setCanNavigate(true);
    // Android mounts the tree again when it recreates the activity, and that must not reopen Board picker.
    session.store.setState({ isNew: false });
  };

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={handleReady}>
          <Stack.Navigator initialRouteName={isNew ? 'BoardPicker' : 'Tabs'} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="BoardPicker" component={BoardPickerScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen
              name="PosterViewer"
              component={PosterViewerScreen}
              options={{
                presentation: 'containedTransparentModal',
                animation: 'fade',
                contentStyle: { backgroundColor: 'transparent' },
              }}
            />
            <Stack.Screen name="Original" component={OriginalScreen} />
            <Stack.Screen name="ClosingSoon" component={ClosingSoonScreen} />
            <Stack.Screen name="NewPostAlerts" component={NewPostAlertsScreen} />
            <Stack.Screen name="Notice" component={NoticeScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </Stack.Navigator>
          {canNavigate && <AlertHandling />}
        </NavigationContainer>
        <OwnDeadlineSheet />
      </QueryClientProvider>
    </AccountContext>
  );
};
