// Fakes of the native modules under the libraries, so that each library's own JavaScript runs.
import { NativeModules, Platform } from 'react-native';

export const settings = {
  API_URL: 'https://api.kkachi.test',
  APP_STORE_ID: '1234567890',
  KAKAO_NATIVE_APP_KEY: 'kakao-key',
  NAVER_CLIENT_ID: 'naver-id',
  NAVER_CLIENT_SECRET: 'naver-secret',
  GOOGLE_WEB_CLIENT_ID: 'google-web-id',
  GOOGLE_IOS_CLIENT_ID: 'google-ios-id',
  APPLE_SERVICES_ID: 'app.kkachi.signin',
  APPLE_REDIRECT_URI: 'https://api.kkachi.test/apple',
};

const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

export const keychainItems = new Map();

const appleIosModule = { ...eventEmitter, isSupported: true, performRequest: jest.fn() };
const appleAndroidModule = {
  isSupported: true,
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { EMAIL: 'EMAIL' },
  ResponseType: { ALL: 'ALL' },
  configure: jest.fn(),
  signIn: jest.fn(),
};

export const nativeModules = {
  RNCConfigModule: { getConfig: () => ({ config: settings }) },
  RNDeviceInfo: { ...eventEmitter, appVersion: '1.4.0', bundleId: 'app.kkachi' },
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      keychainItems.set(service, { service, username, password });
      return { service };
    }),
    getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
  },

  RNCKakaoCore: { initializeKakaoSDK: jest.fn() },
  RNCKakaoUser: { login: jest.fn(), isKakaoTalkLoginAvailable: async () => false },
  RNNaverLogin: { initialize: jest.fn(), login: jest.fn() },
  RNGoogleSignin: {
    getConstants: () => ({ SIGN_IN_CANCELLED: Platform.select({ ios: '-5', android: '12501' }) }),
    configure: jest.fn(async () => undefined),
    playServicesAvailable: async () => true,
    signIn: jest.fn(),
  },
  RNAppleAuthModule: Platform.select({ ios: appleIosModule }),
  RNAppleAuthModuleAndroid: Platform.select({ android: appleAndroidModule }),

  NotifeeApiModule: {
    ...eventEmitter,
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    isChannelBlocked: async () => false,
    getInitialNotification: async () => null,
    getTriggerNotificationIds: async () => [],
    cancelAllNotifications: async () => undefined,
  },
  RNBackgroundFetch: { ...eventEmitter, configure: async () => 2, finish: jest.fn() },

  ReactNativeFs: { ...eventEmitter, getConstants: () => ({ CachesDirectoryPath: '/caches' }) },
  RNCCameraRoll: eventEmitter,
  RNCCameraRollPermission: eventEmitter,
  RNCWebViewModule: {},
};

Object.assign(NativeModules, nativeModules);
