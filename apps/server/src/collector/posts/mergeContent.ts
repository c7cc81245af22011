import { eq } from 'drizzle-orm';
import { differenceBy, isEqual, pick } from 'es-toolkit';

import type { Queryable } from '../../db/database';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { requestRun } from '../../jobs/queue';
import { READ_POSTERS } from '../../ocr/readPostersTask';
import { deleteUnusedImages } from '../../posters/deleteUnusedImages';
import { deriveColumns } from '../extraction/deriveColumns';
import type { PostFiles } from './fetchFiles';
import type { TrackedPost } from './trackedPost';

type Reading = Partial<PostFiles & Pick<AnnouncementRow, 'title' | 'body'>> & { isEdit: boolean; at: Date };

/** Writes what was read of a post, if it differs from what is stored. Runs inside `changeAnnouncements`. */
export const mergeContent = async (tx: Queryable, { row, entry }: TrackedPost, reading: Reading): Promise<void> => {
  const { isEdit, at } = reading;
  // OCR or the operator may have written to it while its page was being fetched.
  const stored = (await tx.select().from(announcements).where(eq(announcements.id, row.id)))[0]!;
  if (stored.hidden) return;

  const content = {
    title: reading.title || stored.title,
    body: reading.body ?? stored.body,
    attachments: reading.attachments ?? stored.attachments,
    posters: (reading.posters ?? stored.posters).map((poster) => {
      const known = stored.posters.find(({ imageId }) => imageId === poster.imageId);
      return { ...poster, ...(known && pick(known, ['text', 'confirmedDay'])) };
    }),
    bodyPending: false,
    sourceGone: false,
  };
  if (isEqual({ ...stored, ...content }, stored)) return;

  await tx
    .update(announcements)
    .set({
      ...content,
      ...deriveColumns({ ...content, postedAt: stored.postedAt, boardName: entry.name }, { stored, at }),
      ...(isEdit && { edited: true, updatedAt: at }),
    })
    .where(eq(announcements.id, row.id));
  const removedPosters = differenceBy(stored.posters, content.posters, (poster) => poster.imageId);
  await deleteUnusedImages(tx, removedPosters);
  if (content.posters.some(({ text }) => text === null)) await requestRun(tx, READ_POSTERS);
};
