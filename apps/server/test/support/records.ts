import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Context } from '../../src/context';
import { announcements } from '../../src/db/schema/announcements';
import { boards } from '../../src/db/schema/boards';
import { changeAnnouncements } from '../../src/feed/changeAnnouncements';
import { searchColumns } from '../../src/search/searchColumns';

type AnnouncementFields = Partial<typeof announcements.$inferInsert>;

/** Answers with the board's id. */
export const addBoard = async ({ db, now }: Context, fields: Partial<typeof boards.$inferInsert> = {}) => {
  const id = fields.id ?? `board-${randomUUID()}`;
  const sourceUrl = `https://campus.example/${id}`;
  await db
    .insert(boards)
    .values({ id, name: '시험 게시판', category: 'department', sourceUrl, createdAt: now(), ...fields });
  return id;
};

/** Answers with the announcement's id, as the API spells it. */
export const addAnnouncement = async ({ db, now }: Context, boardId: string, fields: AnnouncementFields = {}) => {
  const sourceId = randomUUID();
  const content = { title: '시험 공지', body: '', posters: [], ...fields };
  const [row] = await changeAnnouncements(db, (tx) =>
    tx
      .insert(announcements)
      .values({
        boardId,
        sourceId,
        sourceUrl: `https://campus.example/${boardId}/${sourceId}`,
        postedAt: now(),
        firstSeenAt: now(),
        updatedAt: now(),
        topics: ['other'],
        ...searchColumns(content),
        ...content,
      })
      .returning({ id: announcements.id }),
  );
  return String(row!.id);
};

export const updateAnnouncement = ({ db }: Context, id: string, fields: AnnouncementFields) =>
  changeAnnouncements(db, (tx) =>
    tx
      .update(announcements)
      .set(fields)
      .where(eq(announcements.id, Number(id))),
  );
