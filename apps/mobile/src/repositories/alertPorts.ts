import type { AnnouncementId } from '@kkachi/api';

/** Each is one group in the system's tray, and Android lets a student block each by itself. */
export type AlertChannel = 'deadlines' | 'posts';

export type AlertPermission = 'undecided' | 'granted' | 'denied';

export type SystemNotification = {
  id: string;
  announcementId: AnnouncementId;
  channel: { id: AlertChannel; name: string };
  title: string;
  body: string;
  sounds: boolean;
};

/** The system's notifications. Showing or scheduling an id again replaces the earlier one. */
export type Notifier = {
  permission: (channel: AlertChannel) => Promise<AlertPermission>;
  requestPermission: () => Promise<void>;
  show: (notification: SystemNotification) => Promise<void>;
  /** `at` is in the future, by the device's clock. The system may be late. */
  schedule: (notification: SystemNotification, at: number) => Promise<void>;
  /** The triggers that have not fired. */
  scheduledIds: () => Promise<string[]>;
  unschedule: (id: string) => Promise<void>;
  /** Removes every trigger, and all that is in the tray. */
  clear: () => Promise<void>;
  /** A tap that came before anyone listened, such as the one that launched the app, is passed on at once. */
  onTap: (handler: (id: AnnouncementId) => void) => () => void;
};

export type AlertPorts = { notifier: Notifier };
