import { MAX_PAGE_SIZE, type RawReplyOf } from '@kkachi/api';
import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { announcements } from '../db/schema/announcements';
import { subscriptions } from '../db/schema/boards';
import { memos } from '../db/schema/memos';
import { savedItems } from '../db/schema/saved';
import { argument, studentId } from '../db/statement';
import { createAnnouncementLoader } from './announcementList';

type Changes = (userId: string, since: number | undefined) => Promise<RawReplyOf<'GET /changes'>>;

const enoughToTell = sql.raw(`limit ${MAX_PAGE_SIZE + 1}`);
const changed = sql`select ${announcements.id} from ${announcements} where ${announcements.revision} > ${argument('since', 'bigint')}`;

const changedIds = sql<string[]>`array(
  (select followed.id from ${subscriptions}, lateral (
    ${changed} and ${announcements.boardId} = ${subscriptions.boardId} order by ${announcements.revision} ${enoughToTell}) followed
  where ${subscriptions.userId} = ${studentId} ${enoughToTell})
  union ${changed} and ${announcements.id} = any(array(
    select ${savedItems.announcementId} from ${savedItems} where ${savedItems.userId} = ${studentId}
    union all select ${memos.announcementId} from ${memos} where ${memos.userId} = ${studentId} and ${memos.text} <> ''))
  order by 1 ${enoughToTell})`;

export const createChanges = (context: Context): Changes => {
  const load = createAnnouncementLoader(context);
  // One statement, so that the ids are exactly those up to the revision.
  const findChanges = context.db
    .select({ revision: sql`revision`.mapWith(Number), ids: sql<string[]>`ids` })
    .from(
      sql`(select (select coalesce(max(${announcements.revision}), 0) from ${announcements}) revision, ${changedIds} ids) changes`,
    )
    .prepare('changes');

  return async (userId, since) => {
    const { revision, ids } = (await findChanges.execute({ userId, since: since ?? null }))[0]!;
    // A phone is ahead of the server after the database is restored from a backup.
    if (since === undefined || since > revision || ids.length > MAX_PAGE_SIZE) {
      return { items: [], hiddenIds: [], revision, complete: false };
    }
    const items = await load(userId, ids);
    const shown = new Set(items.map((item) => item.id));
    return { items, hiddenIds: ids.filter((id) => !shown.has(id)), revision, complete: true };
  };
};
