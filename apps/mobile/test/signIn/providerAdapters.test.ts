// test/entry covers success, cancellation and failure for each provider. These are the remaining cases.
import '../entry/nativeModules';

import { NativeModules } from 'react-native';

import { createPhoneSignInPorts } from '../../src/infrastructures/signIn';

const { RNCKakaoUser, RNGoogleSignin, RNAppleAuthModule } = NativeModules;

const { kakao, google, apple } = createPhoneSignInPorts({
  kakao: { nativeAppKey: 'kakao-key' },
  naver: { clientId: 'naver-id', clientSecret: 'naver-secret', iosUrlScheme: 'kkachinaver' },
  google: { webClientId: 'google-web', iosClientId: 'google-ios' },
  apple: { servicesId: 'example.kkachi.web', redirectUri: 'https://kkachi.example/apple' },
}).signInProviders;

const createNativeError = (code) => Object.assign(new Error('Native module failure'), { code });

describe('with KakaoTalk installed', () => {
  beforeEach(() => {
    RNCKakaoUser.login.mockReset();
    RNCKakaoUser.isKakaoTalkLoginAvailable = async () => true;
  });

  test.each(['Cancelled', 'AccessDenied'])('%s is a cancellation, without a web fallback', async (code) => {
    RNCKakaoUser.login.mockRejectedValue(createNativeError(code));

    expect(await kakao.authorize()).toBeNull();
    expect(RNCKakaoUser.login).toHaveBeenCalledTimes(1);
  });

  test('a failure in KakaoTalk falls back to the web login', async () => {
    RNCKakaoUser.login.mockImplementation(async (_terms, _prompts, useWebLogin) => {
      if (useWebLogin) return { accessToken: 'web-token' };
      throw createNativeError('Unknown');
    });

    expect(await kakao.authorize()).toEqual({ token: 'web-token' });
  });
});

test("Google's credential omits the profile", async () => {
  RNGoogleSignin.signIn.mockResolvedValue({ idToken: 'id-token', user: { email: 'kim@mail.example' } });

  expect(await google.authorize()).toEqual({ token: 'id-token' });
});

test('a Google response without an ID token is a failure', async () => {
  RNGoogleSignin.signIn.mockResolvedValue({ idToken: null });

  await expect(google.authorize()).rejects.toThrow('no ID token');
});

test('unlinking Google revokes access', async () => {
  RNGoogleSignin.revokeAccess = jest.fn();

  await google.unlink();

  expect(RNGoogleSignin.revokeAccess).toHaveBeenCalledTimes(1);
});

test('Apple is asked for no scope, and the credential carries the raw nonce', async () => {
  RNAppleAuthModule.performRequest.mockResolvedValue({
    identityToken: 'id-token',
    nonce: 'raw',
    authorizationCode: 'code',
  });

  expect(await apple.authorize()).toEqual({ token: 'id-token', nonce: 'raw', authorizationCode: 'code' });
  expect(RNAppleAuthModule.performRequest.mock.lastCall).toMatchObject([{ requestedScopes: [], nonceEnabled: true }]);
});

test('an Apple response without an ID token is a failure', async () => {
  RNAppleAuthModule.performRequest.mockResolvedValue({ identityToken: null, nonce: 'raw', authorizationCode: null });

  await expect(apple.authorize()).rejects.toThrow('no ID token');
});
