import type { SystemNotification } from '@kkachi/mobile/repositories/alertPorts.ts';
import { omit } from 'es-toolkit';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

type State = {
  triggers: Record<string, { notification: SystemNotification; at: number }>;
  tray: SystemNotification[];
  /** Whether the tray hangs over the app as a banner. */
  open: boolean;
};

/** Outlives a reload, as a phone's triggers and tray outlive the app. */
export const notificationCentre = createStore(
  persist((): State => ({ triggers: {}, tray: [], open: false }), { name: 'notifications' }),
);

export const dismiss = (id: string): void => {
  notificationCentre.setState(({ tray }) => ({ tray: tray.filter((shown) => shown.id !== id) }));
};

/** One that sounds goes on top, and the rest of its group under it. */
export const deliver = (notification: SystemNotification): void => {
  dismiss(notification.id);
  notificationCentre.setState(({ tray }) => ({
    tray: tray.toSpliced(notification.sounds ? 0 : 1, 0, notification),
    open: true,
  }));
};

export const removeTrigger = (id: string): void => {
  notificationCentre.setState(({ triggers }) => ({ triggers: omit(triggers, [id]) }));
};

export const fireDueTriggers = (): void => {
  for (const { notification, at } of Object.values(notificationCentre.getState().triggers)) {
    if (at > Date.now()) continue;
    removeTrigger(notification.id);
    deliver(notification);
  }
};
