const ANDROID_API_LEVEL = 35;

const createNativeNotifee = (triggers) => ({
  ANDROID_API_LEVEL,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
  isChannelBlocked: jest.fn(async () => false),
  getInitialNotification: jest.fn(async () => null),
  getDisplayedNotifications: jest.fn(async () => []),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async (message, trigger) => triggers.set(message.id, { ...message, trigger })),
  getTriggerNotificationIds: async () => [...triggers.keys()],
  cancelAllNotificationsWithIds: jest.fn(async (ids) => ids.forEach((id) => triggers.delete(id))),
  cancelTriggerNotification: async (id) => triggers.delete(id),
  cancelAllNotifications: async () => triggers.clear(),
});

const createNativeBackgroundFetch = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
});

/**
 * Loads the phone's alert adapters for `platform` over the real JavaScript of notifee and background-fetch, validators
 * included. Only their native modules and the API client are fakes.
 */
export const launchPhone = (platform, { apiLevel = ANDROID_API_LEVEL } = {}) => {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  const headlessTaskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTaskProviders.set(name, getTask));
  const triggers = new Map();
  const nativeNotifee = createNativeNotifee(triggers);
  const nativeBackgroundFetch = createNativeBackgroundFetch();
  NativeModules.NotifeeApiModule = nativeNotifee;
  NativeModules.RNBackgroundFetch = nativeBackgroundFetch;

  const { createAsyncStorage } = require('@react-native-async-storage/async-storage');
  const { createI18n } = require('../../src/app/locales/createI18n');
  const { createPhoneAlertPorts } = require('../../src/infrastructures/alert');
  const { registerAlertHandlers } = require('../../src/infrastructures/alert/registerAlertHandlers');
  const { createAccountStorage } = require('../../src/usecases/account/accountStorage');
  const { createBackendPushGateway } = require('../../src/usecases/alerts/backendPushGateway');
  const { createPreferences } = require('../../src/usecases/preferences');

  const storage = createAsyncStorage('alerts');
  const { notifier } = createPhoneAlertPorts(storage);
  const api = jest.fn();
  const gateway = createBackendPushGateway({
    api,
    notifier,
    now: Date.now,
    storage: createAccountStorage(storage, 'student'),
    i18n: createI18n(createPreferences(storage), 'ko'),
  });
  const refreshAlerts = jest.fn();
  const account = { alerts: { refresh: refreshAlerts } };
  registerAlertHandlers({ ready: Promise.resolve(), session: { store: { getState: () => ({ account }) } } });

  return {
    notifeeExports: require('@notifee/react-native'),
    nativeNotifee,
    nativeBackgroundFetch,
    notifier,
    api,
    gateway,
    refreshAlerts,
    getScheduled: () => [...triggers.values()],
    getDisplayed: () => nativeNotifee.displayNotification.mock.calls.map(([message]) => message),
    syncAlerts: (reply) => {
      api.mockResolvedValue({ now: new Date().toISOString(), quiet: false, due: [], planned: [], ...reply });
      return gateway.sync();
    },
    emitEvent: async (name, event) => {
      DeviceEventEmitter.emit(name, event);
      await new Promise(setImmediate);
    },
    runHeadlessTask: (name, event) => {
      const runTask = headlessTaskProviders.get(name)();
      return runTask(event);
    },
  };
};
