import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider, skipToken } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand';

import { createI18n } from '../../src/app/locales/createI18n';
import { AlertHandling } from '../../src/app/navigation/AlertHandling';
import { AccountContext } from '../../src/app/stores/useAccount';
import { createToasts } from '../../src/usecases/toasts';
import { createRecordingPushGateway } from './recordingPushGateway';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

const renderAlertHandling = ({ routeNames = ['Tabs'], bells = [] } = {}) => {
  const navigation = createNavigationContainerRef();
  const toasts = createToasts();
  const preferences = createStore(() => ({ language: 'en' }));
  const alerts = {
    ...createRecordingPushGateway(),
    alertCount: createStore(() => 0),
    permission: { store: createStore(() => ({ deadlines: 'undecided' })) },
    watches: {
      list: {
        options: { queryKey: ['watches'], queryFn: skipToken, initialData: { bells, keywords: [] }, gcTime: Infinity },
      },
      bells: { store: createStore(() => ({})) },
      keywords: { store: createStore(() => ({})) },
    },
  };
  render(
    <I18nextProvider i18n={createI18n(preferences, 'en')}>
      <QueryClientProvider client={new QueryClient()}>
        <AccountContext value={{ alerts, toasts }}>
          <NavigationContainer ref={navigation} initialState={{ routes: routeNames.map((name) => ({ name })) }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {['Tabs', 'BoardPicker', 'Detail', 'PosterViewer'].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
            <AlertHandling />
          </NavigationContainer>
        </AccountContext>
      </QueryClientProvider>
    </I18nextProvider>,
  );
  return { navigation, alerts, toasts, getToastMessage: () => toasts.store.getState().toast?.message };
};

test.each([[['Tabs']], [['BoardPicker']], [['Tabs', 'Detail', 'PosterViewer']]])(
  'tapping an alert over %j opens Detail on top of Feed',
  (routeNames) => {
    const { navigation, alerts } = renderAlertHandling({ routeNames });
    act(() => alerts.fireOpen('7'));
    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs', params: { screen: 'Feed' } },
      { name: 'Detail', params: { id: '7' } },
    ]);
  },
);

describe('the permission toast', () => {
  const REASON = 'Allow notifications to get';

  test('waits until the visible toast is dismissed', () => {
    const { alerts, toasts, getToastMessage } = renderAlertHandling();
    act(() => toasts.show({ message: 'Saved' }));
    act(() => alerts.alertCount.setState(3));
    expect(getToastMessage()).toBe('Saved');
    act(toasts.dismiss);
    expect(getToastMessage()).toContain(REASON);
  });

  test('is not repeated for the same alerts', () => {
    const { alerts, toasts, getToastMessage } = renderAlertHandling();
    act(() => alerts.alertCount.setState(3));
    expect(getToastMessage()).toContain(REASON);
    act(toasts.dismiss);
    expect(getToastMessage()).toBeUndefined();
  });

  test('shows on a new device whose account has only a bell', () => {
    const { getToastMessage } = renderAlertHandling({ bells: ['cse'] });
    expect(getToastMessage()).toContain(REASON);
  });

  test("is dismissed when the system's prompt is answered", () => {
    const { alerts, getToastMessage } = renderAlertHandling({ bells: ['cse'] });
    act(() => alerts.permission.store.setState({ deadlines: 'granted' }));
    expect(getToastMessage()).toBeUndefined();
  });
});
