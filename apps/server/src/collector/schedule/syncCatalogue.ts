import { addDays, type KstDay, kstDay } from '@kkachi/rules';
import { eq, inArray, notInArray, sql } from 'drizzle-orm';
import { isEqual, omit, pick } from 'es-toolkit';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { announcements } from '../../db/schema/announcements';
import { boards } from '../../db/schema/boards';
import { type BoardCheck, boardChecks, postReads } from '../../db/schema/collector';
import type { CatalogueEntry } from '../catalogue/catalogueSchema';
import { loadCatalogue } from '../catalogue/loadCatalogue';
import { siteOf } from '../fetcher/siteSlots';

const BACKFILL_DAYS = 60;

export const firstHorizon = (now: Date): KstDay => addDays(kstDay(now), -BACKFILL_DAYS);

const LABELS = [
  'id',
  'name',
  'nameEn',
  'parentName',
  'parentNameEn',
  'category',
  'active',
  'suggested',
  'graduate',
] as const;

/** Whether the two entries are read from different addresses, or in different ways. */
export const hasMoved = (stored: CatalogueEntry, entry: CatalogueEntry): boolean =>
  !isEqual(omit(stored, LABELS), JSON.parse(JSON.stringify(omit(entry, LABELS))));

const saveBoard = async (tx: Queryable, entry: CatalogueEntry, position: number, now: Date): Promise<void> => {
  const board = {
    ...pick(entry, ['id', 'name', 'category', 'sourceUrl', 'active', 'suggested', 'graduate']),
    position,
    nameEn: entry.nameEn ?? null,
    parentName: entry.parentName ?? null,
    parentNameEn: entry.parentNameEn ?? null,
  };
  await tx
    .insert(boards)
    .values({ ...board, createdAt: now })
    .onConflictDoUpdate({ target: boards.id, set: board });
};

type Planned = { entry: CatalogueEntry; phase: number; before: BoardCheck | undefined; now: Date };

const saveCheck = async (tx: Queryable, { entry, phase, before, now }: Planned): Promise<void> => {
  const moved = before !== undefined && hasMoved(before.entry, entry);
  const url = new URL(entry.sourceUrl);
  const check = {
    entry,
    phase,
    host: url.host,
    site: siteOf(url),
    ...((moved || !before?.dueAt) && { dueAt: now }),
    ...(moved && { marker: null, failures: 0 }),
    ...(!entry.active && { dueAt: null, failures: 0, error: null }),
  };
  await tx
    .insert(boardChecks)
    .values({ ...check, boardId: entry.id, horizon: firstHorizon(now) })
    .onConflictDoUpdate({ target: boardChecks.boardId, set: check });
  if (!moved) return;

  // Each post is read again as the walk reaches it. That it reads a little differently there is no edit.
  const posts = tx.select({ id: announcements.id }).from(announcements).where(eq(announcements.boardId, entry.id));
  await tx
    .update(postReads)
    .set({ rowFingerprint: null, contentFingerprint: null, validators: {} })
    .where(inArray(postReads.announcementId, posts));
};

/** Makes the database's boards those of the catalogue. One that has left it becomes inactive and keeps its posts. */
export const syncCatalogue = async (context: Context): Promise<void> => {
  const { boards: entries } = await loadCatalogue(context.settings.BOARDS_FILE);
  const now = context.now();
  await context.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);
    const checks = await tx.select().from(boardChecks);
    for (const [position, entry] of entries.entries()) {
      const before = checks.find(({ boardId }) => boardId === entry.id);
      await saveBoard(tx, entry, position, now);
      await saveCheck(tx, { entry, phase: position / entries.length, before, now });
    }
    const ids = entries.map(({ id }) => id);
    const departed = tx
      .select({ id: boardChecks.boardId })
      .from(boardChecks)
      .where(notInArray(boardChecks.boardId, ids));
    await tx.update(boards).set({ active: false }).where(inArray(boards.id, departed));
    await tx
      .update(boardChecks)
      .set({ dueAt: null, failures: 0, error: null })
      .where(notInArray(boardChecks.boardId, ids));
  });
};
