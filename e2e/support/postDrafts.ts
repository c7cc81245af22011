import { addDays, kstDay } from '@kkachi/rules';

/** A post whose body states a deadline `daysLeft` days from today in KST. */
export const createDeadlinePost = (daysLeft: number, title: string, closingTime = '') => ({
  title,
  daysAgo: 3,
  body: `신청 기간: ${addDays(kstDay(Date.now()), daysLeft).replaceAll('-', '. ')}. ${closingTime}까지`,
});

/** Titled `Post 1.`, `Post 2.` and so on, newest first. */
export const createNumberedPosts = (postCount: number, postsPerDay = 10) =>
  Array.from({ length: postCount }, (_, index) => ({
    title: `Post ${index + 1}.`,
    body: `The body of post ${index + 1}.`,
    daysAgo: Math.floor(index / postsPerDay),
  }));
