import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifier } from '../../repositories/alertPorts';
import { createTapRelay } from '../../usecases/alerts/tapRelay';
import { groupSummary } from './notifeeMessage';

const taps = createTapRelay();
// The tap that launches the app is reported both as an event and as the initial notification.
const tapped = new Set<string | undefined>();

const tap = ({ id, data }: Notification): void => {
  if (!tapped.has(id)) taps.tap(data?.announcementId);
  tapped.add(id);
};

export const handleNotifeeEvent = async ({ type, detail: { notification } }: Event): Promise<void> => {
  if (!notification?.data?.announcementId) return;
  if (type === EventType.PRESS) tap(notification);

  const channelId = notification.android?.channelId;
  if (type === EventType.DELIVERED && Platform.OS === 'android' && channelId) {
    await notifee.displayNotification(groupSummary(channelId));
  }
};

export const onNotifeeTap: Notifier['onTap'] = (handler) => {
  // Asked only now, because Android reads it from the activity, which a background start does not have.
  void notifee.getInitialNotification().then((initial) => initial && tap(initial.notification));
  return taps.onTap(handler);
};
