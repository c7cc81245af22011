import { createHash } from 'node:crypto';

import { and, arrayContains, eq, lt, not, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { memos } from '../db/schema/memos';
import { hintUsers } from '../events/publish';
import { requireAnnouncement } from '../feed/requireAnnouncement';

export type MemoRow = typeof memos.$inferSelect;
type MemoEdit = Pick<MemoRow, 'userId' | 'announcementId' | 'text' | 'updatedAt'>;

const MAX_CLAMPED_EDIT_HASHES = 64;

const hashEdit = ({ text, updatedAt }: MemoEdit): string =>
  createHash('sha256').update(`${updatedAt.getTime()} ${text}`).digest('base64url').slice(0, 12);

/** Stores `edit` if it is later than the stored version, and returns the version that won. */
export const applyMemoEdit = async ({ db, now }: Context, edit: MemoEdit): Promise<MemoRow> => {
  const { userId, announcementId } = edit;
  // A hidden announcement counts, because the edit may have been queued before the takedown.
  await requireAnnouncement(db, announcementId);

  const serverTime = now();
  const editHash = hashEdit(edit);
  const isFromFuture = edit.updatedAt > serverTime;

  return db.transaction(async (tx) => {
    const [writtenRow] = await tx
      .insert(memos)
      .values(isFromFuture ? { ...edit, updatedAt: serverTime, clampedEditHashes: [editHash] } : edit)
      .onConflictDoUpdate({
        target: [memos.userId, memos.announcementId],
        setWhere: and(lt(memos.updatedAt, edit.updatedAt), not(arrayContains(memos.clampedEditHashes, [editHash]))),
        set: {
          text: edit.text,
          // A clamped edit must still be later than the version that it replaces.
          updatedAt: sql`greatest(excluded.updated_at, ${memos.updatedAt} + interval '1 millisecond')`,
          clampedEditHashes: sql`(excluded.clamped_edit_hashes || ${memos.clampedEditHashes})[1:${MAX_CLAMPED_EDIT_HASHES}]`,
        },
      })
      .returning();
    if (writtenRow) {
      await hintUsers(tx, [userId], 'memos');
      return writtenRow;
    }

    const [storedRow] = await tx
      .select()
      .from(memos)
      .where(and(eq(memos.userId, userId), eq(memos.announcementId, announcementId)));
    return storedRow!;
  });
};
