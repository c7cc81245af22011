import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { announcements } from '../../db/schema/announcements';
import type { Validators } from '../../db/schema/collector';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import type { Collector } from '../collector';
import { DAY, HOUR, later, MINUTE } from '../durations';
import { createEngine } from '../engines/createEngine';
import { type PostContent, UnreadablePage } from '../engines/engine';
import { describeError, isDeclined, isNotFound, Refused, SitePaused } from '../fetcher/fetchErrors';
import { fetchPage } from '../fetcher/fetchPage';
import type { Urgency } from '../fetcher/siteSlots';
import { fingerprint } from '../fingerprint';
import { fetchFiles } from './fetchFiles';
import { mergeContent } from './mergeContent';
import { recordRead, type TrackedPost } from './trackedPost';

const MAX_TRIES = 6;
const STRIKES_TO_REMOVE = 2;
const SECOND_OPINION_AFTER = 5 * MINUTE;
/** How long a new post's text waits for its images before it goes out without them. */
const TEXT_WAITS_MS = 3000;

const retryAt = (now: Date, failures: number): Date => later(now, Math.min(MINUTE * 3 ** (failures - 1), HOUR));

const urgencyOf = ({ row, read }: TrackedPost, now: Date): Urgency =>
  read.routine || row.backfilled || later(row.firstSeenAt, DAY) < now ? 'backlog' : 'news';

// Hosts and query strings vary from one request to the next, with mirrors and tokens.
const contentFingerprintOf = ({ title, body, posterUrls, attachments }: PostContent): string => {
  const pathOf = (url: string): string => new URL(url).pathname;
  return fingerprint([title, body, posterUrls.map(pathOf), attachments.map(({ name, url }) => [name, pathOf(url)])]);
};

const storeContent = async (
  collector: Collector,
  post: TrackedPost,
  content: PostContent,
  validators: Validators,
): Promise<void> => {
  const { db, now } = collector;
  const { title, body } = content;
  const contentFingerprint = contentFingerprintOf(content);
  const isEdit = ![null, contentFingerprint].includes(post.read.contentFingerprint);

  const fetching = fetchFiles(collector, post, content, urgencyOf(post, now()));
  const slow = !(await Promise.race([fetching, sleep(TEXT_WAITS_MS, null, { ref: false })]));
  if (slow && post.row.bodyPending && body) {
    await changeAnnouncements(db, (tx) => mergeContent(tx, post, { title, body, isEdit, at: now() }));
  }

  const { incomplete, ...files } = await fetching;
  const failures = incomplete ? post.read.failures + 1 : 0;
  await changeAnnouncements(db, async (tx) => {
    await mergeContent(tx, post, { title, body, ...files, isEdit, at: now() });
    await recordRead(tx, post, {
      triedAt: now(),
      dueAt: incomplete && failures < MAX_TRIES ? retryAt(now(), failures) : null,
      validators: incomplete ? {} : validators,
      contentFingerprint,
      removalStrikes: 0,
      failures,
    });
  });
};

const storeRemoval = ({ db, now }: Collector, post: TrackedPost): Promise<void> =>
  changeAnnouncements(db, async (tx) => {
    const removalStrikes = post.read.removalStrikes + 1;
    const gone = removalStrikes >= STRIKES_TO_REMOVE;
    if (gone && !post.row.sourceGone) {
      await tx
        .update(announcements)
        .set({ sourceGone: true, bodyPending: false, updatedAt: now() })
        .where(eq(announcements.id, post.row.id));
    }
    const dueAt = gone ? null : later(now(), SECOND_OPINION_AFTER);
    await recordRead(tx, post, { triedAt: now(), dueAt, removalStrikes, validators: {} });
  });

const storeFailure = async ({ db, now }: Collector, post: TrackedPost, cause: unknown): Promise<void> => {
  const { row, read } = post;
  if (cause instanceof SitePaused) {
    const { triedAt, routine, failures, error } = read;
    return recordRead(db, post, { triedAt, routine, failures, error, dueAt: cause.until });
  }
  const failures = read.failures + 1;
  const outage = !(cause instanceof UnreadablePage || cause instanceof Refused || isDeclined(cause));
  const retry = !read.routine && (failures < MAX_TRIES || (outage && row.bodyPending));
  // A post behind a login never gets a body, so the app should stop saying that one is on its way.
  if (!retry && row.bodyPending) {
    await changeAnnouncements(db, (tx) => mergeContent(tx, post, { isEdit: false, at: now() }));
  }
  const dueAt = retry ? retryAt(now(), failures) : null;
  await recordRead(db, post, { triedAt: now(), dueAt, failures, error: describeError(cause) });
};

const readSource = async (collector: Collector, post: TrackedPost): Promise<void> => {
  const { db, now } = collector;
  const { row, read, entry } = post;
  const engine = createEngine(entry);
  const url = engine.detailUrl({ sourceId: row.sourceId, url: row.sourceUrl });
  if (url === null) {
    const titleOnly = { title: row.title, postedOn: null, body: '', posterUrls: [], attachments: [] };
    return storeContent(collector, post, read.listedContent ?? titleOnly, {});
  }
  const page = await fetchPage(collector, url, { urgency: urgencyOf(post, now()), validators: read.validators });
  if (!page) return recordRead(db, post, { triedAt: now(), dueAt: null });
  const content = engine.readDetail(page);
  return 'removed' in content ? storeRemoval(collector, post) : storeContent(collector, post, content, page.validators);
};

/** Reads one post from its source and books its next read. Answers with what went wrong. The caller holds its lock. */
export const readPost = async (collector: Collector, post: TrackedPost): Promise<string | null> => {
  try {
    await readSource(collector, post);
  } catch (cause) {
    collector.stopped.throwIfAborted();
    if (!isNotFound(cause)) {
      await storeFailure(collector, post, cause);
      collector.logger.warn({ announcementId: post.row.id, error: describeError(cause) }, 'a post could not be read');
      return describeError(cause);
    }
    await storeRemoval(collector, post);
  }
  return null;
};
