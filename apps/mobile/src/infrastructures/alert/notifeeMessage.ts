import {
  AndroidGroupAlertBehavior,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape } from 'es-toolkit/string';
import { Platform } from 'react-native';

import { palette } from '../../app/styles/palette';
import type { SystemNotification } from '../../repositories/alertPorts';

// Android reads a notification's words as HTML, and titles often hold <brackets>.
const asText = (text: string): string => (Platform.OS === 'android' ? escape(text) : text);

const inGroup = (channelId: string): NotificationAndroid => ({
  channelId,
  groupId: channelId,
  smallIcon: 'ic_notification',
  color: palette.light.accent,
  pressAction: { id: 'default' },
  onlyAlertOnce: true,
});

export const buildNotification = ({
  id,
  announcementId,
  channel,
  title,
  body,
  sounds,
}: SystemNotification): Notification => ({
  id,
  title: asText(title),
  body: asText(body),
  data: { announcementId },
  android: {
    ...inGroup(channel.id),
    // Leaving the sound to the group's summary, which makes none, is how one notification is silenced.
    groupAlertBehavior: sounds ? AndroidGroupAlertBehavior.CHILDREN : AndroidGroupAlertBehavior.SUMMARY,
    style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
  },
  // A passive notification joins the list without lighting the screen.
  ios: { threadId: channel.id, ...(sounds ? { sound: 'default' } : { interruptionLevel: 'passive' }) },
});

export const getSummaryId = (channelId: string): string => `summary-${channelId}`;

/** Android stacks a group only while it has a summary. */
export const buildGroupSummary = (channelId: string): Notification => ({
  id: getSummaryId(channelId),
  android: {
    ...inGroup(channelId),
    groupSummary: true,
    groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    // Or a tap on the closed stack would clear every alert in it.
    autoCancel: false,
  },
});
