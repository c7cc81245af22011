import type { ApiClient } from '@kkachi/api';
import type { SystemNotification } from '@kkachi/mobile/repositories/alertPorts.ts';
import { kstDay, kstTime } from '@kkachi/rules';

import { createFakePhone } from './fakePhone';
import type { DeviceState, Model, StudentState } from './model';
import type { Random } from './random';

export const MINUTE_MS = 60_000;
const MAX_TRIGGER_DELAY_MINUTES = 120;

type Options = { clock: { time: number }; random: Random; model: Model };

/** A fake phone whose notifications are compared with the model's. Each difference is added to `violations`. */
export const createCheckedDevice = ({ clock, random, model }: Options) => {
  const violations: string[] = [];
  /** Each notification's kind and source, such as "reminder by trigger". */
  const deliveries: string[] = [];
  const shownKeys = new Set<string>();
  let state: DeviceState;

  const addViolation = (description: string) => {
    violations.push(`${kstDay(clock.time)} ${kstTime(clock.time)} ${description}`);
  };

  // Uses what the student sees and when, so that a wrong notification id cannot hide a duplicate.
  const getAlertKey = ({ announcementId, title }: SystemNotification) => {
    const post = model.posts.find(({ id }) => id === announcementId);
    if (title.startsWith('New post')) return `${post.repostKey} post`;
    if (title.startsWith('Deadline changed')) return `${post.id} moved ${post.deadline}`;
    return `${post.id} reminder ${kstDay(clock.time)}`;
  };

  const phone = createFakePhone({
    getServerTime: () => clock.time,
    drawTriggerDelay: () => (random.drawBoolean(0.5) ? random.drawInteger(MAX_TRIGGER_DELAY_MINUTES) * MINUTE_MS : 0),
    onNotification: (notification, source) => {
      const alertKey = getAlertKey(notification);
      if (shownKeys.has(alertKey)) addViolation(`duplicate: ${alertKey}`);
      if (!state.expectedKeys.has(alertKey)) addViolation(`unexpected: ${alertKey}`);
      shownKeys.add(alertKey);
      const [, kind] = alertKey.split(' ');
      deliveries.push(`${kind} by ${source}`);
    },
  });

  const isTodaysReminder = (alertKey: string) => alertKey.endsWith(`reminder ${kstDay(clock.time)}`);

  const checkMissedAlerts = (isOverdue: (alertKey: string) => boolean) => {
    for (const alertKey of state.expectedKeys) {
      if (isOverdue(alertKey) && !shownKeys.has(alertKey)) addViolation(`missed: ${alertKey}`);
    }
  };

  return {
    phone,
    violations,
    deliveries,
    signIn: async (student: StudentState, sessionApi: ApiClient) => {
      await phone.switchSession(sessionApi);
      if (student !== state?.student) shownKeys.clear();
      state = { student, signedInAt: clock.time, expectedKeys: new Set() };
    },
    syncAlerts: async (routeToFail?: string) => {
      if (routeToFail !== 'GET /alerts') state.expectedKeys = model.getExpectedKeys(state, clock.time);
      await phone.syncAlerts(routeToFail);
      checkMissedAlerts((alertKey) => !alertKey.includes('reminder'));
    },
    checkTodaysReminders: () => checkMissedAlerts(isTodaysReminder),
  };
};
