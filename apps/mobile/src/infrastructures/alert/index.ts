import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { AlertPorts, SystemNotification } from '../../repositories/alertPorts';
import type { KeyValueStorage } from '../../repositories/storage';
import { createDeviceStore } from '../../usecases/deviceStore';
import { onNotifeeTap } from './notifeeEvents';
import { buildNotification } from './notifeeMessage';

// Before Android 13 there is no prompt, and only system settings can allow notifications again.
const PERMISSION_PROMPT_API_LEVEL = 33;

// Creating a channel again only renames it, which keeps it in the app's language.
const prepareNotification = async (notification: SystemNotification): Promise<Notification> => {
  await notifee.createChannel({ ...notification.channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return buildNotification(notification);
};

export const createPhoneAlertPorts = (storage: KeyValueStorage): AlertPorts => {
  // Android says "denied" before the first prompt too.
  const prompt = createDeviceStore(storage, {
    name: 'notificationPrompt',
    schema: z.object({ shown: z.boolean() }),
    initial: { shown: false },
  });

  return {
    notifier: {
      permission: async (channel) => {
        const [{ authorizationStatus }] = await Promise.all([notifee.getNotificationSettings(), prompt.restored]);
        if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
        if (authorizationStatus === AuthorizationStatus.DENIED) {
          const hasAndroidPrompt = Platform.OS === 'android' && Platform.Version >= PERMISSION_PROMPT_API_LEVEL;
          return hasAndroidPrompt && !prompt.getState().shown ? 'undecided' : 'denied';
        }
        return (await notifee.isChannelBlocked(channel)) ? 'denied' : 'granted';
      },
      requestPermission: async () => {
        await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
        prompt.setState({ shown: true });
      },
      show: async (notification) => void (await notifee.displayNotification(await prepareNotification(notification))),
      schedule: async (notification, timestamp) => {
        await notifee.createTriggerNotification(await prepareNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Can be late, but an exact alarm is dropped without a permission that Android 14 withholds.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      },
      scheduledIds: () => notifee.getTriggerNotificationIds(),
      unschedule: (id) => notifee.cancelTriggerNotification(id),
      clear: () => notifee.cancelAllNotifications(),
      onTap: onNotifeeTap,
    },
  };
};
