import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

import { App } from '../../src/app/App';
import { startMockApi } from '../mockApi';
import { keychainItems, nativeModules, settings } from './nativeModules';

// React Native loads its modules lazily, so the first render also compiles them.
configure({ asyncUtilTimeout: 60_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] = registerComponent.mock.calls.at(-1);
const Root = getRootComponent();

const rejectWith = (properties) => Promise.reject(Object.assign(new Error(), properties));

// Each provider's native sign-in method, and what it returns on success, cancellation and failure.
const providers = [
  {
    name: 'Kakao',
    signIn: nativeModules.RNCKakaoUser.login,
    succeed: (token) => ({ accessToken: token }),
    cancel: () => rejectWith({ code: 'Cancelled' }),
    fail: () => rejectWith({ code: 'Misconfigured' }),
  },
  {
    name: 'Naver',
    signIn: nativeModules.RNNaverLogin.login,
    succeed: (token) => ({ isSuccess: true, successResponse: { accessToken: 'unused', refreshToken: token } }),
    cancel: async () => ({ isSuccess: false, failureResponse: { isCancel: true, message: 'CANCELBYUSER' } }),
    fail: async () => ({ isSuccess: false, failureResponse: { isCancel: false, message: 'NETWORKERROR' } }),
  },
  {
    name: 'Google',
    signIn: nativeModules.RNGoogleSignin.signIn,
    succeed: (token) => ({ idToken: token }),
    cancel: () => rejectWith({ code: nativeModules.RNGoogleSignin.getConstants().SIGN_IN_CANCELLED }),
    fail: () => rejectWith({ code: '10' }),
  },
  Platform.select({
    ios: {
      name: 'Apple',
      signIn: nativeModules.RNAppleAuthModule?.performRequest,
      succeed: (token) => ({ identityToken: token, nonce: 'nonce', authorizationCode: null }),
      cancel: () => rejectWith({ code: '1001' }),
      fail: () => rejectWith({ code: '1004' }),
    },
    android: {
      name: 'Apple',
      signIn: nativeModules.RNAppleAuthModuleAndroid?.signIn,
      succeed: (token) => ({ id_token: token, nonce: 'nonce', code: 'code' }),
      cancel: () => rejectWith({ code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' }),
      fail: () => rejectWith({ code: 'E_SIGNIN_FAILED_ERROR' }),
    },
  }),
];
const [kakao] = providers;

let mockApi;
let services;

beforeAll(() => {
  // Responses and timers update the stores at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => {
  mockApi = startMockApi(settings.API_URL);
  mockApi.addBoard({ id: 'cse', name: '컴퓨터공학부', nameEn: 'Computer Science' });
  mockApi.addAnnouncement('cse', { title: '장학생 선발 공지' });
  render(<Root />);
  ({ services } = screen.UNSAFE_getByType(App).props);
  services.preferences.setState({ language: 'en' });
});

afterEach(async () => {
  await services.session.end();
  mockApi.stop();
});

afterAll(() => services.connection.close());

const pressByRole = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

const signInAndSubscribe = async ({ name, signIn, succeed }) => {
  signIn.mockResolvedValueOnce(succeed(mockApi.issueCredential(name.toLowerCase(), 'student').token));
  await pressByRole('button', `Sign in with ${name}`);
  await pressByRole('checkbox', /Computer Science/);
  await pressByRole('button', 'Done');
};

test('registers the component name that both native projects start', () => {
  expect(registeredName).toBe('Kkachi');
});

test('initializes the provider SDKs from the settings file', () => {
  expect(nativeModules.RNCKakaoCore.initializeKakaoSDK).toHaveBeenCalledWith('kakao-key');
  expect(nativeModules.RNGoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'google-web-id',
    iosClientId: 'google-ios-id',
  });
  expect(nativeModules.RNNaverLogin.initialize).toHaveBeenCalledWith(
    ...Platform.select({
      ios: ['kkachinaver', 'naver-id', 'naver-secret', '까치', false],
      android: ['naver-id', 'naver-secret', '까치'],
    }),
  );
});

describe.each(providers)('$name', (provider) => {
  const buttonName = `Sign in with ${provider.name}`;

  test('sign-in leads through the board picker to the feed', async () => {
    await signInAndSubscribe(provider);

    expect(await screen.findByText('장학생 선발 공지')).toBeOnTheScreen();
  });

  test('a cancellation shows no message', async () => {
    const signInSpy = jest.spyOn(services.access, 'signIn');
    provider.signIn.mockImplementationOnce(provider.cancel);

    await pressByRole('button', buttonName);
    await signInSpy.mock.results.at(-1).value;

    expect(await screen.findByRole('button', { name: buttonName, busy: false })).toBeEnabled();
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  });

  test('a failure shows the sign-in error', async () => {
    provider.signIn.mockImplementationOnce(provider.fail);

    await pressByRole('button', buttonName);

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  });
});

test('stores the session token in the keychain', async () => {
  await signInAndSubscribe(kakao);
  await screen.findByText('장학생 선발 공지');

  const { token } = services.session.store.getState().account;
  expect(keychainItems.get('app.kkachi.session').password).toContain(token);
});

test('finishes a background fetch', async () => {
  DeviceEventEmitter.emit('fetch', { taskId: 'task-1' });

  await waitFor(() => expect(nativeModules.RNBackgroundFetch.finish).toHaveBeenCalledWith('task-1'));
});

if (Platform.OS === 'android') {
  test('the back button returns from Detail to the feed', async () => {
    await signInAndSubscribe(kakao);
    await userEvent.press(await screen.findByText('장학생 선발 공지'));
    await screen.findByText('Open original');

    DeviceEventEmitter.emit('hardwareBackPress');

    await waitFor(() => expect(screen.queryByText('Open original')).toBeNull());
    expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
  });
}
