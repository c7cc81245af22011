import type { Alert, ReplyOf } from '@kkachi/api';
import { partition } from 'es-toolkit/array';
import type { i18n } from 'i18next';
import { z } from 'zod';

import type { Notifier } from '../../repositories/alertPorts';
import type { AccountStorage } from '../account/accountStorage';
import { notificationOf } from './alertText';

const HOUR_MS = 3_600_000;
const RECORD_RETENTION_MS = 7 * 24 * HOUR_MS;
// The system rejects a timestamp that has passed by the time it validates it.
const MIN_TRIGGER_DELAY_MS = 5_000;
// The posts of a burst are sent seconds apart, as the collector fetches each body.
const POST_BURST_WINDOW_MS = 60_000;

/** `triggerAt` is by the device's clock, and null once the alert has been shown. */
const recordSchema = z.object({ announcementId: z.string(), ringsAt: z.string(), triggerAt: z.number().nullable() });
type AlertRecords = Record<string, z.infer<typeof recordSchema>>;

export type MirrorParts = { notifier: Notifier; storage: AccountStorage; i18n: i18n; now: () => number };

type Mirror = {
  /** Shows what is due and leaves exactly the plan scheduled. `skewMs` is how far the device's clock is ahead. */
  apply: (reply: ReplyOf<'GET /alerts'>, skewMs: number) => Promise<void>;
  cancel: (announcementIds: Set<string>) => Promise<void>;
};

const wasShown = (records: AlertRecords, id: string): boolean => records[id]?.triggerAt === null;

const setRecord = (records: AlertRecords, { id, announcementId, ringsAt }: Alert, triggerAt: number | null): void => {
  records[id] = { announcementId, ringsAt, triggerAt };
};

/** Whether another alert of the same morning or burst has been shown. */
const wasGroupShown = (records: AlertRecords, { kind, ringsAt }: Alert): boolean => {
  const windowMs = kind === 'post' ? POST_BURST_WINDOW_MS : 0;
  return Object.values(records).some(
    (record) => record.triggerAt === null && Math.abs(Date.parse(record.ringsAt) - Date.parse(ringsAt)) <= windowMs,
  );
};

const pruneRecords = (records: AlertRecords, { now, due }: ReplyOf<'GET /alerts'>): void => {
  for (const [id, { ringsAt }] of Object.entries(records)) {
    const isExpired = Date.parse(now) - Date.parse(ringsAt) > RECORD_RETENTION_MS;
    if (isExpired && !due.some((alert) => alert.id === id)) delete records[id];
  }
};

/** The server's alerts on this device. It records each id, so that none shows both as a trigger and from the outbox. */
export const createMirror = ({ notifier, storage, i18n, now }: MirrorParts): Mirror => {
  const slot = storage.slot('alerts', z.record(z.string(), recordSchema));
  const storedRecords = slot.read().then((stored): AlertRecords => stored ?? {});
  // Empty at launch, so every trigger is set again: a force-stop clears Android's alarms and still lists them.
  const triggerSignatures = new Map<string, string>();

  /** Reconciles the records with the system's triggers, runs `update`, and persists the result even if it throws. */
  const updateRecords = async (
    update: (records: AlertRecords, scheduledIds: Set<string>) => Promise<void>,
  ): Promise<void> => {
    const records = await storedRecords;
    const scheduledIds = new Set(await notifier.scheduledIds());
    for (const [id, record] of Object.entries(records)) {
      if (record.triggerAt === null || scheduledIds.has(id)) continue;
      triggerSignatures.delete(id);
      // A trigger that is missing long before its time did not fire: a restored backup contains no triggers.
      if (record.triggerAt - now() > HOUR_MS) delete records[id];
      else record.triggerAt = null;
    }
    await update(records, scheduledIds).finally(() => slot.write(records));
  };

  const cancelTrigger = async (records: AlertRecords, id: string): Promise<void> => {
    await notifier.unschedule(id);
    triggerSignatures.delete(id);
    if (!wasShown(records, id)) delete records[id];
  };

  const showAlerts = async (records: AlertRecords, alerts: Alert[], isQuietHour: boolean): Promise<void> => {
    let isSoundAllowed = !isQuietHour;
    for (const alert of alerts) {
      if (wasShown(records, alert.id)) continue;
      const hasSound = isSoundAllowed && !wasGroupShown(records, alert);
      await notifier.show(notificationOf(i18n, alert, hasSound));
      setRecord(records, alert, null);
      if (hasSound) isSoundAllowed = false;
    }
  };

  const scheduleTriggers = async (records: AlertRecords, alerts: Alert[], skewMs: number): Promise<void> => {
    for (const alert of alerts) {
      const isFirstOfMorning = alert === alerts.find(({ ringsAt }) => ringsAt === alert.ringsAt);
      const notification = notificationOf(i18n, alert, isFirstOfMorning && !wasGroupShown(records, alert));
      const triggerAt = Date.parse(alert.ringsAt) + skewMs;
      // iOS stores a trigger as local wall-clock time, so a change of time zone must set it again.
      const signature = JSON.stringify([notification, triggerAt, new Date(triggerAt).getTimezoneOffset()]);
      if (triggerSignatures.get(alert.id) === signature) continue;
      await notifier.schedule(notification, Math.max(triggerAt, now() + MIN_TRIGGER_DELAY_MS));
      triggerSignatures.set(alert.id, signature);
      setRecord(records, alert, triggerAt);
    }
  };

  return {
    apply: (reply, skewMs) =>
      updateRecords(async (records, scheduledIds) => {
        const [upcoming, overdue] = partition(
          reply.planned.filter(({ id }) => !wasShown(records, id)),
          ({ ringsAt }) => Date.parse(ringsAt) > Date.parse(reply.now),
        );
        const withLateTrigger = overdue.filter(({ id }) => scheduledIds.has(id));

        for (const id of scheduledIds) {
          if (!upcoming.some((alert) => alert.id === id)) await cancelTrigger(records, id);
        }
        await showAlerts(records, [...reply.due, ...withLateTrigger], reply.quiet);
        await scheduleTriggers(records, upcoming, skewMs);
        pruneRecords(records, reply);
      }),

    cancel: (announcementIds) =>
      updateRecords(async (records, scheduledIds) => {
        for (const [id, { announcementId }] of Object.entries(records)) {
          if (scheduledIds.has(id) && announcementIds.has(announcementId)) await cancelTrigger(records, id);
        }
      }),
  };
};
