import { endOfKstDay, type KstDay, kstDay } from '@kkachi/rules';

import type { AnnouncementRow } from '../../db/schema/announcements';
import type { ListedPost } from '../engines/engine';

/** A post's place in the feed, which never changes. */
export type Place = Pick<AnnouncementRow, 'postedAt' | 'tieKey'>;

// Keys count down from the top of a new block, and leave room for posts that turn up between two others.
const BLOCK = 2 ** 26;
const STEP = 2 ** 12;

/** A row in the pinned block says nothing of where its post stands among the others. */
export const hasOrdinaryRow = (post: ListedPost): boolean => post.ordinaryPlace !== undefined;

const isBelow = (a: Place, b: Place): boolean => (+a.postedAt - +b.postedAt || a.tieKey - b.tieKey) < 0;

/** Its stated time, or else the present clamped into its day. No date puts a post in the future. */
const postedAtOf = (post: ListedPost, now: Date): Date =>
  new Date(Math.min(+(post.postedAt ?? endOfKstDay(post.postedOn)), +now));

type Page = { posts: ListedPost[]; stored: Map<string, Place>; keysInUse: number[]; now: Date };
export type Placer = (page: Page) => Place[];

/**
 * Places the posts of one walk, page by page. A new post goes just under the post of the same day that stands above
 * it on the board, so the feed keeps the board's order even where that one was stored by an earlier, broken walk.
 */
export const createPlacer = (): Placer => {
  const lowestOfDay = new Map<KstDay, Place>();

  return ({ posts, stored, keysInUse, now }) => {
    const keyUnder = (limit: number): number =>
      keysInUse.reduce((best, key) => (key < limit ? Math.max(best, key) : best), 0);
    const top = (Math.ceil(keyUnder(Infinity) / BLOCK) + 1) * BLOCK;

    const placeNew = (post: ListedPost, index: number): Place => {
      const postedAt = postedAtOf(post, now);
      const above = hasOrdinaryRow(post) && lowestOfDay.get(kstDay(postedAt));
      if (!above) return { postedAt, tieKey: top - index * STEP };
      const halfway = Math.floor((above.tieKey + keyUnder(above.tieKey)) / 2);
      return { postedAt: post.postedAt ? postedAt : above.postedAt, tieKey: Math.max(above.tieKey - STEP, halfway) };
    };

    return posts.map((post, index) => {
      const place = stored.get(post.sourceId) ?? placeNew(post, index);
      const day = kstDay(place.postedAt);
      const lowest = lowestOfDay.get(day);
      if (hasOrdinaryRow(post) && (!lowest || isBelow(place, lowest))) lowestOfDay.set(day, place);
      return place;
    });
  };
};
