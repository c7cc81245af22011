import { type Announcement, ApiError, MAX_SAVED_ITEMS } from '@kkachi/api';
import { createStore, type StoreApi } from 'zustand';

import { type SavedFields, type SaveState, UNSAVED } from '../../entities/savedItems';
import type { AccountScope } from '../account/accountScope';
import { ONE_ANNOUNCEMENT } from '../feed/announcementQueries';
import { createSavedStore, type SavedStore, selectSaveState } from './savedStore';

/** `announcement` outlasts `open`, so the sheet keeps its content during the closing animation. */
type DeadlineSheetState = { announcement: Announcement | null; open: boolean };

export type Saved = Pick<SavedStore, 'list' | 'store'> & {
  toggleSaved: (announcement: Announcement) => void;
  /** Also saves `announcement` if it is not saved yet. */
  updateFields: (announcement: Announcement, fields: Partial<SavedFields>) => void;
  deadlineSheet: StoreApi<DeadlineSheetState>;
  openDeadlineSheet: (announcement: Announcement) => void;
  closeDeadlineSheet: () => void;
};

export const createSaved = (scope: AccountScope): Saved => {
  const { toasts, i18n, queryClient } = scope;

  const showRollbackMessage = (error: unknown, retryChange: () => void): void => {
    if (error instanceof ApiError && error.code === 'too_many_saved') {
      toasts.show({ message: i18n.t('saved:overLimit', { limit: MAX_SAVED_ITEMS }) });
    } else {
      toasts.show({ message: i18n.t('saved:rolledBack'), action: { label: i18n.t('retry'), onPress: retryChange } });
    }
  };
  const { list, store, setSaveState } = createSavedStore(scope, showRollbackMessage);
  const getSaveState = (announcement: Announcement): SaveState => selectSaveState(store.getState(), announcement);

  // On an unfollowed board, the saved list is the only way that an open Detail learns of an edit.
  const updateDetailCache = (item: Announcement): void => {
    const queryKey = [ONE_ANNOUNCEMENT, item.id];
    const cached = queryClient.getQueryData<Announcement | null>(queryKey);
    if (cached && cached.revision < item.revision) queryClient.setQueryData(queryKey, item);
  };
  list.watch((items) => items.forEach(updateDetailCache));

  const deadlineSheet = createStore<DeadlineSheetState>(() => ({ announcement: null, open: false }));
  const openDeadlineSheet = (announcement: Announcement): void => deadlineSheet.setState({ announcement, open: true });

  const saveAnnouncement = (announcement: Announcement): void => {
    setSaveState(announcement, { ...UNSAVED, saved: true });
    if (announcement.deadlineAt !== null) return;
    toasts.show({
      message: i18n.t('saved:savedWithoutDeadline'),
      action: { label: i18n.t('saved:setDeadline'), onPress: () => openDeadlineSheet(announcement) },
    });
  };

  const unsaveAnnouncement = (announcement: Announcement): void => {
    const previousState = getSaveState(announcement);
    setSaveState(announcement, UNSAVED);
    toasts.show({
      message: i18n.t('saved:unsaved'),
      action: { label: i18n.t('saved:undo'), onPress: () => setSaveState(announcement, previousState) },
    });
  };

  return {
    list,
    store,
    toggleSaved: (announcement) =>
      getSaveState(announcement).saved ? unsaveAnnouncement(announcement) : saveAnnouncement(announcement),
    updateFields: (announcement, fields) =>
      setSaveState(announcement, { ...getSaveState(announcement), ...fields, saved: true }),
    deadlineSheet,
    openDeadlineSheet,
    closeDeadlineSheet: () => deadlineSheet.setState({ open: false }),
  };
};
