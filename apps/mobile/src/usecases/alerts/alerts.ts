import type { AccountScope } from '../account/accountScope';
import type { Boards } from '../boards';
import type { Feed } from '../feed/feed';
import type { Saved } from '../saved/saved';
import { type AlertSettings, createAlertSettings } from './alertSettings';
import { type BackendPushGateway, createBackendPushGateway } from './backendPushGateway';
import { createPermission, type Permission } from './permission';
import { createRegistration } from './registration';
import { createSavedReminders } from './savedReminders';
import { createWatchList, type WatchList } from './watchList';

// Every follower hears of a post in the same instant, so each waits a little before asking.
const POST_SPREAD_MS = 3_000;

export type Alerts = Pick<BackendPushGateway, 'onOpen' | 'alertCount'> & {
  settings: AlertSettings;
  watches: WatchList;
  permission: Permission;
  /** What a launch, a return to the foreground and a background fetch each do. */
  refresh: () => Promise<void>;
};

/** Decides when this device syncs its alerts. */
export const createAlerts = (
  scope: AccountScope,
  { boards, feed, saved }: { boards: Boards; feed: Feed; saved: Saved },
): Alerts => {
  const { api, ports, storage, i18n, live } = scope;
  const gateway = createBackendPushGateway({ api, storage, i18n, notifier: ports.notifier, now: () => Date.now() });
  const sync = (): void => void gateway.sync();
  const register = createRegistration(gateway, ports);
  const permission = createPermission(ports, gateway.sync);
  const settings = createAlertSettings(scope);

  const refresh = async (): Promise<void> => {
    await Promise.all([permission.check(), register(), gateway.sync()]);
  };

  const remindOfSaved = createSavedReminders(gateway);
  const followSaved = (): void => {
    const [items, user] = [saved.list.current(), settings.user.current()];
    if (items && user) remindOfSaved({ saved: items, settings: user, boards: boards.list.current() ?? [] });
  };
  saved.list.watch(followSaved);
  settings.user.watch(followSaved);

  settings.user.watch(sync);
  boards.list.watch(sync);
  feed.onChanges(sync);
  i18n.on('languageChanged', sync);
  live.onResync(refresh);
  live.onHint('alerts', sync);

  let postTimer: ReturnType<typeof setTimeout> | undefined;
  live.onHint('posts', () => {
    if (settings.user.current()?.alertScope !== 'savedAndSubscribed') return;
    clearTimeout(postTimer);
    postTimer = setTimeout(sync, Math.random() * POST_SPREAD_MS);
  });

  scope.onClose(() => {
    clearTimeout(postTimer);
    i18n.off('languageChanged', sync);
    return gateway.close();
  });
  void permission.check();

  const { onOpen, alertCount } = gateway;
  return { onOpen, alertCount, settings, permission, refresh, watches: createWatchList(scope) };
};
