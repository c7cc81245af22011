import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifier } from '../../repositories/alertPorts';
import { createTapRelay } from '../../usecases/alerts/tapRelay';
import { buildGroupSummary, getSummaryId } from './notifeeMessage';

const taps = createTapRelay();
// The tap that launches the app is reported both as an event and as the initial notification.
const tapped = new Set<string | undefined>();

const tap = ({ id, data }: Notification): void => {
  if (!tapped.has(id)) taps.tap(data?.announcementId);
  tapped.add(id);
};

// The summary has `autoCancel: false`, so it can outlive its last alert as a blank notification.
const cancelEmptySummary = async (channelId: string, removedId: string | undefined): Promise<void> => {
  const summaryId = getSummaryId(channelId);
  const hasOtherAlerts = (await notifee.getDisplayedNotifications()).some(
    ({ notification: { id, android } }) => android?.channelId === channelId && id !== summaryId && id !== removedId,
  );
  if (!hasOtherAlerts) await notifee.cancelDisplayedNotification(summaryId);
};

export const handleNotifeeEvent = async ({ type, detail: { notification } }: Event): Promise<void> => {
  if (!notification?.data?.announcementId) return;
  if (type === EventType.PRESS) tap(notification);

  const channelId = notification.android?.channelId;
  if (Platform.OS !== 'android' || !channelId) return;
  if (type === EventType.DELIVERED) await notifee.displayNotification(buildGroupSummary(channelId));
  if (type === EventType.PRESS || type === EventType.DISMISSED) await cancelEmptySummary(channelId, notification.id);
};

export const onNotifeeTap: Notifier['onTap'] = (handler) => {
  // Asked only now, because Android reads it from the activity, which a background start does not have.
  void notifee.getInitialNotification().then((initial) => initial && tap(initial.notification));
  return taps.onTap(handler);
};
