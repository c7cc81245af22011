import type { Alert, AnnouncementId, ApiClient } from '@kkachi/api';
import { clamp } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand';

import type { PushGateway } from '../../repositories/pushGateway';
import { oneAtATime } from '../account/oneAtATime';
import { channelOf } from './alertText';
import { createMirror, type MirrorParts } from './mirror';
import { readPermissions } from './permission';

const MINUTE_MS = 60_000;

export type BackendPushGateway = PushGateway & {
  /** Brings this device in line with the server. Never rejects: the next sync tries again. */
  sync: () => Promise<void>;
  /** How many alerts the server has for this device, whether or not it may show them. */
  alertCount: StoreApi<number>;
  /** Takes the account's alerts off the device, without waiting on the network. */
  close: () => Promise<void>;
};

/** The server owns the plan, so scheduling and cancelling both come down to fetching it. */
export const createBackendPushGateway = ({ api, ...parts }: MirrorParts & { api: ApiClient }): BackendPushGateway => {
  const { notifier, now } = parts;
  const mirror = createMirror(parts);
  const alertCount = createStore(() => 0);
  let cancelled = new Set<AnnouncementId>();
  let mirroring: Promise<void> | undefined;
  let closed = false;

  const fetchAndMirror = async (): Promise<void> => {
    const askedAt = now();
    const reply = await api('GET /alerts');
    // The server read its clock at some point while the request was out, however long that was.
    const serverNow = Date.parse(reply.now);
    const skew = Math.round((clamp(serverNow, askedAt, now()) - serverNow) / MINUTE_MS) * MINUTE_MS;

    // What may not ring stays in the outbox, and shows if permission comes while it still holds.
    const permissions = await readPermissions(notifier);
    const mayRing = (alert: Alert): boolean => permissions[channelOf(alert)] === 'granted';
    const due = reply.due.filter(mayRing);
    if (closed) return;
    alertCount.setState(reply.due.length + reply.planned.length);
    await (mirroring = mirror.apply({ ...reply, due, planned: reply.planned.filter(mayRing) }, skew));
    if (due.length > 0) await api('POST /alerts/receipts', { body: { ids: due.map((alert) => alert.id) } });
  };

  const sync = oneAtATime(async () => {
    const unwanted = cancelled;
    cancelled = new Set();
    try {
      if (!closed) await fetchAndMirror();
    } catch {
      if (!closed && unwanted.size > 0) await (mirroring = mirror.cancel(unwanted).catch(() => undefined));
    }
  });

  const cancelReminders: PushGateway['cancelReminders'] = (itemId) => {
    cancelled.add(itemId);
    return sync();
  };

  return {
    registerToken: (token, platform) => api('PUT /device', { body: { token, platform } }),
    scheduleReminders: (item, leadDays) => {
      if (item.deadlineAt === null || leadDays.length === 0) return cancelReminders(item.id);
      cancelled.delete(item.id);
      return sync();
    },
    cancelReminders,
    onOpen: notifier.onTap,
    sync,
    alertCount,
    close: async () => {
      closed = true;
      await Promise.allSettled([mirroring]);
      await notifier.clear();
    },
  };
};
