import { updateAnnouncement } from '@kkachi/server/test/support/records.ts';

import { expect, expectAccessible, test } from '../support';
import { expectTitles, getRow, getUnreadDot, launchAndConnect, scrollFeedTo } from '../support/feedPage';
import { goBack } from '../support/navigation';
import { createNumberedPosts } from '../support/postDrafts';

const getOfflineBar = (page) => page.getByText('Offline', { exact: true }).filter({ visible: true });
const expectStorage = (phone) => expect.poll(async () => JSON.stringify(await phone.stored()));

test('acceptance check 11: in airplane mode the cached feed shows under the Offline bar', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts: createNumberedPosts(45) })] }));
  await expectStorage(phone).toContain('The body of post 45.');

  await phone.setOffline(true);
  await page.reload();
  await expect(getOfflineBar(page)).toBeVisible();
  await expect(getRow(page, 'Post 1.')).toBeVisible();
  await expectAccessible(page);

  await scrollFeedTo(page, 'Post 45.');
  await getRow(page, 'Post 45.').click();
  await expect(page.getByText('The body of post 45.')).toBeVisible();
  await expect(getOfflineBar(page)).toBeVisible();
});

test.describe('a cached feed', () => {
  const TITLES = ['성적 장학금 안내', '승강기 점검'];
  let board;
  let student;

  test.beforeEach(async ({ phone, campus, addStudent }) => {
    board = await campus.addBoard({ posts: TITLES.map((title) => ({ title })) });
    student = await addStudent({ follows: [board] });
    await launchAndConnect(phone, student);
    await expectStorage(phone).toContain('feedSummary');
  });

  test('shows on a cold start with the API unreachable', async ({ page, phone }) => {
    await phone.setApiReachable(false);
    await page.reload();

    await expect(getOfflineBar(page)).toBeVisible();
    await expectTitles(page, TITLES);
  });

  test('shows before any response, and goes offline after the 15-second timeout', async ({ page, stack }) => {
    await page.route(`${stack.apiUrl}/**`, () => {});
    await page.clock.install();
    const request = page.waitForRequest(/changes/);
    await page.reload();
    await expectTitles(page, TITLES);

    await request;
    await page.clock.fastForward(15_000);
    await expect(getOfflineBar(page)).toBeVisible();
  });

  test('filters by topic offline', async ({ page, phone }) => {
    await phone.setOffline(true);
    await page.getByRole('checkbox', { name: 'Scholarship' }).click();

    await expectTitles(page, ['성적 장학금 안내']);
  });

  test('syncs offline read marks on reconnect', async ({ page, phone }) => {
    await phone.setOffline(true);
    await getRow(page, '장학금').click();
    await goBack(page);
    await expect(getUnreadDot(page, '장학금')).toBeHidden();

    await phone.setOffline(false);
    await expect.poll(async () => (await student.api('GET /unread')).items[0].unreadIds).toEqual([board.posts[1].id]);
  });

  test('stores an edit', async ({ page, phone }) => {
    await board.posts[1].edit({ title: '승강기 교체' });

    await expectTitles(page, ['성적 장학금 안내', '승강기 교체']);
    await expectStorage(phone).toContain('승강기 교체');
  });

  test('drops a post that was taken down while the phone was offline', async ({ page, phone, stack }) => {
    await phone.setOffline(true);
    await updateAnnouncement(stack.context, board.posts[1].id, { hidden: true });
    await phone.setOffline(false);

    await expectTitles(page, ['성적 장학금 안내']);
    await expectStorage(phone).not.toContain('승강기');
  });

  test("drops an unfollowed board's posts", async ({ page, phone }) => {
    await student.api('DELETE /subscriptions/{boardId}', { params: { boardId: board.id } });

    await expect(page.getByRole('button', { name: 'Choose boards' })).toBeVisible();
    await expectStorage(phone).not.toContain('승강기');
  });

  test('is reloaded from the server when it is corrupt', async ({ page, phone }) => {
    await page.goto('/robots.txt');
    await page.evaluate(() => {
      const accountKeys = Object.keys(localStorage).filter((key) => key.includes('account/'));
      accountKeys.forEach((key) => localStorage.setItem(key, '{"vers'));
    });
    await expectStorage(phone).not.toContain('승강기');

    await phone.launch();
    await expectTitles(page, TITLES);
  });
});
