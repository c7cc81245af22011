import { sendMorningIfDue } from '@kkachi/server/alerts/morning.ts';
import type { Page } from '@playwright/test';

import { expect, test as base } from '../support';
import { waitForApiResponse } from '../support/requests';

// A Wednesday.
const START_TIME = '2027-03-10T08:30+09:00';

export const test = base.extend({
  serverClock: async ({ serverClock }, use) => {
    serverClock.set(START_TIME);
    await use(serverClock);
  },
  phone: async ({ phone, serverClock }, use) => {
    await phone.page.clock.setSystemTime(serverClock.now());
    await use(phone);
  },
  /** Sets the server's clock to 09:00 KST on `day`, and runs the job without waiting for the worker's next minute. */
  runMorningJob: ({ serverClock, stack }, use) =>
    use(async (day = '2027-03-10') => {
      serverClock.set(`${day}T09:00+09:00`);
      await sendMorningIfDue(stack.context);
    }),
  addStudentWithSavedPost: ({ campus, addStudent }, use) =>
    use(async (draft, settings = {}) => {
      const board = await campus.addBoard({ posts: [draft] });
      const [post] = board.posts;
      const student = await addStudent({ follows: [board] });
      await student.api('PUT /me/settings', { body: settings });
      await student.api('PUT /saved/{id}', { params: { id: post.id }, body: {} });
      return { board, post, student };
    }),
});

/** `closingDate` is written as notices write it, without the year: `3. 11.(목) 17:00`. */
export const createDraft = (title: string, closingDate: string) => ({
  title,
  body: `신청 기간: 2027. ${closingDate}까지`,
});

const getTray = (page: Page) => page.getByRole('region', { name: /^(Notifications|알림)$/ });

/** A collapsed stack shows only its top banner. */
export const getBanners = (page: Page) => getTray(page).getByRole('article');

const readNotificationCentre = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('notifications'))?.state ?? { triggers: {}, tray: [] });

/** Compares the sorted titles of the notifications that the phone has scheduled. */
export const expectTriggerTitles = (page: Page, expected: string[]) =>
  expect
    .poll(async () => {
      const { triggers } = await readNotificationCentre(page);
      return Object.values(triggers)
        .map(({ notification }) => notification.title)
        .sort();
    })
    .toEqual(expected);

/** Compares the announcement titles of every notification in the tray, collapsed ones included. */
export const expectTray = (page: Page, expected: string[]) =>
  expect.poll(async () => (await readNotificationCentre(page)).tray.map(({ body }) => body)).toEqual(expected);

/** Resolves once the device is registered, and so has an outbox. */
export const launchAndRegister = async (phone, student) => {
  const registration = waitForApiResponse(phone.page, 'PUT', '/device');
  await phone.launch(student);
  await registration;
};
