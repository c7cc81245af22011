import { expect, expectAccessible } from '../support';
import { openSettings } from '../support/navigation';
import { createDraft, expectTray, expectTriggerTitles, launchAndRegister, test } from './alertFixtures';

const PERMISSION_REASON = 'Allow notifications to get';
const CLOSES_NEXT_WEEK = createDraft('인턴 모집', '3. 19.(금)');
const DEFAULT_TRIGGER_TITLES = ['D-1 · Closes Fri, Mar 19', 'D-3 · Closes Fri, Mar 19', 'D-day · Closes Fri, Mar 19'];

const getAlertsSwitch = (page) => page.getByRole('switch', { name: 'Deadline alerts' });

test('each alert setting changes the triggers', async ({ page, phone, campus, addStudent }) => {
  await phone.launch(await addStudent({ follows: [await campus.addBoard({ posts: [CLOSES_NEXT_WEEK] })] }));
  await openSettings(page);

  await page.getByRole('button', { name: 'Alert scope Saved items only' }).click();
  await page.getByRole('radio', { name: 'Saved plus subscribed' }).click();
  await expectTriggerTitles(page, DEFAULT_TRIGGER_TITLES);

  for (const name of ['7 days before', '3 days before', '1 day before']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectTriggerTitles(page, ['D-7 · Closes Fri, Mar 19', 'D-day · Closes Fri, Mar 19']);

  await getAlertsSwitch(page).click();
  await expectTriggerTitles(page, []);
});

test('a setting changed on another device shows without a reload', async ({ page, phone, campus, addStudent }) => {
  const student = await addStudent({ follows: [await campus.addBoard()] });
  await phone.launch(student);
  await openSettings(page);
  const checkedLeadDays = page.getByRole('checkbox', { checked: true });
  await expect(checkedLeadDays).toHaveText(['3 days', '1 day', 'On the day']);

  await student.api('PUT /me/settings', { body: { alertLeadDays: [7] } });
  await expect(checkedLeadDays).toHaveText(['7 days']);
});

test('a change that cannot be sent rolls back with a message', async ({ page, phone, campus, addStudent }) => {
  await phone.launch(await addStudent({ follows: [await campus.addBoard()] }));
  await openSettings(page);
  await expect(getAlertsSwitch(page)).toBeChecked();
  await phone.setOffline(true);
  await getAlertsSwitch(page).click();
  await expect(page.getByText('Your alert settings could not be changed')).toBeVisible();
  await expect(getAlertsSwitch(page)).toBeChecked();
});

test('permission is requested, with a reason, once the device has an alert to show', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  const student = await addStudent({ follows: [await campus.addBoard({ posts: [CLOSES_NEXT_WEEK] })] });
  await phone.setSystem({ notifications: 'undecided' });
  await launchAndRegister(phone, student);
  await expect(page.getByText(CLOSES_NEXT_WEEK.title)).toBeVisible();
  await expect(page.getByText(PERMISSION_REASON)).toBeHidden();

  await page.getByRole('checkbox', { name: 'Save' }).click();
  await page.getByRole('alert').filter({ hasText: PERMISSION_REASON }).getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await expectTriggerTitles(page, DEFAULT_TRIGGER_TITLES);
});

test('a denial shows the banner and "blocked", which clear on return from system settings', async ({
  page,
  phone,
  campus,
  addStudent,
}) => {
  await phone.setSystem({ notifications: 'undecided' });
  await phone.launch(await addStudent({ follows: [await campus.addBoard()] }));
  await openSettings(page);
  await expect(getAlertsSwitch(page)).toContainText('not allowed yet');
  await getAlertsSwitch(page).click();
  await page.getByRole('button', { name: 'Don’t allow' }).click();
  await expect(getAlertsSwitch(page)).toContainText('blocked');
  await expect(getAlertsSwitch(page)).not.toBeChecked();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Notifications for Kkachi are off' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Back to Kkachi' }).click();
  await expect(getAlertsSwitch(page)).toBeChecked();
  await expect(page.getByText(/blocked|Notifications for Kkachi are off/)).toHaveCount(0);
});

test("today's alert waits for permission, and shows once it is granted", async ({
  page,
  phone,
  addStudentWithSavedPost,
  runMorningJob,
}) => {
  const { student, post } = await addStudentWithSavedPost(createDraft('오늘 마감 공모전', '3. 10.(수)'));
  await phone.setSystem({ notifications: 'denied' });
  await launchAndRegister(phone, student);
  await runMorningJob();
  await launchAndRegister(phone, student);
  await expectTray(page, []);

  await phone.setInBackground(true);
  await phone.setSystem({ notifications: 'granted' });
  await phone.setInBackground(false);
  await expectTray(page, [post.title]);
});
