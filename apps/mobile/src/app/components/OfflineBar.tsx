import { kstDay, kstTime } from '@kkachi/rules';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDateText } from '../locales/useDateText';
import { useAccount } from '../stores/useAccount';
import { useOnline } from '../stores/useOnline';
import { useToday } from '../stores/useToday';
import { AppText } from './AppText';
import { Strip } from './Strip';

/** Shows only while offline, with the age of what is on the screen. */
export const OfflineBar = (): ReactNode => {
  const { t } = useTranslation();
  const dateText = useDateText();
  const today = useToday();
  const syncedAt = useStore(useAccount().feed.store, (state) => state.syncedAt);
  if (useOnline()) return null;

  const time = syncedAt && (kstDay(syncedAt) === today ? kstTime(syncedAt) : dateText.day(kstDay(syncedAt)));
  return (
    <Strip icon={WifiOff}>
      <AppText kind="meta" weight="semibold" color="secondaryText">
        {t('offline')}
      </AppText>
      {time ? ` · ${t('offlineSince', { time })}` : ''}
    </Strip>
  );
};
