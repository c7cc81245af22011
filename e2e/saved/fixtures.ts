import type { Page } from '@playwright/test';

import { test as base } from '../support';
import { openTab } from '../support/navigation';

export { expect, expectAccessible } from '../support';

/** Wednesday in Seoul, and still Tuesday in Los Angeles. */
export const NOW = '2027-03-10T12:00:00+09:00';

const DRAFTS = {
  mentoring: { title: '멘토 모집', daysAgo: 5, body: '신청 기간: 2027. 3. 20.(토) 17:00까지' },
  library: { title: '도서관 이용 안내', daysAgo: 5, body: '열람실 좌석을 늘렸습니다.' },
  scholarship: { title: '장학생 선발', daysAgo: 5, body: '신청 기간: 2027. 3. 12.(금)까지' },
  dormitory: { title: '기숙사 입사', daysAgo: 5, body: '신청 기간: 2027. 3. 8.(월)까지' },
  hackathon: { title: '해커톤 참가팀 모집', daysAgo: 5, body: '신청 기간: 2027. 3. 15.(월) 10:00까지' },
};

export const test = base.extend({
  board: async ({ campus, serverClock, page }, use) => {
    serverClock.set(NOW);
    await page.clock.setSystemTime(NOW);
    await use(await campus.addBoard({ posts: Object.values(DRAFTS) }));
  },
  /** Keyed like `DRAFTS`. */
  posts: ({ board }, use) =>
    use(Object.fromEntries(Object.keys(DRAFTS).map((name, index) => [name, board.posts[index]]))),
  student: async ({ addStudent, board }, use) => use(await addStudent({ follows: [board] })),
  savePost: ({ student }, use) => use(({ id }, body = {}) => student.api('PUT /saved/{id}', { params: { id }, body })),
});

// Role queries skip the screens that stay mounted behind the active one.
export const getRowButton = (page: Page, { title }) => page.getByRole('button', { name: title });

export const getRowStar = (page: Page, { title }) =>
  page.getByTestId('announcement-row').filter({ hasText: title }).getByRole('checkbox', { name: 'Save' });

export const getDetailStar = (page: Page) => page.getByRole('checkbox', { name: 'Save' });

/** `date` is spelled like "Mar 20". */
export const getDay = (page: Page, date: string) => page.getByRole('radio', { name: new RegExp(`${date}\\b`) });

export const getDots = (page: Page, date: string) => getDay(page, date).getByTestId('deadline-dot');

export const openSavedList = async (page: Page) => {
  await openTab(page, 'Calendar');
  await openTab(page, 'Saved');
};
