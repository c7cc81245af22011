import type { memoRoutes, RawReplyOf } from '@kkachi/api';
import { normalizeMemoText } from '@kkachi/rules';
import { and, eq, ne } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { Context } from '../context';
import { memos } from '../db/schema/memos';
import { studentId } from '../db/statement';
import { prepareAnnouncementList } from '../feed/announcementList';
import type { Handlers } from '../http/handlers';
import { applyMemoEdit, type MemoRow } from './applyMemoEdit';

const presentMemo = (row: MemoRow): RawReplyOf<'PUT /memos/{announcementId}'> => ({
  id: row.id,
  userId: row.userId,
  announcementId: String(row.announcementId),
  text: row.text,
  updatedAt: row.updatedAt.toISOString(),
});

export const memoHandlers = (context: Context): Handlers<typeof memoRoutes> => {
  const { db, now } = context;
  const selectMemos = db
    .select()
    .from(memos)
    .where(eq(memos.userId, studentId))
    .orderBy(memos.announcementId)
    .prepare('memos');
  const listAnnouncements = prepareAnnouncementList(
    context,
    'memo_announcements',
    db
      .select({ id: memos.announcementId })
      .from(memos)
      .where(and(eq(memos.userId, studentId), ne(memos.text, '')))
      .orderBy(memos.announcementId),
  );

  return {
    'GET /memos': async ({ userId }) => {
      const rows = await selectMemos.execute({ userId });
      const [tombstones, items] = partition(rows.map(presentMemo), (memo) => memo.text === '');
      return { items, tombstones, serverTime: now().toISOString() };
    },

    'GET /memos/announcements': async ({ userId }) => ({ items: await listAnnouncements({ userId }) }),

    'PUT /memos/{announcementId}': async ({ userId, params, body }) => {
      const winningRow = await applyMemoEdit(context, {
        userId,
        announcementId: Number(params.announcementId),
        text: normalizeMemoText(body.text),
        // Drizzle cannot parse some dates before the Unix epoch, and one such row would break the whole list.
        updatedAt: new Date(Math.max(Date.parse(body.updatedAt), 0)),
      });
      return presentMemo(winningRow);
    },
  };
};
