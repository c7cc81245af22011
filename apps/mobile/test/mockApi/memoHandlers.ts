import { randomUUID } from 'node:crypto';

import { normalizeMemoText } from '@kkachi/rules';
import { partition } from 'es-toolkit';

import type { Database, Handlers } from './database';
import { personalizeAnnouncement } from './feedHandlers';

export const createMemoHandlers = ({ announcements, requireAnnouncement }: Database): Handlers => ({
  'GET /memos': ({ account }) => {
    const memos = announcements.flatMap(({ id }) => account.memos.get(id) ?? []);
    const [tombstones, items] = partition(memos, (memo) => memo.text === '');
    return { items, tombstones, serverTime: new Date().toISOString() };
  },

  'GET /memos/announcements': ({ account }) => ({
    items: announcements
      .filter(({ id }) => account.memos.get(id)?.text)
      .map((item) => personalizeAnnouncement(account, item)),
  }),

  'PUT /memos/{announcementId}': ({ account, params, body }) => {
    const announcementId = requireAnnouncement(params.announcementId).id;
    const storedMemo = account.memos.get(announcementId);
    if (storedMemo && Date.parse(storedMemo.updatedAt) >= Date.parse(body.updatedAt)) return storedMemo;

    const memo = {
      id: storedMemo?.id ?? randomUUID(),
      userId: account.user.id,
      announcementId,
      text: normalizeMemoText(body.text),
      updatedAt: new Date(Math.min(Date.parse(body.updatedAt), Date.now())).toISOString(),
    };
    account.memos.set(announcementId, memo);
    return memo;
  },
});
