import notifee from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { Services } from '../../createServices';
import { handleNotifeeEvent } from './notifeeEvents';

const FETCH_INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system starts the app for a tap or a fetch, and does not wait for a screen. */
export const registerAlertHandlers = ({ ready, session }: Pick<Services, 'ready' | 'session'>): void => {
  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  const refresh = async (taskId: string): Promise<void> => {
    await Promise.allSettled([ready.then(() => session.store.getState().account?.alerts.refresh())]);
    finish(taskId);
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : refresh(taskId)));
  const options = {
    minimumFetchInterval: FETCH_INTERVAL_MINUTES,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    // Android then runs a fetch that came due offline when the network returns.
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  };
  // iOS refuses where the student has turned Background App Refresh off. Triggers ring all the same.
  BackgroundFetch.configure(options, refresh, finish).catch(() => undefined);
};
