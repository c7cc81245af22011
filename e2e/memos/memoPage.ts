import type { Page } from '@playwright/test';

import { expect, test as base } from '../support';
import { getRow, launchAndConnect } from '../support/feedPage';

export const TITLE = '국가근로장학생 신청 안내';

export const getMemoField = (page: Page) => page.getByRole('textbox', { name: 'Private memo' });

export const getMemoStatus = (page: Page) => page.getByTestId('memo-status');

export const openDetail = async (page: Page) => {
  await getRow(page, TITLE).click();
  await expect(getMemoField(page)).toBeEditable();
};

export const launchToDetail = async (phone, student) => {
  await launchAndConnect(phone, student);
  await openDetail(phone.page);
};

/** Adds a student who follows a board with one announcement, and API access to their memo on it. */
export const test = base.extend({
  board: async ({ campus }, use) =>
    use(await campus.addBoard({ posts: [{ title: TITLE, body: '포털에서 신청하세요.' }] })),
  student: async ({ addStudent, board }, use) => use(await addStudent({ follows: [board] })),
  serverMemo: ({ student, board, serverClock }, use) =>
    use({
      getText: async () => (await student.api('GET /memos')).items[0]?.text,
      setText: (text: string) =>
        student.api('PUT /memos/{announcementId}', {
          params: { announcementId: board.posts[0].id },
          body: { text, updatedAt: serverClock.now().toISOString() },
        }),
    }),
});
