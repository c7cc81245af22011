import { expect, expectAccessible, test } from '../support';
import { expectTitles } from '../support/feedPage';
import { openTab } from '../support/navigation';
import { createDeadlinePost } from '../support/postDrafts';

test.describe('Closing soon', () => {
  test.beforeEach(async ({ page, phone, campus, addStudent }) => {
    const followedBoard = await campus.addBoard({
      posts: [
        createDeadlinePost(20, '동문 장학금'),
        createDeadlinePost(5, '해커톤 모집'),
        createDeadlinePost(-1, '지난 장학금'),
        createDeadlinePost(0, '인턴 모집'),
      ],
    });
    await campus.addBoard({ posts: [createDeadlinePost(2, '지역 장학금')] });
    await phone.launch(await addStudent({ follows: [followedBoard] }));
    await page.getByRole('button', { name: '2 close this week' }).click();
  });

  test('lists the open deadlines of followed boards, nearest first', async ({ page }) => {
    await expectTitles(page, ['인턴 모집', '해커톤 모집', '동문 장학금']);
    await expectAccessible(page);
  });

  test('widens one topic to all boards', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Scholarship' }).click();
    await openTab(page, 'All boards');
    await expectTitles(page, ['지역 장학금', '동문 장학금']);
  });

  test('says when a topic has no open deadline', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Exchange' }).click();
    await expect(page.getByText('No announcements for these topics')).toBeVisible();
  });

  test('reloads a list that failed offline on reconnect', async ({ page, phone }) => {
    await phone.setOffline(true);
    await page.getByRole('checkbox', { name: 'Internship' }).click();
    await expect(page.getByText('No connection')).toBeVisible();

    await phone.setOffline(false);
    await expectTitles(page, ['인턴 모집']);
  });
});

test('the strip is absent when nothing closes this week', async ({ page, phone, campus, addStudent }) => {
  const student = await addStudent({
    follows: [await campus.addBoard({ posts: [createDeadlinePost(20, '동문 장학금')] })],
  });
  const countResponse = page.waitForResponse(/deadlines/);
  await phone.launch(student);
  await countResponse;

  await expectTitles(page, ['동문 장학금']);
  await expect(page.getByText(/this week/)).toBeHidden();
});

test('a repost counts once', async ({ page, phone, campus, addStudent }) => {
  const title = '푸른솔재단 이공계 우수 장학생 선발 안내';
  const central = await campus.addBoard({ posts: [createDeadlinePost(4, `(공지) ${title}`)] });
  const department = await campus.addBoard({ posts: [createDeadlinePost(4, `[장학] ${title}`)] });
  await phone.launch(await addStudent({ follows: [central, department] }));

  await expect(page.getByRole('button', { name: '1 closes this week' })).toBeVisible();
});
