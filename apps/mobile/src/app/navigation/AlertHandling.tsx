import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useWatches } from '../queries/useWatches';
import { closeModals } from '../stores/modalQueue';
import { useAccount } from '../stores/useAccount';
import { useMissingPermission } from '../stores/useMissingPermission';

const useOpenOnTap = (): void => {
  const { alerts } = useAccount();
  const navigation = useNavigation();

  useEffect(
    () =>
      alerts.onOpen((id) => {
        // A native modal stays above any screen that is pushed.
        closeModals();
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));
        navigation.dispatch(StackActions.push('Detail', { id }));
      }),
    [alerts, navigation],
  );
};

/** Asks in a toast, which leaves the screen usable, each time `waitingCount` exceeds its value at the last request. */
const usePermissionToast = (): void => {
  const { t } = useTranslation('alerts');
  const { alerts, toasts } = useAccount();
  const isUndecided = useMissingPermission('deadlines') === 'undecided';
  const { watches } = useWatches();
  // Bells and keywords count before any post matches, because a closed app cannot ask.
  const watchCount = watches ? watches.bells.length + watches.keywords.length : 0;
  const waitingCount = useStore(alerts.alertCount) + watchCount;
  const visibleMessage = useStore(toasts.store, ({ toast }) => toast?.message);
  const lastRequestedCount = useRef(0);
  const message = t('permission.undecided.sentence');

  useEffect(() => {
    if (!isUndecided || visibleMessage !== undefined || waitingCount <= lastRequestedCount.current) return;
    lastRequestedCount.current = waitingCount;
    toasts.show({
      message,
      action: { label: t('permission.undecided.action'), onPress: () => void alerts.permission.seek('deadlines') },
    });
  }, [isUndecided, visibleMessage, waitingCount, message, alerts, toasts, t]);

  useEffect(() => {
    if (!isUndecided && visibleMessage === message) toasts.dismiss();
  }, [isUndecided, visibleMessage, message, toasts]);
};

export const AlertHandling = (): ReactNode => {
  useOpenOnTap();
  usePermissionToast();
  return null;
};
