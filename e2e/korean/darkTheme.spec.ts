import { expect, expectAccessible, plainPoster, test } from '../support';
import { expectTitles, getRow } from '../support/feedPage';
import { createDeadlinePost } from '../support/postDrafts';

const TITLE = '푸른솔재단 이공계 우수 장학생 선발 안내';

test.use({ locale: 'ko-KR', colorScheme: 'dark' });

test.describe('a saved notice with a repost', () => {
  test.beforeEach(async ({ phone, campus, addStudent }) => {
    const followedBoard = await campus.addBoard({ posts: [createDeadlinePost(4, TITLE)] });
    await campus.addBoard({ name: '물리학과', posts: [createDeadlinePost(4, TITLE)] });
    const student = await addStudent({ follows: [followedBoard] });
    await student.api('PUT /saved/{id}', { params: { id: followedBoard.posts[0].id } });
    await phone.launch(student);
  });

  test('is listed in Closing soon', async ({ page }) => {
    await page.getByRole('button', { name: '일주일 안에 마감되는 공지 1개' }).click();

    await expect(page.getByRole('heading', { name: '곧 마감' })).toBeVisible();
    await expectTitles(page, [TITLE]);
    await expectAccessible(page);
  });

  test("names the repost's board", async ({ page }) => {
    await getRow(page, TITLE).click();

    await expect(page.getByRole('heading', { name: '다른 게시판에도 올라왔어요' })).toBeVisible();
    await expect(page.getByRole('button', { name: '물리학과' })).toBeVisible();
    await expectAccessible(page);
  });

  test('is shared with its deadline', async ({ page }) => {
    await getRow(page, TITLE).click();
    await page.getByRole('button', { name: '공유' }).click();

    await expect(page.getByRole('dialog')).toContainText(/마감: .*\d+월 \d+일/);
  });

  test('shows as applied in Calendar', async ({ page }) => {
    await getRow(page, TITLE).click();
    await page.getByRole('checkbox', { name: '신청 완료' }).click();
    await page.getByRole('button', { name: '뒤로' }).click();
    await page.getByRole('tab', { name: '캘린더' }).click();
    await page.getByRole('tab', { name: '저장한 공지' }).click();

    await expect(getRow(page, '신청 완료')).toContainText(TITLE);
    await expectAccessible(page);
  });
});

test('an image-only notice takes its deadline from the poster, and says so', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const poster = await plainPoster({ lines: ['서포터즈 모집', '신청기간: 2024. 3. 13.(수) 17:00까지'] });
  const board = await campus.addBoard({
    posts: [{ title: '서포터즈 모집', postedOn: '2024-03-05', posters: [poster] }],
  });
  await phone.launch(await addStudent({ follows: [board] }));
  await getRow(page, '서포터즈').click();

  await expect(page.getByText('포스터에서 읽었어요')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('3월 13일 (수)')).toBeVisible();
});
