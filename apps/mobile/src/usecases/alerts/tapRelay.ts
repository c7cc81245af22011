import { type AnnouncementId, announcementIdSchema } from '@kkachi/api';

import type { Notifier } from '../../repositories/alertPorts';

export type TapRelay = Pick<Notifier, 'onTap'> & { tap: (announcementId: unknown) => void };

/** Holds the latest tap until the app can navigate. */
export const createTapRelay = (): TapRelay => {
  let listener: ((id: AnnouncementId) => void) | undefined;
  let held: AnnouncementId | undefined;

  const passOn = (): void => {
    if (!listener || !held) return;
    const id = held;
    held = undefined;
    listener(id);
  };

  return {
    tap: (announcementId) => {
      held = announcementIdSchema.safeParse(announcementId).data;
      passOn();
    },
    onTap: (handler) => {
      listener = handler;
      passOn();
      return () => {
        if (listener === handler) listener = undefined;
      };
    },
  };
};
