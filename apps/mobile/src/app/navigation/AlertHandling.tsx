import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../stores/useAccount';
import { useMissingPermission } from '../stores/useMissingPermission';

const useOpenOnTap = (): void => {
  const { alerts } = useAccount();
  const navigation = useNavigation();

  useEffect(
    () =>
      alerts.onOpen((id) => {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));
        navigation.dispatch(StackActions.push('Detail', { id }));
      }),
    [alerts, navigation],
  );
};

/** Asks by a toast, which leaves the screen usable, whenever more alerts wait than when it last asked. */
const useAskForPermission = (): void => {
  const { t } = useTranslation('alerts');
  const { alerts, toasts } = useAccount();
  const undecided = useMissingPermission('deadlines') === 'undecided';
  const alertCount = useStore(alerts.alertCount);
  const toastIsFree = useStore(toasts.store, ({ toast }) => toast === null);
  const countWhenAsked = useRef(0);

  useEffect(() => {
    if (!undecided || !toastIsFree || alertCount <= countWhenAsked.current) return;
    countWhenAsked.current = alertCount;
    toasts.show({
      message: t('permission.undecided.sentence'),
      action: { label: t('permission.undecided.action'), onPress: () => void alerts.permission.seek('deadlines') },
    });
  }, [undecided, toastIsFree, alertCount, alerts, toasts, t]);
};

export const AlertHandling = (): ReactNode => {
  useOpenOnTap();
  useAskForPermission();
  return null;
};
