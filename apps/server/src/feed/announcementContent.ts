import type { RawReplyOf } from '@kkachi/api';
import { getTableColumns, sql } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Context } from '../context';
import { type AnnouncementRow, announcements } from '../db/schema/announcements';
import { EncodedFields } from '../http/encodeReply';
import { presentPoster } from '../posters/presentPoster';
import type { SearchColumns } from '../search/searchColumns';
import { writePosition } from './position';

export type ApiAnnouncement = RawReplyOf<'GET /announcements/{id}'>;

/** The part that is the same for every student, and changes only with the revision. */
type Content = Omit<ApiAnnouncement, 'boardName' | 'boardNameEn' | 'read' | 'saved' | 'applied' | 'ownDeadlineAt'>;
type Version = Pick<AnnouncementRow, 'id' | 'revision'>;
type ContentReader = (versions: Version[]) => Promise<EncodedFields<Content>[]>;

// Some 8,000 announcements: months of the whole university's posts.
const CACHE_BYTES = 24 * 2 ** 20;

const presentContent = (row: Omit<AnnouncementRow, keyof SearchColumns>, publicUrl: string): Content => {
  const posters = row.posters.map((poster) => presentPoster(poster, publicUrl));
  const postedAt = row.postedAt.toISOString();
  return {
    id: String(row.id),
    sortKey: writePosition({ time: postedAt, tieKey: row.tieKey, id: row.id }),
    revision: row.revision,
    boardId: row.boardId,
    title: row.title,
    body: row.body,
    bodyPending: row.bodyPending,
    postedAt,
    postedTimeKnown: row.postedTimeKnown,
    updatedAt: row.updatedAt.toISOString(),
    edited: row.edited,
    pinned: row.pinned,
    sourceUrl: row.sourceUrl,
    sourceGone: row.sourceGone,
    deadlineAt: row.deadlineAt?.toISOString() ?? null,
    deadlineTimeKnown: row.deadlineTimeKnown,
    deadlineEvidence: row.deadlineEvidence,
    deadlineSource: row.deadlineSource,
    previousDeadlineAt: row.previousDeadlineAt?.toISOString() ?? null,
    topics: row.topics,
    posterUrls: posters.map((poster) => poster.url),
    posters,
    attachmentUrls: row.attachments.map((attachment) => attachment.url),
    attachments: row.attachments,
  };
};

/**
 * Thousands of students read the same few announcements, so each revision is fetched and encoded once. The database
 * names the revision on every request, so nothing stale is ever served.
 */
export const contentReaderOf = memoize(({ db, settings }: Context): ContentReader => {
  const cache = new LRUCache<number, EncodedFields<Content>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (content) => content.bytes.length,
  });
  const findRows = db
    .select(omit(getTableColumns(announcements), ['searchText', 'searchGrams']))
    .from(announcements)
    .where(sql`${announcements.id} = any(${sql.placeholder('ids')})`)
    .prepare('announcement_contents');

  return async (versions) => {
    const found = new Map<number, EncodedFields<Content>>();
    const ids: number[] = [];
    for (const { id, revision } of versions) {
      const cached = cache.get(id);
      if (cached?.fields.revision === revision) found.set(id, cached);
      else ids.push(id);
    }
    for (const row of ids.length > 0 ? await findRows.execute({ ids }) : []) {
      const content = new EncodedFields(presentContent(row, settings.PUBLIC_URL));
      cache.set(row.id, content);
      found.set(row.id, content);
    }
    // Announcements are hidden, never deleted.
    return versions.map(({ id }) => found.get(id)!);
  };
});
