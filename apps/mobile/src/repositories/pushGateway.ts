import type { Announcement, AnnouncementId, LeadDay } from '@kkachi/api';

import type { Device } from './device';

export type PushGateway = {
  registerToken: (token: string, platform: Device['platform']) => Promise<void>;
  /** Replaces the item's pending reminders. A lead day that has rung never rings again. */
  scheduleReminders: (item: Pick<Announcement, 'id' | 'deadlineAt'>, leadDays: LeadDay[]) => Promise<void>;
  cancelReminders: (itemId: AnnouncementId) => Promise<void>;
  /** Calls back when an alert is tapped. Answers with a way to stop. */
  onOpen: (handler: (itemId: AnnouncementId) => void) => () => void;
};
