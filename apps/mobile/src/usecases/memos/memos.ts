import type { Announcement, AnnouncementId } from '@kkachi/api';
import type { StoreApi } from 'zustand';

import { createMemoEdit, type MemoEdit, type MemoState, selectMemoText } from '../../entities/memoState';
import type { AccountScope } from '../account/accountScope';
import type { Feed } from '../feed/feed';
import { createMemoAnnouncements } from './memoAnnouncements';
import { createMemoSender } from './memoSender';
import { createMemoStore } from './memoStore';
import { createServerClock } from './serverClock';
import { createServerMemos } from './serverMemos';

const TOAST_TITLE_MAX_LENGTH = 16;

const truncateTitle = (title: string): string => {
  const characters = Array.from(title);
  return characters.length > TOAST_TITLE_MAX_LENGTH
    ? `${characters.slice(0, TOAST_TITLE_MAX_LENGTH).join('')}…`
    : title;
};

export type Memos = {
  store: StoreApi<MemoState>;
  /** Holds an announcement until the server has acknowledged the deletion of its memo. */
  announcementCache: StoreApi<Announcement[]>;
  /** The device's copy of an announcement that has a memo. */
  findAnnouncement: (id: AnnouncementId) => Announcement | undefined;
  /** Writes `text` to the device at once, and sends it after the debounce. Requires `restored` in the store. */
  editMemo: (announcement: Announcement, text: string) => void;
  restoreConflict: (conflict: MemoEdit) => void;
  discardConflict: (conflict: MemoEdit) => void;
  /** Tries to send the queue, and returns the number of edits that still exist only on this device. */
  flush: () => Promise<number>;
};

export const createMemos = (scope: AccountScope, feed: Feed): Memos => {
  const { storage, toasts, i18n } = scope;
  const store = createMemoStore(storage);
  const clock = createServerClock(storage);
  const serverMemos = createServerMemos(scope, store, clock);
  const announcements = createMemoAnnouncements(scope, feed, store);
  const sender = createMemoSender(scope, { store, serverMemos, onConflict: (conflict) => reportConflict(conflict) });

  const queueEdit = (id: AnnouncementId, text: string): void => {
    const state = store.getState();
    const otherEdits = state.queuedEdits.filter((edit) => edit.announcementId !== id);
    store.setState({ queuedEdits: [...otherEdits, createMemoEdit(state, id, text, clock.getTimeMs())] });
    sender.scheduleSend();
  };

  const addConflict = (conflict: MemoEdit): void =>
    store.setState(({ conflicts }) => ({ conflicts: [...conflicts, conflict] }));
  const removeConflict = (conflict: MemoEdit): void =>
    store.setState(({ conflicts }) => ({ conflicts: conflicts.filter((other) => other !== conflict) }));
  const showUndoToast = (message: string, onUndo: () => void): void =>
    toasts.show({ message, action: { label: i18n.t('memos:undo'), onPress: onUndo } });

  const restoreConflict = (conflict: MemoEdit): void => {
    const replacedText = selectMemoText(store.getState(), conflict.announcementId);
    queueEdit(conflict.announcementId, conflict.text);
    removeConflict(conflict);
    showUndoToast(i18n.t('memos:conflict.restored'), () => {
      addConflict(conflict);
      queueEdit(conflict.announcementId, replacedText);
    });
  };

  const discardConflict = (conflict: MemoEdit): void => {
    removeConflict(conflict);
    showUndoToast(i18n.t('memos:conflict.discarded'), () => addConflict(conflict));
  };

  const reportConflict = (conflict: MemoEdit): void => {
    const title = announcements.findAnnouncement(conflict.announcementId)?.title;
    toasts.show({
      message: title
        ? i18n.t('memos:conflict.toastWithTitle', { title: truncateTitle(title) })
        : i18n.t('memos:conflict.toast'),
      action: { label: i18n.t('memos:conflict.restore'), onPress: () => restoreConflict(conflict) },
    });
  };

  void Promise.all([store.restored, clock.restored, serverMemos.restored, announcements.restored]).then(() =>
    store.setState({ restored: true }),
  );

  return {
    store,
    announcementCache: announcements.cache,
    findAnnouncement: announcements.findAnnouncement,
    editMemo: (announcement, text) => {
      queueEdit(announcement.id, text);
      announcements.addAnnouncement(announcement);
    },
    restoreConflict,
    discardConflict,
    flush: async () => {
      await sender.sendQueue();
      const { queuedEdits, conflicts } = store.getState();
      return queuedEdits.length + conflicts.length;
    },
  };
};
