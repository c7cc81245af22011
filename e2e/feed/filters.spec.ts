import { expect, expectAccessible, test } from '../support';
import { expectTitles, getRow, getUnreadDot, openBoardSheet } from '../support/feedPage';
import { goBack } from '../support/navigation';

const ALL_TITLES = ['성적 장학금 안내', '수강신청 일정', '승강기 점검', '동문 장학금 안내'];
const UNREAD_TITLES = ALL_TITLES.slice(0, 3);

const showUnreadOnly = async (page) => {
  await openBoardSheet(page);
  await page.getByRole('switch', { name: 'Unread only' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expectTitles(page, UNREAD_TITLES);
};

test.beforeEach(async ({ phone, campus, addStudent }) => {
  const physics = await campus.addBoard({
    name: '물리학과',
    nameEn: 'Physics',
    posts: UNREAD_TITLES.map((title) => ({ title })),
  });
  const history = await campus.addBoard({ name: 'History', posts: [{ title: '동문 장학금 안내', daysAgo: 20 }] });
  await phone.launch(await addStudent({ follows: [physics, history] }));
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('acceptance check 3: a topic filters the feed, with a message when nothing matches', async ({ page }) => {
      await page.getByRole('checkbox', { name: 'Scholarship' }).click();
      await expectTitles(page, ['성적 장학금 안내', '동문 장학금 안내']);

      await page.getByRole('checkbox', { name: 'Internship' }).click();
      await expect(page.getByText('No announcements for these topics')).toBeVisible();
      await page.getByRole('button', { name: 'Show all topics' }).click();
      await expectTitles(page, ALL_TITLES);
    });
  });
}

test('the topic sheet selects several topics, and any of them matches', async ({ page }) => {
  await page.getByRole('button', { name: 'Choose several topics' }).click();
  const sheet = page.getByRole('dialog', { name: 'Topics' });
  await sheet.getByRole('checkbox', { name: 'Scholarship' }).click();
  await sheet.getByRole('checkbox', { name: 'Academic' }).click();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Apply' }).click();

  await expectTitles(page, ['성적 장학금 안내', '수강신청 일정', '동문 장학금 안내']);
});

test('the board sheet filters to one board, and one tap clears the filter', async ({ page }) => {
  await openBoardSheet(page);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Physics, 3 unread' }).click();
  await expectTitles(page, UNREAD_TITLES);

  await page.getByRole('button', { name: 'Clear filter: Physics' }).click();
  await expectTitles(page, ALL_TITLES);
});

test('a topic combines with the board filter', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Scholarship' }).click();
  await openBoardSheet(page);
  await page.getByRole('radio', { name: 'History' }).click();

  await expectTitles(page, ['동문 장학금 안내']);
});

test('an opened post stays in the "unread only" list after Back', async ({ page }) => {
  await showUnreadOnly(page);
  await getRow(page, '승강기').click();
  await goBack(page);

  await expectTitles(page, UNREAD_TITLES);
  await expect(getUnreadDot(page, '승강기')).toBeHidden();
});

test('marking all read empties the "unread only" list, opened posts included', async ({ page }) => {
  await showUnreadOnly(page);
  await getRow(page, '성적 장학금').click();
  await goBack(page);
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByText('You are all caught up')).toBeVisible();
});
