import { partition, uniqBy } from 'es-toolkit';

import { readBoardDate } from './boardDate';
import { type ListedPost, type PostContent, UnreadablePage } from './engine';
import { cleanLine, excerpt } from './text/cleanText';

export type PostLink = Pick<ListedPost, 'sourceId' | 'url'>;

/** What an engine found in one row of a list, as it is written there. */
export type ListRow = {
  link: PostLink | null;
  title: string;
  date: string;
  pinned: boolean;
  content?: Omit<PostContent, 'title' | 'postedOn'>;
};

/** The post, or what is wrong with the row. */
const readRow = ({ link, title, date, pinned, content }: ListRow, now: Date): ListedPost | string => {
  if (!cleanLine(title)) return 'a row has no title';
  if (!link) return `${excerpt(title)} has no link with a post id`;
  const posted = readBoardDate(date, now);
  if (!posted) return `${excerpt(title)} has ${date.trim() ? `the date ${excerpt(date)}` : 'no date'}`;
  return {
    ...link,
    title,
    ...posted,
    pinned,
    ...(content && { content: { title, postedOn: posted.postedOn, ...content } }),
  };
};

/**
 * Each post once. An odd row, such as a secret post, is passed over. When such rows outnumber the ordinary ones,
 * the site has changed: readable pins must not make a stale board look healthy.
 */
export const postsOfRows = (rows: ListRow[], now: Date): ListedPost[] => {
  const results = rows.map((row) => readRow(row, now));
  const faults = results.filter((result) => typeof result === 'string');
  const posts = results.filter((result) => typeof result !== 'string');
  const [pins, ordinary] = partition(posts, (post) => post.pinned);
  if (faults.length > ordinary.length) {
    throw new UnreadablePage(`${faults.length} of ${rows.length} rows cannot be read: ${faults[0]}.`);
  }

  const distinct = uniqBy(posts, (post) => post.sourceId);
  if (distinct.length === 1 && ordinary.length > 2) {
    throw new UnreadablePage(`Every row has the same post id, ${excerpt(distinct[0]?.sourceId ?? '')}.`);
  }
  const pinnedIds = new Set(pins.map((post) => post.sourceId));
  const places = new Map(ordinary.map((post, place) => [post.sourceId, place]));
  return distinct.map((post) => ({
    ...post,
    pinned: pinnedIds.has(post.sourceId),
    ordinaryPlace: places.get(post.sourceId),
  }));
};
