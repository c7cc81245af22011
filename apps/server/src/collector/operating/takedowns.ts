import { announcementIdSchema } from '@kkachi/api';
import { eq, inArray, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { postReads, takedowns } from '../../db/schema/collector';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import { deleteUnusedImages } from '../../posters/deleteUnusedImages';
import { postAddress } from '../engines/addresses';
import { k2webPostAt } from '../engines/k2web/k2webAddresses';
import { siteOf } from '../fetcher/siteSlots';

// Longer keys might not fit the database's index.
const LONGEST_KEY = 2000;

/** The same for every address of one post. K2Web shows a post under several hosts, menus and combined boards. */
const postKeyOf = (address: string): string => {
  const k2webPost = k2webPostAt(address, address);
  const url = new URL(k2webPost?.url ?? address);
  url.searchParams.sort();
  const boardAndPost = url.pathname.split('/').slice(-3, -1).join('/');
  return `${siteOf(url)} ${k2webPost ? boardAndPost : url.pathname + url.search + url.hash}`.slice(0, LONGEST_KEY);
};

/** Those of these source addresses whose posts were taken down. */
export const takenDownAmong = async (db: Queryable, addresses: string[]): Promise<string[]> => {
  const keys = addresses.map(postKeyOf);
  const found = await db.select().from(takedowns).where(inArray(takedowns.postKey, keys));
  return addresses.filter((_, index) => found.some(({ postKey }) => postKey === keys[index]));
};

const addressOf = async (db: Queryable, target: string): Promise<string> => {
  const address = postAddress(target, target);
  if (address) return address;
  if (announcementIdSchema.safeParse(target).error) {
    throw new Error(`"${target}" is neither an announcement id nor an address that starts with http.`);
  }
  const [row] = await db
    .select()
    .from(announcements)
    .where(eq(announcements.id, Number(target)));
  if (!row) throw new Error(`No announcement has the id ${target}.`);
  return row.sourceUrl;
};

const findEverywhere = async (db: Queryable, address: string): Promise<AnnouncementRow[]> => {
  const postKey = postKeyOf(address);
  const candidates = await db
    .select()
    .from(announcements)
    .where(or(eq(announcements.sourceUrl, address), sql`strpos(${postKey}, ${announcements.sourceId}) > 0`));
  const rows = candidates.filter((row) => postKeyOf(row.sourceUrl) === postKey);
  if (rows.length === 0) throw new Error(`No announcement comes from ${address}.`);
  return rows;
};

/** Takes a post down, or puts it back, on every board that lists it. `target` is an id or a source address. */
export const setHidden = ({ db, now }: Context, target: string, hidden: boolean): Promise<AnnouncementRow[]> =>
  changeAnnouncements(db, async (tx) => {
    const address = await addressOf(tx, target.trim());
    const rows = await findEverywhere(tx, address);
    const ids = rows.filter((row) => row.hidden !== hidden).map(({ id }) => id);
    const postKey = postKeyOf(address);

    await tx.update(announcements).set({ hidden, posters: [] }).where(inArray(announcements.id, ids));
    await tx
      .update(postReads)
      .set({ dueAt: hidden ? null : now(), validators: {} })
      .where(inArray(postReads.announcementId, ids));
    if (hidden) {
      await tx.insert(takedowns).values({ postKey }).onConflictDoNothing();
      await deleteUnusedImages(
        tx,
        rows.flatMap((row) => row.posters),
      );
    } else {
      await tx.delete(takedowns).where(eq(takedowns.postKey, postKey));
    }
    return rows;
  });
