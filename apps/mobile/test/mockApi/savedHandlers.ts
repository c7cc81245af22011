import { ApiError, MAX_SAVED_ITEMS } from '@kkachi/api';
import { groupByDeadlineStatus, kstDay } from '@kkachi/rules';

import type { Database, Handlers } from './database';
import { personalizeAnnouncement } from './feedHandlers';

export const createSavedHandlers = ({ requireAnnouncement }: Database): Handlers => ({
  'GET /saved': ({ account }) => {
    const items = [...account.savedItems.keys()].map((id) => personalizeAnnouncement(account, requireAnnouncement(id)));
    const { open, closed, none } = groupByDeadlineStatus(items.reverse(), kstDay(Date.now()));
    return { items: [...open, ...closed, ...none] };
  },

  'PUT /saved/{id}': ({ account: { savedItems }, params, body }) => {
    const { id } = requireAnnouncement(params.id);
    if (!savedItems.has(id) && savedItems.size === MAX_SAVED_ITEMS) {
      throw new ApiError(409, 'too_many_saved', `The limit is ${MAX_SAVED_ITEMS} saved announcements`);
    }
    savedItems.set(id, { applied: false, ownDeadlineAt: null, ...savedItems.get(id), ...body });
  },

  'DELETE /saved/{id}': ({ account, params }) => void account.savedItems.delete(params.id),
});
