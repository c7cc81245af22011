import { type AnnouncementId, announcementIdSchema } from '@kkachi/api';
import { checkList } from '@kkachi/server/collector/collectNow.ts';
import { withCollector } from '@kkachi/server/collector/collector.ts';
import type { Context } from '@kkachi/server/context.ts';
import { announcements } from '@kkachi/server/db/schema/announcements.ts';
import { and, eq } from 'drizzle-orm';

import type { AccountSeeder } from '../../stack/returningLogin';
import { returningStudentActivity } from './featured';

const SUBSCRIBED_BOARD_IDS = [
  'academic',
  'scholarship',
  'student',
  'career',
  'exchange',
  'engineering',
  'cse',
  'startup',
  'remote',
];

/** Checks the board's list first if the worker has not stored the post yet. */
const getAnnouncementId = async (context: Context, boardId: string, sourceId: string): Promise<AnnouncementId> => {
  const condition = and(eq(announcements.boardId, boardId), eq(announcements.sourceId, sourceId));
  const isStored = (await context.db.$count(announcements, condition)) > 0;
  if (!isStored) await withCollector(context, (collector) => checkList(collector, boardId));

  const [row] = await context.db.select({ id: announcements.id }).from(announcements).where(condition);
  if (!row) throw new Error(`The collector did not store post ${sourceId} of board "${boardId}".`);
  return announcementIdSchema.parse(String(row.id));
};

export const seedSampleAccount: AccountSeeder = async (api, context) => {
  for (const boardId of SUBSCRIBED_BOARD_IDS) await api('PUT /subscriptions/{boardId}', { params: { boardId } });

  for (const { boardId, sourceId, saved, applied, memo } of returningStudentActivity) {
    const id = await getAnnouncementId(context, boardId, sourceId);
    if (saved) await api('PUT /saved/{id}', { params: { id }, body: { applied } });
    if (memo) {
      const body = { text: memo, updatedAt: context.now().toISOString() };
      await api('PUT /memos/{announcementId}', { params: { announcementId: id }, body });
    }
  }
};
