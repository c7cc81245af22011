import type { Alert, ReplyOf } from '@kkachi/api';
import type { i18n } from 'i18next';
import { z } from 'zod';

import type { Notifier } from '../../repositories/alertPorts';
import type { AccountStorage } from '../account/accountStorage';
import { notificationOf } from './alertText';

const HOUR_MS = 3_600_000;
const REMEMBERED_FOR_MS = 7 * 24 * HOUR_MS;
// The system refuses a time that has passed by the moment it looks.
const SOONEST_TRIGGER_MS = 5_000;

/** `triggerAt` is by the device's clock, and null once the alert has rung. */
const entrySchema = z.object({ announcementId: z.string(), ringsAt: z.string(), triggerAt: z.number().nullable() });
type Memory = Record<string, z.infer<typeof entrySchema>>;

export type MirrorParts = { notifier: Notifier; storage: AccountStorage; i18n: i18n; now: () => number };

type Mirror = {
  /** Shows what is due and leaves exactly the plan scheduled. `skew` is how far the device's clock is ahead. */
  apply: (reply: ReplyOf<'GET /alerts'>, skew: number) => Promise<void>;
  cancel: (announcementIds: Set<string>) => Promise<void>;
};

/** The server's alerts on this device. It remembers each id, so that one never rings both as a trigger and from the outbox. */
export const createMirror = ({ notifier, storage, i18n, now }: MirrorParts): Mirror => {
  const slot = storage.slot('alerts', z.record(z.string(), entrySchema));
  const restored = slot.read().then((stored): Memory => stored ?? {});
  // Empty at launch, so every trigger is set again: a force-stop clears Android's alarms and still lists them.
  const setThisRun = new Map<string, string>();

  const change = async (step: (memory: Memory, scheduled: Set<string>) => Promise<void>): Promise<void> => {
    const memory = await restored;
    const scheduled = new Set(await notifier.scheduledIds());
    for (const [id, entry] of Object.entries(memory)) {
      if (entry.triggerAt === null || scheduled.has(id)) continue;
      // A trigger that went long before its time did not fire: a restored backup brings none along.
      if (entry.triggerAt - now() > HOUR_MS) delete memory[id];
      else entry.triggerAt = null;
    }
    await step(memory, scheduled).finally(() => slot.write(memory));
  };

  const unschedule = async (memory: Memory, id: string): Promise<void> => {
    await notifier.unschedule(id);
    if (memory[id]?.triggerAt !== null) delete memory[id];
  };

  return {
    apply: ({ now: serverNow, quiet, due, planned }, skew) =>
      change(async (memory, scheduled) => {
        const isNew = ({ id }: Alert): boolean => memory[id]?.triggerAt !== null;
        const isAhead = ({ ringsAt }: Alert): boolean => Date.parse(ringsAt) > Date.parse(serverNow);
        const remember = ({ id, announcementId, ringsAt }: Alert, triggerAt: number | null): void => {
          memory[id] = { announcementId, ringsAt, triggerAt };
        };
        const sounded = new Set(
          Object.values(memory).flatMap((entry) => (entry.triggerAt === null ? entry.ringsAt : [])),
        );
        const leadsItsGroup = ({ ringsAt }: Alert): boolean => !sounded.has(ringsAt) && Boolean(sounded.add(ringsAt));

        const late = planned.filter((alert) => !isAhead(alert) && scheduled.has(alert.id));
        const upcoming = planned.filter(isAhead).filter(isNew);
        for (const id of scheduled) if (!upcoming.some((alert) => alert.id === id)) await unschedule(memory, id);

        let maySound = !quiet;
        for (const alert of [...due, ...late].filter(isNew)) {
          const sounds: boolean = leadsItsGroup(alert) && maySound;
          maySound &&= !sounds;
          await notifier.show(notificationOf(i18n, alert, sounds));
          remember(alert, null);
        }

        for (const alert of upcoming) {
          const notification = notificationOf(i18n, alert, leadsItsGroup(alert));
          const triggerAt = Date.parse(alert.ringsAt) + skew;
          const signature = JSON.stringify([notification, triggerAt]);
          if (scheduled.has(alert.id) && setThisRun.get(alert.id) === signature) continue;
          await notifier.schedule(notification, Math.max(triggerAt, now() + SOONEST_TRIGGER_MS));
          setThisRun.set(alert.id, signature);
          remember(alert, triggerAt);
        }

        for (const [id, { ringsAt }] of Object.entries(memory)) {
          const isOld = Date.parse(serverNow) - Date.parse(ringsAt) > REMEMBERED_FOR_MS;
          if (isOld && !due.some((alert) => alert.id === id)) delete memory[id];
        }
      }),

    cancel: (announcementIds) =>
      change(async (memory, scheduled) => {
        for (const id of scheduled)
          if (announcementIds.has(memory[id]?.announcementId ?? '')) await unschedule(memory, id);
      }),
  };
};
