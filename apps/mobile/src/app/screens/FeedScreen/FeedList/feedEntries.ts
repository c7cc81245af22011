import type { Announcement } from '@kkachi/api';
import { type KstDay, kstDay, kstInstant } from '@kkachi/rules';

/** A day's heading, or a post. */
export type FeedEntry = KstDay | Announcement;

export const isHeading = (entry: FeedEntry): entry is KstDay => typeof entry === 'string';

// The list holds its first visible entry in place. With one key for the top, posts that enter there come into view.
export const entryKey = (entry: FeedEntry, index: number): string =>
  index === 0 ? 'top' : isHeading(entry) ? entry : entry.id;

export const withDayHeadings = (posts: Announcement[]): { entries: FeedEntry[]; headingIndices: number[] } => {
  const entries: FeedEntry[] = [];
  const headingIndices: number[] = [];
  let dayStart = Infinity;
  for (const post of posts) {
    if (Date.parse(post.postedAt) < dayStart) {
      const day = kstDay(post.postedAt);
      dayStart = kstInstant(day).getTime();
      headingIndices.push(entries.push(day) - 1);
    }
    entries.push(post);
  }
  return { entries, headingIndices };
};
