import { createApiClient, PROVIDERS } from '@kkachi/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { App } from '../../src/app/App';
import { createServices, type Services } from '../../src/createServices';
import { createTapRelay, type TapRelay } from '../../src/usecases/alerts/tapRelay';
import { type MockApi, startMockApi } from '../mockApi';

// React Native loads its modules lazily, so the first render also compiles them.
configure({ asyncUtilTimeout: 60_000 });

const LOGIN_NAME = 'student';

const createPorts = () => {
  const secrets = new Map<string, string>();
  const createSignInProvider = (provider) => ({
    authorize: jest.fn(async () => mockApi.issueCredential(provider, LOGIN_NAME)),
  });
  return {
    apiUrl: mockApi.apiUrl,
    device: { platform: 'ios', appVersion: '1.9.0', locale: 'en-US', applyTheme: jest.fn() },
    network: { watch: () => jest.fn() },
    storage: AsyncStorage,
    vault: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, secret) => void secrets.set(name, secret),
      remove: async (name) => void secrets.delete(name),
    },
    signInProviders: Object.fromEntries(PROVIDERS.map((provider) => [provider, createSignInProvider(provider)])),
    notifier: {
      permission: async () => 'granted',
      scheduledIds: async () => [],
      clear: async () => undefined,
      onTap: alertTaps.onTap,
    },
    RefreshControl,
  };
};

/** Empty at the start of each test. */
export let mockApi: MockApi;
export let alertTaps: TapRelay;
export let services: Services;

beforeEach(() => {
  // Responses and timers update the stores at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockApi = startMockApi();
  alertTaps = createTapRelay();
});

afterEach(async () => {
  await services.session.end();
  services.connection.close();
  await AsyncStorage.clear();
  mockApi.stop();
});

/** Renders the whole app as a fresh install, and returns its ports. */
export const renderApp = () => {
  const ports = createPorts();
  services = createServices(ports);
  render(<App services={services} />);
  return ports;
};

/** Keeps the services, as Android does when it recreates the activity. */
export const remountApp = () => {
  screen.unmount();
  render(<App services={services} />);
};

export const pressByRole = async (role: string, name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Signs in to an existing account that subscribes to `boardIds`. Returns an API client of a second session. */
export const renderSignedInApp = async (boardIds: string[]) => {
  renderApp();
  await screen.findByRole('button', { name: 'Sign in with Kakao' });
  const body = mockApi.issueCredential('kakao', LOGIN_NAME);
  const { token } = await services.publicApi('POST /auth/{provider}', { params: { provider: 'kakao' }, body });
  const api = createApiClient(services.connection.transport, token);
  for (const boardId of boardIds) await api('PUT /subscriptions/{boardId}', { params: { boardId } });
  await pressByRole('button', 'Sign in with Kakao');
  return api;
};
