import { kstDay, kstInstant } from '@kkachi/rules';
import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { announcements } from '../../db/schema/announcements';
import { boardChecks } from '../../db/schema/collector';
import type { CatalogueEntry } from '../catalogue/catalogueSchema';
import type { Collector } from '../collector';
import { createEngine } from '../engines/createEngine';
import type { ListedPost } from '../engines/engine';
import { deriveColumns } from '../extraction/deriveColumns';
import { describeError } from '../fetcher/fetchErrors';
import { fetchPage } from '../fetcher/fetchPage';
import type { CheckResult } from '../lists/checkBoard';
import { walkBoard } from '../lists/walkBoard';
import { firstHorizon, hasMoved } from '../schedule/syncCatalogue';

const EXCERPT_LENGTH = 60;

const describeContent = async (collector: Collector, entry: CatalogueEntry, post: ListedPost): Promise<string> => {
  const engine = createEngine(entry);
  const url = engine.detailUrl(post);
  const page = url && (await fetchPage(collector, url, { urgency: 'news' }));
  const content = page ? engine.readDetail(page) : post.content;
  if (!content) return 'title only';
  if ('removed' in content) return 'its page says that it was removed';

  const { title, body, posterUrls, attachments } = content;
  const postedAt = kstInstant(post.postedOn);
  const derived = deriveColumns({ title, body, bodyPending: false, posters: [], postedAt, boardName: entry.name });
  return [
    `deadline ${derived.deadlineAt ? kstDay(derived.deadlineAt) : 'none'}`,
    `topics ${derived.topics.join('+')}`,
    `images ${posterUrls.length}`,
    `files ${attachments.length}`,
    `text ${JSON.stringify(body.slice(0, EXCERPT_LENGTH))}`,
  ].join(', ');
};

/** Walks a board as its entry in the file now describes it, and prints each post that a check would add. */
export const previewBoard = async (collector: Collector, entry: CatalogueEntry): Promise<CheckResult> => {
  const { db, now } = collector;
  const [check] = await db.select().from(boardChecks).where(eq(boardChecks.boardId, entry.id));
  const marker = check?.marker && !hasMoved(check.entry, entry) ? { ...check.marker, firstPage: undefined } : null;
  const listed: ListedPost[] = [];
  try {
    const start = { entry, marker, horizon: check?.horizon ?? firstHorizon(now()), error: null };
    await walkBoard(collector, start, async (posts) => void listed.push(...posts));
  } catch (error) {
    return { added: 0, error: describeError(error) };
  }

  const stored = await db
    .select({ id: announcements.sourceId })
    .from(announcements)
    .where(eq(announcements.boardId, entry.id));
  const storedIds = new Set(stored.map(({ id }) => id));
  let added = 0;
  for (const [index, post] of uniqBy(listed, ({ sourceId }) => sourceId).entries()) {
    const isNew = !storedIds.has(post.sourceId);
    if (isNew) added++;
    console.log(
      `  ${isNew ? 'new   ' : 'stored'} ${post.postedOn} #${post.sourceId}${post.pinned ? ' pinned' : ''} ${post.title}`,
    );
    // One page is read even when nothing is new, to show that pages can be.
    if (isNew || index === 0) {
      console.log(`         ${await describeContent(collector, entry, post).catch(describeError)}`);
    }
  }
  return { added, error: null };
};
