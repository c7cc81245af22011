import { endOfKstDay, type KstDay, kstDay } from '@kkachi/rules';
import { takeWhile } from 'es-toolkit';

import type { AnnouncementRow } from '../../db/schema/announcements';
import type { ListedPost } from '../engines/engine';

/** A post's place in the feed, which never changes. */
export type Place = Pick<AnnouncementRow, 'postedAt' | 'tieKey'>;

// Keys count down from the top of a new block, and leave room for posts that turn up between two others.
const BLOCK = 2 ** 26;
const STEP = 2 ** 12;

const isBelow = (a: Place, b: Place): boolean => (+a.postedAt - +b.postedAt || a.tieKey - b.tieKey) < 0;

/** Its stated time, or else the present clamped into its day. No date puts a post in the future. */
const postedAtOf = (post: ListedPost, now: Date): Date =>
  new Date(Math.min(+(post.postedAt ?? endOfKstDay(post.postedOn)), +now));

type Page = { posts: ListedPost[]; stored: Map<string, Place>; highestKey: number; now: Date };
export type Placer = (page: Page) => Place[];

/**
 * Places the posts of one walk, page by page. A new post goes just under the post of the same day that stands above
 * it on the board, so the feed keeps the board's order even where that one was stored by an earlier, broken walk.
 */
export const createPlacer = (): Placer => {
  const lowestOfDay = new Map<KstDay, Place>();

  return ({ posts, stored, highestKey, now }) => {
    const top = (Math.ceil(highestKey / BLOCK) + 1) * BLOCK;
    // Standing in the pinned block says nothing of a post's place among the others.
    const pinnedBlock = takeWhile(posts, ({ pinned }) => pinned).length;

    const placeNew = (post: ListedPost, index: number): Place => {
      const postedAt = postedAtOf(post, now);
      const above = index >= pinnedBlock && lowestOfDay.get(kstDay(postedAt));
      if (!above) return { postedAt, tieKey: top - index * STEP };
      const keysBelow = [...stored.values()].map(({ tieKey }) => tieKey).filter((key) => key < above.tieKey);
      const halfway = Math.floor((above.tieKey + Math.max(0, ...keysBelow)) / 2);
      return { postedAt: post.postedAt ? postedAt : above.postedAt, tieKey: Math.max(above.tieKey - STEP, halfway) };
    };

    return posts.map((post, index) => {
      const place = stored.get(post.sourceId) ?? placeNew(post, index);
      const day = kstDay(place.postedAt);
      const lowest = lowestOfDay.get(day);
      if (index >= pinnedBlock && (!lowest || isBelow(place, lowest))) lowestOfDay.set(day, place);
      return place;
    });
  };
};
