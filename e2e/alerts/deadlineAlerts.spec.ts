import { expect } from '../support';
import { getRow } from '../support/feedPage';
import { goBack, openSettings } from '../support/navigation';
import { createDraft, expectTray, expectTriggerTitles, getBanners, launchAndRegister, test } from './alertFixtures';

const TITLE = '근로장학생 <추가> 모집';
const CLOSES_TOMORROW = createDraft(TITLE, '3. 11.(목) 17:00');
const DAY_BEFORE_ALERT = 'D-1 · Closes Thu, Mar 11 17:00';
const LAST_DAY_ALERT = 'D-day · Closes Thu, Mar 11 17:00';
const GREY = 'rgb(98, 106, 114)';

test('acceptance check 5: a deadline of yesterday reads Closed in grey, and no alert fires', async ({
  page,
  phone,
  addStudentWithSavedPost,
  runMorningJob,
}) => {
  const closedDraft = { ...createDraft('지난 공모전', '3. 9.(화)'), daysAgo: 7 };
  const { board, student } = await addStudentWithSavedPost(closedDraft, {
    alertScope: 'savedAndSubscribed',
    alertLeadDays: [7, 3, 1, 0],
  });
  // The open post's alert proves that the job has run and that the phone has synced.
  await board.publish(CLOSES_TOMORROW);
  await launchAndRegister(phone, student);
  await expect(getRow(page, closedDraft.title).getByText('Closed', { exact: true })).toHaveCSS('color', GREY);

  await runMorningJob();
  await expectTriggerTitles(page, [LAST_DAY_ALERT]);
  await expectTray(page, [TITLE]);
});

test('acceptance check 6: one alert arrives at 09:00 the day before, and tapping it opens Detail', async ({
  page,
  phone,
  campus,
  addStudent,
  runMorningJob,
  serverClock,
}) => {
  const student = await addStudent({ follows: [await campus.addBoard({ posts: [CLOSES_TOMORROW] })] });
  await launchAndRegister(phone, student);
  await getRow(page, TITLE).getByRole('checkbox', { name: 'Save' }).click();
  await openSettings(page);
  await page.getByRole('checkbox', { name: '3 days before' }).click();
  await page.getByRole('checkbox', { name: 'On the day' }).click();
  await expectTriggerTitles(page, [DAY_BEFORE_ALERT]);
  await expectTray(page, []);

  await runMorningJob();
  await page.clock.setSystemTime(serverClock.now());
  await expect(getBanners(page)).toContainText([DAY_BEFORE_ALERT]);
  await expectTriggerTitles(page, []);
  await expect.poll(() => student.api('GET /alerts')).toMatchObject({ due: [], planned: [] });
  await expectTray(page, [TITLE]);

  await getBanners(page).getByText(TITLE).click();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('an alert shown offline and dismissed is not repeated on reconnect', async ({
  page,
  phone,
  addStudentWithSavedPost,
  runMorningJob,
  serverClock,
}) => {
  const { student } = await addStudentWithSavedPost(CLOSES_TOMORROW);
  await launchAndRegister(phone, student);
  await expectTriggerTitles(page, [DAY_BEFORE_ALERT, LAST_DAY_ALERT]);
  await phone.setOffline(true);
  await runMorningJob();
  await page.clock.setSystemTime(serverClock.now());
  await getBanners(page).getByRole('button', { name: 'Dismiss' }).click();
  expect((await student.api('GET /alerts')).due).toHaveLength(1);

  await phone.setOffline(false);
  await expect.poll(() => student.api('GET /alerts')).toMatchObject({ due: [] });
  await expectTray(page, []);
});

test('a tap that launches the app opens Detail, and Back leads to Feed', async ({
  page,
  phone,
  addStudentWithSavedPost,
}) => {
  const { student, post } = await addStudentWithSavedPost(CLOSES_TOMORROW);
  await launchAndRegister(phone, student);
  await page.goto(`/?tapped=${post.id}`);
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('unsaving on another device cancels the triggers on this one', async ({
  page,
  phone,
  addStudentWithSavedPost,
}) => {
  const { student, post } = await addStudentWithSavedPost(CLOSES_TOMORROW);
  await phone.launch(student);
  await expectTriggerTitles(page, [DAY_BEFORE_ALERT, LAST_DAY_ALERT]);
  await student.api('DELETE /saved/{id}', { params: { id: post.id } });
  await expectTriggerTitles(page, []);
});

test('marking a saved announcement applied cancels its triggers', async ({ page, phone, addStudentWithSavedPost }) => {
  const { student } = await addStudentWithSavedPost(CLOSES_TOMORROW);
  await phone.launch(student);
  await expectTriggerTitles(page, [DAY_BEFORE_ALERT, LAST_DAY_ALERT]);
  await getRow(page, TITLE).click();
  await page.getByRole('checkbox', { name: 'Applied' }).click();
  await expectTriggerTitles(page, []);
});

test("a second account on the phone gets none of the first account's alerts", async ({
  page,
  phone,
  addStudentWithSavedPost,
  runMorningJob,
}) => {
  const first = await addStudentWithSavedPost(CLOSES_TOMORROW);
  const second = await addStudentWithSavedPost(createDraft('교환학생 모집', '3. 14.(일)'));
  await launchAndRegister(phone, first.student);
  await runMorningJob();
  await expectTray(page, [TITLE]);

  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectTray(page, []);
  await expectTriggerTitles(page, []);

  await launchAndRegister(phone, second.student);
  await runMorningJob('2027-03-11');
  await expectTray(page, [second.post.title]);
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('a moved deadline is announced and its trigger moves, even on an unfollowed board', async ({
    page,
    phone,
    addStudentWithSavedPost,
  }) => {
    const { student, board, post } = await addStudentWithSavedPost(CLOSES_TOMORROW, { alertLeadDays: [1] });
    await student.api('DELETE /subscriptions/{boardId}', { params: { boardId: board.id } });
    await launchAndRegister(phone, student);
    await expectTriggerTitles(page, ['D-1 · 3월 11일 (목) 17:00 마감']);

    await post.edit(createDraft(TITLE, '3. 19.(금)'));
    await expectTriggerTitles(page, ['D-1 · 3월 19일 (금) 마감']);
    await getBanners(page).getByText('마감일 변경 · 3월 19일 (금) 마감').click();
    await expect(page.getByText(/3월 11일/)).toBeVisible();
    await expect(page.getByText(/3월 19일/).first()).toBeVisible();
  });
});
