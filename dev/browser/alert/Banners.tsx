import './banners.css';

import { Magpie } from '@kkachi/mobile/app/components/Magpie.tsx';
import type { SystemNotification } from '@kkachi/mobile/repositories/alertPorts.ts';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { say } from '../system/showDialog';
import { dismiss, notificationCentre } from './notificationCentre';

/** The tray: a stack of banners over the app, which folds into a tab at the screen's edge. */
export const Banners = ({ onTap }: { onTap: (announcementId: string) => void }): ReactNode => {
  const { tray, open } = useStore(notificationCentre);
  const [spread, setSpread] = useState(false);
  const { top } = useSafeAreaInsets();
  if (tray.length === 0) return null;

  const setOpen = (value: boolean): void => {
    notificationCentre.setState({ open: value });
    setSpread(value);
  };
  const tap = ({ id, announcementId }: SystemNotification): void => {
    dismiss(id);
    setOpen(false);
    onTap(announcementId);
  };

  if (!open) {
    return (
      <button className="banners-tab" onClick={() => setOpen(true)}>
        {say(`알림 ${tray.length}개`, `${tray.length} in the tray`)}
      </button>
    );
  }

  const hidden = spread ? 0 : tray.length - 1;
  return (
    <section className="banners" aria-label={say('알림', 'Notifications')} style={{ paddingTop: top + 6 }}>
      {tray.slice(0, tray.length - hidden).map((notification) => (
        <article key={notification.id}>
          <button onClick={() => tap(notification)}>
            <Magpie size={38} />
            <span>
              <b>{notification.title}</b>
              {notification.body}
            </span>
          </button>
          <button aria-label={say('알림 지우기', 'Dismiss')} onClick={() => dismiss(notification.id)}>
            ×
          </button>
        </article>
      ))}
      {tray.length > 1 && (
        <footer>
          {hidden > 0 && (
            <button onClick={() => setSpread(true)}>{say(`${hidden}개 더 보기`, `${hidden} more`)}</button>
          )}
          <button onClick={() => notificationCentre.setState({ tray: [] })}>{say('모두 지우기', 'Clear all')}</button>
        </footer>
      )}
    </section>
  );
};
