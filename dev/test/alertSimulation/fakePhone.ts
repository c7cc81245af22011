import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@kkachi/api';
import { createI18n } from '@kkachi/mobile/app/locales/createI18n.ts';
import type { Notifier, SystemNotification } from '@kkachi/mobile/repositories/alertPorts.ts';
import { createAccountStorage } from '@kkachi/mobile/usecases/account/accountStorage.ts';
import {
  type BackendPushGateway,
  createBackendPushGateway,
} from '@kkachi/mobile/usecases/alerts/backendPushGateway.ts';
import { createPreferences } from '@kkachi/mobile/usecases/preferences.ts';

import { createMemoryStorage } from '../memoryStorage';
import { MAX_TRIGGER_COUNT } from './model';

type Options = {
  getServerTime: () => number;
  /** Returns how many milliseconds late the system fires the trigger being scheduled. */
  drawTriggerDelay: () => number;
  onNotification: (notification: SystemNotification, source: 'trigger' | 'sync') => void;
};

/** Runs the app's real gateway over a notifier, a clock and a network that the test controls. */
export const createFakePhone = ({ getServerTime, drawTriggerDelay, onNotification }: Options) => {
  const installationId = randomUUID();
  const storage = createMemoryStorage();
  const i18n = createI18n(createPreferences(storage), 'en');
  const triggers = new Map<string, { notification: SystemNotification; firesAt: number }>();
  let clockSkewMs = 0;
  let failingRoute: string | undefined;
  let sessionApi: ApiClient;
  let gateway: BackendPushGateway;

  const getDeviceTime = () => getServerTime() + clockSkewMs;

  // It keeps no tray, so the app runs as if every notification were dismissed immediately.
  const notifier: Notifier = {
    permission: async () => 'granted',
    requestPermission: async () => undefined,
    show: async (notification) => onNotification(notification, 'sync'),
    schedule: async (notification, triggerAt) => {
      if (triggerAt <= getDeviceTime()) throw new Error(`triggerAt (${triggerAt}) must be in the future`);
      if (triggers.size === MAX_TRIGGER_COUNT && !triggers.has(notification.id)) {
        throw new Error(`Trigger ${notification.id} exceeds the limit of ${MAX_TRIGGER_COUNT}`);
      }
      triggers.set(notification.id, { notification, firesAt: triggerAt + drawTriggerDelay() });
    },
    scheduledIds: async () => [...triggers.keys()],
    unschedule: async (id) => void triggers.delete(id),
    clear: async () => triggers.clear(),
    onTap: () => () => undefined,
  };

  const api: ApiClient = async (route, ...request) => {
    if (route === failingRoute) throw new Error(`Simulated network failure of ${route}`);
    return sessionApi(route, ...request);
  };

  const restartApp = () => {
    const accountStorage = createAccountStorage(storage, 'student');
    gateway = createBackendPushGateway({ api, notifier, i18n, now: getDeviceTime, storage: accountStorage });
  };

  return {
    restartApp,
    shiftClock: (offsetMs: number) => {
      clockSkewMs += offsetMs;
    },
    /** Android drops a force-stopped app's alarms, and notifee still lists their triggers. */
    forceStopApp: () => {
      for (const trigger of triggers.values()) trigger.firesAt = Infinity;
      restartApp();
    },
    switchSession: async (nextSessionApi: ApiClient) => {
      await gateway?.close();
      await createAccountStorage(storage, 'student').wipe({ expired: false });
      sessionApi = nextSessionApi;
      restartApp();
      await gateway.registerToken(installationId, 'android');
    },
    syncAlerts: async (routeToFail?: string) => {
      failingRoute = routeToFail;
      await gateway.sync();
      failingRoute = undefined;
    },
    fireDueTriggers: () => {
      for (const [id, { notification, firesAt }] of triggers) {
        if (firesAt > getDeviceTime()) continue;
        triggers.delete(id);
        onNotification(notification, 'trigger');
      }
    },
  };
};
