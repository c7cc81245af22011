import type { AlertPorts, Notifier } from '@kkachi/mobile/repositories/alertPorts.ts';
import { createTapRelay } from '@kkachi/mobile/usecases/alerts/tapRelay.ts';

import type { StandIn } from '../standIn';
import { Banners } from './Banners';
import { deliver, fireDueTriggers, notificationCentre, removeTrigger } from './notificationCentre';

const TICK_MS = 1_000;

export const alertStandIn: StandIn<AlertPorts> = ({ permissions }) => {
  const taps = createTapRelay();
  // `?tapped=ID` starts the app as a tap on that announcement's alert would.
  taps.tap(new URLSearchParams(location.search).get('tapped'));
  fireDueTriggers();
  setInterval(fireDueTriggers, TICK_MS);

  const notifier: Notifier = {
    permission: async () => permissions.status('notifications'),
    requestPermission: async () => void (await permissions.request('notifications')),
    show: async (notification) => deliver(notification),
    schedule: async (notification, at) => {
      notificationCentre.setState(({ triggers }) => ({
        triggers: { ...triggers, [notification.id]: { notification, at } },
      }));
    },
    scheduledIds: async () => Object.keys(notificationCentre.getState().triggers),
    unschedule: async (id) => removeTrigger(id),
    clear: async () => void notificationCentre.setState({ triggers: {}, tray: [] }),
    onTap: taps.onTap,
  };
  return { ports: { notifier }, overlay: <Banners onTap={taps.tap} /> };
};
